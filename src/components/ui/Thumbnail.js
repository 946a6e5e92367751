import { Icon } from './Icon.js';
import { Photo } from './Photo.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { POSTER_ASPECT_RATIO } from '../../theme/themes.js';

/** The photo of a list row, or `icon` on the record's gradient. It is square unless `isPoster`. */
export function Thumbnail({ icon, isPoster, ...photoProps }) {
  const { radii, sizes } = useTheme();
  return (
    <Photo
      {...photoProps}
      placeholder={<Icon name={icon} color="onMedia" />}
      style={{
        height: isPoster ? sizes.avatar : sizes.thumbnail,
        aspectRatio: isPoster ? POSTER_ASPECT_RATIO : 1,
        borderRadius: radii.thumbnail,
      }}
    />
  );
}

/** A photo as wide as its parent, or `icon` on the record's gradient. */
export function PhotoCard({
  icon,
  aspectRatio = POSTER_ASPECT_RATIO,
  sizeName = 'full',
  style,
  ...photoProps
}) {
  const { radii } = useTheme();
  return (
    <Photo
      {...photoProps}
      sizeName={sizeName}
      placeholder={<Icon name={icon} size="iconLarge" color="onMedia" />}
      style={[{ width: '100%', aspectRatio, borderRadius: radii.card }, style]}
    />
  );
}
