import { captureLoadedState, captureState } from '../support/browser/captureState.js';
import { expect, test } from '../support/browser/fixtures.js';
import {
  choosePhotos,
  expectText,
  fillField,
  openPlace,
  pressButton,
  selectTab,
  signInAsTestAccount,
} from '../support/browser/interactions.js';
import { openApp } from '../support/browser/navigation.js';
import { createUserFromSeedProfile } from '../support/browser/seedProfiles.js';
import { createUser } from '../support/factories/account.js';
import { createGroup, openChatRequest } from '../support/factories/social.js';
import { db } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

test('a photo of the timeline opens in the viewer', async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await openPlace(page, 'Café Lua');
  await expectText(page, 'Lucía Pereira');
  await captureState(page, 'place-timeline-default');

  await pressButton(page, 'Photo 1 of 2');

  await expectText(page, '1 of 2');
  await captureState(page, 'photo-viewer-default');
});

test('the composer uploads the photos of a post', async ({ page }) => {
  await signInAsTestAccount(page, 'Mateo Silva');
  await pressButton(page, 'Your last check-in: Café Lua');
  await pressButton(page, 'Post to everyone here');
  await fillField(page, 'Your post', 'Winner buys the cake.');

  await choosePhotos(page, 'Add photos', ['product-strawberry-cake', 'product-coffee']);

  await expectText(page, '2 of 4');
  await captureState(page, 'create-post-filled');
});

test('the tree of groups leads to a pending request and to the form', async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await pressButton(page, 'Your last check-in: Café Lua');
  await selectTab(page, 'Groups');
  await expectText(page, 'Lua regulars');
  await captureState(page, 'place-groups-default');

  await pressButton(page, /Summer league/);
  await expectText(page, 'Members only');
  await captureState(page, 'group-requested');
  await pressButton(page, 'Back');
  await pressButton(page, 'Create group');

  await expectText(page, 'Subgroup of');
  await captureState(page, 'create-group-empty');
});

test('a reply quotes its message in the composer', async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await selectTab(page, 'Chats');
  await expectText(page, 'Drum circle');
  await captureState(page, 'chats-default');
  await pressButton(page, /^Chess table/);
  await expectText(page, 'Joaquín');
  await captureState(page, 'chat-default');

  await pressButton(page, /rematch/);
  await pressButton(page, 'Reply');

  await expect(page.getByRole('button', { name: 'Cancel reply' })).toBeVisible();
  await captureState(page, 'chat-replying');
});

test('a message request is shown with its answers', async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await selectTab(page, 'Chats');
  await pressButton(page, /^Requests/);

  await pressButton(page, /^Tomás Vidal/);

  await expect(page.getByRole('button', { name: 'Accept' })).toBeEnabled();
  await captureState(page, 'chat-request');
});

test('a notification takes the host to the join requests', async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await selectTab(page, 'Chats');
  await pressButton(page, /^Notifications/);
  await expectText(page, 'Facundo Leal asks to join');
  await captureState(page, 'notifications-default');

  await pressButton(page, /^Facundo Leal asks to join/);

  await expect(page.getByRole('button', { name: 'Approve Facundo Leal' })).toBeEnabled();
  await captureState(page, 'group-host');
});

test('an admin sees the reported post', async ({ page }) => {
  await signInAsTestAccount(page, 'Carla Núñez');
  await selectTab(page, 'Profile');

  await pressButton(page, /^Reports/);

  await expectText(page, '3 reports');
  await captureState(page, 'reports-default');
});

test('a first message to a stranger waits as a request', async ({ page }) => {
  const [sender, recipient] = await Promise.all([createUser(), createUserFromSeedProfile('sofia')]);
  await openApp(page, sender, 'Chat', { conversationId: (await openChatRequest(sender, recipient)).id });
  await captureLoadedState(page, 'chat-empty');

  await fillField(page, 'Your message', 'Hi! Is the seat by the window free?');
  await pressButton(page, 'Send');

  await expectText(page, 'You can write again once your request is accepted.');
  await captureState(page, 'chat-requested');
});

test('a message that arrives after its sender was paused is shown as not sent', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user, 'Chat', { conversationId: (await createGroup(user)).id });
  const writeRoute = new Promise((resolve) => page.route(/Firestore\/Write/, resolve, { times: 1 }));
  await fillField(page, 'Your message', 'Anyone up for a game?');
  await pressButton(page, 'Send');
  await expectText(page, 'Sending');
  await captureState(page, 'chat-sending');

  await db.doc(`users/${user.id}/private/account`).update({ sendingPausedUntil: getTimeInHours(1) });
  await (await writeRoute).continue();

  await expectText(page, 'Not sent · Retry');
  await captureState(page, 'chat-paused');
});
