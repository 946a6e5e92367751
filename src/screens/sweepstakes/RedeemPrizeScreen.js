import { redeemPrizeSchema } from '@rambla/domain';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { Form } from '../../components/ui/Form.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { TextField } from '../../components/ui/TextField.js';
import { useRedeemPrize } from '../../hooks/sweepstakes/useGiveaways.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export function RedeemPrizeScreen({ navigation, route }) {
  const form = useSchemaForm(redeemPrizeSchema, { placeId: route.params.placeId, claimCode: '' });
  const redeemPrize = useRedeemPrize();

  return (
    <ScreenLayout title="Redeem a prize" isModal>
      {redeemPrize.data ? (
        <EmptyView
          icon="checkmark"
          tone="success"
          title={redeemPrize.data.prize}
          message="The code is valid and now used. Hand over the prize."
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      ) : (
        <Form form={form} mutation={redeemPrize} submitLabel="Redeem">
          <TextField
            control={form.control}
            name="claimCode"
            label="Claim code"
            hint="The winner has it in their Wallet."
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            autoFocus
            returnKeyType="done"
          />
        </Form>
      )}
    </ScreenLayout>
  );
}
