import { TILE_SIZE_PX } from './projection.js';
import { measureTextWidth } from './text.js';

const CELL_SIZE_PX = 8;
const MIN_REPEAT_DISTANCE_PX = 640;

/** Returns pixels that sample the label's rotated rectangle and margin densely enough to hit every cell. */
function listSamplePixels({ text, style, x, y, angle = 0 }) {
  const halfWidth = measureTextWidth(text, style) / 2 + style.marginPx;
  const halfHeight = style.sizePx / 2 + style.marginPx;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const pixels = [];
  for (let offsetX = -halfWidth; offsetX <= halfWidth; offsetX += CELL_SIZE_PX / 2) {
    for (let offsetY = -halfHeight; offsetY <= halfHeight; offsetY += CELL_SIZE_PX / 2) {
      pixels.push({ x: x + offsetX * cos - offsetY * sin, y: y + offsetX * sin + offsetY * cos });
    }
  }
  return pixels;
}

function isInsideTiles(pixel, tiles) {
  return ['x', 'y'].every((axis) => {
    const tileIndex = Math.floor(pixel[axis] / TILE_SIZE_PX);
    return tileIndex >= tiles[0][axis] && tileIndex <= tiles.at(-1)[axis];
  });
}

function isRepeat(label, other) {
  return (
    label.text === other.text && Math.hypot(label.x - other.x, label.y - other.y) < MIN_REPEAT_DISTANCE_PX
  );
}

/**
 * Returns the `candidates` that fit inside `tiles` without overlap; earlier ones take priority.
 * It runs once for a zoom level, so that a label continues across tile edges.
 */
export function selectLabels(candidates, tiles) {
  const occupiedCells = new Set();
  const labels = [];
  for (const candidate of candidates) {
    if (!isInsideTiles(candidate, tiles) || labels.some((label) => isRepeat(candidate, label))) {
      continue;
    }
    const pixels = listSamplePixels(candidate);
    const cells = pixels.map(({ x, y }) => `${Math.floor(x / CELL_SIZE_PX)}/${Math.floor(y / CELL_SIZE_PX)}`);
    if (
      !cells.some((cell) => occupiedCells.has(cell)) &&
      pixels.every((pixel) => isInsideTiles(pixel, tiles))
    ) {
      cells.forEach((cell) => occupiedCells.add(cell));
      labels.push(candidate);
    }
  }
  return labels;
}
