import path from 'node:path';

import sharp from 'sharp';

import { BRAND_MARK } from '@/theme/brandMark';
import { COLOR_PALETTES } from '@/theme/colors';

interface IconDefinition {
  /** Relative to the repository root. */
  filePath: string;
  sizePx: number;
  /** The mark's size as a fraction of the image. */
  markRatio: number;
  hasBackground: boolean;
}

const ICONS: IconDefinition[] = [
  { filePath: 'assets/icon.png', sizePx: 1024, markRatio: 0.58, hasBackground: true },
  // Android masks an adaptive icon to a circle of 61 % of its size.
  { filePath: 'assets/adaptive-icon.png', sizePx: 1024, markRatio: 0.4, hasBackground: false },
  { filePath: 'assets/monochrome-icon.png', sizePx: 432, markRatio: 0.4, hasBackground: false },
  { filePath: 'assets/splash-icon.png', sizePx: 1024, markRatio: 0.66, hasBackground: false },
  { filePath: 'dev/public/favicon.ico', sizePx: 64, markRatio: 0.72, hasBackground: true },
];

function buildIconSvg({ sizePx, markRatio, hasBackground }: IconDefinition): string {
  const { background, accent, accentBright, accentShade } = COLOR_PALETTES.dark;
  const { viewBoxSize, arcPath, trailPath, trailOpacity, ball } = BRAND_MARK;
  const markOffset = (viewBoxSize * (1 - markRatio)) / 2;
  const backgroundElements = `
    <rect width="100%" height="100%" fill="${background}"/>
    <rect width="100%" height="100%" fill="url(#glow)"/>`;

  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="0 0 ${viewBoxSize} ${viewBoxSize}">
      <radialGradient id="glow" cx="0.9" cy="0" r="1">
        <stop offset="0" stop-color="${accent}" stop-opacity="0.26"/>
        <stop offset="1" stop-color="${accent}" stop-opacity="0"/>
      </radialGradient>
      <linearGradient id="gold" x2="0" y2="1">
        <stop offset="0" stop-color="${accentBright}"/>
        <stop offset="1" stop-color="${accentShade}"/>
      </linearGradient>
      ${hasBackground ? backgroundElements : ''}
      <g fill="url(#gold)" transform="translate(${markOffset} ${markOffset}) scale(${markRatio})">
        <path d="${arcPath}"/>
        <path d="${trailPath}" opacity="${trailOpacity}"/>
        <circle cx="${ball.cx}" cy="${ball.cy}" r="${ball.r}"/>
      </g>
    </svg>`;
}

for (const icon of ICONS) {
  void sharp(Buffer.from(buildIconSvg(icon)))
    .png()
    .toFile(path.join(__dirname, '..', icon.filePath));
}
