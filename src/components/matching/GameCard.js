import { View } from 'react-native';
import { ScoreRing } from './ScoreRing.js';
import { useUser } from '../../hooks/account/useProfile.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { formatCount } from '../../utils/formatText.js';
import { InterestTags } from '../account/InterestTags.js';
import { Icon } from '../ui/Icon.js';
import { Photo } from '../ui/Photo.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

export function GameCard({ card: { userId, score, sharedInterests }, regionName }) {
  const styles = useStyles(createStyles);
  const { data: user } = useUser(userId);

  return (
    <View style={styles.card}>
      <Photo
        photoUrl={user?.photoUrl}
        sizeName="full"
        recordId={user?.id}
        placeholder={<Icon name="person-outline" size="avatarLarge" color="onMedia" />}
        style={styles.photo}
      />
      <Column gap="md" style={styles.details}>
        <Row gap="md">
          <Column gap="xxs" isFlexible>
            <Text role="heading" variant={useIsNarrowScreen() ? 'title' : 'heading'} numberOfLines={2}>
              {user?.displayName ?? ' '}
            </Text>
            <Text color="textSecondary">{regionName}</Text>
          </Column>
          <ScoreRing score={score} />
        </Row>
        <Text variant="label" color="textTertiary">
          {sharedInterests.length > 0
            ? formatCount(sharedInterests.length, 'shared interest')
            : 'No shared interests'}
        </Text>
        <InterestTags interests={sharedInterests} sharedInterests={sharedInterests} />
      </Column>
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  photo: { flex: 1 },
  details: { padding: spacing.lg },
});
