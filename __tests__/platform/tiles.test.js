import { zipSync } from 'fflate';
import { unpackTileLayers } from '../../src/platform/tiles.js';

const mockFiles = new Map();

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'archive.zip' }) }) },
}));

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((...parts) => ({ uri: `${parts.join('/')}/`, create: jest.fn() })),
  File: jest.fn((parent, fileName) => {
    const uri = fileName ? parent.uri + fileName : parent;
    const writeFile = (bytes) => mockFiles.set(uri, bytes);
    return {
      exists: mockFiles.has(uri),
      bytes: async () => mockFiles.get(uri),
      write: writeFile,
      create: writeFile,
    };
  }),
}));

const TILE_BYTES = new Uint8Array([1, 2, 3]);

beforeEach(() => {
  mockFiles.clear();
  mockFiles.set('archive.zip', zipSync({ '0-0-0.png': TILE_BYTES }));
});

test("a layer's URL template leads to the unpacked tiles", async () => {
  const [{ urlTemplate }] = await unpackTileLayers('dark');

  expect(mockFiles.get(urlTemplate.replace('{z}-{x}-{y}', '0-0-0'))).toEqual(TILE_BYTES);
});

test('a later launch does not read the archives again', async () => {
  const layers = await unpackTileLayers('dark');
  mockFiles.delete('archive.zip');

  expect(await unpackTileLayers('dark')).toEqual(layers);
});
