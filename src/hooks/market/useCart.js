import { MAX_ORDER_LINE_COUNT } from '@rambla/domain';
import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { createOrder } from '../../services/orders.service.js';
import { watchProductsById } from '../../services/products.service.js';
import { clearCart, setCartQty, startCart, useCartStore } from '../../store/cartStore.js';
import { requestConfirmation, showToast } from '../../store/overlayStore.js';
import { useCheckout } from '../payments/useCheckout.js';
import { useLiveQuery } from '../useLiveQuery.js';

const REPLACE_QUESTION = {
  title: 'Start a new cart?',
  message: 'A cart holds one seller’s products at one place. What is in yours now is removed.',
  confirmLabel: 'Start new cart',
};

/** A query of the cart's `{ product, qty }` lines, with live prices and stock. */
export function useCartLines() {
  const quantities = useCartStore((state) => state.quantities);
  const productIds = Object.keys(quantities);
  const query = useLiveQuery(
    'cartProducts',
    watchProductsById,
    { productIds },
    { isEnabled: productIds.length > 0 },
  );

  // Removing a line starts a new query; the last result covers the remaining lines meanwhile.
  const [products, setProducts] = useState([]);
  if (query.data && query.data !== products) {
    setProducts(query.data);
  }

  const lines = productIds.map((productId) => ({
    product: products.find(({ id }) => id === productId),
    qty: quantities[productId],
  }));
  return { ...query, data: lines.every(({ product }) => product) ? lines : undefined };
}

export function useCartQty(productId) {
  return useCartStore((state) => state.quantities[productId] ?? 0);
}

/** Puts one unit of `product` in the cart, after asking if that replaces another seller's cart. */
export async function addToCart(product) {
  const { cartId, placeId, sellerId, quantities } = useCartStore.getState();
  if (placeId !== product.placeId || sellerId !== product.sellerId) {
    if (cartId && !(await requestConfirmation(REPLACE_QUESTION))) {
      return;
    }
    startCart(product);
  } else if (Object.keys(quantities).length >= MAX_ORDER_LINE_COUNT) {
    showToast(`A cart holds at most ${MAX_ORDER_LINE_COUNT} different products.`, 'neutral');
    return;
  }
  setCartQty(product.id, 1);
}

export function useCartCheckout(onOrdered) {
  const cartId = useCartStore((state) => state.cartId);

  return useCheckout({
    checkoutKey: `cart:${cartId}`,
    createPurchase: createOrder,
    onSuccess(orderId) {
      onOrdered(orderId);
      clearCart();
    },
  });
}

/** Empties a cart whose payment succeeds after the user has left the checkout. Mounted once for a member. */
export function useCartSettlement() {
  const cartId = useCartStore((state) => state.cartId);
  const isCartOpen = useNavigationState(({ routes }) => routes.some(({ name }) => name === 'Cart'));

  useCheckout({
    checkoutKey: isCartOpen ? null : `cart:${cartId}`,
    onSuccess() {
      clearCart();
      showToast('Your order is paid. Follow it in Wallet.');
    },
  });
}
