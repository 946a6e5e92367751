import { expectText, signInWithCode } from './interactions.js';

/** Runs in the page. The app has no URLs, so this takes `navigation` from the React element around the tab bar. */
function navigateFromTabs(tabBar, route) {
  let fiber = tabBar[Object.keys(tabBar).find((key) => key.startsWith('__reactFiber'))];
  while (!fiber.memoizedProps?.navigation) {
    fiber = fiber.return;
  }
  const stack = fiber.memoizedProps.navigation.getParent();
  stack.reset({ routes: [stack.getState().routes[0]] });
  stack.navigate(...route);
}

/** Opens a route of the signed-in app directly, in place of whatever is open above the tabs. */
export function openScreen(page, routeName, params) {
  return page.locator('[role=tablist]').first().evaluate(navigateFromTabs, [routeName, params]);
}

/** Signs in as `user`, from the factories, and waits for the map. With `routeName`, it then opens that route. */
export async function openApp(page, user, routeName, params) {
  await signInWithCode(page, user);
  await expectText(page, 'Search places or addresses');
  if (routeName) {
    await openScreen(page, routeName, params);
  }
}
