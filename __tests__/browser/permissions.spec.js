import { captureLoadedState, captureState } from '../support/browser/captureState.js';
import { test } from '../support/browser/fixtures.js';
import { expectText } from '../support/browser/interactions.js';
import { openApp } from '../support/browser/navigation.js';
import { createUser } from '../support/factories/account.js';
import { bookSlot, createCalendar, getSlotStartInDays } from '../support/factories/bookings.js';
import { createEvent } from '../support/factories/events.js';

let user;

test.beforeEach(async () => {
  user = await createUser();
});

function setPermissionStatus(page, name, status) {
  return page.addInitScript(
    (entry) => localStorage.setItem(...entry),
    [`rambla.dev.permission.${name}`, status],
  );
}

for (const [status, expectedText] of [
  ['undetermined', 'Rambla uses the camera only to read QR codes.'],
  ['denied', 'The camera is off'],
]) {
  test(`the door explains a camera permission that is ${status}`, async ({ page }) => {
    const { eventId } = await createEvent(user);
    await setPermissionStatus(page, 'Camera', status);

    await openApp(page, user, 'Door', { eventId });

    await expectText(page, expectedText);
    await captureLoadedState(page, `door-camera-${status}`);
  });
}

test('the first booking asks for the permission to remind', async ({ page }) => {
  await bookSlot(user, await createCalendar(), getSlotStartInDays(3));
  await setPermissionStatus(page, 'Notification', 'undetermined');

  await openApp(page, user);

  await expectText(page, 'Get a reminder?');
  await captureState(page, 'home-reminder-permission');
});

test('Settings says that reminders need the denied permission', async ({ page }) => {
  await setPermissionStatus(page, 'Notification', 'denied');

  await openApp(page, user, 'Settings');

  await expectText(page, 'Reminders do not appear without them');
  await captureLoadedState(page, 'settings-reminders-denied');
});
