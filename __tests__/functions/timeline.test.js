import { randomUUID } from 'node:crypto';
import { createUser } from '../support/factories/account.js';
import { readPhotoBytes, uploadPhoto } from '../support/factories/photos.js';
import { createCheckIn, createPlace } from '../support/factories/places.js';
import { createPost } from '../support/factories/social.js';
import { listRecords, readRecord, runAction } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

let author;
let place;

beforeEach(async () => {
  author = await createUser();
  place = await createPlace({ creator: author });
});

function submitPost(inputOverrides) {
  return runAction(author, 'createPost', {
    postId: randomUUID(),
    placeId: place.id,
    text: 'Hi',
    photoUrls: [],
    ...inputOverrides,
  });
}

const listPosts = () => listRecords('timelinePosts', { placeId: place.id });

test('a user who checked in 5 hours ago cannot post', async () => {
  await createCheckIn(author, place, { now: getTimeInHours(-5) });

  await expect(submitPost()).rejects.toMatchObject({ code: 'not_present' });
});

test('a user who is at another place cannot post', async () => {
  await createCheckIn(author, await createPlace());

  await expect(submitPost()).rejects.toMatchObject({ code: 'not_present' });
});

test('a private check-in allows posting', async () => {
  await createCheckIn(author, place, { isPrivate: true });

  await submitPost();

  expect(await listPosts()).toHaveLength(1);
});

test('1,000 emoji are accepted', async () => {
  const text = '👨‍👩‍👧‍👦'.repeat(1000);

  expect(await createPost(author, place, { text })).toMatchObject({ text });
});

test('1,001 emoji are refused', async () => {
  await expect(createPost(author, place, { text: '😀'.repeat(1001) })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('a repeated request makes one post', async () => {
  const post = await createPost(author, place);

  await submitPost({ postId: post.id });

  expect(await listPosts()).toHaveLength(1);
});

test('liking twice counts once', async () => {
  const { id: postId } = await createPost(author, place);

  await runAction(author, 'setPostLike', { postId, isLiked: true });
  await runAction(author, 'setPostLike', { postId, isLiked: true });

  expect(await readRecord(`timelinePosts/${postId}`)).toMatchObject({ likerIds: [author.id] });
});

test('deleting a post deletes its photos', async () => {
  const photoUrl = await uploadPhoto(author);
  const post = await createPost(author, place, { photoUrls: [photoUrl] });

  await runAction(author, 'deletePost', { postId: post.id });

  expect(await readPhotoBytes(photoUrl)).toBeNull();
});

test('only its author deletes a post', async () => {
  const post = await createPost(author, place);

  await expect(runAction(await createUser(), 'deletePost', { postId: post.id })).rejects.toMatchObject({
    code: 'forbidden',
  });
});
