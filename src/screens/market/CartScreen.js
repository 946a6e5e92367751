import { CartForm } from '../../components/market/CartForm.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { QueryView } from '../../components/ui/QueryView.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import { useCartCheckout, useCartLines } from '../../hooks/market/useCart.js';

export function CartScreen({ navigation }) {
  const linesQuery = useCartLines();
  const checkout = useCartCheckout((orderId) => navigation.replace('Order', { orderId }));

  const emptyView = (
    <EmptyView
      icon="bag-outline"
      title="Your cart is empty"
      message="Add something from a place’s market."
      action={{ label: 'Keep browsing', onPress: navigation.goBack }}
    />
  );
  return (
    <ScreenLayout title="Your cart">
      <QueryView query={linesQuery} skeleton={<ListSkeleton leadingSize="thumbnail" rowCount={2} />}>
        {(lines) => (lines.length > 0 ? <CartForm lines={lines} checkout={checkout} /> : emptyView)}
      </QueryView>
    </ScreenLayout>
  );
}
