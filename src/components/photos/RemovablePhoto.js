import { View } from 'react-native';
import { useStyles } from '../../theme/ThemeProvider.js';
import { Icon } from '../ui/Icon.js';
import { Photo } from '../ui/Photo.js';
import { Touchable } from '../ui/Touchable.js';

/** The thumbnail of a photo in a draft. Pressing it removes the photo. */
export function RemovablePhoto({ photoUrl, label, onRemove }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable label={label} onPress={onRemove} style={styles.frame}>
      <Photo photoUrl={photoUrl} style={styles.photo} />
      <View style={styles.removeMark}>
        <Icon name="close" size="iconSmall" color="onMedia" />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  frame: { width: sizes.draftPhoto, height: sizes.draftPhoto },
  photo: { flex: 1, borderRadius: radii.thumbnail },
  removeMark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.backdrop,
  },
});
