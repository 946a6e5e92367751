import { useFormState } from 'react-hook-form';
import { PhotoField } from './PhotoField.js';
import { Field } from '../ui/Field.js';
import { Column } from '../ui/Stack.js';
import { PhotoCard } from '../ui/Thumbnail.js';

/** The `photoUrl` of a form as a wide picture of `aspectRatio`. */
export function PosterField({ control, label, detail = 'Optional', aspectRatio }) {
  const { errors } = useFormState({ control, name: 'photoUrl' });

  return (
    <Field label={label} detail={detail} error={errors.photoUrl}>
      <Column paddingTop="xs">
        <PhotoField
          control={control}
          renderPreview={(photoUrl) =>
            photoUrl && <PhotoCard photoUrl={photoUrl} aspectRatio={aspectRatio} />
          }
        />
      </Column>
    </Field>
  );
}
