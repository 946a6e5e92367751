import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';
import { TILE_PACKS } from '../../assets/tiles/index.js';

// Written last, so that an interrupted extraction is repeated.
const COMPLETION_FILE_NAME = 'complete';

async function extractArchive(archiveModule, directory) {
  const { localUri } = await Asset.fromModule(archiveModule).downloadAsync();
  const bytesByFileName = unzipSync(await new File(localUri).bytes());

  directory.create({ intermediates: true, idempotent: true });
  for (const [fileName, bytes] of Object.entries(bytesByFileName)) {
    new File(directory, fileName).write(bytes);
  }
  new File(directory, COMPLETION_FILE_NAME).create();
}

async function unpackTileLayer(pack, themeName) {
  const layerId = `${pack.name}-${themeName}-${pack.version}`;
  const directory = new Directory(Paths.cache, 'tiles', layerId);
  if (!new File(directory, COMPLETION_FILE_NAME).exists) {
    await extractArchive(pack.archives[themeName], directory);
  }
  // Paths.join would percent-encode the braces. The URI of a directory ends with a slash.
  return {
    id: layerId,
    minZoom: pack.minZoom,
    maxZoom: pack.maxZoom,
    urlTemplate: `${directory.uri}{z}-{x}-{y}.png`,
  };
}

/** Extracts each bundled tile pack of `themeName`, unless an earlier launch did, and returns their layers. */
export function unpackTileLayers(themeName) {
  return Promise.all(TILE_PACKS.map((pack) => unpackTileLayer(pack, themeName)));
}
