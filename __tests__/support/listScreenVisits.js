const PLACE_TABS = ['timeline', 'groups', 'people', 'market', 'events', 'calendars'];
const WALLET_SECTIONS = ['tickets', 'orders', 'bookings', 'prizes'];

const DATA_ROUTES_BY_ACTOR = {
  customer: `UserProfile Chat ChatRequests Notifications BlockedUsers Game Product Cart Order Book Booking Event
    Tickets Chest Sweepstake Settings DeleteAccount`,
  owner: `Group SellerOrders OwnCalendars Agenda OwnEvents ManageEvent Attendees Door OperatedPlaces
    OperatorConsole ManageDisplay PostReview`,
  courier: 'CourierJobs DeliveryHistory',
  admin: 'Reports SuspendedUsers Applications GlobalSweepstakes',
};

// Forms and texts, which load nothing before they show.
const STATIC_ROUTES = `EditProfile Terms Credits Apply EditPlace PhotoViewer CreatePost CreateGroup EditGroup ProductForm
  Handover CalendarForm EventForm PairDisplay AdForm CreateChest SweepstakeForm RedeemPrize`;

const splitNames = (text) => text.split(/\s+/);

/** The parameters of most routes at once; each screen takes those that it knows. */
function buildParams({ owner, place, group, product, ...records }) {
  return {
    place: { id: place.id, name: place.name, category: place.category, photoUrl: null },
    placeId: place.id,
    currency: place.currency,
    timeZone: place.timeZone,
    sponsor: place.name,
    userId: owner.id,
    role: 'operator',
    group: { id: group.id, name: group.name, description: group.description },
    groupId: group.id,
    parentId: null,
    conversationId: group.id,
    productId: product.id,
    photoUrls: product.photoUrls,
    initialIndex: 0,
    orderId: records.order.id,
    calendarId: records.calendar.id,
    bookingId: records.bookingId,
    eventId: records.event.eventId,
    chestId: records.chestId,
    sweepstakeId: records.sweepstake.sweepstakeId,
    displayId: records.display.id,
    display: { id: records.display.id, placeId: place.id, name: 'Bar TV', timeZone: place.timeZone },
  };
}

/**
 * Returns `{ name, actorName, routeName, params, isStatic? }` for every screen of a member, on the records of
 * createScreenScenario. `actorName` is the key of the scenario's user who opens it.
 */
export function listScreenVisits(scenario) {
  const sharedParams = buildParams(scenario);
  const { id: placeId, lat, lng } = scenario.place;
  const buildVisit = (name, routeName = name, params = sharedParams) => ({
    name,
    actorName: 'customer',
    routeName,
    params,
  });

  return [
    ...['Hot', 'Chats', 'Profile'].map((name) => buildVisit(name, 'Tabs', { screen: name })),
    ...WALLET_SECTIONS.map((section) =>
      buildVisit(`Wallet ${section}`, 'Tabs', { screen: 'Wallet', params: { section } }),
    ),
    ...PLACE_TABS.map((tab) => buildVisit(`Place ${tab}`, 'Place', { placeId, tab })),
    buildVisit('RegionEvents', 'RegionEvents', { lat, lng }),
    buildVisit('Sweepstakes', 'Sweepstakes', { point: { lat, lng } }),
    ...['Search', 'CreatePlace'].map((name) => ({ ...buildVisit(name, name, { lat, lng }), isStatic: true })),
    ...splitNames(STATIC_ROUTES).map((name) => ({ ...buildVisit(name), isStatic: true })),
    ...Object.entries(DATA_ROUTES_BY_ACTOR).flatMap(([actorName, names]) =>
      splitNames(names).map((name) => ({ ...buildVisit(name), actorName })),
    ),
  ];
}
