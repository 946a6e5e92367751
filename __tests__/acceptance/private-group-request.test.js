import { screen } from '@testing-library/react-native';
import { pressButton, selectTab } from '../support/app/interactions.js';
import { launchApp } from '../support/app/launchApp.js';
import { createUser } from '../support/factories/account.js';
import { createGroup, writeMessage } from '../support/factories/social.js';
import { runAction } from '../support/server.js';

test('a requester sees the history of a private group only after its host approves', async () => {
  const [host, requester] = await Promise.all([createUser(), createUser()]);
  const group = await createGroup(host, { name: 'Summer league', privacy: 'private' });
  await writeMessage(host, group.id, { body: 'Pairings are up.' });
  await launchApp({ user: requester, link: `rambla://places/${group.placeId}` });
  await selectTab('Groups');

  await pressButton('Join Summer league');
  await pressButton('Requested');
  expect(await screen.findByText('Members only')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open chat' })).toBeNull();

  await runAction(host, 'approveMember', { groupId: group.id, memberId: requester.id });
  await pressButton('Open chat');

  expect(await screen.findByText('Pairings are up.')).toBeOnTheScreen();
});
