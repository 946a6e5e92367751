import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK_HOST } from '../settings.js';

const REQUIRED_PROGRAMS = {
  java: 'Java 17 or later',
  firebase: 'the Firebase CLI 14 (npm install --global firebase-tools@14)',
};

async function isPortAvailable(port) {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

/** Exits the process, naming each cause, if a program is missing or a port of `portsByService` is in use. */
export async function checkPrerequisites(portsByService) {
  const problems = Object.entries(REQUIRED_PROGRAMS)
    .filter(([command]) => !which.sync(command, { nothrow: true }))
    .map(([command, description]) => `"${command}" is not on PATH. Install ${description}.`);

  for (const [serviceName, port] of Object.entries(portsByService)) {
    if (!(await isPortAvailable(port))) {
      problems.push(`Port ${port} (${serviceName}) is in use. Stop the process that listens on it.`);
    }
  }
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exit(1);
  }
}
