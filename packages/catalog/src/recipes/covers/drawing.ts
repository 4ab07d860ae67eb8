import { splitIntoChunks } from '@tarelka/core/platform/common/collections';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { createSeededRandom } from '@tarelka/core/platform/common/random';

export type Point = readonly [x: number, y: number];

/** `path` uses only absolute commands whose arguments are coordinate pairs. */
export interface PathPart {
  path: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

export interface Placement {
  x: number;
  y: number;
  scale: number;
  radians: number;
}

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
export const OUTLINE_WIDTH = 0.6;
/** Food darkens toward brown and lightens toward cream. */
const SHADE_CHANNELS = { dark: [70, 25, 0], light: [255, 252, 240] };

/** Darkens `color` for a negative `amount` and lightens it for a positive one, up to 1. */
export function shadeColor(color: string, amount: number): string {
  const channels = SHADE_CHANNELS[amount < 0 ? 'dark' : 'light'].map((target, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16);
    return Math.round(channel + (target - channel) * Math.abs(amount));
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function formatPoint([x, y]: Point): string {
  return `${roundTo(x, 1)} ${roundTo(y, 1)}`;
}

/** Returns `path` at `placement` in relative whole-number coordinates, which halves its length. */
export function transformPath(path: string, { x, y, scale, radians }: Placement): string {
  const [cosine, sine] = [scale * Math.cos(radians), scale * Math.sin(radians)];
  let current: Point = [0, 0];
  return path.replace(/([MLQCS])([^A-Z]+)/g, (_, command: string, coordinates: string) => {
    const [originX, originY] = command === 'M' ? [0, 0] : current;
    const points = [...coordinates.matchAll(/(\S+) (\S+)/g)].map(([, pathX, pathY]) => {
      current = [
        Math.round(x + Number(pathX) * cosine - Number(pathY) * sine),
        Math.round(y + Number(pathX) * sine + Number(pathY) * cosine),
      ];
      return formatPoint([current[0] - originX, current[1] - originY]);
    });
    return (command === 'M' ? command : command.toLowerCase()) + points.join(' ');
  });
}

/** Deals `items` evenly to `slotCount` slots and returns one. A fixed order would form spirals on a disc. */
export function selectSlot<Item>(
  items: readonly Item[],
  slotIndex: number,
  slotCount: number,
): Item[] {
  const random = createSeededRandom(items.length);
  return splitIntoChunks(items, slotCount).flatMap((chunk) => {
    const index = (slotIndex + Math.floor(random() * slotCount)) % slotCount;
    return chunk.slice(index, index + 1);
  });
}

export function createEllipsePath(radiusX: number, radiusY = radiusX, x = 0, y = 0): string {
  const [left, right, top, bottom] = [
    x - radiusX,
    x + radiusX,
    y - 1.32 * radiusY,
    y + 1.32 * radiusY,
  ].map((value) => roundTo(value, 2));
  return `M${left} ${y}C${left} ${top} ${right} ${top} ${right} ${y}S${left} ${bottom} ${left} ${y}`;
}

/** Spreads `count` points evenly over a disc. */
export function listDiscPoints(count: number, radius: number): Point[] {
  return Array.from({ length: count }, (_, index) => {
    const distance = radius * Math.sqrt((index + 0.5) / count);
    return [distance * Math.cos(index * GOLDEN_ANGLE), distance * Math.sin(index * GOLDEN_ANGLE)];
  });
}

export function renderPart({
  path,
  fill = 'none',
  stroke,
  strokeWidth = OUTLINE_WIDTH,
  opacity,
}: PathPart): string {
  const attributes = [
    `fill="${fill}"`,
    stroke && `stroke="${stroke}" stroke-width="${roundTo(strokeWidth, 1)}"`,
    opacity && `opacity="${opacity}"`,
  ];
  return `<path ${attributes.filter(Boolean).join(' ')} d="${path.replaceAll(' -', '-')}"/>`;
}
