import { createCanvas } from '@napi-rs/canvas';
import GeoJsonVt from 'geojson-vt';
import { TILE_SIZE_PX } from './projection.js';
import { drawLabel } from './text.js';

const UNITS_PER_PX = 8;
// Geometry is clipped this far outside a tile, which exceeds the widest line.
const BUFFER_PX = 24;

function traceFeature(context, { geometry }) {
  context.beginPath();
  for (const [start, ...points] of geometry) {
    context.moveTo(start[0] / UNITS_PER_PX, start[1] / UNITS_PER_PX);
    points.forEach(([x, y]) => context.lineTo(x / UNITS_PER_PX, y / UNITS_PER_PX));
  }
}

function drawFeatures(context, features, { color, widthPx }) {
  context.fillStyle = color;
  context.strokeStyle = color;
  for (const feature of features) {
    traceFeature(context, feature);
    if (widthPx) {
      context.lineWidth = widthPx;
      context.stroke();
    } else {
      context.fill('evenodd');
    }
  }
}

// No label is wider than two tiles.
function isNearTile(label, tile) {
  return ['x', 'y'].every((axis) => Math.abs(Math.floor(label[axis] / TILE_SIZE_PX) - tile[axis]) <= 1);
}

/** Returns a function that draws one tile of `pack` and returns its RGBA pixels. */
export function createTileRenderer(pack) {
  const options = {
    maxZoom: pack.maxZoom,
    extent: TILE_SIZE_PX * UNITS_PER_PX,
    buffer: BUFFER_PX * UNITS_PER_PX,
  };
  const layers = pack.layers.map(({ features, ...style }) => ({
    ...style,
    tileIndex: new GeoJsonVt({ type: 'FeatureCollection', features }, options),
  }));

  return function renderTile(tile, labels, theme) {
    const { zoom, x, y } = tile;
    const context = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX).getContext('2d');
    context.lineCap = 'round';
    context.lineJoin = 'round';
    context.fillStyle = theme.water;
    context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);

    for (const { tileIndex, color, widthsPx, minZoom = 0 } of layers) {
      const widthPx = widthsPx?.[zoom - pack.minZoom];
      if (zoom >= minZoom && widthPx !== 0) {
        drawFeatures(context, tileIndex.getTile(zoom, x, y)?.features ?? [], {
          color: theme[color],
          widthPx,
        });
      }
    }
    context.translate(-x * TILE_SIZE_PX, -y * TILE_SIZE_PX);
    labels.filter((label) => isNearTile(label, tile)).forEach((label) => drawLabel(context, label, theme));
    return context.getImageData(0, 0, TILE_SIZE_PX, TILE_SIZE_PX).data;
  };
}
