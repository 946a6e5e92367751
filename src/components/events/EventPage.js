import { isEventOnSale, MAX_TICKETS_PER_PURCHASE } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useState } from 'react';
import { EventDetails } from './EventDetails.js';
import { useStoredTickets, useTicketCheckout } from '../../hooks/events/useTickets.js';
import { useProducts } from '../../hooks/market/useProducts.js';
import { useNowAtDeadlines } from '../../hooks/useNow.js';
import { formatCount, formatPrice, joinDetails } from '../../utils/formatText.js';
import { buildProductRows, ProductGridRow } from '../market/ProductGridRow.js';
import { CheckoutControls } from '../payments/CheckoutControls.js';
import { Badge } from '../ui/Badge.js';
import { ListRow } from '../ui/ListRow.js';
import { ScrollContent } from '../ui/ScrollContent.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { Stepper } from '../ui/Stepper.js';
import { TextButton } from '../ui/TextButton.js';

const LOW_AVAILABILITY_THRESHOLD = 10;

/** An event as a buyer sees it. */
export function EventPage({ event }) {
  const { id: eventId, ticketTypes, currency } = event;
  const navigation = useNavigation();
  const [quantities, setQuantities] = useState({});
  const checkout = useTicketCheckout(eventId);
  const productsQuery = useProducts(event.placeId, eventId);
  const ownTicketCount = useStoredTickets()?.filter(
    (ticket) => ticket.eventId === eventId && ticket.status !== 'refunded',
  ).length;
  const isOnSale = isEventOnSale(event, useNowAtDeadlines([event.endsAt])) && ticketTypes.length > 0;

  const lines = ticketTypes
    .filter(({ id }) => quantities[id] > 0)
    .map(({ id, priceCents }) => ({ ticketTypeId: id, priceCents, qty: quantities[id] }));
  const ticketCount = sumBy(lines, ({ qty }) => qty);
  const totalCents = sumBy(lines, ({ qty, priceCents }) => qty * priceCents);

  function renderTicketType({ id, name: typeName, priceCents, quantity, sold }) {
    const qty = quantities[id] ?? 0;
    const remainingCount = quantity - sold;
    const isLow = isOnSale && remainingCount > 0 && remainingCount <= LOW_AVAILABILITY_THRESHOLD;
    const stepper = (
      <Stepper
        label={typeName}
        value={qty}
        max={Math.min(remainingCount, qty + MAX_TICKETS_PER_PURCHASE - ticketCount)}
        isDisabled={checkout.status !== 'idle'}
        onChange={(value) => setQuantities({ ...quantities, [id]: value })}
      />
    );
    return (
      <ListRow
        key={id}
        title={typeName}
        caption={joinDetails(formatPrice(priceCents, currency), isLow && `${remainingCount} left`)}
        actions={
          remainingCount === 0 && qty === 0 ? <Badge tone="danger" label="Sold out" /> : isOnSale && stepper
        }
      />
    );
  }

  const footer = isOnSale && (
    <CheckoutControls
      checkout={checkout}
      totalCents={totalCents}
      currency={currency}
      summary={ticketCount > 0 ? formatCount(ticketCount, 'ticket') : 'Choose your tickets'}
      label={ticketCount > 0 && totalCents === 0 ? 'Get tickets' : 'Buy tickets'}
      isDisabled={ticketCount === 0}
      onPress={() => checkout.pay({ input: { eventId, lines }, totalCents, currency })}
    />
  );
  return (
    <ScrollContent footer={footer}>
      <EventDetails event={event} />
      {ticketTypes.length > 0 && <SectionHeader title="Tickets" detail={!isOnSale && 'Not on sale'} />}
      {ownTicketCount > 0 && (
        <ListRow
          icon="qr-code-outline"
          title={`You have ${formatCount(ownTicketCount, 'ticket')}`}
          onPress={() => navigation.navigate('Tickets', { eventId })}
        />
      )}
      {ticketTypes.map(renderTicketType)}
      {isOnSale && productsQuery.data?.length > 0 && (
        <>
          <SectionHeader title="For pickup at the event" />
          {buildProductRows(productsQuery.data).map(({ id, products }) => (
            <ProductGridRow key={id} products={products} />
          ))}
          {productsQuery.hasMore && (
            <TextButton label="Show more products" onPress={productsQuery.loadMore} />
          )}
        </>
      )}
    </ScrollContent>
  );
}
