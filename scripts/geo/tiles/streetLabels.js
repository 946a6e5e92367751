import { projectPosition } from './projection.js';
import { measureTextWidth } from './text.js';
import { groupItems } from '../groupItems.js';

const STREET_STYLE = { color: 'label', fontFamily: 'GeistMedium', sizePx: 22, marginPx: 18 };
const SAMPLE_SPACING_PX = 12;
const MAX_DEVIATION_PX = 5;
const ABBREVIATIONS = new Map([
  ['Avenida', 'Av.'],
  ['Bulevar', 'Bv.'],
  ['Doctor', 'Dr.'],
  ['General', 'Gral.'],
]);

/** Joins `lines` that continue each other; OpenStreetMap splits a street wherever a tag changes. */
function mergeLines(lines) {
  let mergedLines = [];
  for (const line of lines) {
    const previous = mergedLines.find((other) => String(other.at(-1)) === String(line[0]));
    const next = mergedLines.find((other) => other !== previous && String(other[0]) === String(line.at(-1)));
    mergedLines = mergedLines.filter((other) => other !== previous && other !== next);
    mergedLines.push([...(previous ?? []), ...line, ...(next ?? [])]);
  }
  return mergedLines;
}

function resampleLine(pixels) {
  const samples = [];
  let offset = 0;
  pixels.slice(1).forEach((end, index) => {
    const start = pixels[index];
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    for (; offset < length; offset += SAMPLE_SPACING_PX) {
      const fraction = offset / length;
      samples.push({ x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction });
    }
    offset -= length;
  });
  return samples;
}

function listStraightPlacements({ text, samples }) {
  const halfCount = Math.ceil(measureTextWidth(text, STREET_STYLE) / 2 / SAMPLE_SPACING_PX);
  const placements = [];
  for (let index = halfCount; index < samples.length - halfCount; index += 1) {
    const span = samples.slice(index - halfCount, index + halfCount + 1);
    const [start, end] = [span[0], span.at(-1)];
    // Unlike atan2, atan keeps the text upright.
    const angle = Math.atan((end.y - start.y) / (end.x - start.x));
    const getDeviation = ({ x, y }) =>
      Math.abs((y - start.y) * Math.cos(angle) - (x - start.x) * Math.sin(angle));
    if (span.every((sample) => getDeviation(sample) <= MAX_DEVIATION_PX)) {
      const centerOffset = Math.abs(index - samples.length / 2);
      placements.push({ text, style: STREET_STYLE, ...samples[index], angle, centerOffset });
    }
  }
  return placements.sort((first, second) => first.centerOffset - second.centerOffset);
}

/** Returns label candidates on the straight parts of `roads`: longest street first, from its middle outwards. */
export function listStreetLabels(roads, zoom) {
  const namedRoads = roads.filter(({ properties }) => properties.name);
  return groupItems(namedRoads, ({ properties }) => properties.name)
    .flatMap((segments) => {
      const text = segments[0].properties.name.replace(/\S+/g, (word) => ABBREVIATIONS.get(word) ?? word);
      return mergeLines(segments.map(({ geometry }) => geometry.coordinates)).map((line) => ({
        text,
        samples: resampleLine(line.map((position) => projectPosition(position, zoom))),
      }));
    })
    .sort((first, second) => second.samples.length - first.samples.length)
    .flatMap(listStraightPlacements);
}
