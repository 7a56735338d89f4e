import { accentColors, colors } from '../../src/constants/theme';

/** `mark` has no background and the margins of an Android adaptive icon's foreground layer. */
export type IconShape = 'square' | 'rounded' | 'mark';

/** An adaptive icon's canvas is 108 units wide. Launchers show the middle 72, and always the middle 66. */
const CANVAS_VIEW_BOX = '0 0 108 108';
const VISIBLE_VIEW_BOX = '18 18 72 72';

/** A house (住) whose doorway is a road (行) running into the distance. */
const HOUSE_PATH = `M50.6 31.2a5.2 5.2 0 0 1 6.8 0l16.8 14.4a5.2 5.2 0 0 1 1.8 3.9V70a5 5 0 0 1-5 5h-3.2
  L58.1 50.3a2 2 0 0 0-1.9-1.3h-4.4a2 2 0 0 0-1.9 1.3L40.2 75H37a5 5 0 0 1-5-5V49.5a5.2 5.2 0 0 1 1.8-3.9z`;
const LANE_MARKINGS_PATH =
  'M53.5 53.4h1l.2 2.8h-1.4zM53.15 60h1.7l.25 3.8h-2.2zM52.7 68h2.6l.4 6.4h-3.4z';

const DEFINITIONS = `
  <linearGradient id="house" x1="0.15" y1="0" x2="0.85" y2="1">
    <stop offset="0.2" stop-color="${accentColors.blue}"/><stop offset="1" stop-color="${accentColors.mint}"/>
  </linearGradient>
  <radialGradient id="glow" cx="0.3" cy="0.05" r="0.95">
    <stop stop-color="${accentColors.blue}" stop-opacity="0.3"/><stop offset="1" stop-color="${accentColors.blue}" stop-opacity="0"/>
  </radialGradient>`;

function drawBackground(cornerRadius: number): string {
  return [colors.background, 'url(#glow)']
    .map(fill => `<rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${fill}"/>`)
    .join('');
}

/** The app icon as an SVG document of `size` pixels. */
export function drawIcon(shape: IconShape, size: number): string {
  const viewBox = shape === 'mark' ? CANVAS_VIEW_BOX : VISIBLE_VIEW_BOX;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">
    <defs>${DEFINITIONS}</defs>
    ${shape === 'mark' ? '' : drawBackground(shape === 'rounded' ? 16 : 0)}
    <path d="${HOUSE_PATH}" fill="url(#house)"/>
    <path d="${LANE_MARKINGS_PATH}" fill="${accentColors.orange}" stroke="${accentColors.orange}" stroke-width="1.2" stroke-linejoin="round"/>
  </svg>`;
}
