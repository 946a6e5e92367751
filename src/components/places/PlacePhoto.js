import { useStyles, useTheme } from '../../theme/ThemeProvider.js';
import { CATEGORY_DETAILS } from '../../utils/placeCategories.js';
import { Icon } from '../ui/Icon.js';
import { Photo } from '../ui/Photo.js';

export const BANNER_HEIGHT = 148;

/** The cover photo of `place`, or its category icon on a gradient. It is empty while `place` is undefined. */
export function PlacePhoto({ place, sizeName, iconSize, style }) {
  const { icon } = CATEGORY_DETAILS[place?.category ?? 'other'];

  return (
    <Photo
      photoUrl={place?.photoUrl}
      sizeName={sizeName}
      recordId={place?.id}
      placeholder={<Icon name={icon} size={iconSize} color="onMedia" />}
      style={style}
    />
  );
}

export function PlaceThumbnail({ place, size = 'thumbnail' }) {
  const { radii, sizes } = useTheme();
  return (
    <PlacePhoto
      place={place}
      style={{ width: sizes[size], height: sizes[size], borderRadius: radii.thumbnail }}
    />
  );
}

export function PlaceBanner({ place }) {
  const styles = useStyles(createStyles);
  return <PlacePhoto place={place} sizeName="full" iconSize="iconLarge" style={styles.banner} />;
}

const createStyles = ({ radii }) => ({
  banner: { width: '100%', height: BANNER_HEIGHT, borderRadius: radii.card },
});
