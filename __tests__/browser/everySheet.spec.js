import { captureLoadedState } from '../support/browser/captureState.js';
import { expect, test } from '../support/browser/fixtures.js';
import { openApp, openScreen } from '../support/browser/navigation.js';
import { createSweepstake } from '../support/factories/displays.js';
import { buildCourierFulfilment, createOrder } from '../support/factories/market.js';
import { createScreenScenario } from '../support/factories/screenScenario.js';
import { listScreenVisits } from '../support/listScreenVisits.js';
import { runAction } from '../support/server.js';

// For each user and sheet: the visit of its screen, and then the buttons that open it.
const SHEETS_BY_ACTOR = {
  customer: {
    'profile-remove-visits': ['Profile', 'Remove my visits'],
    'settings-sign-out': ['Settings', 'Sign out'],
    'chat-message-menu': ['Chat', 'Hello'],
    'chat-menu': ['Direct chat', 'Chat options'],
    'chat-unmatch': ['Direct chat', 'Chat options', 'Unmatch'],
    'chat-block': ['Direct chat', 'Chat options', 'Block'],
    'order-cancel': ['Paid order', 'Cancel order'],
    'booking-cancel': ['Booking', 'Cancel booking'],
  },
  owner: {
    'place-menu': ['Place timeline', 'Place options'],
    'post-menu': ['Place timeline', 'Post options'],
    'post-delete': ['Place timeline', 'Post options', 'Delete post'],
    'post-review-remove': ['PostReview', 'Remove'],
    'chat-message-delete': ['Chat', 'Hello', 'Delete message'],
    'group-menu': ['Group', 'Group options'],
    'group-leave': ['Group', 'Group options', 'Leave group'],
    'group-member-menu': ['Group', 'Options for'],
    'group-hand-over': ['Group', 'Options for', 'Make host'],
    'group-remove-member': ['Group', 'Options for', 'Remove from group'],
    'create-group-parent': ['CreateGroup', 'Subgroup of'],
    'order-refund': ['Order', 'Refund'],
    'order-skip-courier': ['Order', 'Mark all received'],
    'event-menu': ['Event', 'Event options'],
    'event-cancel': ['ManageEvent', 'Cancel event'],
    'attendees-refund': ['Attendees', 'Refund'],
    'manage-display-delete-ad': ['ManageDisplay', 'Delete ad'],
    'manage-display-unpair': ['ManageDisplay', 'Unpair'],
    'sweepstake-withdraw': ['Sweepstake without entries', 'Withdraw'],
  },
  courier: {
    'courier-jobs-release': ['CourierJobs', 'Release'],
    'courier-jobs-failure-reason': ['CourierJobs', 'Failed'],
  },
  admin: { 'reports-sanctions': ['Reports', 'Take action'] },
};

let scenario;
let visits;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  scenario = await createScreenScenario();
  const { owner, customer, courier, place, product, conversationId } = scenario;
  const lines = [{ product, qty: 1 }];
  const orderId = await createOrder(customer, lines, { fulfilment: buildCourierFulfilment(place) });
  await runAction(owner, 'startPreparing', { orderId });
  await runAction(courier, 'acceptDelivery', { orderId });
  const { sweepstakeId } = await createSweepstake({ operator: owner, place });

  visits = [
    ...listScreenVisits(scenario),
    { name: 'Direct chat', routeName: 'Chat', params: { conversationId } },
    { name: 'Paid order', routeName: 'Order', params: { orderId: await createOrder(customer, lines) } },
    { name: 'Sweepstake without entries', routeName: 'Sweepstake', params: { sweepstakeId } },
  ];
});

async function openSheet(page, [visitName, ...buttonNames]) {
  const { routeName, params } = visits.find(({ name }) => name === visitName);
  await openScreen(page, routeName, params);
  for (const name of buttonNames) {
    await page.getByRole('button', { name }).last().click();
  }
}

for (const [actorName, sheets] of Object.entries(SHEETS_BY_ACTOR)) {
  test(`each menu and confirmation of the ${actorName} opens and can be dismissed`, async ({ page }) => {
    const backdrop = page.getByRole('button', { name: 'Dismiss' });
    await openApp(page, scenario[actorName]);

    for (const [sheetName, steps] of Object.entries(sheets)) {
      await openSheet(page, steps);
      await expect(backdrop).toHaveCount(1);
      await captureLoadedState(page, sheetName);
      await backdrop.click({ position: { x: 10, y: 10 } });
      await expect(backdrop).toHaveCount(0);
    }
  });
}
