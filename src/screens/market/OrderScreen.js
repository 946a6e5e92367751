import { canBuyerCancel, canSellerChange, OPEN_ORDER_STATUSES } from '@rambla/domain';
import { ContactRow } from '../../components/chat/ContactRow.js';
import { OrderDelivery } from '../../components/deliveries/OrderDelivery.js';
import { OrderBill } from '../../components/market/OrderBill.js';
import { BuyerOrderControls, SellerOrderControls } from '../../components/market/OrderControls.js';
import { OrderItemRow } from '../../components/market/OrderItemRow.js';
import { OrderProgress } from '../../components/market/OrderProgress.js';
import { OrderSteps } from '../../components/market/OrderSteps.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { QueryScreen } from '../../components/ui/QueryScreen.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ScrollContent } from '../../components/ui/ScrollContent.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import { useUserId } from '../../hooks/auth/useSession.js';
import { useOrder } from '../../hooks/market/useOrders.js';
import { usePlace } from '../../hooks/places/usePlaces.js';

export function OrderScreen({ route }) {
  const orderQuery = useOrder(route.params.orderId);

  return (
    <QueryScreen
      title="Order"
      query={orderQuery}
      skeleton={<ListSkeleton leadingSize="thumbnail" />}
      forbiddenMessage="This order is not yours, or its payment was declined."
    >
      {(order) => <OrderPage order={order} />}
    </QueryScreen>
  );
}

/** Tracking for the buyer, and the same order with its tools for the seller. */
function OrderPage({ order }) {
  const userId = useUserId();
  const isSeller = order.sellerId === userId;
  const { data: place } = usePlace(order.placeId);
  const isEditable = isSeller && canSellerChange(order);
  const footer = isEditable ? (
    <SellerOrderControls order={order} />
  ) : (
    canBuyerCancel(order) && <BuyerOrderControls order={order} />
  );

  return (
    <ScreenLayout title={`Order ${order.number}`} subtitle={place?.name}>
      <ScrollContent footer={footer}>
        <OrderProgress order={order} />
        {!isSeller && <OrderSteps order={order} timeZone={place?.timeZone} />}
        {order.delivery === 'courier' && OPEN_ORDER_STATUSES.includes(order.status) && (
          <OrderDelivery order={order} isBuyer={order.buyerId === userId} />
        )}
        <SectionHeader title="Items" />
        {order.items.map((item) => (
          <OrderItemRow key={item.productId} orderId={order.id} item={item} isEditable={isEditable} />
        ))}
        {order.note !== '' && <ListRow icon="create-outline" title={order.note} isSentence />}
        {isSeller ? (
          <ContactRow userId={order.buyerId} roleName="Buyer" />
        ) : (
          <ContactRow userId={order.sellerId} roleName="Seller" />
        )}
        <OrderBill order={order} />
      </ScrollContent>
    </ScreenLayout>
  );
}
