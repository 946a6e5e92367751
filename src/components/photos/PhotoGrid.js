import { useNavigation } from '@react-navigation/native';
import { chunk } from 'es-toolkit/array/chunk';
import { useStyles } from '../../theme/ThemeProvider.js';
import { Photo } from '../ui/Photo.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const ROW_HEIGHT = 144;

/** `photoUrls` in rows of two. A photo opens the viewer. */
export function PhotoGrid({ photoUrls, onLongPress }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();

  function renderPhoto(photoUrl) {
    const index = photoUrls.indexOf(photoUrl);
    return (
      <Touchable
        key={photoUrl}
        label={`Photo ${index + 1} of ${photoUrls.length}`}
        onPress={() => navigation.navigate('PhotoViewer', { photoUrls, initialIndex: index })}
        onLongPress={onLongPress}
        style={styles.cell}
      >
        <Photo
          photoUrl={photoUrl}
          recordId={photoUrl}
          placeholder={<Text color="onMedia">Photo unavailable</Text>}
          style={styles.photo}
        />
      </Touchable>
    );
  }

  if (photoUrls.length === 0) {
    return null;
  }
  return (
    <Column gap="xs" style={styles.grid}>
      {chunk(photoUrls, 2).map((rowUrls) => (
        <Row key={rowUrls[0]} gap="xs">
          {rowUrls.map(renderPhoto)}
        </Row>
      ))}
    </Column>
  );
}

const createStyles = ({ radii }) => ({
  grid: { borderRadius: radii.card, overflow: 'hidden' },
  cell: { flex: 1 },
  photo: { height: ROW_HEIGHT },
});
