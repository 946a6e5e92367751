import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { where } from 'firebase/firestore';
import { createUser, createUserWithRole } from '../support/factories/account.js';
import { createPlace } from '../support/factories/places.js';
import { createPost, hidePost } from '../support/factories/social.js';
import { listDocumentsAs, writeDocumentAs } from '../support/rules.js';

let author;
let stranger;
let post;

beforeAll(async () => {
  [author, stranger] = await Promise.all([createUser(), createUser()]);
  post = await createPost(author, await createPlace());
  await hidePost(post);
});

describe('timelinePosts', () => {
  test('a member who is not present lists visible posts', async () => {
    await assertSucceeds(
      listDocumentsAs(
        stranger,
        'timelinePosts',
        where('placeId', '==', post.placeId),
        where('hidden', '==', false),
      ),
    );
  });

  test('a member cannot list hidden posts', async () => {
    await assertFails(listDocumentsAs(stranger, 'timelinePosts', where('placeId', '==', post.placeId)));
  });

  test('an author lists their own hidden posts', async () => {
    await assertSucceeds(listDocumentsAs(author, 'timelinePosts', where('authorId', '==', author.id)));
  });

  test("nobody lists another user's posts across places, which would show where they have been", async () => {
    await assertFails(
      listDocumentsAs(
        stranger,
        'timelinePosts',
        where('authorId', '==', author.id),
        where('hidden', '==', false),
      ),
    );
  });

  test('an author cannot restore their own post', async () => {
    await assertFails(writeDocumentAs(author, `timelinePosts/${post.id}`, { hidden: false }));
  });
});

describe('reports', () => {
  test('an admin lists them', async () => {
    await assertSucceeds(listDocumentsAs(await createUserWithRole('admin'), 'reports'));
  });

  test('a reported author cannot see who reported them', async () => {
    await assertFails(listDocumentsAs(author, 'reports', where('authorId', '==', author.id)));
  });
});

describe('notifications', () => {
  test('their recipient lists them', async () => {
    await assertSucceeds(listDocumentsAs(author, `users/${author.id}/notifications`));
  });

  test('another user cannot list them', async () => {
    await assertFails(listDocumentsAs(stranger, `users/${author.id}/notifications`));
  });

  test('no client writes one', async () => {
    await assertFails(
      writeDocumentAs(stranger, `users/${author.id}/notifications/any`, { type: 'content_removed' }),
    );
  });
});
