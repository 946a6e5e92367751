import { getOutstandingQty } from '@rambla/domain';
import { ProductThumbnail } from './ProductPhoto.js';
import { useReceivedQty } from '../../hooks/market/useOrders.js';
import { useProduct } from '../../hooks/market/useProducts.js';
import { useIsOffline } from '../../hooks/useConnection.js';
import { joinDetails } from '../../utils/formatText.js';
import { Badge } from '../ui/Badge.js';
import { ListRow } from '../ui/ListRow.js';
import { Stepper } from '../ui/Stepper.js';

/** One item of an order. If `isEditable`, the seller counts its units as they are handed over. */
export function OrderItemRow({ orderId, item, isEditable }) {
  const { data: product } = useProduct(item.productId);
  const [receivedQty, setReceivedQty] = useReceivedQty(orderId, item);
  const isOffline = useIsOffline();

  return (
    <ListRow
      leading={<ProductThumbnail product={product} />}
      title={item.title}
      caption={joinDetails(
        `${receivedQty} of ${item.qty} received`,
        item.refundedQty > 0 && `${item.refundedQty} refunded`,
      )}
      actions={
        isEditable ? (
          <Stepper
            label={`${item.title} received`}
            value={receivedQty}
            max={item.qty}
            text={`${receivedQty}/${item.qty}`}
            isDisabled={isOffline}
            onChange={setReceivedQty}
          />
        ) : (
          <ItemBadge item={item} />
        )
      }
    />
  );
}

function ItemBadge({ item }) {
  if (item.receivedQty === item.qty) {
    return <Badge tone="success" icon="checkmark" label="Received" />;
  }
  return getOutstandingQty(item) > 0 && <Badge tone="warning" icon="time-outline" label="To come" />;
}
