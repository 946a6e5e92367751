import { useController } from 'react-hook-form';
import { usePhotoUpload } from '../../hooks/photos/usePhotos.js';
import { Button } from '../ui/Button.js';
import { IconButton } from '../ui/IconButton.js';
import { Row } from '../ui/Stack.js';

/** The optional `photoUrl` of a form. `renderPreview(photoUrl)` draws it before the buttons. */
export function PhotoField({ control, renderPreview }) {
  const { value: photoUrl, onChange } = useController({ control, name: 'photoUrl' }).field;
  const { pickPhotos, progress } = usePhotoUpload(onChange);

  return (
    <Row gap="lg" isWrapping>
      {renderPreview(photoUrl)}
      <Row gap="sm">
        <Button
          label={photoUrl ? 'Change photo' : 'Add photo'}
          icon="camera-outline"
          variant="outline"
          isSmall
          isBusy={progress !== null}
          needsConnection
          onPress={() => pickPhotos(1)}
        />
        {photoUrl && <IconButton icon="trash-outline" label="Remove photo" onPress={() => onChange(null)} />}
      </Row>
    </Row>
  );
}
