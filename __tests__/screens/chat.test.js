import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';
import { disableNetwork } from 'firebase/firestore';
import * as pickByHashModule from '../../src/utils/pickByHash.js';
import { fillField, pressButton, selectTab, waitForTextRemoval } from '../support/app/interactions.js';
import { launchApp, restartApp } from '../support/app/launchApp.js';
import { createUser } from '../support/factories/account.js';
import {
  createGroup,
  createGroupMember,
  openChatRequest,
  writeMessage,
} from '../support/factories/social.js';
import { db, listRecords, readRecord, runAction } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

let host;
let user;
let group;

beforeEach(async () => {
  host = await createUser({ displayName: 'Mateo Silva' });
  group = await createGroup(host);
  user = await createGroupMember(group);
});

afterEach(() => jest.restoreAllMocks());

const listMessages = () => listRecords('messages', { conversationId: group.id });

async function openGroupChat() {
  await writeMessage(host, group.id, { body: 'Who plays first?' });
  const platform = await launchApp({ user, link: `rambla://groups/${group.id}` });
  await pressButton('Open chat');
  await screen.findByText('Mateo');
  return platform;
}

/** Presses Send after the network is cut, and before the app has noticed that. */
async function queueText(backend, text) {
  await fillField('Your message', text);
  const sendButton = await screen.findByRole('button', { name: 'Send', disabled: false });
  await disableNetwork(backend.db);
  fireEvent.press(sendButton);
  await screen.findByText('Sending');
}

async function sendText(text) {
  await fillField('Your message', text);
  await pressButton('Send');
}

test('three quick taps on Send make one message', async () => {
  await openGroupChat();
  await fillField('Your message', 'Me!');
  const sendButton = screen.getByRole('button', { name: 'Send' });

  act(() => [1, 2, 3].forEach(() => fireEvent.press(sendButton)));
  await waitForTextRemoval('Sending');

  expect(await listRecords('messages', { senderId: user.id })).toHaveLength(1);
});

test('an unacknowledged message survives a restart', async () => {
  const { backend } = await openGroupChat();
  await queueText(backend, 'Me!');
  expect(await listMessages()).toHaveLength(1);

  await restartApp();

  await waitFor(async () => expect(await listMessages()).toHaveLength(2));
});

test('a phone whose clock is 30 s slow shows its reply below the question', async () => {
  const getRealNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() - 30_000);
  await openGroupChat();

  await sendText('Ana plays first.');
  await waitForTextRemoval('Sending');

  const bodies = screen.getAllByText(/plays first/).map((element) => element.props.children);
  expect(bodies).toEqual(['Who plays first?', 'Ana plays first.']);
});

test('1,001 emoji are refused with the text kept', async () => {
  const text = '😀'.repeat(1001);
  await openGroupChat();

  await fillField('Your message', text);

  expect(screen.getByText('Use at most 1,000 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue(text);
});

test('a removed member loses the open chat at once', async () => {
  await openGroupChat();

  await runAction(host, 'removeMember', { groupId: group.id, memberId: user.id });

  expect(await screen.findByText('Only members can read this chat.')).toBeOnTheScreen();
});

test('reading a chat clears its unread badge', async () => {
  await writeMessage(host, group.id);
  await launchApp({ user });
  await selectTab('Chats, 1 unread');

  await pressButton('Chess table');
  await screen.findByText('Hello');
  await pressButton('Back');

  expect(await screen.findByLabelText('Chats')).toBeOnTheScreen();
});

test('a first direct message is a request, after which the sender waits', async () => {
  await openGroupChat();
  await pressButton('Profile of Mateo Silva');
  await pressButton('Message');

  await sendText('Hi Mateo');

  expect(await screen.findByText('You can write again once your request is accepted.')).toBeOnTheScreen();
});

// Each render of a received message picks the color of its sender's name once.
describe('rows rendered', () => {
  function spyOnRowRenders() {
    const pickByHash = jest.spyOn(pickByHashModule, 'pickByHash');
    return () => pickByHash.mock.calls.filter(([options]) => options.includes('accentText')).length;
  }

  test('a new message renders one row', async () => {
    await openGroupChat();
    const getRenderCount = spyOnRowRenders();

    await writeMessage(host, group.id, { body: 'Anyone?' });
    await screen.findByText('Anyone?');

    expect(getRenderCount()).toBe(1);
  });

  test('a keystroke renders none', async () => {
    await openGroupChat();
    const getRenderCount = spyOnRowRenders();

    await fillField('Your message', 'M');

    expect(getRenderCount()).toBe(0);
  });
});

test('a sender who is paused is told until when', async () => {
  await openGroupChat();

  await db.doc(`users/${user.id}/private/account`).update({ sendingPausedUntil: getTimeInHours(1) });

  expect(await screen.findByText(/You can write again at \d\d:\d\d/)).toBeOnTheScreen();
});

test('a refused message is kept, and "Retry" sends it', async () => {
  const { backend } = await openGroupChat();
  const accountRef = db.doc(`users/${user.id}/private/account`);
  await queueText(backend, 'Me!');
  await accountRef.update({ sendingPausedUntil: getTimeInHours(1) });
  await restartApp({ link: `rambla://groups/${group.id}` });
  await pressButton('Open chat');
  await screen.findByText('Not sent · Retry');
  await accountRef.update({ sendingPausedUntil: getTimeInHours(-1) });

  await pressButton('Not sent · Retry');

  await waitFor(async () => expect(await listMessages()).toHaveLength(2));
});

test('a notification that was read no longer counts on the tab', async () => {
  await runAction(host, 'handOverGroup', { groupId: group.id, memberId: user.id });
  await launchApp({ user });
  await selectTab('Chats, 1 unread');
  await pressButton('Notifications, 1 new');
  await screen.findByText('You are now the host of Chess table.');

  await pressButton('Back');

  expect(await screen.findByLabelText('Chats')).toBeOnTheScreen();
});

test('a full page of newer requests does not hide the chats', async () => {
  for (const sender of await Promise.all(range(20).map(() => createUser()))) {
    const { id: conversationId } = await openChatRequest(sender, user);
    await writeMessage(sender, conversationId);
    await waitFor(async () =>
      expect(await readRecord(`conversations/${conversationId}`)).toMatchObject({ messageCount: 1 }),
    );
  }
  await launchApp({ user });

  await selectTab(/^Chats/);

  expect(await screen.findByText('Chess table')).toBeOnTheScreen();
});
