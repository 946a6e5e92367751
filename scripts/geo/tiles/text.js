import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { fileURLToPath } from 'node:url';

const FONT_FILES = {
  GeistMedium: '500Medium/Geist_500Medium.ttf',
  GeistSemiBold: '600SemiBold/Geist_600SemiBold.ttf',
};
const HALO_WIDTH_PX = 5;

for (const [fontFamily, fontFile] of Object.entries(FONT_FILES)) {
  const fontPath = fileURLToPath(import.meta.resolve(`@expo-google-fonts/geist/${fontFile}`));
  if (!GlobalFonts.registerFromPath(fontPath, fontFamily)) {
    throw new Error(`Cannot register the font at ${fontPath}`);
  }
}

const measurementContext = createCanvas(1, 1).getContext('2d');

function applyFont(context, { fontFamily, sizePx, letterSpacingPx = 0 }) {
  context.font = `${sizePx}px ${fontFamily}`;
  context.letterSpacing = `${letterSpacingPx}px`;
}

export function measureTextWidth(text, style) {
  applyFont(measurementContext, style);
  return measurementContext.measureText(text).width;
}

/** Draws a label centered on its `x` and `y`, and its `dot` if it has one. */
export function drawLabel(context, { text, style, x, y, angle = 0, dot }, theme) {
  context.save();
  context.fillStyle = theme[style.color];
  if (dot) {
    context.beginPath();
    context.arc(dot.x, dot.y, dot.radiusPx, 0, 2 * Math.PI);
    context.fill();
  }
  applyFont(context, style);
  context.translate(x, y);
  context.rotate(angle);
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.strokeStyle = theme.land;
  context.lineWidth = HALO_WIDTH_PX;
  context.strokeText(text, 0, 0);
  context.fillText(text, 0, 0);
  context.restore();
}
