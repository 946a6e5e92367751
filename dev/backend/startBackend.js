import { PORTS } from '../settings.js';
import { startEmulators } from './emulators.js';
import { startMailServer } from './mailServer.js';
import { checkPrerequisites } from './prerequisites.js';

/** Starts the emulators and the SMTP server, and returns the function that stops both. */
export async function startBackend({ isLan = false, onMail } = {}) {
  const { expo, ...backendPorts } = PORTS;
  await checkPrerequisites(backendPorts);

  console.log('Starting the Firebase emulators...');
  const stopEmulators = await startEmulators({ isLan });
  const stopMailServer = await startMailServer({ onMail });

  return () => Promise.all([stopEmulators(), stopMailServer()]);
}
