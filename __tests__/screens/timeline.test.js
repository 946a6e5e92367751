import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { fillField, pressButton } from '../support/app/interactions.js';
import { launchApp } from '../support/app/launchApp.js';
import { createUser } from '../support/factories/account.js';
import { uploadPhoto } from '../support/factories/photos.js';
import { createCheckIn, createPlace } from '../support/factories/places.js';
import { blockUser, createPost, hidePost } from '../support/factories/social.js';
import { runAction } from '../support/server.js';

let user;
let place;

beforeEach(async () => {
  user = await createUser();
  place = await createPlace({ creator: user });
  await createCheckIn(user, place);
});

const openTimeline = () => launchApp({ user, link: `rambla://places/${place.id}` });

test('a new post appears on the timeline', async () => {
  await openTimeline();
  await pressButton('Post to everyone here');

  await fillField('Your post', 'Sunset in ten minutes');
  await pressButton('Post');

  expect(await screen.findByText('Sunset in ten minutes')).toBeOnTheScreen();
});

test('a refused post keeps its draft', async () => {
  await openTimeline();
  await pressButton('Post to everyone here');
  await fillField('Your post', 'Sunset in ten minutes');
  await runAction(user, 'endCheckIn', {});

  await pressButton('Post');

  expect(await screen.findByText('You need to be checked in at this place.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Sunset in ten minutes');
});

test('a like is counted', async () => {
  await createPost(await createUser(), place);
  await openTimeline();

  await pressButton('Like, 0 likes');

  expect(await screen.findByRole('button', { name: 'Unlike, 1 like' })).toBeOnTheScreen();
});

test('an author sees their hidden post as under review', async () => {
  await hidePost(await createPost(user, place));

  await openTimeline();

  expect(await screen.findByText('Under review')).toBeOnTheScreen();
});

test('someone who blocks the user disappears with their posts', async () => {
  const author = await createUser();
  await createPost(author, place);
  await openTimeline();
  await screen.findByText('2 here now');

  await blockUser(author, user);

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  expect(screen.getByText('1 here now')).toBeOnTheScreen();
});

test('a photo that fails to load says so', async () => {
  await createPost(user, place, { photoUrls: [await uploadPhoto(user)] });
  await openTimeline();
  const photoButton = await screen.findByRole('button', { name: 'Photo 1 of 1' });

  fireEvent(within(photoButton).UNSAFE_getByType(Image), 'error');

  expect(await screen.findByText('Photo unavailable', { includeHiddenElements: true })).toBeOnTheScreen();
});
