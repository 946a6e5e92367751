import { View } from 'react-native';
import { Button } from './Button.js';
import { Column } from './Stack.js';
import { StatusIcon } from './StatusIcon.js';
import { COMPACT_FONT_SCALE_LIMIT, Text } from './Text.js';
import { TextButton } from './TextButton.js';
import { useStyles } from '../../theme/ThemeProvider.js';

/**
 * Says why there is no content. `action` holds the props of a Button, and `secondaryAction` those of a
 * TextButton below it. `isCompact` fits a sheet.
 */
export function EmptyView({ icon, tone, title, message, action, secondaryAction, isCompact }) {
  const styles = useStyles(createStyles);

  return (
    <Column gap={isCompact ? 'md' : 'gutter'} align="center" style={isCompact ? styles.compact : styles.full}>
      {!isCompact && <StatusIcon icon={icon} tone={tone} />}
      <Column gap="sm">
        <Text
          role="heading"
          variant={isCompact ? 'subtitle' : 'heading'}
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {title}
        </Text>
        <Text color="textSecondary" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {message}
        </Text>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button isSmall={isCompact} {...action} />
          {secondaryAction && <TextButton {...secondaryAction} />}
        </View>
      )}
    </Column>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  action: { minWidth: sizes.buttonWidth },
  full: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  compact: { padding: spacing.gutter },
});
