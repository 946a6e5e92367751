import { useController } from 'react-hook-form';
import { RemovablePhoto } from './RemovablePhoto.js';
import { usePhotoUpload } from '../../hooks/photos/usePhotos.js';
import { Button } from '../ui/Button.js';
import { Field } from '../ui/Field.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

/** The `photoUrls` of `form`, at most `maxCount`. Each is uploaded as soon as it is picked. */
export function PhotosField({ form, maxCount }) {
  const { field, fieldState } = useController({ control: form.control, name: 'photoUrls' });
  const { value: photoUrls, onChange } = field;
  const { pickPhotos, progress } = usePhotoUpload((photoUrl) =>
    onChange([...form.getValues('photoUrls'), photoUrl]),
  );
  const freeCount = maxCount - photoUrls.length;

  return (
    <Field label="Photos" detail={`${photoUrls.length} of ${maxCount}`} error={fieldState.error}>
      <Row gap="sm" paddingTop="xs" isWrapping>
        {photoUrls.map((photoUrl, index) => (
          <RemovablePhoto
            key={photoUrl}
            photoUrl={photoUrl}
            label={`Remove photo ${index + 1}`}
            onRemove={() => onChange(photoUrls.filter((url) => url !== photoUrl))}
          />
        ))}
        {!progress && freeCount > 0 && (
          <Button
            label="Add photos"
            icon="image-outline"
            variant="outline"
            isSmall
            needsConnection
            onPress={() => pickPhotos(freeCount)}
          />
        )}
      </Row>
      {progress && (
        <Column gap="sm" paddingTop="sm">
          <Text variant="caption" color="textSecondary">
            Uploading photo {progress.uploadedCount + 1} of {progress.totalCount}
          </Text>
          <ProgressBar fraction={progress.uploadedCount / progress.totalCount} />
        </Column>
      )}
    </Field>
  );
}
