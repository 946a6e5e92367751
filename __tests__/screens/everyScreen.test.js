import { waitFor } from '@testing-library/react-native';
import { addToCart } from '../../src/hooks/market/useCart.js';
import { ROUTES_BY_SESSION_STATUS } from '../../src/navigation/routes.js';
import { launchApp } from '../support/app/launchApp.js';
import { countMissingContent, openScreen, returnToMap, waitForContent } from '../support/app/navigation.js';
import { createScreenScenario } from '../support/factories/screenScenario.js';
import { listScreenVisits } from '../support/listScreenVisits.js';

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
  scenario = await createScreenScenario();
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

test('the visits cover every route of a member', () => {
  const visitedRouteNames = listScreenVisits(scenario).map(({ routeName }) => routeName);

  expect(new Set(visitedRouteNames)).toEqual(new Set(Object.keys(ROUTES_BY_SESSION_STATUS.member)));
});

describe.each(['customer', 'owner', 'courier', 'admin'])('the screens of the %s', (actorName) => {
  let reloadedScreenNames;
  let leakedListenerCount;

  beforeAll(async () => {
    const { reminders } = await launchApp({ user: scenario[actorName] });
    // Reminders are set once the settings have loaded, on which the last background listener waits.
    await waitFor(() => expect(reminders.replaceAll).toHaveBeenCalled());
    returnToMap();
    await addToCart(scenario.product);
    const initialListenerCount = mockOpenListeners.size;

    reloadedScreenNames = await visitScreens(
      listScreenVisits(scenario).filter((visit) => visit.actorName === actorName),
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
