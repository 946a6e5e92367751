import { Photo } from './Photo.js';
import { Text } from './Text.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { getInitial } from '../../utils/formatText.js';

const INITIAL_VARIANTS = {
  avatarSmall: 'captionStrong',
  avatar: 'title',
  avatarMedium: 'heading',
  avatarLarge: 'headingLarge',
  avatarHuge: 'displayHeading',
};

/** The photo or initial of `user`, or an empty disc while that is undefined. `size` names a theme size. */
export function Avatar({ user, size = 'avatar', style }) {
  const { radii, sizes } = useTheme();

  return (
    <Photo
      photoUrl={user?.photoUrl}
      recordId={user?.id}
      placeholder={
        <Text variant={INITIAL_VARIANTS[size]} color="onMedia" allowFontScaling={false}>
          {getInitial(user?.displayName ?? '')}
        </Text>
      }
      style={[{ width: sizes[size], height: sizes[size], borderRadius: radii.full }, style]}
    />
  );
}
