import { CartButton } from './CartButton.js';
import { OrderList } from './OrderList.js';
import { useBuyerOrders } from '../../hooks/market/useOrders.js';
import { useCartStore } from '../../store/cartStore.js';
import { EmptyView } from '../ui/EmptyView.js';
import { Column } from '../ui/Stack.js';

export function BuyerOrders({ emptyAction }) {
  const hasCart = useCartStore((cart) => cart.cartId !== null);

  return (
    <OrderList
      query={useBuyerOrders()}
      ListHeaderComponent={
        <Column paddingTop="md" hasGutter>
          {hasCart && <CartButton variant="outline" isSmall />}
        </Column>
      }
      empty={
        <EmptyView
          icon="bag-outline"
          title="No orders yet"
          message="What you buy in a place’s market can be followed here."
          action={emptyAction}
        />
      }
    />
  );
}
