import { formatMoney } from '@rambla/domain';
import { useState } from 'react';
import { OrderList } from '../../components/market/OrderList.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { FigureCard } from '../../components/ui/FigureCard.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { SegmentedControl } from '../../components/ui/SegmentedControl.js';
import { Column } from '../../components/ui/Stack.js';
import { useAccount } from '../../hooks/auth/useSession.js';
import { useSellerOrders, useTodaySales } from '../../hooks/market/useOrders.js';
import { formatCount, joinDetails } from '../../utils/formatText.js';

const EMPTY_MESSAGES = {
  new: 'Paid orders show up here as they arrive.',
  preparing: 'Orders that you have started show up here.',
  finished: 'Received and refunded orders show up here.',
};

export function SellerOrdersScreen() {
  const { salesCurrencies } = useAccount();
  const [queueName, setQueueName] = useState('new');
  const newOrderIds = useSellerOrders('new').data?.map(({ id }) => id) ?? [];
  const ordersQuery = useSellerOrders(queueName);

  const queueOptions = [
    { value: 'new', label: joinDetails('New', newOrderIds.length) },
    { value: 'preparing', label: 'Preparing' },
    { value: 'finished', label: 'Finished' },
  ];
  return (
    <ScreenLayout title="Seller orders">
      <Column gap="md" hasGutter>
        {salesCurrencies.map((currency) => (
          <TodaySales key={currency} currency={currency} revision={newOrderIds.join()} />
        ))}
        <SegmentedControl label="Status" options={queueOptions} value={queueName} onChange={setQueueName} />
      </Column>
      <OrderList
        query={ordersQuery}
        ListHeaderComponent={<Column paddingTop="sm" />}
        empty={
          <EmptyView icon="receipt-outline" title="No orders here" message={EMPTY_MESSAGES[queueName]} />
        }
      />
    </ScreenLayout>
  );
}

function TodaySales({ currency, revision }) {
  const sales = useTodaySales(currency, revision);
  return (
    <FigureCard
      label="Sold today"
      value={sales ? formatMoney(sales.totalCents, currency) : currency}
      caption={sales && formatCount(sales.orderCount, 'order')}
    />
  );
}
