import sharp from 'sharp';
import { COLORS } from '../src/theme/colors.js';

// Derives the app icon, the adaptive icon and the splash image from the logo.
// Usage: node scripts/buildBrandImages.js

const DIRECTORY = 'assets/brand';
const TRANSPARENT = '#00000000';

const IMAGES = [
  { fileName: 'icon.png', side: 1024, logoSide: 640, background: COLORS.dark.background },
  // Android may crop an adaptive icon to the central 61%.
  { fileName: 'adaptive-icon.png', side: 1024, logoSide: 480, background: TRANSPARENT },
  { fileName: 'splash.png', side: 1024, logoSide: 600, background: TRANSPARENT },
  { fileName: 'logo.png', side: 144, logoSide: 144, background: TRANSPARENT },
];

for (const { fileName, side, logoSide, background } of IMAGES) {
  const logo = await sharp(`${DIRECTORY}/logo.svg`).resize(logoSide).toBuffer();
  await sharp({ create: { width: side, height: side, channels: 4, background } })
    .composite([{ input: logo }])
    .toFile(`${DIRECTORY}/${fileName}`);
}
