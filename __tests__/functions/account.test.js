import { buildProfileInput, createAuthUser, createUser } from '../support/factories/account.js';
import { createCheckIn, createPlace } from '../support/factories/places.js';
import { readRecord, runAction } from '../support/server.js';

const NOW = new Date('2027-06-01');

test('the public profile holds no birth year, e-mail address or requested role', async () => {
  const user = await createAuthUser();

  await runAction(user, 'createProfile', buildProfileInput({ roles: ['admin'] }), { now: NOW });

  expect(await readRecord(`users/${user.id}`)).toEqual({
    id: user.id,
    displayName: 'Ana Souza',
    photoUrl: null,
    interests: [],
    roles: [],
    status: 'active',
    createdAt: NOW,
  });
});

test('a new account is out of the game and off displays', async () => {
  const user = await createUser();

  expect(await readRecord(`users/${user.id}/private/account`)).toMatchObject({
    gameEnabled: false,
    showOnDisplay: false,
  });
});

describe('the minimum age', () => {
  const createProfile = async (ageFields) =>
    runAction(await createAuthUser(), 'createProfile', buildProfileInput(ageFields), { now: NOW });

  test.each([
    ['who turns 12 this year', { birthYear: 2015, hasConfirmedAge: true }],
    ['who turns 13 later this year', { birthYear: 2014, hasConfirmedAge: false }],
  ])('refuses a user %s', async (_name, ageFields) => {
    await expect(createProfile(ageFields)).rejects.toMatchObject({ code: 'below_minimum_age' });
  });

  test('admits a user who has turned 13 this year', async () => {
    await expect(createProfile({ birthYear: 2014, hasConfirmedAge: true })).resolves.toBeUndefined();
  });
});

test('eleven interests are refused', async () => {
  const interests = 'coffee football cycling cinema vinyl tango cooking chess beach art books'.split(' ');

  await expect(createUser({ interests })).rejects.toMatchObject({
    code: 'invalid_input',
    values: { field: 'interests' },
  });
});

test('a second setup cannot change the birth year', async () => {
  const user = await createUser({ birthYear: 2012 });

  const creation = runAction(user, 'createProfile', buildProfileInput({ birthYear: 1990 }));

  await expect(creation).rejects.toMatchObject({ code: 'profile_exists' });
});

test('an edit cannot change the birth year', async () => {
  const user = await createUser({ birthYear: 2012 });

  await runAction(user, 'updateProfile', buildProfileInput({ birthYear: 1990 }));

  expect(await readRecord(`users/${user.id}/private/account`)).toMatchObject({ birthYear: 2012 });
});

test('a new name re-sorts the user among past visitors', async () => {
  const [user, place] = await Promise.all([createUser(), createPlace()]);
  await createCheckIn(user, place);

  await runAction(user, 'updateProfile', buildProfileInput({ displayName: 'Zoé' }));

  expect(await readRecord(`places/${place.id}/visitors/${user.id}`)).toMatchObject({ sortName: 'zoe' });
});
