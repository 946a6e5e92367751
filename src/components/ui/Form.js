import { Button } from './Button.js';
import { ErrorText } from './ErrorText.js';
import { ScrollContent } from './ScrollContent.js';
import { Column } from './Stack.js';
import { useIsUploadingPhotos } from '../../hooks/photos/usePhotos.js';

/** Scrolling fields above a pinned button that submits the values of `form` to `mutation`. A refusal keeps them. */
export function Form({ form, mutation, submitLabel, footer, children }) {
  const isUploadingPhotos = useIsUploadingPhotos();

  return (
    <ScrollContent
      footer={
        <>
          {footer}
          <ErrorText error={mutation.error} />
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
