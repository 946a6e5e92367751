import { sum } from 'es-toolkit/math/sum';
import { execa } from 'execa';
import { readFileSync, statSync } from 'node:fs';

// Exports the production bundles and checks their sources and sizes.

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE = /^\/?(dev|__tests__|bench)\//;

function readJson(path) {
  return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'));
}

function sumMegabytes(paths) {
  return sum([...new Set(paths)].map((path) => statSync(`${OUTPUT_DIRECTORY}/${path}`).size)) / 1e6;
}

function listProblems(platform, { bundle, assets }) {
  const listAssetPaths = (extension) => assets.filter(({ ext }) => ext === extension).map(({ path }) => path);
  const sizes = [
    { name: 'bundle', megabytes: sumMegabytes([bundle]), maxMegabytes: 8 },
    { name: 'fonts and icons', megabytes: sumMegabytes(listAssetPaths('ttf')), maxMegabytes: 1.2 },
    { name: 'tile packs', megabytes: sumMegabytes(listAssetPaths('zip')), maxMegabytes: 14 },
  ];
  for (const { name, megabytes, maxMegabytes } of sizes) {
    console.log(`${platform} ${name}: ${megabytes.toFixed(2)} MB of at most ${maxMegabytes} MB`);
  }

  const { sources } = readJson(`${bundle}.map`);
  return [
    ...(sources.includes('/src/App.js') ? [] : ['the source map does not list /src/App.js']),
    ...sources
      .filter((source) => DEVELOPMENT_SOURCE.test(source))
      .map((source) => `the bundle contains ${source}`),
    ...sizes
      .filter(({ megabytes, maxMegabytes }) => megabytes > maxMegabytes)
      .map(({ name }) => `${name} too large`),
  ].map((problem) => `${platform}: ${problem}`);
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
await execa({
  preferLocal: true,
  stderr: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
})`expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeFlags}`;

const { fileMetadata } = readJson('metadata.json');
const problems = Object.entries(fileMetadata).flatMap(([platform, files]) => listProblems(platform, files));
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
