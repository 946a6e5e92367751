import { MINUTE_MS } from '@rambla/domain';
import { execa } from 'execa';
import { writeFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import waitFor from 'p-wait-for';
import firebaseConfig from '../../firebase.dev.json' with { type: 'json' };
import { getFunctionsOrigin, LOOPBACK_HOST, PROJECT_ID } from '../settings.js';
import { NO_METADATA_ENVIRONMENT } from './environment.js';

const LOG_PATH = 'emulators.log';
const START_TIMEOUT_MS = 3 * MINUTE_MS;
const STOP_TIMEOUT_MS = MINUTE_MS / 2;
// The CLI's own errors, and what a function logs (prefixed with ">") above the debug level.
const FORWARDED_LINE = /^>(?!.*"severity":"DEBUG")|Error|Failed/;

const ENVIRONMENT = {
  ...NO_METADATA_ENVIRONMENT,
  // Without a limit, each concurrent request starts its own worker process.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
};

/** The CLI reads the hosts to listen on only from its config file. */
async function writeLanConfig() {
  const path = 'firebase.lan.json';
  await writeFile(path, JSON.stringify(firebaseConfig).replaceAll(LOOPBACK_HOST, '0.0.0.0'));
  return path;
}

/** The emulators report "ready" even if the functions failed to load, so call one: it must refuse the empty request. */
async function assertFunctionsLoaded() {
  const response = await fetch(`${getFunctionsOrigin(LOOPBACK_HOST)}/auth`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  });
  if (response.status !== 400) {
    throw new Error(`The functions did not load (HTTP ${response.status}). See ${LOG_PATH}.`);
  }
}

/** Starts the Auth, Firestore and Functions emulators, and returns the function that stops them. */
export async function startEmulators({ isLan }) {
  const configPath = isLan ? await writeLanConfig() : 'firebase.dev.json';
  const subprocess = execa(
    'firebase',
    [
      'emulators:start',
      '--config',
      configPath,
      '--project',
      PROJECT_ID,
      '--only',
      'auth,firestore,functions',
    ],
    {
      env: ENVIRONMENT,
      stdin: 'ignore',
      stdout: ['pipe', { file: LOG_PATH }],
      stderr: 'inherit',
      buffer: false,
      reject: false,
      killSignal: 'SIGINT',
      forceKillAfterDelay: STOP_TIMEOUT_MS,
    },
  );
  const stopEmulators = async () => {
    subprocess.kill();
    await subprocess;
  };

  let isReady = false;
  createInterface(subprocess.stdout).on('line', (line) => {
    isReady ||= line.includes('All emulators ready');
    if (FORWARDED_LINE.test(line)) {
      console.log(line);
    }
  });

  try {
    await waitFor(() => isReady || subprocess.exitCode !== null, { timeout: START_TIMEOUT_MS });
    if (!isReady) {
      throw new Error(`The emulators exited with code ${subprocess.exitCode}. See ${LOG_PATH}.`);
    }
    await assertFunctionsLoaded();
  } catch (error) {
    await stopEmulators();
    throw error;
  }
  return stopEmulators;
}
