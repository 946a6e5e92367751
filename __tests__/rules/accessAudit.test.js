import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { listAllDocuments } from '../../dev/backend/listAllDocuments.js';
import { createUser } from '../support/factories/account.js';
import { createDisplay, createPairedDisplay, createVenue } from '../support/factories/displays.js';
import { createEvent } from '../support/factories/events.js';
import { createUsersOfEveryFeature } from '../support/factories/everyFeature.js';
import { getClientDb } from '../support/rules.js';
import { db, runAction, server } from '../support/server.js';

const MEMBERS = ['owner', 'customer', 'stranger', 'admin'];
const PARTIES = ['owner', 'customer'];

// For one document of each collection: who can get it, and who can list the collection filtered by that
// document's values of `filterFields`. Everyone else is denied, and nobody writes it. `select` picks the document.
const EXPECTED_ACCESS = {
  users: { select: ({ id }, { owner }) => id === owner.id, get: MEMBERS },
  private: {
    select: ({ ref }, { owner }) => ref.path === `users/${owner.id}/private/account`,
    get: ['owner'],
  },
  notifications: { select: ({ ref }, { owner }) => ref.path.includes(owner.id), list: ['owner'] },
  applications: { filterFields: ['userId'], list: ['owner', 'admin'] },
  places: { get: MEMBERS, list: MEMBERS },
  visitors: { list: MEMBERS },
  checkins: {
    select: (snapshot, { owner }) => snapshot.get('userId') === owner.id,
    filterFields: ['userId'],
    list: ['owner'],
  },
  presences: { filterFields: ['placeId'], list: MEMBERS },
  heat: { select: ({ id }) => id === 'regionIndex', get: MEMBERS },
  heatRegions: { get: MEMBERS },
  timelinePosts: { filterFields: ['placeId', 'hidden'], list: MEMBERS },
  groups: { get: MEMBERS, list: MEMBERS },
  memberships: {
    select: ({ id }, { owner }) => id === owner.id,
    filterFields: ['state'],
    get: ['owner'],
    list: PARTIES,
  },
  conversations: { get: PARTIES },
  messages: { filterFields: ['conversationId'], get: PARTIES, list: PARTIES },
  reports: { list: ['admin'] },
  payments: { get: ['customer'] },
  products: { get: MEMBERS, list: MEMBERS },
  orders: { filterFields: ['buyerId'], get: PARTIES, list: ['customer'] },
  deliveries: { filterFields: ['status'] },
  calendars: { get: MEMBERS, list: MEMBERS },
  availability: { get: MEMBERS, list: MEMBERS },
  bookings: { filterFields: ['providerId'], get: PARTIES, list: ['owner'] },
  events: {
    select: (snapshot) => !snapshot.get('published'),
    filterFields: ['organiserId'],
    get: ['owner'],
    list: ['owner'],
  },
  ticketTypes: { select: ({ ref }, { event }) => ref.path.includes(event.eventId), list: MEMBERS },
  tickets: { filterFields: ['holderId'], list: ['customer'] },
  displays: { filterFields: ['placeId'], get: ['display'], list: ['owner'] },
  displayHeartbeats: { get: ['owner'] },
  ads: { filterFields: ['placeId', 'displayId'], list: ['owner', 'display'] },
  displayGuests: { filterFields: ['placeId'], list: ['display'] },
  orderProgress: { filterFields: ['placeId'], list: ['display'] },
  chests: { filterFields: ['placeId'], get: MEMBERS, list: [...MEMBERS, 'display'] },
  sweepstakes: { get: MEMBERS, list: MEMBERS },
  entries: { get: ['customer'] },
  prizes: { filterFields: ['winnerId'], list: ['customer'] },
};

const SERVER_ONLY_COLLECTIONS =
  'signInCodes rateLimits photos photoFiles heatScores processedMessages players gameActions refunds orderCounters mailOutbox accountDeletions suspensions fakeCharges';
const ACCESS_ROWS = [
  ...Object.entries(EXPECTED_ACCESS),
  ...SERVER_ONLY_COLLECTIONS.split(' ').map((collectionName) => [collectionName, {}]),
];

let scenario;
let snapshots;
let clientDbs;

beforeAll(async () => {
  await server.clearDatabase();
  scenario = await createUsersOfEveryFeature();
  const { owner, customer, admin, display } = scenario;
  const [stranger, suspended, deleted] = await Promise.all([createUser(), createUser(), createUser()]);
  await createEvent(owner, { isDraft: true });
  await runAction(admin, 'setSuspension', { otherUserId: suspended.id, isSuspended: true });
  await runAction(deleted, 'deleteAccount', {});
  snapshots = await listAllDocuments(db);

  const otherDisplays = {
    unpairedDisplay: await createDisplay(),
    otherPlaceDisplay: await createPairedDisplay(await createVenue()),
  };
  const callers = {
    owner,
    customer,
    stranger,
    admin,
    display,
    ...otherDisplays,
    suspended,
    deleted,
    signedOut: null,
  };
  clientDbs = Object.entries(callers).map(([callerName, caller]) => [callerName, getClientDb(caller)]);
});

/** Returns the names of the callers for whom `sendRequest(clientDb)` is allowed. */
async function listAllowedCallers(sendRequest) {
  const results = await Promise.allSettled(clientDbs.map(([, clientDb]) => sendRequest(clientDb)));
  results
    .filter(({ reason }) => reason)
    .forEach(({ reason }) => expect(reason.code).toBe('permission-denied'));
  return clientDbs
    .filter((_entry, index) => results[index].status === 'fulfilled')
    .map(([callerName]) => callerName);
}

test('the table covers every collection in the database', () => {
  expect(new Set(snapshots.map(({ ref }) => ref.parent.id))).toEqual(
    new Set(ACCESS_ROWS.map(([collectionName]) => collectionName)),
  );
});

test.each(ACCESS_ROWS)(
  'access to %s is as listed',
  async (collectionName, { select = () => true, filterFields = [], get = [], list = [] }) => {
    const snapshot = snapshots.find(
      (candidate) => candidate.ref.parent.id === collectionName && select(candidate, scenario),
    );
    const { path, parent } = snapshot.ref;
    const filters = filterFields.map((field) => where(field, '==', snapshot.get(field)));

    const access = {
      get: await listAllowedCallers((clientDb) => getDoc(doc(clientDb, path))),
      list: await listAllowedCallers((clientDb) =>
        getDocs(query(collection(clientDb, parent.path), ...filters)),
      ),
      create: await listAllowedCallers((clientDb) =>
        setDoc(doc(clientDb, parent.path, 'copy'), JSON.parse(JSON.stringify(snapshot.data()))),
      ),
      update: await listAllowedCallers((clientDb) => updateDoc(doc(clientDb, path), { sold: 0 })),
      delete: await listAllowedCallers((clientDb) => deleteDoc(doc(clientDb, path))),
    };

    expect(access).toEqual({ get, list, create: [], update: [], delete: [] });
  },
);

test('a suspended party loses access to their own booking', async () => {
  await db.doc(`users/${scenario.customer.id}`).update({ status: 'suspended' });

  expect(
    await listAllowedCallers((clientDb) => getDoc(doc(clientDb, 'bookings', scenario.bookingId))),
  ).toEqual(['owner']);
});

test('an unpaired display loses access', async () => {
  await runAction(scenario.owner, 'unpairDisplay', { displayId: scenario.display.id });

  const listGuests = (clientDb) =>
    getDocs(query(collection(clientDb, 'displayGuests'), where('placeId', '==', scenario.place.id)));

  expect(await listAllowedCallers(listGuests)).toEqual([]);
});
