import { captureLoadedState, captureState } from '../support/browser/captureState.js';
import { expect, test } from '../support/browser/fixtures.js';
import {
  expectText,
  fillField,
  openPlace,
  pressButton,
  selectTab,
  signInAsTestAccount,
} from '../support/browser/interactions.js';
import { openApp } from '../support/browser/navigation.js';
import { createUserFromSeedProfile } from '../support/browser/seedProfiles.js';
import { createUser, createUserWithRole } from '../support/factories/account.js';
import { runAction } from '../support/server.js';

test('leaving an edited profile asks before discarding', async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await selectTab(page, 'Profile');
  await expectText(page, 'Check-in history');
  await captureState(page, 'profile-default');
  await pressButton(page, 'Edit profile');
  await captureState(page, 'edit-profile-default');

  await fillField(page, 'Display name', 'Ana S.');
  await pressButton(page, 'Close');

  await expectText(page, 'Discard your changes?');
  await captureState(page, 'edit-profile-discard');
});

test('a social sign-in reaches the account that has its e-mail address', async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await selectTab(page, 'Profile');

  await pressButton(page, 'Settings');

  await expectText(page, 'ana@example.com');
  await expect(page.getByRole('switch', { name: 'Reminders' })).toBeEnabled();
  await captureState(page, 'settings-default');
});

test("another person's profile marks the shared interests", async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await openPlace(page, 'Café Lua');
  await selectTab(page, 'People');

  await pressButton(page, 'Lucía Pereira, here');

  await expectText(page, '2 shared');
  await captureState(page, 'user-profile-default');
});

test('account deletion asks first', async ({ page }) => {
  await openApp(page, await createUser(), 'DeleteAccount');

  await pressButton(page, 'Delete my account');

  await expectText(page, 'This cannot be undone.');
  await captureState(page, 'delete-account-confirmation');
});

test('an application goes from the invitation to a refusal', async ({ page }) => {
  const [user, admin] = await Promise.all([createUser(), createUserWithRole('admin')]);
  await openApp(page, user, 'CourierJobs');
  await captureLoadedState(page, 'courier-jobs-apply');

  await pressButton(page, 'Apply');
  await fillField(page, 'About you', 'I have a bicycle and free afternoons in Ciudad Vieja.');
  await pressButton(page, 'Send application');
  await expectText(page, 'Under review');
  await captureState(page, 'courier-jobs-pending');

  await runAction(admin, 'decideApplication', { applicationId: `${user.id}_courier`, isApproved: false });
  await expectText(page, 'Not approved');
  await captureState(page, 'courier-jobs-declined');
});

test('a suspension closes the app at once', async ({ page }) => {
  const [user, admin] = await Promise.all([createUser(), createUserWithRole('admin')]);
  await openApp(page, user);

  await runAction(admin, 'setSuspension', { otherUserId: user.id, isSuspended: true });

  await expectText(page, 'Account suspended');
  await captureState(page, 'account-suspended');
});

test("a profile's menu asks for the reason of a report", async ({ page }) => {
  const { id: userId } = await createUserFromSeedProfile('bruno');
  await openApp(page, await createUser(), 'UserProfile', { userId });

  await pressButton(page, 'Profile options');
  await captureState(page, 'user-profile-menu');
  await pressButton(page, 'Report user');

  await expectText(page, 'What is the problem?');
  await captureState(page, 'user-profile-report');
});
