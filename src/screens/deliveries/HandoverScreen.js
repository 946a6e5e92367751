import { completeDeliverySchema, HANDOVER_CODE_LENGTH } from '@rambla/domain';
import { CodeField } from '../../components/ui/CodeField.js';
import { FormIntro } from '../../components/ui/FormIntro.js';
import { FormLayout } from '../../components/ui/FormLayout.js';
import { useCompleteDelivery } from '../../hooks/deliveries/useDeliveries.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export function HandoverScreen({ route }) {
  const form = useSchemaForm(completeDeliverySchema, { orderId: route.params.orderId, handoverCode: '' });
  const completeDelivery = useCompleteDelivery();

  return (
    <FormLayout title="Hand over" form={form} mutation={completeDelivery} submitLabel="Confirm delivery">
      <FormIntro
        icon="bicycle-outline"
        text={`Give the buyer their order, and ask for the ${HANDOVER_CODE_LENGTH}-digit code in their app.`}
      />
      <CodeField
        control={form.control}
        name="handoverCode"
        label="Handover code"
        digitCount={HANDOVER_CODE_LENGTH}
      />
    </FormLayout>
  );
}
