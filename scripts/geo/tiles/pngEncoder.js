import sharp from 'sharp';
import { TILE_SIZE_PX } from './projection.js';

const CHANNEL_COUNT = 4;
// Pairs of colors that often meet, each with the number of anti-aliasing shades between them.
const BLENDS = [
  ['land', 'water', 2],
  ['land', 'park', 1],
  ['land', 'minorRoad', 2],
  ['land', 'highway', 2],
  ['land', 'border', 2],
  ['land', 'label', 5],
  ['park', 'minorRoad', 1],
];

function buildPalette(theme) {
  const getChannels = (colorName) => [...Buffer.from(theme[colorName].slice(1), 'hex')];
  const shades = BLENDS.flatMap(([fromName, toName, shadeCount]) => {
    const [from, to] = [getChannels(fromName), getChannels(toName)];
    return Array.from({ length: shadeCount }, (_, index) => {
      const fraction = (index + 1) / (shadeCount + 1);
      return from.map((value, channel) => Math.round(value + (to[channel] - value) * fraction));
    });
  });
  return [...Object.keys(theme).map(getChannels), ...shades];
}

function findNearestColor(palette, channels) {
  const distances = palette.map((color) =>
    Math.hypot(...color.map((value, index) => value - channels[index])),
  );
  return palette[distances.indexOf(Math.min(...distances))];
}

/**
 * Returns a function that encodes a tile's RGBA pixels as an indexed PNG. All tiles of `theme` share one
 * small palette, so that a flat color is identical on both sides of a tile edge.
 */
export function createPngEncoder(theme) {
  const palette = buildPalette(theme);
  const quantizedColors = new Map();

  return function encodePng(pixels) {
    const bytes = Buffer.from(pixels);
    for (let offset = 0; offset < bytes.length; offset += CHANNEL_COUNT) {
      const color = bytes.readInt32BE(offset);
      if (!quantizedColors.has(color)) {
        const channels = findNearestColor(palette, bytes.subarray(offset));
        quantizedColors.set(color, Buffer.from([...channels, 0xff]).readInt32BE());
      }
      bytes.writeInt32BE(quantizedColors.get(color), offset);
    }
    return sharp(bytes, { raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: CHANNEL_COUNT } })
      .removeAlpha()
      .png({ palette: true, dither: 0, compressionLevel: 9 })
      .toBuffer();
  };
}
