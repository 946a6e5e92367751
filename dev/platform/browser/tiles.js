import { memoize } from 'es-toolkit/function/memoize';
import { Asset } from 'expo-asset';
import { unzipSync } from 'fflate';
import Leaflet from 'leaflet';
import { TILE_PACKS } from '../../../assets/tiles/index.js';

async function loadTileLayer(pack, themeName) {
  const response = await fetch(Asset.fromModule(pack.archives[themeName]).uri);
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  const getFileUrl = memoize(
    (fileName) => files[fileName] && URL.createObjectURL(new Blob([files[fileName]])),
  );
  return { minZoom: pack.minZoom, maxZoom: pack.maxZoom, getFileUrl };
}

/** Unpacks the bundled tiles into memory. */
export function loadTileLayers(themeName) {
  return Promise.all(TILE_PACKS.map((pack) => loadTileLayer(pack, themeName)));
}

const PackLayer = Leaflet.TileLayer.extend({
  getTileUrl({ z, x, y }) {
    return this.options.getFileUrl(`${z}-${x}-${y}.png`) ?? Leaflet.Util.emptyImageUrl;
  },
});

export function createPackLayer({ minZoom, maxZoom, getFileUrl }) {
  return new PackLayer('', {
    getFileUrl,
    minZoom,
    maxNativeZoom: maxZoom,
    maxZoom: maxZoom + 1,
    zIndex: 2,
  });
}

/** A neutral grid stands in for the phone's base map. */
export function createGridLayer({ background, border }) {
  const tile = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 4 4">
    <rect width="4" height="4" fill="${background}"/>
    <path d="M.5 0v4m1-4v4m1-4v4m1-4v4M0 .5h4m-4 1h4m-4 1h4m-4 1h4" stroke="${border}" stroke-width=".01"/>
  </svg>`;
  return Leaflet.tileLayer(`data:image/svg+xml,${encodeURIComponent(tile)}`, { zIndex: 1 });
}
