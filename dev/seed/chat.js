import { randomUUID } from 'node:crypto';
import { buildPastTimeOverride } from './support/time.js';
import { waitForMessageTrigger } from '../backend/triggers.js';

// Sender, age in minutes, text, and whether it replies to the previous message.
const GROUP_MESSAGES = {
  chess: [
    ['sofia', 1440, 'Good games, everyone. I want a rematch next time.'],
    ['mateo', 22, 'Board is set up by the window. Who plays first?'],
    ['joaquin', 18, 'Me! Ordering a coffee first.', true],
    ['ana', 15, 'I’ll take the winner.'],
  ],
  league: [['sofia', 300, 'Pairings for Thursday are up.']],
  riders: [
    ['ana', 1600, 'We leave at eight on Sunday.'],
    ['diego', 1500, 'Same route as last week?'],
  ],
  drums: [['renata', 9, 'Doors open at nine tonight']],
};

// Each person writes to Ana first. She has accepted those whom she answers.
const DIRECT_MESSAGES = {
  lucia: [
    ['lucia', 40, 'Are you staying for the sunset?'],
    ['ana', 38, 'Of course!'],
    ['lucia', 2, 'Leaving for the rambla in ten!'],
  ],
  bruno: [
    ['bruno', 5800, 'I have two copies of the Río Lento LP left.'],
    ['ana', 5790, 'Keep one for me, please.'],
  ],
  tomas: [['tomas', 25, 'Hi Ana! Is there room for a friend on Sunday’s ride?']],
  paula: [['paula', 55, 'Hello! How is the coffee at Lua?']],
};

/** Writes messages as the app does, and waits for the emulator's trigger to process each. */
async function sendMessages({ db }, users, conversationId, messages) {
  let previousId = null;
  for (const [senderHandle, ageMinutes, body, isReply] of messages) {
    const messageId = randomUUID();
    const { now: sentAt } = buildPastTimeOverride(ageMinutes);
    const replyToId = isReply ? previousId : null;
    await db.doc(`messages/${messageId}`).create({
      conversationId,
      senderId: users[senderHandle].id,
      body,
      photoUrl: null,
      replyToId,
      isDeleted: false,
      sentAt,
    });
    await waitForMessageTrigger({ db }, messageId);
    previousId = messageId;
  }
}

export async function seedChats(server, { users, groupIds }) {
  for (const [groupHandle, messages] of Object.entries(GROUP_MESSAGES)) {
    await sendMessages(server, users, groupIds[groupHandle], messages);
  }
  for (const [handle, messages] of Object.entries(DIRECT_MESSAGES)) {
    const { conversationId } = await server.runAction(users[handle], 'openConversation', {
      otherUserId: users.ana.id,
    });
    if (messages.length > 1) {
      await server.runAction(users.ana, 'answerChatRequest', { conversationId, isAccepted: true });
    }
    await sendMessages(server, users, conversationId, messages);
  }
}
