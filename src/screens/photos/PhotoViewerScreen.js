import { Image } from 'expo-image';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';
import { Badge } from '../../components/ui/Badge.js';
import { MediaStatusBar } from '../../components/ui/MediaStatusBar.js';
import { ScreenHeader } from '../../components/ui/ScreenHeader.js';
import { usePhotoUri } from '../../hooks/photos/usePhotos.js';
import { useStyles } from '../../theme/ThemeProvider.js';

const renderPhoto = (photoUrl) => <FullPhoto photoUrl={photoUrl} />;

/** Swipe between photos; pinch or double-tap to zoom. */
export function PhotoViewerScreen({ route }) {
  const { photoUrls, initialIndex } = route.params;
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);

  return (
    <View style={styles.screen}>
      <MediaStatusBar />
      <Gallery
        data={photoUrls}
        initialIndex={initialIndex}
        renderItem={renderPhoto}
        onIndexChange={setIndex}
      />
      <View style={[styles.header, { top }]}>
        <ScreenHeader
          isModal
          buttonVariant="onMedia"
          action={photoUrls.length > 1 && <Badge label={`${index + 1} of ${photoUrls.length}`} />}
        />
      </View>
    </View>
  );
}

function FullPhoto({ photoUrl }) {
  const { width, height } = useWindowDimensions();
  const uri = usePhotoUri(photoUrl, 'full');
  const thumbnailUri = usePhotoUri(photoUrl, 'thumbnail');

  return (
    <Image
      alt="Photo"
      source={{ uri }}
      placeholder={{ uri: thumbnailUri }}
      contentFit="contain"
      placeholderContentFit="contain"
      style={{ width, height }}
    />
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.scrim },
  header: { position: 'absolute', left: 0, right: 0 },
});
