import { zipSync } from 'fflate';
import { selectLabels } from './labelLayout.js';
import { createPngEncoder } from './pngEncoder.js';
import { listTiles } from './projection.js';
import { THEMES } from './themes.js';
import { createTileRenderer } from './tileRenderer.js';

// PNG is already compressed. A fixed local time makes the archive, and so its version, reproducible.
const ZIP_OPTIONS = { level: 0, mtime: new Date(2000, 0, 1) };

/** Draws every tile of `pack`, and returns `{ themeName, bytes }` with the zip archive of each theme. */
export async function buildArchives(pack) {
  const renderTile = createTileRenderer(pack);
  const zoomLevels = [];
  for (let zoom = pack.minZoom; zoom <= pack.maxZoom; zoom += 1) {
    const tiles = listTiles(pack.bounds, zoom);
    zoomLevels.push({ tiles, labels: selectLabels(pack.listLabelCandidates(zoom), tiles) });
  }

  async function buildArchive([themeName, theme]) {
    const encodePng = createPngEncoder(theme);
    const entries = {};
    for (const { tiles, labels } of zoomLevels) {
      for (const tile of tiles) {
        entries[`${tile.zoom}-${tile.x}-${tile.y}.png`] = await encodePng(renderTile(tile, labels, theme));
      }
    }
    return { themeName, bytes: zipSync(entries, ZIP_OPTIONS) };
  }

  return Promise.all(Object.entries(THEMES).map(buildArchive));
}
