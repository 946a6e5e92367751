import { CLAIM_CODE_LENGTH, redeemPrizeSchema } from '@rambla/domain';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { Form } from '../../components/ui/Form.js';
import { FormIntro } from '../../components/ui/FormIntro.js';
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
          <FormIntro icon="gift-outline" text="Ask the winner for the code in their Wallet. It works once." />
          <TextField
            control={form.control}
            name="claimCode"
            label="Claim code"
            placeholder={`${CLAIM_CODE_LENGTH} letters and digits`}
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
