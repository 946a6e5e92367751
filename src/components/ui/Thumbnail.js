import { Icon } from './Icon.js';
import { Photo } from './Photo.js';
import { useTheme } from '../../theme/ThemeProvider.js';

/** The square photo of a list row, or `icon` on the record's gradient. */
export function Thumbnail({ icon, ...photoProps }) {
  const { radii, sizes } = useTheme();
  return (
    <Photo
      {...photoProps}
      placeholder={<Icon name={icon} color="onMedia" />}
      style={{ width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.thumbnail }}
    />
  );
}

/** A photo as wide as its parent, or `icon` on the record's gradient. */
export function PhotoCard({ icon, aspectRatio, sizeName = 'full', style, ...photoProps }) {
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
