import { MINUTE_MS } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { OrderBadge } from './OrderBadge.js';
import { ProductThumbnail } from './ProductPhoto.js';
import { useProduct } from '../../hooks/market/useProducts.js';
import { useNow } from '../../hooks/useNow.js';
import { formatPrice, joinDetails } from '../../utils/formatText.js';
import { formatRecentTime } from '../../utils/formatTime.js';
import { Caption } from '../ui/Caption.js';
import { ListRow } from '../ui/ListRow.js';
import { QueryList } from '../ui/QueryList.js';
import { ListSkeleton } from '../ui/Skeleton.js';

export function OrderList(listProps) {
  const now = useNow(MINUTE_MS);
  return (
    <QueryList
      skeleton={<ListSkeleton leadingSize="thumbnail" />}
      renderItem={({ item: order }) => <OrderRow order={order} now={now} />}
      {...listProps}
    />
  );
}

function OrderRow({ order, now }) {
  const navigation = useNavigation();
  const { data: firstProduct } = useProduct(order.items[0].productId);

  return (
    <ListRow
      leading={<ProductThumbnail product={firstProduct} />}
      title={`Order ${order.number}`}
      titleAccessory={<OrderBadge order={order} />}
      caption={
        <>
          <Caption
            content={order.items.map(({ qty, title }) => `${qty} × ${title}`).join(', ')}
            numberOfLines={2}
          />
          <Caption
            content={joinDetails(
              formatPrice(order.totalCents, order.currency),
              order.delivery === 'courier' ? 'Courier' : 'Pickup',
              formatRecentTime(order.createdAt, now),
            )}
            color="textTertiary"
          />
        </>
      }
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
    />
  );
}
