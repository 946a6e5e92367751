import { deleteApp, initializeApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import { createContext } from '../../functions/src/core/createContext.js';
import { executeAction } from '../../functions/src/core/executeAction.js';
import { CALLABLES, loadActions } from '../../functions/src/registry.js';
import { createDevDependencies } from '../functions/dependencies.js';
import { LOOPBACK_HOST, PORTS } from '../settings.js';
import { applyEmulatorEnvironment } from './environment.js';
import { retryEmulatorAbort } from './retryEmulatorAbort.js';

const actionsPromise = loadActions(Object.values(CALLABLES));

/** Runs the real actions in this process against the emulated project `projectId`: for seed, tests and benchmarks. */
export function createLocalServer(projectId, dependencyOverrides) {
  applyEmulatorEnvironment();
  // Without keep-alive: the Auth emulator closes idle connections, and a request on such a one fails with EPIPE.
  const app = initializeApp({ projectId, httpAgent: new Agent({ keepAlive: false }) }, randomUUID());
  const buildContext = (overrides) => ({
    ...createContext(app, createDevDependencies),
    ...dependencyOverrides,
    ...overrides,
  });
  const { db, auth } = buildContext();

  return {
    projectId,
    db,
    auth,
    buildContext,

    /** Runs an action as `user`, or signed out if that is null. `contextOverrides` can set `now`. */
    async runAction(user, actionName, input, contextOverrides) {
      const actions = await actionsPromise;
      const requestAuth = user && { uid: user.id, token: user.claims ?? { email_verified: true } };
      const request = { auth: requestAuth, ipAddress: LOOPBACK_HOST, input };
      return retryEmulatorAbort(() =>
        executeAction(buildContext(contextOverrides), actions[actionName], request),
      );
    },

    async clearDatabase() {
      const path = `emulator/v1/projects/${projectId}/databases/(default)/documents`;
      const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.firestore}/${path}`, {
        method: 'DELETE',
      });
      if (!response.ok) {
        throw new Error(`Clearing project ${projectId} failed with HTTP ${response.status}`);
      }
    },

    close: () => deleteApp(app),
  };
}
