import { processMessage } from '../../functions/src/chat/processMessage.js';
import { createUser } from '../support/factories/account.js';
import { readPhotoBytes, uploadPhoto } from '../support/factories/photos.js';
import { createCheckIn, createPlace, movePointNorth } from '../support/factories/places.js';
import {
  blockUser,
  createGroup,
  openChatRequest,
  sendMessage,
  writeMessage,
} from '../support/factories/social.js';
import { buildContext, readRecord, runAction } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

let sender;
let recipient;

beforeEach(async () => {
  [sender, recipient] = await Promise.all([createUser(), createUser()]);
});

describe('openConversation', () => {
  async function openConversation() {
    const { conversationId } = await runAction(sender, 'openConversation', { otherUserId: recipient.id });
    return readRecord(`conversations/${conversationId}`);
  }

  test('refuses a stranger', async () => {
    await expect(openConversation()).rejects.toMatchObject({ code: 'chat_not_allowed' });
  });

  test("allows a request to a past visitor of the sender's place", async () => {
    const place = await createPlace();
    await createCheckIn(recipient, place, { now: getTimeInHours(-50) });
    await createCheckIn(sender, place);

    expect(await openConversation()).toMatchObject({ state: 'requested' });
  });

  test('allows a request to someone nearby', async () => {
    const place = await createPlace();
    await createCheckIn(sender, place);
    await createCheckIn(recipient, await createPlace(movePointNorth(place, 1500)));

    expect(await openConversation()).toMatchObject({ state: 'requested' });
  });

  test('does not reveal a private check-in', async () => {
    const place = await createPlace();
    await createCheckIn(sender, place);
    await createCheckIn(recipient, place, { isPrivate: true });

    await expect(openConversation()).rejects.toMatchObject({ code: 'chat_not_allowed' });
  });

  test('allows a request within a shared group', async () => {
    const group = await createGroup(recipient);
    await runAction(sender, 'joinGroup', { groupId: group.id });

    expect(await openConversation()).toMatchObject({ state: 'requested' });
  });

  test('refuses someone who has blocked the sender', async () => {
    await blockUser(recipient, sender);

    await expect(openChatRequest(sender, recipient)).rejects.toMatchObject({ code: 'user_unavailable' });
  });

  test('does not renew a declined request', async () => {
    const { id: conversationId, request } = await openChatRequest(sender, recipient);
    await runAction(recipient, 'answerChatRequest', { conversationId, isAccepted: false });

    expect(await openConversation()).toMatchObject({ request, memberIds: [sender.id] });
  });
});

describe('messages in a group that the recipient hosts', () => {
  let groupId;

  beforeEach(async () => {
    ({ id: groupId } = await createGroup(recipient));
  });

  const readConversation = () => readRecord(`conversations/${groupId}`);

  test('a trigger that fires twice counts the message once', async () => {
    const messageId = await sendMessage(sender, groupId);

    await processMessage(buildContext(), { messageId });

    expect(await readConversation()).toMatchObject({ messageCount: 1 });
  });

  test('a late trigger does not replace a newer last message', async () => {
    await sendMessage(sender, groupId, { body: 'newer' });

    await sendMessage(sender, groupId, { body: 'older', sentAt: getTimeInHours(-1) });

    expect(await readConversation()).toMatchObject({ lastMessage: { body: 'newer' } });
  });

  test("another user's photo is removed from a message", async () => {
    const messageId = await sendMessage(sender, groupId, { photoUrl: await uploadPhoto(recipient) });

    expect(await readRecord(`messages/${messageId}`)).toMatchObject({ photoUrl: null });
  });

  test("deleting an unprocessed message does not delete another user's photo", async () => {
    const photoUrl = await uploadPhoto(recipient);
    const messageId = await writeMessage(sender, groupId, { photoUrl });

    await runAction(sender, 'deleteMessage', { messageId });

    expect(await readPhotoBytes(photoUrl)).not.toBeNull();
  });

  test('deleting a message deletes its photo', async () => {
    const photoUrl = await uploadPhoto(sender);

    await runAction(sender, 'deleteMessage', { messageId: await sendMessage(sender, groupId, { photoUrl }) });

    expect(await readPhotoBytes(photoUrl)).toBeNull();
  });

  test('a message that the host deletes leaves the chat list too', async () => {
    await runAction(recipient, 'deleteMessage', { messageId: await sendMessage(sender, groupId) });

    expect(await readConversation()).toMatchObject({ lastMessage: { body: '', isDeleted: true } });
  });

  test("a member cannot delete another's message", async () => {
    const messageId = await sendMessage(recipient, groupId);

    await expect(runAction(sender, 'deleteMessage', { messageId })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
