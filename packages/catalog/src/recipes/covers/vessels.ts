import { shadeColor } from './drawing';
import type { Outline } from './surfaces';

export const GLAZES = ['#5b93c7', '#f4f0e8', '#4f9c94', '#d9825b', '#39507a', '#e3bf62', '#9fb58a'];

interface Vessel {
  /** Draws the vessel from above, centered on the origin of a 100 × 100 box. */
  drawShape: (glaze: string) => string;
  /** The outline and radius of a food that fills it. */
  outline: Outline;
  radius: number;
}

const drawDisc = (radius: number, fill: string): string => `<circle r="${radius}" fill="${fill}"/>`;
const drawDiscShadow = (radius: number): string =>
  `<circle cx="1.2" cy="2.2" r="${radius}" fill="#000" opacity=".16"/>`;
const drawRectangle = (width: number, height: number, radius: number, fill: string): string =>
  `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const drawPotBody = (glaze: string): string =>
  drawDiscShadow(43) + drawRectangle(99, 22, 7, shadeColor(glaze, -0.25)) + drawDisc(43, glaze);

const RECTANGLE_SHADOW =
  '<rect x="-43" y="-38" width="88" height="80" rx="12" fill="#000" opacity=".16"/>';
const RIM_GLOSS =
  '<path fill="none" stroke="#fff" stroke-width="1.4" opacity=".55" d="M-41-14Q-34-34-14-41"/>';

export const VESSELS: Record<string, Vessel> = {
  plate: {
    drawShape: (glaze) =>
      `${drawDiscShadow(46.5)}${drawDisc(46.5, glaze)}${drawDisc(44.6, '#fdfcf9')}${drawDisc(37, '#e9e5dc')}<circle cx=".7" cy="1" r="35.8" fill="#f6f3ed"/>`,
    outline: 'mound',
    radius: 36,
  },
  bowl: {
    drawShape: (glaze) =>
      drawDiscShadow(46) + drawDisc(46, glaze) + drawDisc(41.5, shadeColor(glaze, 0.7)) + RIM_GLOSS,
    outline: 'disc',
    radius: 38,
  },
  pot: {
    drawShape: (glaze) => drawPotBody(glaze) + drawDisc(40, '#3b3632'),
    outline: 'disc',
    radius: 38,
  },
  'covered-pot': {
    drawShape: (glaze) =>
      drawPotBody(glaze) +
      drawDisc(39.5, shadeColor(glaze, -0.25)) +
      drawDisc(38, glaze) +
      drawDisc(28, shadeColor(glaze, 0.1)) +
      drawDisc(18, shadeColor(glaze, 0.2)) +
      `<g transform="scale(.78)">${RIM_GLOSS}</g>` +
      drawDiscShadow(8) +
      drawDisc(8, '#c9ced6') +
      drawDisc(5.5, '#eef0f4'),
    outline: 'disc',
    radius: 38,
  },
  pan: {
    drawShape: () =>
      `${drawDiscShadow(44)}<path stroke="#8a5a36" stroke-width="9" d="M28 28L44 44"/>${drawDisc(44, '#626a76')}${drawDisc(40.5, '#33383f')}`,
    outline: 'mound',
    radius: 38,
  },
  cup: {
    drawShape: (glaze) =>
      `${drawDiscShadow(44)}${drawDisc(44, glaze)}${drawDiscShadow(33)}<path stroke="#fdfcf9" stroke-width="9" d="M28 10L42 15"/>${drawDisc(32, '#fdfcf9')}`,
    outline: 'disc',
    radius: 28,
  },
  dish: {
    drawShape: (glaze) =>
      RECTANGLE_SHADOW +
      drawRectangle(98, 26, 6, shadeColor(glaze, -0.2)) +
      drawRectangle(88, 80, 14, glaze) +
      drawRectangle(78, 70, 10, '#f1e6cf'),
    outline: 'rectangle',
    radius: 38,
  },
  tray: {
    drawShape: () =>
      RECTANGLE_SHADOW + drawRectangle(92, 84, 7, '#565d68') + drawRectangle(82, 75, 2, '#e6d5b4'),
    outline: 'mound',
    radius: 38,
  },
  board: {
    drawShape: () =>
      `${RECTANGLE_SHADOW}${drawRectangle(90, 82, 11, '#8f5f38')}<path fill="none" stroke="#7a4d2a" d="M-40-30Q0-34 40-29M-42-12Q0-8 42-13M-42 9Q0 5 42 10M-40 29Q0 33 40 28"/>`,
    outline: 'mound',
    radius: 38,
  },
};
