import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { listCoveringCellIds } from '@rambla/domain';
import { collectionGroup, documentId, getDocs, query, where } from 'firebase/firestore';
import { createUser } from '../support/factories/account.js';
import { createCheckIn, createPlace } from '../support/factories/places.js';
import { getClientDb, getDocumentAs, listDocumentsAs, writeDocumentAs } from '../support/rules.js';

let owner;
let stranger;
let place;
let checkInId;

beforeAll(async () => {
  [owner, stranger] = await Promise.all([createUser(), createUser()]);
  place = await createPlace({ creator: owner });
  ({ checkInId } = await createCheckIn(owner, place));
});

describe('places', () => {
  test('a member reads a place', async () => {
    await assertSucceeds(getDocumentAs(stranger, `places/${place.id}`));
  });

  test('a signed-out client cannot read a place', async () => {
    await assertFails(getDocumentAs(null, `places/${place.id}`));
  });

  test('not even its creator writes a place directly', async () => {
    await assertFails(writeDocumentAs(owner, `places/${place.id}`, { name: 'Changed' }));
  });
});

describe('visitors', () => {
  test("a member lists a place's past visitors", async () => {
    await assertSucceeds(listDocumentsAs(stranger, `places/${place.id}/visitors`));
  });

  test('nobody lists the places that a user has visited', async () => {
    const visitors = collectionGroup(getClientDb(stranger), 'visitors');

    await assertFails(getDocs(query(visitors, where('userId', '==', owner.id))));
  });

  test('nobody adds themselves as a visitor', async () => {
    await assertFails(
      writeDocumentAs(stranger, `places/${place.id}/visitors/${stranger.id}`, { userId: stranger.id }),
    );
  });
});

describe('checkins', () => {
  test('the owner lists their history', async () => {
    await assertSucceeds(listDocumentsAs(owner, 'checkins', where('userId', '==', owner.id)));
  });

  test("nobody lists another user's history", async () => {
    await assertFails(listDocumentsAs(stranger, 'checkins', where('userId', '==', owner.id)));
  });

  test("nobody lists a place's check-ins", async () => {
    await assertFails(listDocumentsAs(owner, 'checkins', where('placeId', '==', place.id)));
  });

  test("nobody reads another user's check-in by id", async () => {
    await assertFails(getDocumentAs(stranger, `checkins/${checkInId}`));
  });

  test('nobody writes a check-in directly', async () => {
    await assertFails(writeDocumentAs(owner, `checkins/${checkInId}`, { virtual: false }));
  });
});

describe('presences', () => {
  test('a member lists who is at a place', async () => {
    await assertSucceeds(listDocumentsAs(stranger, 'presences', where('placeId', '==', place.id)));
  });

  test('a member lists who is nearby', async () => {
    const cellIds = listCoveringCellIds(place, 2000);

    await assertSucceeds(listDocumentsAs(stranger, 'presences', where('gridCellId', 'in', cellIds)));
  });

  test('a signed-out client cannot list who is at a place', async () => {
    await assertFails(listDocumentsAs(null, 'presences', where('placeId', '==', place.id)));
  });

  test('nobody looks up where a user is', async () => {
    await assertFails(listDocumentsAs(stranger, 'presences', where('userId', '==', owner.id)));
  });

  test('a range over all places is not accepted as a place', async () => {
    await assertFails(listDocumentsAs(stranger, 'presences', where('placeId', '>', '0')));
  });

  test("nobody finds a presence under its user's id", async () => {
    await assertFails(listDocumentsAs(stranger, 'presences', where(documentId(), '==', owner.id)));
  });

  test('a private check-in is not in the list of its place', async () => {
    const quietPlace = await createPlace();
    await createCheckIn(await createUser(), quietPlace, { isPrivate: true });

    const presences = await listDocumentsAs(stranger, 'presences', where('placeId', '==', quietPlace.id));

    expect(presences.size).toBe(0);
  });

  test('nobody extends their own presence', async () => {
    await assertFails(
      writeDocumentAs(owner, `presences/${checkInId}`, { expiresAt: new Date('2100-01-01') }),
    );
  });
});
