import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useFormState } from 'react-hook-form';
import { Form } from './Form.js';
import { ScreenLayout } from './ScreenLayout.js';
import { requestConfirmation } from '../../store/overlayStore.js';

const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * A Form as a modal screen that asks before discarding edits.
 * After a successful submit it calls `onSuccess(result)`, which by default closes the screen.
 */
export function FormLayout({ title, form, mutation, onSuccess, ...formProps }) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const { isSuccess } = mutation;

  usePreventRemove(isDirty && !isSuccess, async ({ data }) => {
    if (await requestConfirmation(DISCARD_QUESTION)) {
      navigation.dispatch(data.action);
    }
  });

  // An effect, so that the guard above is lifted before the screen closes.
  const handleSuccess = useEffectEvent(() => (onSuccess ? onSuccess(mutation.data) : navigation.goBack()));
  useEffect(() => {
    if (isSuccess) {
      handleSuccess();
    }
  }, [isSuccess]);

  return (
    <ScreenLayout title={title} isModal>
      <Form form={form} mutation={mutation} {...formProps} />
    </ScreenLayout>
  );
}
