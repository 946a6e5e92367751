import { MAX_LINE_QTY } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { CartButton } from './CartButton.js';
import { addToCart, useCartQty } from '../../hooks/market/useCart.js';
import { useSetProductActive } from '../../hooks/market/useProducts.js';
import { setCartQty } from '../../store/cartStore.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Stack.js';
import { Stepper } from '../ui/Stepper.js';

export function BuyerProductControls({ product }) {
  const qty = useCartQty(product.id);

  if (qty === 0) {
    return (
      <Button
        label="Add to cart"
        icon="bag-add-outline"
        isDisabled={!product.active || product.stock === 0}
        onPress={() => addToCart(product)}
      />
    );
  }
  return (
    <Row gap="md">
      <Stepper
        label={product.title}
        value={qty}
        max={MAX_LINE_QTY}
        onChange={(value) => setCartQty(product.id, value)}
      />
      <CartButton label="View cart" isFlexible />
    </Row>
  );
}

export function SellerProductControls({ product }) {
  const { id: productId, placeId, eventId, currency, active } = product;
  const navigation = useNavigation();
  const setActive = useSetProductActive();

  return (
    <Row gap="md">
      <Button
        label={active ? 'Pause' : 'Resume'}
        variant="outline"
        isFlexible
        isBusy={setActive.isPending}
        needsConnection
        onPress={() => setActive.mutate({ productId, active: !active })}
      />
      <Button
        label="Edit"
        icon="create-outline"
        isFlexible
        needsConnection
        onPress={() => navigation.navigate('ProductForm', { placeId, eventId, currency, product })}
      />
    </Row>
  );
}
