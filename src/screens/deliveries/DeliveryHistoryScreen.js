import { formatMoney } from '@rambla/domain';
import { DeliveryRow } from '../../components/deliveries/DeliveryRow.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { FigureCard } from '../../components/ui/FigureCard.js';
import { QueryList } from '../../components/ui/QueryList.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import { Column } from '../../components/ui/Stack.js';
import { useAccount } from '../../hooks/auth/useSession.js';
import { usePastDeliveries } from '../../hooks/deliveries/useDeliveries.js';

export function DeliveryHistoryScreen() {
  const { earnedFeeCents } = useAccount();
  const deliveriesQuery = usePastDeliveries();

  return (
    <ScreenLayout title="Past deliveries">
      <Column gap="md" hasGutter>
        {Object.entries(earnedFeeCents).map(([currency, amountCents]) => (
          <FigureCard key={currency} label="Fees earned" value={formatMoney(amountCents, currency)} />
        ))}
      </Column>
      <QueryList
        query={deliveriesQuery}
        skeleton={<ListSkeleton leadingSize="thumbnail" />}
        empty={
          <EmptyView
            icon="bicycle-outline"
            title="No deliveries yet"
            message="Finished jobs and the fees that you earn show up here."
          />
        }
        renderItem={({ item: delivery }) => <DeliveryRow delivery={delivery} />}
      />
    </ScreenLayout>
  );
}
