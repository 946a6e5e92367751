import { availableParallelism } from 'node:os';
import { isDeepStrictEqual } from 'node:util';
import { getWorkerProjectId } from '../__tests__/support/projectIds.js';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../dev/settings.js';
import indexConfig from '../firestore.indexes.json' with { type: 'json' };

async function listUsedIndexes(projectId) {
  const path = `emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`;
  const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.firestore}/${path}`);
  if (!response.ok) {
    throw new Error(`The index usage report of ${projectId} failed with HTTP ${response.status}`);
  }
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: index.name.match(/collectionGroups\/([^/]+)/)[1],
    queryScope: index.queryScope,
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

function listDeclaredIndexes() {
  const singleFieldIndexes = indexConfig.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  );
  return [...indexConfig.indexes, ...singleFieldIndexes];
}

/** Returns the indexes that queries on the running emulator needed and firestore.indexes.json lacks. */
export async function listMissingIndexes() {
  const workerProjectIds = Array.from({ length: availableParallelism() }, (_value, index) =>
    getWorkerProjectId(index + 1),
  );
  const usedIndexes = await Promise.all([PROJECT_ID, ...workerProjectIds].map(listUsedIndexes));
  const declaredIndexes = listDeclaredIndexes();
  const missingIndexes = usedIndexes
    .flat()
    .filter((used) => !declaredIndexes.some((declared) => isDeepStrictEqual(declared, used)));
  return [...new Map(missingIndexes.map((index) => [JSON.stringify(index), index])).values()];
}
