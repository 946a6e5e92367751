import { computeOrderTotals, formatMoney, fulfilmentSchema } from '@rambla/domain';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useWatch } from 'react-hook-form';
import { CartLineRow } from './CartLineRow.js';
import { DestinationFields } from './DestinationFields.js';
import { useUser } from '../../hooks/account/useProfile.js';
import { usePlace } from '../../hooks/places/usePlaces.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { formatCount, formatPrice, joinDetails } from '../../utils/formatText.js';
import { CheckoutControls } from '../payments/CheckoutControls.js';
import { OptionCardsField } from '../ui/OptionCardsField.js';
import { ScrollContent } from '../ui/ScrollContent.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { Column } from '../ui/Stack.js';
import { SummaryRow } from '../ui/SummaryRow.js';
import { TextField } from '../ui/TextField.js';

const EMPTY_DESTINATION = { point: null, address: '', phone: '' };

function listDeliveryOptions(lines, currency) {
  const courierFee = formatPrice(computeOrderTotals(lines, 'courier').feeCents, currency);
  const options = [
    { value: 'pickup', icon: 'storefront-outline', label: 'Pickup', caption: 'At the place · Free' },
    { value: 'courier', icon: 'bicycle-outline', label: 'Courier', caption: `To your door · ${courierFee}` },
  ];
  const isOffered = ({ value }) => lines.every(({ product }) => product.deliveryOptions.includes(value));
  return options.map((option) =>
    isOffered(option) ? option : { ...option, caption: 'Not for these items', isDisabled: true },
  );
}

export function CartForm({ lines, checkout }) {
  const { placeId, sellerId, currency } = lines[0].product;
  const { data: place } = usePlace(placeId);
  const { data: seller } = useUser(sellerId);
  const deliveryOptions = listDeliveryOptions(lines, currency);
  const { control, handleSubmit } = useSchemaForm(fulfilmentSchema, {
    delivery: deliveryOptions[0].isDisabled ? 'courier' : 'pickup',
    note: '',
    destination: EMPTY_DESTINATION,
  });
  const delivery = useWatch({ control, name: 'delivery' });
  const { itemsCents, feeCents, totalCents } = computeOrderTotals(lines, delivery);

  const submitOrder = handleSubmit((fulfilment) => {
    const input = {
      placeId,
      fulfilment,
      lines: lines.map(({ product, qty }) => ({ productId: product.id, qty })),
    };
    checkout.pay({ input, totalCents, currency });
  });
  const payLabel = totalCents > 0 ? `Pay ${formatMoney(totalCents, currency)}` : 'Place order';

  return (
    <ScrollContent
      footer={
        <CheckoutControls
          checkout={checkout}
          totalCents={totalCents}
          label={payLabel}
          icon="lock-closed-outline"
          onPress={submitOrder}
        />
      }
    >
      <SectionHeader
        title={joinDetails(seller?.displayName, place?.name)}
        detail={formatCount(
          sumBy(lines, ({ qty }) => qty),
          'item',
        )}
      />
      {lines.map((line) => (
        <CartLineRow key={line.product.id} line={line} isLocked={checkout.status !== 'idle'} />
      ))}
      <Column gap="gutter" paddingTop="gutter" hasGutter>
        <OptionCardsField control={control} name="delivery" label="Delivery" options={deliveryOptions} />
        {delivery === 'courier' && place && <DestinationFields control={control} place={place} />}
        <TextField
          control={control}
          name="note"
          label="Note to the seller"
          placeholder="Optional"
          returnKeyType="done"
        />
        <Column gap="sm">
          <SummaryRow label="Items" value={formatMoney(itemsCents, currency)} />
          {delivery === 'courier' && (
            <SummaryRow label="Courier fee" value={formatMoney(feeCents, currency)} />
          )}
          <SummaryRow label="Total" value={formatMoney(totalCents, currency)} isTotal />
        </Column>
      </Column>
    </ScrollContent>
  );
}
