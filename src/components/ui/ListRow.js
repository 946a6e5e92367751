import { View } from 'react-native';
import { Icon } from './Icon.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useStyles } from '../../theme/ThemeProvider.js';

/**
 * A row with `icon` or a `leading` element, a title, a caption and a `trailing` element. With `onPress` it is
 * one control with a chevron, and `touchableProps` go to it. `actions` are separate controls beside that one.
 */
export function ListRow({
  icon,
  leading,
  title,
  caption,
  trailing,
  actions,
  isDestructive,
  hasChevron = !actions,
  hasDivider = true,
  onPress,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);

  const content = (
    <Row gap="md">
      {icon && <Icon name={icon} color={isDestructive ? 'dangerText' : 'textSecondary'} />}
      {leading}
      <Column gap="xxs" isFlexible>
        <Text variant="subtitle" color={isDestructive ? 'dangerText' : 'textPrimary'} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {caption}
          </Text>
        )}
      </Column>
      {trailing}
      {onPress && hasChevron && <Icon name="chevron-forward" size="iconSmall" color="textTertiary" />}
    </Row>
  );

  return (
    <Row gap="sm" style={[styles.row, hasDivider && styles.divided]}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </Row>
  );
}

const createStyles = ({ colors, sizes, spacing }) => ({
  row: { marginHorizontal: spacing.gutter },
  divided: { borderBottomWidth: sizes.hairline, borderColor: colors.divider },
  content: { flex: 1, minHeight: sizes.thumbnail, paddingVertical: spacing.md, justifyContent: 'center' },
});
