import { MAX_LINE_QTY } from '@rambla/domain';
import { ProductThumbnail } from './ProductPhoto.js';
import { setCartQty } from '../../store/cartStore.js';
import { formatPrice } from '../../utils/formatText.js';
import { Caption } from '../ui/Caption.js';
import { ListRow } from '../ui/ListRow.js';
import { Stepper } from '../ui/Stepper.js';

function describeShortage({ active, stock }, qty) {
  if (!active || stock === 0) {
    return 'No longer available';
  }
  return stock < qty ? `Only ${stock} left` : null;
}

/** While `isLocked`, a payment holds these units, so the remaining stock says nothing about them. */
export function CartLineRow({ line: { product, qty }, isLocked }) {
  const shortage = !isLocked && describeShortage(product, qty);

  return (
    <ListRow
      leading={<ProductThumbnail product={product} />}
      title={product.title}
      caption={
        shortage ? (
          <Caption content={shortage} color="warningText" />
        ) : (
          `${formatPrice(product.priceCents, product.currency)} each`
        )
      }
      actions={
        <Stepper
          label={product.title}
          value={qty}
          max={MAX_LINE_QTY}
          isDisabled={isLocked}
          onChange={(value) => setCartQty(product.id, value)}
        />
      }
    />
  );
}
