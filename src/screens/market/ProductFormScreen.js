import { formatAmount, MAX_PRODUCT_PHOTO_COUNT, saveProductSchema } from '@rambla/domain';
import { useWatch } from 'react-hook-form';
import { MoneyField } from '../../components/payments/MoneyField.js';
import { PhotosField } from '../../components/photos/PhotosField.js';
import { ChipsField } from '../../components/ui/ChipsField.js';
import { FieldPair } from '../../components/ui/FieldPair.js';
import { FormLayout } from '../../components/ui/FormLayout.js';
import { NumberField } from '../../components/ui/NumberField.js';
import { TextField } from '../../components/ui/TextField.js';
import { useSaveProduct } from '../../hooks/market/useProducts.js';
import { useRandomId } from '../../hooks/useRandomId.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { createTypedAmountSchema } from '../../utils/createTypedAmountSchema.js';

const DELIVERY_OPTIONS = [
  { value: 'pickup', label: 'Pickup', icon: 'storefront-outline' },
  { value: 'courier', label: 'Courier', icon: 'bicycle-outline' },
];

const NEW_PRODUCT_VALUES = {
  title: '',
  priceCents: '',
  stock: '1',
  previousStock: 0,
  photoUrls: [],
  deliveryOptions: ['pickup'],
  courierFeeCents: '0',
};

function convertToFormValues({
  id,
  title,
  priceCents,
  currency,
  stock,
  photoUrls,
  deliveryOptions,
  courierFeeCents,
}) {
  return {
    productId: id,
    title,
    priceCents: formatAmount(priceCents, currency),
    stock: String(stock),
    previousStock: stock,
    photoUrls,
    deliveryOptions,
    courierFeeCents: formatAmount(courierFeeCents, currency),
  };
}

export function ProductFormScreen({ route }) {
  const { placeId, eventId, currency, product } = route.params;
  const editId = useRandomId();
  const amountSchema = createTypedAmountSchema(currency);
  const form = useSchemaForm(
    saveProductSchema.extend({ priceCents: amountSchema, courierFeeCents: amountSchema }),
    {
      productId: editId,
      editId,
      placeId,
      eventId,
      ...(product ? convertToFormValues(product) : NEW_PRODUCT_VALUES),
    },
  );
  const { control } = form;
  const hasCourier = useWatch({ control, name: 'deliveryOptions' }).includes('courier');
  const saveProduct = useSaveProduct();

  return (
    <FormLayout
      title={product ? 'Edit product' : 'Sell something'}
      form={form}
      mutation={saveProduct}
      submitLabel="Save product"
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="What are you selling?"
        autoComplete="off"
        returnKeyType="done"
      />
      <FieldPair>
        <MoneyField control={control} name="priceCents" label="Price" currency={currency} />
        <NumberField control={control} name="stock" label="Stock" />
      </FieldPair>
      <PhotosField form={form} maxCount={MAX_PRODUCT_PHOTO_COUNT} />
      {!eventId && (
        <ChipsField control={control} name="deliveryOptions" label="Delivery" options={DELIVERY_OPTIONS} />
      )}
      {(hasCourier || form.formState.errors.courierFeeCents) && (
        <MoneyField
          control={control}
          name="courierFeeCents"
          label="Courier fee"
          currency={currency}
          hint="The buyer pays it, and the courier earns it."
        />
      )}
    </FormLayout>
  );
}
