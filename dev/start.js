import { execa } from 'execa';
import { startJobTimer } from './backend/jobTimer.js';
import { createLocalServer } from './backend/localServer.js';
import { checkPrerequisites } from './backend/prerequisites.js';
import { startBackend } from './backend/startBackend.js';
import { watchFunctions } from './backend/watchFunctions.js';
import { seedDatabase } from './seed/index.js';
import { PORTS, PREVIEW_URL, PROJECT_ID } from './settings.js';

const INSTRUCTIONS = `
Rambla is ready at ${PREVIEW_URL}. Open it with the browser's phone view turned on.

  New user      Enter any e-mail address. Its code is printed here.
  Seeded user   Enter ana@example.com, or tap "Continue with Google" for a list of test accounts.
  Second user   Open a private window.
  TV display    In a wide private window, choose "Use this device as a venue display". Then, as
                Inés Cabral, enter its code under Profile > Venue displays > Café Lua.

Ctrl-C stops everything. The data is not kept.
`;

const isLan = process.argv.includes('--lan');

// With a handler, a signal does not end this process before it has stopped the others.
const abortController = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM']) {
  process.on(signalName, () => abortController.abort());
}

function printMail({ to, subject, text }) {
  console.log(`\nMail to ${to}: ${subject}\n${text}`);
}

function runExpo() {
  return execa(
    'expo',
    ['start', isLan ? '--lan' : '--localhost', '--dev-client', '--port', String(PORTS.expo), 'dev'],
    {
      preferLocal: true,
      stdio: 'inherit',
      reject: false,
      cancelSignal: abortController.signal,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

await checkPrerequisites(PORTS);
const stopBackend = await startBackend({ isLan, onMail: printMail });
const server = createLocalServer(PROJECT_ID);
const stopWatcher = watchFunctions();
const stopJobTimer = startJobTimer(server);
try {
  console.log('Seeding...');
  await seedDatabase(server);
  console.log(INSTRUCTIONS);
  const expoResult = await runExpo();
  process.exitCode = expoResult.failed && !expoResult.isCanceled ? 1 : 0;
} finally {
  stopJobTimer();
  stopWatcher();
  await server.close();
  await stopBackend();
}
