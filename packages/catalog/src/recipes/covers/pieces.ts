import { sumBy } from '@tarelka/core/platform/common/numbers';
import { createSeededRandom } from '@tarelka/core/platform/common/random';
import {
  listDiscPoints,
  OUTLINE_WIDTH,
  renderPart,
  shadeColor,
  transformPath,
  type Placement,
  type Point,
} from './drawing';
import { FORM_RADIUS, PIECE_FORMS, ROW_PITCHES, type FormName } from './pieceForms';

export interface Piece {
  form: FormName;
  /** The radius of one scattered piece. */
  radius: number;
  colors: readonly [string, ...string[]];
}

/** Path coordinates per unit of the cover. */
const RESOLUTION = 5;
const ROW_RADIANS = -0.5;
/** The radius of each of n items in a ring, as a share of the ring's; the index is n - 1. */
const RING_SHARES = [0.95, 0.6, 0.52, 0.46, 0.41, 0.36, 0.33];

/** Draws `piece` at each of `placements`, which share one scale, with one path per color. */
export function drawPieces({ form, colors }: Piece, placements: readonly Placement[]): string {
  const [color, second = shadeColor(color, 0.25), third = shadeColor(color, -0.2)] = colors;
  const parts = PIECE_FORMS[form](color, second, third);
  const scale = placements[0]?.scale ?? 1;
  const shadows = parts
    .slice(0, 1)
    .map(({ path, fill, strokeWidth }) => ({
      path,
      strokeWidth,
      [fill ? 'fill' : 'stroke']: '#2a1200',
      opacity: 0.22,
      offset: fill ? 1 : 0.4,
    }));
  const paths = [...shadows, ...parts.map((part) => ({ ...part, offset: 0 }))].map(
    ({ offset, ...part }) =>
      renderPart({
        ...part,
        strokeWidth: RESOLUTION * (part.strokeWidth ? part.strokeWidth * scale : OUTLINE_WIDTH),
        path: placements
          .map(({ x, y, radians }) =>
            transformPath(part.path, {
              x: RESOLUTION * (x + 0.7 * offset),
              y: RESOLUTION * (y + 1.2 * offset),
              scale: RESOLUTION * scale,
              radians,
            }),
          )
          .join(''),
      }),
  );
  return `<g transform="scale(${1 / RESOLUTION})">${paths.join('')}</g>`;
}

export interface Scatter {
  areaRadius: number;
  /** The area of the pieces of all slots, as a share of the whole area. */
  coverage: number;
  slotIndex: number;
  slotCount: number;
}

/** The positions are spaced for pieces of this radius, so that the slots of a dish interleave. */
const LATTICE_PIECE_RADIUS = 5.5;
const CLUSTER_OFFSETS = [
  [-1, -0.6],
  [1, -0.5],
  [0, 1.1],
] as const;

/** Assigns `points` evenly to `slotCount` slots, each point to the slot whose points are farthest from it. */
function interleavePoints(points: readonly Point[], slotCount: number): Point[][] {
  const slots = Array.from({ length: slotCount }, (): Point[] => []);
  points.forEach((point, index) => {
    const computeDensity = (slot: readonly Point[]): number =>
      sumBy(slot, ([x, y]) => Math.hypot(x - point[0], y - point[1]) ** -3);
    const openSlots = slots.filter(({ length }) => length <= index / slotCount + 0.5);
    openSlots
      .sort((first, second) => computeDensity(first) - computeDensity(second))[0]
      ?.push(point);
  });
  return slots;
}

/** Places `piece` on every `slotCount`th point of a lattice. A small piece comes in clusters. */
export function scatterPieces(
  { radius, form }: Piece,
  { areaRadius, coverage, slotIndex, slotCount }: Scatter,
): Placement[] {
  const count = Math.max(
    slotCount,
    Math.round(coverage * (areaRadius / LATTICE_PIECE_RADIUS) ** 2),
  );
  const random = createSeededRandom(count + slotIndex);
  const isClustered = radius < 4 && (form === 'ball' || form === 'bean' || form === 'cube');
  const points = listDiscPoints(count, Math.max(areaRadius - LATTICE_PIECE_RADIUS, areaRadius / 2));
  return (interleavePoints(points, slotCount)[slotIndex] ?? []).flatMap(([x, y]) =>
    (isClustered ? CLUSTER_OFFSETS : [[0, 0] as const]).map(([offsetX, offsetY]) => ({
      x: x + offsetX * radius * (1 + random() / 2),
      y: y + offsetY * radius * (1 + random() / 2),
      scale: radius / FORM_RADIUS,
      radians: form === 'ball' ? 0 : random() * 2 * Math.PI,
    })),
  );
}

/** Places `count` whole items so that they fill `areaRadius`: long ones in a row, others in a ring. */
export function arrangePieces({ form }: Piece, count: number, areaRadius: number): Placement[] {
  const pitch = ROW_PITCHES[form];
  return Array.from({ length: count }, (_, index) => {
    if (pitch) {
      const scale = (1.12 * areaRadius) / Math.hypot(FORM_RADIUS, (count * pitch) / 2.4);
      const offset = (index - (count - 1) / 2) * pitch * scale;
      return {
        x: -offset * Math.sin(ROW_RADIANS),
        y: offset * Math.cos(ROW_RADIANS),
        scale,
        radians: ROW_RADIANS,
      };
    }
    const share = RING_SHARES[count - 1];
    if (!share) throw new Error(`count ${count} exceeds ${RING_SHARES.length} items in a ring`);
    const hasCenter = count === 1 || count === RING_SHARES.length;
    const distance = hasCenter && index === count - 1 ? 0 : (1.02 - share) * areaRadius;
    const angle = (2 * Math.PI * index) / Math.max(1, count - Number(hasCenter)) - 2.4;
    return {
      x: distance * Math.cos(angle),
      y: distance * Math.sin(angle),
      scale: (share * areaRadius) / FORM_RADIUS,
      radians: 0.3 * ((index % 3) - 0.6),
    };
  });
}
