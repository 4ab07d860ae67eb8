import { createSeededRandom } from '@tarelka/core/platform/common/random';
import {
  formatPoint,
  listDiscPoints,
  renderPart,
  selectSlot,
  shadeColor,
  transformPath,
  type PathPart,
  type Point,
} from './drawing';

export const SURFACE_RADIUS = 38;

interface Texture {
  count: number;
  length: number;
  strokeWidth: number;
  curvature?: number;
  /** The shade of the bed under the strokes. Below zero, the strokes read as separate pieces. */
  bedShade: number;
  isOutlined?: boolean;
}

export const TEXTURES = {
  liquid: { count: 24, length: 0.2, strokeWidth: 2.2, bedShade: 0 },
  puree: { count: 9, length: 17, strokeWidth: 1.8, curvature: 0.35, bedShade: 0 },
  mash: { count: 21, length: 13, strokeWidth: 3.2, curvature: 0.5, bedShade: -0.04 },
  melted: { count: 33, length: 3, strokeWidth: 5.5, bedShade: 0 },
  porridge: { count: 90, length: 1.2, strokeWidth: 2.8, bedShade: -0.03 },
  grains: { count: 210, length: 2.6, strokeWidth: 2.3, bedShade: -0.1 },
  beads: { count: 210, length: 0.3, strokeWidth: 3.6, bedShade: -0.4 },
  crumbs: { count: 75, length: 2, strokeWidth: 5, bedShade: -0.2, isOutlined: true },
  tubes: { count: 54, length: 8, strokeWidth: 5, bedShade: -0.3, isOutlined: true },
  shreds: {
    count: 72,
    length: 12,
    strokeWidth: 2.2,
    curvature: 0.2,
    bedShade: -0.2,
    isOutlined: true,
  },
  noodles: {
    count: 60,
    length: 24,
    strokeWidth: 2.2,
    curvature: 0.55,
    bedShade: -0.22,
    isOutlined: true,
  },
  leaves: {
    count: 24,
    length: 7,
    strokeWidth: 11,
    curvature: 0.4,
    bedShade: -0.3,
    isOutlined: true,
  },
} satisfies Record<string, Texture>;

/** `disc` and `rectangle` fill a vessel to its walls, and a `mound` lies on it. */
export type Outline = 'disc' | 'rectangle' | 'mound';

const OUTLINE_PATHS: Record<Outline, string> = {
  disc: 'M-38 0C-38 -21 -21 -38 0 -38S38 -21 38 0S21 38 0 38S-38 21 -38 0',
  rectangle:
    'M-39 -25Q-39 -35 -29 -35L29 -35Q39 -35 39 -25L39 25Q39 35 29 35L-29 35Q-39 35 -39 25Z',
  mound:
    'M-37 2C-39 -12 -30 -19 -25 -27S-8 -36 3 -37S22 -31 29 -23S38 -7 37 4S30 21 24 28S6 37 -5 36S-21 31 -28 23S-36 12 -37 2',
};
/** The light comes from the top left: a wall shades that side, and a mound its opposite one. */
const SHADE_PATHS: Record<Outline, string> = {
  disc: 'M-33 19C-55 -22 -2 -56 27 -27C-2 -46 -43 -18 -33 19',
  rectangle: 'M-39 25L-39 -25Q-39 -35 -29 -35L29 -35L30 -32L-26 -31Q-35 -31 -35 -22Z',
  mound: 'M33 -14C46 20 6 50 -24 26C4 36 34 18 33 -14',
};
const FILM_OPACITY = 0.22;
const PASS_SHADES = [-0.14, 0.02, 0.3];

function createStrokePath([x, y]: Point, radians: number, { length, curvature }: Texture): string {
  const [deltaX, deltaY] = [length * Math.cos(radians), length * Math.sin(radians)];
  const start = `M${formatPoint([x - deltaX / 2, y - deltaY / 2])}`;
  if (!curvature) return `${start}l${formatPoint([deltaX, deltaY])}`;
  const control: Point = [deltaX / 2 + deltaY * curvature, deltaY / 2 - deltaX * curvature];
  return `${start}q${formatPoint(control)} ${formatPoint([deltaX, deltaY])}`;
}

/** Draws a food that has no separate pieces. Further `colors` replace the shades of the first. */
export function drawSurface(
  texture: Texture,
  [color, ...accents]: readonly [string, ...string[]],
  outline: Outline,
): string {
  const { count, length, strokeWidth, curvature = 0, bedShade, isOutlined } = texture;
  const random = createSeededRandom(count);
  const radius = SURFACE_RADIUS - 1.5 - strokeWidth / 2 - (length * curvature) / 2;
  const strokePaths = listDiscPoints(count, radius).map(([x, y]) => {
    // Near the edge a long stroke runs along it, so that it stays inside.
    const spread = Math.hypot(x, y) + length / 2 > radius + 1 ? 0.7 : 2 * Math.PI;
    const stretch = Math.sqrt(Math.hypot(x, y) / Math.max(Math.abs(x), Math.abs(y)));
    const point: Point = outline === 'rectangle' ? [x * stretch, 0.92 * y * stretch] : [x, y];
    return createStrokePath(
      point,
      Math.atan2(y, x) + Math.PI / 2 + (random() - 0.5) * spread,
      texture,
    );
  });
  const strokes = PASS_SHADES.flatMap((shade, passIndex): PathPart[] => {
    const path = selectSlot(strokePaths, passIndex, PASS_SHADES.length).join('');
    const stroke = accents[PASS_SHADES.length - 1 - passIndex] ?? shadeColor(color, shade);
    const edge = { path, stroke: shadeColor(stroke, -0.3), strokeWidth: strokeWidth + 1.1 };
    return [...(isOutlined ? [edge] : []), { path, stroke, strokeWidth }];
  });
  const path = OUTLINE_PATHS[outline];
  const shadowPath = transformPath(path, { x: 1.5, y: 2.5, scale: 1, radians: 0 });
  return [
    ...(outline === 'mound' ? [{ path: shadowPath, fill: '#000', opacity: 0.16 }] : []),
    { path, fill: shadeColor(color, bedShade), stroke: shadeColor(color, bedShade - 0.15) },
    ...strokes,
    { path: SHADE_PATHS[outline], fill: '#3a1800', opacity: 0.14 },
  ]
    .map(renderPart)
    .join('');
}

/** Draws a translucent layer of a liquid, under which the pieces in it look submerged. */
export function drawLiquidFilm(color: string, outline: Outline): string {
  return renderPart({ path: OUTLINE_PATHS[outline], fill: color, opacity: FILM_OPACITY });
}
