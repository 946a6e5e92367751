import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { processMessage } from './chat/processMessage.js';
import { createContext } from './core/createContext.js';
import { handleCallableRequest } from './core/handleCallableRequest.js';
import { runJobs } from './core/jobs.js';
import { sendPhotoResponse } from './photos/sendPhotoResponse.js';
import { CALLABLES, loadActions, SCHEDULES } from './registry.js';

const JOB_TIMEOUT_SECONDS = 540;

/**
 * Creates every Cloud Function, by export name. A deploy imports the entry without `secrets`,
 * so `createDependencies` is called at run time only.
 */
export function createFunctions({ secrets, createDependencies }) {
  const app = initializeApp();
  const createInvocationContext = () => createContext(app, createDependencies);

  const callables = Object.entries(CALLABLES).map(([callableName, callable]) => [
    callableName,
    onCall({ secrets, ...callable.options }, async (request) => {
      const actions = await loadActions([callable]);
      return handleCallableRequest(createInvocationContext(), actions, request);
    }),
  ]);
  const schedules = Object.entries(SCHEDULES).map(([scheduleName, { loadJobs, intervalMinutes }]) => [
    scheduleName,
    onSchedule(
      { schedule: `every ${intervalMinutes} minutes`, timeoutSeconds: JOB_TIMEOUT_SECONDS, secrets },
      async () => runJobs(createInvocationContext(), await loadJobs()),
    ),
  ]);

  return {
    ...Object.fromEntries([...callables, ...schedules]),
    servePhoto: onRequest({ cors: true }, (request, response) =>
      sendPhotoResponse(getFirestore(app), request, response),
    ),
    onMessageCreated: onDocumentCreated(
      { document: 'messages/{messageId}', retry: true, secrets },
      ({ params }) => processMessage(createInvocationContext(), params),
    ),
  };
}
