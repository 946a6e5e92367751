import { View } from 'react-native';
import { Caption } from './Caption.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useStyles } from '../../theme/ThemeProvider.js';

/**
 * From left to right: `icon` or a `leading` element; `title` with a `titleAccessory` element, over `caption`;
 * a `value` text or a `trailing` element. With `onPress` all that is one control with a chevron, which gets
 * `touchableProps`. `actions` are separate controls beside it. A title that `isSentence` is body text, never cut.
 */
export function ListRow({
  icon,
  leading,
  title,
  titleLineCount = 3,
  isSentence,
  titleAccessory,
  caption,
  value,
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
        <Row isWrapping={titleLineCount > 1} style={styles.titleLine}>
          <Text
            variant={isSentence ? 'body' : 'subtitle'}
            color={isDestructive ? 'dangerText' : 'textPrimary'}
            align="left"
            numberOfLines={isSentence ? undefined : titleLineCount}
          >
            {title}
          </Text>
          {titleAccessory}
        </Row>
        <Caption content={caption} numberOfLines={3} />
      </Column>
      <Caption content={value} />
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
  titleLine: { columnGap: spacing.sm, rowGap: spacing.xxs },
  divided: { borderBottomWidth: sizes.hairline, borderColor: colors.divider },
  content: { flex: 1, minHeight: sizes.thumbnail, paddingVertical: spacing.md, justifyContent: 'center' },
});
