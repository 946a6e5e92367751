import { execFileSync } from 'node:child_process';
import { createUser, createUserWithRole } from '../support/factories/account.js';
import { createPlace } from '../support/factories/places.js';
import { createGroup, createPost, hidePost, reportPost, sendMessage } from '../support/factories/social.js';
import { listRecords, readRecord, runAction, server } from '../support/server.js';

let host;
let author;
let place;
let post;

beforeEach(async () => {
  [host, author] = await Promise.all([createUser(), createUser()]);
  place = await createPlace({ creator: host });
  await createGroup(host, { place });
  post = await createPost(author, place);
});

const readPost = () => readRecord(`timelinePosts/${post.id}`);
const reviewPost = (reviewer, decision) => runAction(reviewer, 'reviewPost', { postId: post.id, decision });

describe('reports', () => {
  test('three from one user do not hide a post', async () => {
    await reportPost(host, post);
    await reportPost(host, post);
    await reportPost(host, post);

    expect(await readPost()).toMatchObject({ hidden: false });
  });

  test('three simultaneous ones from three users hide a post', async () => {
    const reporters = await Promise.all([createUser(), createUser(), createUser()]);

    await Promise.all(reporters.map((reporter) => reportPost(reporter, post)));

    expect(await readPost()).toMatchObject({ hidden: true });
  });

  test('the same reporters no longer count after a restore', async () => {
    const reporters = await hidePost(post);
    await reviewPost(host, 'dismiss');

    await Promise.all(reporters.map((reporter) => reportPost(reporter, post)));

    expect(await readPost()).toMatchObject({ hidden: false });
  });

  test('a message can be reported only from inside its conversation', async () => {
    const group = await createGroup(host, { place, privacy: 'private' });
    const input = { targetType: 'message', targetId: await sendMessage(host, group.id), reason: 'spam' };

    await expect(runAction(author, 'createReport', input)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('reviewing a hidden post', () => {
  test('the host of an older group can remove it', async () => {
    await hidePost(post);

    await reviewPost(host, 'remove');

    expect(await readPost()).toBeNull();
  });

  test('the host of a newer group cannot', async () => {
    const newHost = await createUser();
    await createGroup(newHost, { place });
    await hidePost(post);

    await expect(reviewPost(newHost, 'dismiss')).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('its author cannot restore it, even as a host', async () => {
    post = await createPost(host, place);
    await hidePost(post);

    await expect(reviewPost(host, 'dismiss')).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a host cannot remove a post that is not hidden', async () => {
    await reportPost(host, post);

    await expect(reviewPost(host, 'remove')).rejects.toMatchObject({ code: 'state_changed' });
  });
});

describe('admins', () => {
  const suspendAuthor = (caller) =>
    runAction(caller, 'resolveReport', { reportId: `post_${post.id}`, decision: 'suspend' });

  test('the script grants the role', async () => {
    execFileSync(process.execPath, ['scripts/grantAdmin.js', server.projectId, author.email], {
      env: process.env,
    });

    expect(await readRecord(`users/${author.id}`)).toMatchObject({ roles: ['admin'] });
  });

  test('a suspension removes the content and the presence', async () => {
    await reportPost(host, post);

    await suspendAuthor(await createUserWithRole('admin'));

    expect(await readRecord(`users/${author.id}`)).toMatchObject({ status: 'suspended' });
    expect(await readPost()).toBeNull();
    expect(await listRecords('presences', { userId: author.id })).toEqual([]);
  });

  test('a member cannot resolve a report', async () => {
    await reportPost(host, post);

    await expect(suspendAuthor(host)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

test("a host's review queue lists a hidden post", async () => {
  await hidePost(post);

  expect(await runAction(host, 'listPostsToReview', { placeId: place.id })).toMatchObject([{ id: post.id }]);
});

test('a user can be reported again after a dismissal', async () => {
  const reportId = `user_${author.id}`;
  const input = { targetType: 'user', targetId: author.id, reason: 'spam' };
  await runAction(host, 'createReport', input);
  await runAction(await createUserWithRole('admin'), 'resolveReport', { reportId, decision: 'dismiss' });

  await runAction(host, 'createReport', input);

  expect(await readRecord(`reports/${reportId}`)).toMatchObject({ status: 'open' });
});
