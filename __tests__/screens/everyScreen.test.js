import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/app/launchApp.js';
import {
  countMissingContent,
  listScreenVisits,
  openScreen,
  returnToMap,
  waitForContent,
} from '../support/app/screenVisits.js';
import { createUsersOfEveryFeature } from '../support/factories/everyFeature.js';

const mockOpenListeners = new Set();

jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  return {
    ...firestore,
    onSnapshot(...listenArguments) {
      const unsubscribe = firestore.onSnapshot(...listenArguments);
      mockOpenListeners.add(unsubscribe);
      return () => {
        mockOpenListeners.delete(unsubscribe);
        unsubscribe();
      };
    },
  };
});

let scenario;

beforeAll(async () => {
  scenario = await createUsersOfEveryFeature();
});

/** Opens each screen twice, and returns the names of those that were loading in the first frame of the second visit. */
async function visitScreens(visits) {
  const reloadedScreenNames = [];
  for (const visit of visits) {
    openScreen(visit);
    await waitForContent();
    returnToMap();

    openScreen(visit);
    if (countMissingContent() > 0) {
      reloadedScreenNames.push(visit.name);
    }
    returnToMap();
  }
  return reloadedScreenNames;
}

describe.each(['customer', 'owner', 'admin'])('the screens of the %s', (actorName) => {
  let reloadedScreenNames;
  let leakedListenerCount;

  beforeAll(async () => {
    await launchApp({ user: scenario[actorName] });
    await screen.findByTestId('map');
    returnToMap();
    const initialListenerCount = mockOpenListeners.size;

    reloadedScreenNames = await visitScreens(
      listScreenVisits(scenario).filter(({ user }) => user === scenario[actorName]),
    );
    leakedListenerCount = mockOpenListeners.size - initialListenerCount;
  }, 240_000);

  test('leave no listener open', () => {
    expect(leakedListenerCount).toBe(0);
  });

  test('show their content in the first frame of a second visit', () => {
    expect(reloadedScreenNames).toEqual([]);
  });
});
