export const TILE_SIZE_PX = 512;
export const MAX_LATITUDE = 85.0511;

/** Returns the Web Mercator pixel `{ x, y }` of a `[lng, lat]` position on the whole map at `zoom`. */
export function projectPosition([lng, lat], zoom) {
  const mapSizePx = TILE_SIZE_PX * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: (lng / 360 + 0.5) * mapSizePx, y: (0.5 - mercatorY / (2 * Math.PI)) * mapSizePx };
}

/** Returns `{ zoom, x, y }` for each tile that intersects `bounds`, from north-west to south-east. */
export function listTiles({ west, south, east, north }, zoom) {
  const northWest = projectPosition([west, north], zoom);
  const southEast = projectPosition([east, south], zoom);
  const tiles = [];
  for (let x = Math.floor(northWest.x / TILE_SIZE_PX); x < southEast.x / TILE_SIZE_PX; x += 1) {
    for (let y = Math.floor(northWest.y / TILE_SIZE_PX); y < southEast.y / TILE_SIZE_PX; y += 1) {
      tiles.push({ zoom, x, y });
    }
  }
  return tiles;
}
