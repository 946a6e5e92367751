import { useNavigation } from '@react-navigation/native';
import { CartButton } from './CartButton.js';
import { buildProductRows, ProductGridRow } from './ProductGridRow.js';
import { useProducts } from '../../hooks/market/useProducts.js';
import { useCartStore } from '../../store/cartStore.js';
import { EmptyView } from '../ui/EmptyView.js';
import { ListTitle } from '../ui/ListTitle.js';
import { QueryList } from '../ui/QueryList.js';
import { ScreenFooter } from '../ui/ScreenFooter.js';
import { CardSkeleton } from '../ui/Skeleton.js';

export function MarketTab({ place, listProps }) {
  const navigation = useNavigation();
  const productsQuery = useProducts(place.id);
  const hasCart = useCartStore((cart) => cart.placeId === place.id);
  const openProductForm = () =>
    navigation.navigate('ProductForm', { placeId: place.id, currency: place.currency, eventId: null });

  return (
    <>
      <QueryList
        query={{ ...productsQuery, data: productsQuery.data && buildProductRows(productsQuery.data) }}
        ListHeaderComponent={
          <ListTitle
            title="For sale here"
            caption="Anyone can buy and sell"
            addLabel="Sell"
            onAdd={openProductForm}
          />
        }
        skeleton={<CardSkeleton columnCount={2} aspectRatio={1} />}
        empty={
          <EmptyView
            icon="storefront-outline"
            title="Nothing for sale yet"
            message="Tap Sell to list the first product at this place."
          />
        }
        renderItem={({ item: row }) => <ProductGridRow products={row.products} />}
        {...listProps}
      />
      {hasCart && (
        <ScreenFooter>
          <CartButton />
        </ScreenFooter>
      )}
    </>
  );
}
