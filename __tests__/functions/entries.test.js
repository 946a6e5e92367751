import { execFileSync } from 'node:child_process';

/** Imports `entryPath` in a new process without settings, and returns its exports and loaded CommonJS files. */
function inspectEntry(entryPath) {
  const script = `
    import { createRequire } from 'node:module';
    const exportNames = Object.keys(await import('${entryPath}'));
    const loadedFiles = Object.keys(createRequire(import.meta.url).cache);
    console.log(JSON.stringify({ exportNames, loadedFiles }));`;
  return JSON.parse(execFileSync(process.execPath, ['--input-type=module', '--eval', script], { env: {} }));
}

const productionEntry = inspectEntry('./functions/index.js');

test('the dev entry exports the production functions and the benchmark baseline', () => {
  expect(inspectEntry('./dev/functions/index.js').exportNames).toEqual(
    [...productionEntry.exportNames, 'runBareTransaction'].sort(),
  );
});

test.each(['sharp', 'geo-tz'])('importing the entry does not load %s', (packageName) => {
  expect(productionEntry.loadedFiles.filter((path) => path.includes(packageName))).toEqual([]);
});
