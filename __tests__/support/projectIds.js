import { PROJECT_ID } from '../../dev/settings.js';

export function getWorkerProjectId(workerId) {
  return `${PROJECT_ID}-worker-${workerId}`;
}
