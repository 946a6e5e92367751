import { INTEREST_LABELS } from '@rambla/domain';
import { useStyles } from '../../theme/ThemeProvider.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

/** Read-only `interests`. Those in `sharedInterests` are tinted and ticked. */
export function InterestTags({ interests, sharedInterests }) {
  const styles = useStyles(createStyles);

  return (
    <Row gap="sm" isWrapping>
      {interests.map((interest) => {
        const isShared = sharedInterests.includes(interest);
        return (
          <Row key={interest} gap="xs" style={[styles.tag, isShared && styles.sharedTag]}>
            {isShared && <Icon name="checkmark" size="iconSmall" color="accentText" />}
            <Text variant="captionStrong" color={isShared ? 'accentText' : 'textSecondary'}>
              {INTEREST_LABELS[interest]}
            </Text>
          </Row>
        );
      })}
    </Row>
  );
}

const createStyles = ({ colors, tones, radii, sizes, spacing }) => ({
  tag: {
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
  },
  sharedTag: { borderColor: tones.accent.border, backgroundColor: tones.accent.fill },
});
