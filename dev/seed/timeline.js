import { randomUUID } from 'node:crypto';
import { buildPastTimeOverride } from './support/time.js';
import { uploadSeedPhoto } from './support/uploadSeedPhoto.js';

// Author, place, age in minutes, text, like count and photos.
const POSTS = [
  [
    'lucia',
    'lua',
    8,
    'Coffee here, then sunset on the rambla. Who is coming?',
    14,
    ['scene-waterfront-sunset', 'product-coffee'],
  ],
  ['mateo', 'lua', 21, 'Chess board is set up by the window. One seat free, all levels welcome.', 6],
  ['ines', 'lua', 47, 'Medialunas just came out of the oven.', 9, ['product-medialuna']],
  ['nicolas', 'faro', 30, 'The honey stand is back, next to the flowers.', 3, ['scene-street-market']],
  ['renata', 'candombe', 15, 'Sound check done. Doors open at nine.', 5],
];

async function createPost(server, { author, place, ageMinutes, text, photoNames = [] }) {
  const postId = randomUUID();
  const photoUrls = await Promise.all(
    photoNames.map((photoName) => uploadSeedPhoto(server, author, photoName)),
  );
  await server.runAction(
    author,
    'createPost',
    { postId, placeId: place.id, text, photoUrls },
    buildPastTimeOverride(ageMinutes),
  );
  return postId;
}

export async function seedTimeline(server, { users, places }) {
  for (const [authorHandle, placeHandle, ageMinutes, text, likeCount, photoNames] of POSTS) {
    const postId = await createPost(server, {
      author: users[authorHandle],
      place: places[placeHandle],
      ageMinutes,
      text,
      photoNames,
    });
    for (const user of Object.values(users).slice(-likeCount)) {
      await server.runAction(user, 'setPostLike', { postId, isLiked: true });
    }
  }

  const spam = {
    author: users.rafael,
    place: places.lua,
    ageMinutes: 35,
    text: 'Double your savings in a week! Message me for the link.',
  };
  const targetId = await createPost(server, spam);
  for (const reporter of [users.sofia, users.bruno, users.emilio]) {
    await server.runAction(reporter, 'createReport', { targetType: 'post', targetId, reason: 'spam' });
  }
}
