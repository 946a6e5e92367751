import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { processMessage } from '../../functions/src/chat/processMessage.js';
import { createUser } from '../support/factories/account.js';
import {
  blockUser,
  buildMessage,
  openChatRequest,
  openDirectChat,
  writeMessage,
} from '../support/factories/social.js';
import { getDocumentAs, writeDocumentAs } from '../support/rules.js';
import { buildContext } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

let sender;
let recipient;
let conversationId;

beforeEach(async () => {
  [sender, recipient] = await Promise.all([createUser(), createUser()]);
});

function sendMessageAs(user, { messageId = randomUUID(), ...overrides } = {}) {
  return writeDocumentAs(
    user,
    `messages/${messageId}`,
    buildMessage(user, conversationId, { sentAt: serverTimestamp(), ...overrides }),
  );
}

async function processMessages(messageCount, now) {
  for (let index = 0; index < messageCount; index += 1) {
    await processMessage(buildContext({ now }), { messageId: await writeMessage(sender, conversationId) });
  }
}

describe('an open conversation', () => {
  beforeEach(async () => {
    conversationId = await openDirectChat(sender, recipient);
  });

  test('a participant sends 1,000 emoji', async () => {
    await assertSucceeds(sendMessageAs(sender, { body: '👨‍👩‍👧‍👦'.repeat(1000) }));
  });

  test('a participant replies with only a photo', async () => {
    await assertSucceeds(
      sendMessageAs(sender, { body: '', photoUrl: `/servePhoto/${'a'.repeat(32)}`, replyToId: randomUUID() }),
    );
  });

  test('a stranger cannot send', async () => {
    await assertFails(sendMessageAs(await createUser()));
  });

  test('nobody sends as another user', async () => {
    await assertFails(sendMessageAs(sender, { senderId: recipient.id }));
  });

  test('nobody messages someone who has blocked them', async () => {
    await blockUser(recipient, sender);

    await assertFails(sendMessageAs(sender));
  });

  test('the sender of 101 messages in five minutes cannot send another', async () => {
    await processMessages(101, getTimeInHours(0.05));

    await assertFails(sendMessageAs(sender));
  });

  test('the sender of 100 messages in five minutes can send another', async () => {
    await processMessages(100, getTimeInHours(0.05));

    await assertSucceeds(sendMessageAs(sender));
  });

  test('a paused sender can send again after five minutes', async () => {
    await processMessages(101, getTimeInHours(-5 / 60));

    await assertSucceeds(sendMessageAs(sender));
  });

  test('nobody edits a sent message', async () => {
    const messageId = randomUUID();
    await sendMessageAs(sender, { messageId });

    await assertFails(sendMessageAs(sender, { messageId, body: 'Edited' }));
  });

  test.each([
    ["the phone's time", { sentAt: new Date() }],
    ['no content', { body: '' }],
    ['an oversized body', { body: 'a'.repeat(16_001) }],
    ['a photo on another server', { photoUrl: 'https://example.com/pixel.png' }],
    ['an unlisted field', { isPinned: true }],
  ])('a message with %s is denied', async (_name, overrides) => {
    await assertFails(sendMessageAs(sender, overrides));
  });
});

describe('a request', () => {
  let messageId;

  beforeEach(async () => {
    const conversation = await openChatRequest(sender, recipient);
    conversationId = conversation.id;
    messageId = conversation.request.messageId;
  });

  test('takes its first message', async () => {
    await assertSucceeds(sendMessageAs(sender, { messageId }));
  });

  test('takes no second message', async () => {
    await sendMessageAs(sender, { messageId });

    await assertFails(sendMessageAs(sender));
  });
});

describe.each([
  ['chatState', { mutes: { any: true } }],
  ['notificationSettings', { social: false }],
])('%s', (documentId, fields) => {
  const getPath = () => `users/${sender.id}/private/${documentId}`;

  test('its owner reads it', async () => {
    await assertSucceeds(getDocumentAs(sender, getPath()));
  });

  test('another user cannot read it', async () => {
    await assertFails(getDocumentAs(recipient, getPath()));
  });

  test('its owner writes it', async () => {
    await assertSucceeds(writeDocumentAs(sender, getPath(), fields));
  });

  test('another user cannot write it', async () => {
    await assertFails(writeDocumentAs(recipient, getPath(), fields));
  });

  test('an unlisted field is denied', async () => {
    await assertFails(writeDocumentAs(sender, getPath(), { roles: ['admin'] }));
  });
});
