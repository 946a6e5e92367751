import { act, screen, waitFor } from '@testing-library/react-native';
import { QueryFallback } from '../../../src/components/ui/QueryView.js';
import { TabNavigator } from '../../../src/navigation/TabNavigator.js';

const PLACE_TABS = ['timeline', 'groups', 'people', 'market', 'events', 'calendars'];
const WALLET_SECTIONS = ['tickets', 'orders', 'bookings', 'prizes'];

/** Returns `{ name, user, routeName, params }` for every screen that loads data, on createUsersOfEveryFeature's records. */
export function listScreenVisits({ owner, customer, admin, place, event, display, ...records }) {
  const params = {
    placeId: place.id,
    point: { lat: place.lat, lng: place.lng },
    userId: owner.id,
    groupId: records.group.id,
    conversationId: records.group.id,
    productId: records.product.id,
    orderId: records.order.id,
    calendarId: records.calendar.id,
    bookingId: records.bookingId,
    eventId: event.eventId,
    chestId: records.chestId,
    sweepstakeId: records.sweepstake.sweepstakeId,
    display: { id: display.id, placeId: place.id, name: 'Bar TV', timeZone: place.timeZone },
  };
  const listVisits = (user, routeNames) =>
    routeNames.map((name) => ({ name, user, routeName: name, params }));
  const buildVisit = (name, routeName, routeParams) => ({
    name,
    user: customer,
    routeName,
    params: routeParams,
  });
  const placeIdsByTab = { events: event.placeId, calendars: records.calendar.placeId };

  return [
    ...['Hot', 'Chats', 'Profile'].map((name) => buildVisit(name, 'Tabs', { screen: name })),
    ...WALLET_SECTIONS.map((section) =>
      buildVisit(`Wallet ${section}`, 'Tabs', { screen: 'Wallet', params: { section } }),
    ),
    ...PLACE_TABS.map((tab) =>
      buildVisit(`Place ${tab}`, 'Place', { placeId: placeIdsByTab[tab] ?? place.id, tab }),
    ),
    buildVisit('RegionEvents', 'RegionEvents', params.point),
    ...listVisits(customer, [
      'UserProfile',
      'Group',
      'Chat',
      'ChatRequests',
      'Notifications',
      'BlockedUsers',
      'Game',
    ]),
    ...listVisits(customer, ['Product', 'Order', 'Book', 'Booking', 'Event', 'Tickets']),
    ...listVisits(customer, ['Chest', 'Sweepstakes', 'Sweepstake', 'Settings', 'DeleteAccount']),
    ...listVisits(owner, [
      'SellerOrders',
      'OwnCalendars',
      'Agenda',
      'OwnEvents',
      'ManageEvent',
      'Attendees',
      'Door',
    ]),
    ...listVisits(owner, ['OperatedPlaces', 'OperatorConsole', 'ManageDisplay', 'PostReview']),
    ...listVisits(admin, ['Reports', 'SuspendedUsers', 'Applications', 'GlobalSweepstakes']),
  ];
}

function getNavigation() {
  return screen.UNSAFE_getByType(TabNavigator).props.navigation;
}

export function openScreen({ routeName, params }) {
  act(() => getNavigation().navigate(routeName, { ...params }));
}

export function returnToMap() {
  act(() => getNavigation().navigate('Tabs', { screen: 'Map' }, { pop: true }));
}

/** Counts the parts of the mounted screens that are loading or have failed to. */
export function countMissingContent() {
  return screen.UNSAFE_queryAllByType(QueryFallback).length;
}

export function waitForContent() {
  return waitFor(() => expect(countMissingContent()).toBe(0));
}
