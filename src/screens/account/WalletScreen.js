import { MyBookings } from '../../components/bookings/MyBookings.js';
import { MyTickets } from '../../components/events/MyTickets.js';
import { BuyerOrders } from '../../components/market/BuyerOrders.js';
import { MyPrizes } from '../../components/sweepstakes/MyPrizes.js';
import { TabHeader } from '../../components/ui/ScreenHeader.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { SegmentedControl } from '../../components/ui/SegmentedControl.js';
import { Column } from '../../components/ui/Stack.js';
import { useFindPlaceAction } from '../../hooks/places/useFindPlaceAction.js';

const SECTIONS = [
  { value: 'tickets', label: 'My tickets', shortLabel: 'Tickets', Content: MyTickets },
  { value: 'orders', label: 'Orders', Content: BuyerOrders },
  { value: 'bookings', label: 'My bookings', shortLabel: 'Bookings', Content: MyBookings },
  { value: 'prizes', label: 'Prizes', Content: MyPrizes },
];

export function WalletScreen({ navigation, route }) {
  const findPlaceAction = useFindPlaceAction();
  const section = SECTIONS.find(({ value }) => value === route.params?.section) ?? SECTIONS[0];

  return (
    <ScreenLayout header={<TabHeader text="Your wallet" accentWord="wallet" />}>
      <Column hasGutter>
        <SegmentedControl
          label="Wallet section"
          options={SECTIONS}
          value={section.value}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      </Column>
      <section.Content emptyAction={findPlaceAction} />
    </ScreenLayout>
  );
}
