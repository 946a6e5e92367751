import { execa } from 'execa';
import { listMissingIndexes } from './listMissingIndexes.js';
import { startBackend } from '../dev/backend/startBackend.js';

const stopBackend = await startBackend();
try {
  const jestResult = await execa('jest', process.argv.slice(2), {
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });

  // Not every build of the Firestore emulator reports index usage, so only CI depends on it.
  const missingIndexes = process.env.CI ? await listMissingIndexes() : [];
  for (const index of missingIndexes) {
    console.error(`firestore.indexes.json lacks ${JSON.stringify(index)}`);
  }
  process.exitCode = jestResult.failed || missingIndexes.length > 0 ? 1 : 0;
} finally {
  await stopBackend();
}
