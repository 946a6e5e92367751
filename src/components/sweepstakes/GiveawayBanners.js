import { SECOND_MS } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { ChestImage } from './ChestArtwork.js';
import { useCurrentChest } from '../../hooks/sweepstakes/useChests.js';
import { useLatestSweepstakes } from '../../hooks/sweepstakes/useGiveaways.js';
import { useNow } from '../../hooks/useNow.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { formatCountdown } from '../../utils/formatTime.js';
import { Caption } from '../ui/Caption.js';
import { Icon } from '../ui/Icon.js';
import { IconDisc } from '../ui/IconDisc.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const CHEST_IMAGE_SIZE = 44;

/** The open chest and the sweepstakes of a place, on its page. */
export function GiveawayBanners({ placeId }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const chest = useCurrentChest(placeId);
  const { data: sweepstakes = [] } = useLatestSweepstakes(placeId);
  const hasSeveral = sweepstakes.length > 1;
  const openSweepstakes = () =>
    hasSeveral
      ? navigation.navigate('Sweepstakes', { placeId })
      : navigation.navigate('Sweepstake', { sweepstakeId: sweepstakes[0].id });

  return (
    <Column hasGutter style={styles.banners}>
      {chest && (
        <Banner
          leading={<ChestImage size={CHEST_IMAGE_SIZE} />}
          title={chest.phase === 'open' ? 'A treasure chest is open' : 'A treasure chest has closed'}
          caption={chest.phase === 'open' ? <ChestCountdown chest={chest} /> : 'See who won'}
          style={styles.chestBanner}
          onPress={() => navigation.navigate('Chest', { chestId: chest.id })}
        />
      )}
      {sweepstakes.length > 0 && (
        <Banner
          leading={<IconDisc icon="gift-outline" tone="accent" />}
          title={hasSeveral ? 'Sweepstakes' : 'Sweepstake'}
          caption={hasSeveral ? `${sweepstakes[0].prize}, and more` : sweepstakes[0].prize}
          onPress={openSweepstakes}
        />
      )}
    </Column>
  );
}

function ChestCountdown({ chest }) {
  return (
    <Caption
      content={`${chest.prize} · closes in ${formatCountdown(chest.closesAt - useNow(SECOND_MS))}`}
      isTabular
    />
  );
}

function Banner({ leading, title, caption, style, onPress }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable onPress={onPress} style={[styles.banner, style]}>
      <Row gap="md">
        {leading}
        <Column isFlexible>
          <Text variant="subtitle">{title}</Text>
          <Caption content={caption} numberOfLines={1} />
        </Column>
        <Icon name="chevron-forward" size="iconSmall" color="textTertiary" />
      </Row>
    </Touchable>
  );
}

const createStyles = ({ colors, tones, radii, sizes, spacing }) => ({
  banners: { backgroundColor: colors.background },
  banner: {
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  chestBanner: { borderColor: tones.warning.border, backgroundColor: tones.warning.fill },
});
