import { useFormState } from 'react-hook-form';
import { Button } from './Button.js';
import { ErrorText } from './ErrorText.js';
import { ScrollContent } from './ScrollContent.js';
import { Column } from './Stack.js';
import { useIsUploadingPhotos } from '../../hooks/photos/usePhotos.js';

/** Scrolling fields above a pinned button that submits the values of `form` to `mutation`. A refusal keeps them. */
export function Form({ form, mutation, submitLabel, footer, children }) {
  const isUploadingPhotos = useIsUploadingPhotos();
  // A marked field can be out of view in a long form.
  const hasFieldErrors = Object.keys(useFormState({ control: form.control }).errors).length > 0;

  return (
    <ScrollContent
      footer={
        <>
          {footer}
          <ErrorText
            error={mutation.error}
            message={hasFieldErrors ? 'Check the marked fields.' : undefined}
          />
          <Button
            label={submitLabel}
            isBusy={mutation.isPending || mutation.isSuccess}
            isDisabled={isUploadingPhotos}
            needsConnection
            onPress={form.handleSubmit((values) => mutation.mutate(values))}
          />
        </>
      }
    >
      <Column gap="gutter" hasGutter paddingTop="lg">
        {children}
      </Column>
    </ScrollContent>
  );
}
