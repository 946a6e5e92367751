import {
  saveProduct,
  setProductActive,
  watchProduct,
  watchProducts,
} from '../../services/products.service.js';
import { useUserId } from '../auth/useSession.js';
import { useLiveList, useLiveQuery } from '../useLiveQuery.js';
import { useServiceMutation } from '../useServiceMutation.js';

export function useProducts(placeId, eventId = null) {
  return useLiveList('products', watchProducts, { placeId, eventId, userId: useUserId() });
}

export function useProduct(productId) {
  return useLiveQuery('product', watchProduct, { productId });
}

export function useSaveProduct() {
  return useServiceMutation(saveProduct, { hasInlineError: true, successMessage: 'Product saved.' });
}

export function useSetProductActive() {
  return useServiceMutation(setProductActive);
}
