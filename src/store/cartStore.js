import { pickBy } from 'es-toolkit/object/pickBy';
import { randomUUID } from 'expo-crypto';
import { createPersistedStore, registerUserStore } from './stores.js';

const EMPTY_CART = { cartId: null, placeId: null, sellerId: null, quantities: {} };

/** One seller's products at one place. `quantities` are by product id; `cartId` is new for each cart. */
export const useCartStore = registerUserStore(createPersistedStore('cart', EMPTY_CART));

export function startCart({ placeId, sellerId }) {
  useCartStore.setState({ cartId: randomUUID(), placeId, sellerId, quantities: {} });
}

export function setCartQty(productId, qty) {
  useCartStore.setState((cart) => {
    const quantities = pickBy({ ...cart.quantities, [productId]: qty }, (value) => value > 0);
    return Object.keys(quantities).length > 0 ? { quantities } : EMPTY_CART;
  });
}

export function clearCart() {
  useCartStore.setState(EMPTY_CART);
}
