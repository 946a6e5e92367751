import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { buildActionInputs } from '../support/buildActionInputs.js';
import { createUser } from '../support/factories/account.js';
import { createUsersOfEveryFeature } from '../support/factories/everyFeature.js';
import { createCheckIn } from '../support/factories/places.js';
import { db, runAction } from '../support/server.js';

// Jest needs its tests at once, and the registry loads the actions asynchronously.
const ACTIONS = readdirSync('functions/src', { recursive: true })
  .filter((path) => basename(path) === 'actions.js')
  .flatMap((path) => Object.entries(jest.requireActual(`../../functions/src/${path}`).actions));

const splitNames = (text) => text.trim().split(/\s+/);
const listActionsExcept = (excludedNames) =>
  ACTIONS.map(([actionName]) => actionName).filter((actionName) => !excludedNames.includes(actionName));

const PUBLIC_ACTIONS = splitNames('requestSignInCode verifySignInCode registerDisplay');
const DISPLAY_ACTIONS = splitNames('renewPairCode recordHeartbeat refreshChest');
const ROLE_ACTIONS = splitNames(`
  resolveReport setSuspension decideApplication renewPairCode recordHeartbeat pairDisplay unpairDisplay saveAd deleteAd
  createChest acceptDelivery releaseDelivery pickUpDelivery completeDelivery failDelivery`);
// These act on the caller's own data, or on records that are open to every member.
const UNOWNED_ACTIONS = splitNames(`
  createProfile updateProfile applyForRole listDeletionBlockers deleteAccount uploadPhoto setBlock listPostsToReview
  reverseGeocode searchLocations createPlace createCheckIn endCheckIn removeVisits setPostLike joinGroup leaveGroup
  openConversation setGameEnabled listGameCards actOnCard undoMatch createOrder acceptDelivery createBooking buyTickets
  setShowOnDisplay tapChest refreshChest enterSweepstake countSweepstakeEntries`);

const MALFORMED_VALUES = [
  'a/b',
  '__name__',
  '',
  NaN,
  -1,
  1.5,
  2 ** 53,
  null,
  {},
  'x'.repeat(100_000),
  Array(5000).fill('x'),
];

let scenario;
let getInput;

beforeAll(async () => {
  scenario = await createUsersOfEveryFeature();
  getInput = buildActionInputs(scenario);
});

function expectRefusal(caller, actionName, code) {
  return expect(runAction(caller, actionName, getInput(actionName))).rejects.toMatchObject({ code });
}

/** Returns copies of `value` in which one field, at any depth, is malformed. */
function listMalformedVariants(value) {
  if (value === null || typeof value !== 'object') {
    return MALFORMED_VALUES;
  }
  const replaceField = (key, field) =>
    Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: field });
  return [
    ...MALFORMED_VALUES,
    ...Object.entries(value).flatMap(([key, field]) =>
      listMalformedVariants(field).map((variant) => replaceField(key, variant)),
    ),
  ];
}

test.each(listActionsExcept(PUBLIC_ACTIONS))('%s refuses a missing sign-in', (actionName) =>
  expectRefusal(null, actionName, 'unauthenticated'),
);

test.each(listActionsExcept([...PUBLIC_ACTIONS, ...DISPLAY_ACTIONS]))(
  '%s refuses a display token',
  (actionName) => expectRefusal(scenario.display, actionName, 'forbidden'),
);

test.each(ROLE_ACTIONS)('%s refuses a member without its role', (actionName) =>
  expectRefusal(scenario.customer, actionName, 'forbidden'),
);

describe("another user's record", () => {
  let stranger;

  beforeAll(async () => {
    stranger = await createUser();
    await db
      .doc(`users/${stranger.id}`)
      .update({ roles: ['host', 'seller', 'provider', 'organiser', 'courier', 'operator'] });
    await createCheckIn(stranger, scenario.place);
  });

  test.each(listActionsExcept([...PUBLIC_ACTIONS, ...UNOWNED_ACTIONS]))('is refused by %s', (actionName) =>
    expectRefusal(stranger, actionName, 'forbidden'),
  );
});

test.each(ACTIONS)(
  '%s answers malformed input with a coded error or accepts it, and never fails',
  async (actionName, { schema, callers, role }) => {
    const memberCaller = role === 'admin' ? scenario.admin : scenario.owner;
    const caller = callers.includes('display') ? scenario.display : memberCaller;
    // The wrapper refuses whatever the schema does, so only the variants that pass it can reach the handler.
    const acceptedVariants = listMalformedVariants(schema.parse(getInput(actionName))).filter(
      (input) => schema.safeParse(input).success,
    );

    const uncodedErrors = [];
    for (const input of acceptedVariants) {
      await runAction(caller, actionName, input).catch(
        (error) => error.name !== 'DomainError' && uncodedErrors.push(error),
      );
    }

    expect(uncodedErrors).toEqual([]);
  },
);
