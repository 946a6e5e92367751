import { randomUUID } from 'node:crypto';
import { retryEmulatorAbort } from '../../../dev/backend/retryEmulatorAbort.js';
import { processMessage } from '../../../functions/src/chat/processMessage.js';
import { buildContext, db, readRecord, runAction } from '../server.js';
import { createUser } from './account.js';
import { createCheckIn, createPlace } from './places.js';

/** Checks `author` in at `place`, posts there, and returns the post's record. */
export async function createPost(author, place, inputOverrides) {
  const postId = randomUUID();
  await createCheckIn(author, place);
  await runAction(author, 'createPost', {
    postId,
    placeId: place.id,
    text: 'Hello',
    photoUrls: [],
    ...inputOverrides,
  });
  return readRecord(`timelinePosts/${postId}`);
}

export function reportPost(reporter, post) {
  return runAction(reporter, 'createReport', { targetType: 'post', targetId: post.id, reason: 'spam' });
}

/** Hides `post` by the reports of three new users, and returns those users. */
export async function hidePost(post) {
  const reporters = await Promise.all([createUser(), createUser(), createUser()]);
  for (const reporter of reporters) {
    await reportPost(reporter, post);
  }
  return reporters;
}

export async function createGroup(host, { place, ...inputOverrides } = {}) {
  const { id: placeId } = place ?? (await createPlace({ creator: host }));
  const input = {
    placeId,
    groupId: randomUUID(),
    parentId: null,
    name: 'Chess table',
    description: '',
    privacy: 'public',
    ...inputOverrides,
  };
  const { groupId } = await runAction(host, 'createGroup', input);
  return readRecord(`groups/${groupId}`);
}

/** Creates a user who is a member of `group`, approved by its host if it is private. */
export async function createGroupMember(group, profileOverrides) {
  const member = await createUser(profileOverrides);
  await runAction(member, 'joinGroup', { groupId: group.id });
  if (group.privacy === 'private') {
    await runAction({ id: group.hostId }, 'approveMember', { groupId: group.id, memberId: member.id });
  }
  return member;
}

export function buildMessage(sender, conversationId, overrides) {
  return {
    conversationId,
    senderId: sender.id,
    body: 'Hello',
    photoUrl: null,
    replyToId: null,
    isDeleted: false,
    sentAt: new Date(),
    ...overrides,
  };
}

/** Writes a message as the app would, without processing it, and returns its id. */
export async function writeMessage(sender, conversationId, overrides) {
  const messageId = randomUUID();
  await db.doc(`messages/${messageId}`).create(buildMessage(sender, conversationId, overrides));
  return messageId;
}

export async function sendMessage(sender, conversationId, overrides) {
  const messageId = await writeMessage(sender, conversationId, overrides);
  // In the project that the Functions emulator serves, the trigger processes it at the same time.
  await retryEmulatorAbort(() => processMessage(buildContext(), { messageId }));
  return messageId;
}

/** Puts both users at one place, opens a request from `sender`, and returns the conversation's record. */
export async function openChatRequest(sender, recipient) {
  const place = await createPlace({ creator: sender });
  await createCheckIn(sender, place);
  await createCheckIn(recipient, place);
  const { conversationId } = await runAction(sender, 'openConversation', { otherUserId: recipient.id });
  return readRecord(`conversations/${conversationId}`);
}

/** Returns the id of an accepted direct conversation between the two users. */
export async function openDirectChat(sender, recipient) {
  const { id: conversationId } = await openChatRequest(sender, recipient);
  await runAction(recipient, 'answerChatRequest', { conversationId, isAccepted: true });
  return conversationId;
}

export function blockUser(user, otherUser) {
  return runAction(user, 'setBlock', { otherUserId: otherUser.id, isBlocked: true });
}
