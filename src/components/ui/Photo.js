import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../hooks/photos/usePhotos.js';
import { PLACEHOLDER_GRADIENTS } from '../../theme/colors.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { pickByHash } from '../../utils/pickByHash.js';

const GRADIENT_DIRECTION = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/**
 * A decorative photo, sized by `style`. Without a `photoUrl`, or if that fails to load, it shows
 * `placeholder`, an element, on the gradient that `recordId` selects.
 */
export function Photo({ photoUrl, sizeName = 'thumbnail', recordId, placeholder, onDisplay, style }) {
  const styles = useStyles(createStyles);
  const uri = usePhotoUri(photoUrl, sizeName);
  const [failedUri, setFailedUri] = useState(null);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory-disk"
          onDisplay={onDisplay}
          onLoad={() => setFailedUri(null)}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {(!uri || uri === failedUri) && recordId && (
        <LinearGradient
          colors={pickByHash(PLACEHOLDER_GRADIENTS, recordId)}
          {...GRADIENT_DIRECTION}
          style={styles.placeholder}
        >
          {placeholder}
        </LinearGradient>
      )}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.mutedFill },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
