import { completeDeliverySchema, HANDOVER_CODE_LENGTH } from '@rambla/domain';
import { CodeField } from '../../components/ui/CodeField.js';
import { FormLayout } from '../../components/ui/FormLayout.js';
import { Text } from '../../components/ui/Text.js';
import { useCompleteDelivery } from '../../hooks/deliveries/useDeliveries.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export function HandoverScreen({ route }) {
  const form = useSchemaForm(completeDeliverySchema, { orderId: route.params.orderId, handoverCode: '' });
  const completeDelivery = useCompleteDelivery();

  return (
    <FormLayout title="Hand over" form={form} mutation={completeDelivery} submitLabel="Confirm delivery">
      <Text color="textSecondary">
        Give the buyer their order, and ask for the {HANDOVER_CODE_LENGTH}-digit code in their app.
      </Text>
      <CodeField
        control={form.control}
        name="handoverCode"
        label="Handover code"
        digitCount={HANDOVER_CODE_LENGTH}
      />
    </FormLayout>
  );
}
