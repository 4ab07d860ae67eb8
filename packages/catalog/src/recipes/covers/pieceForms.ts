import { createEllipsePath, shadeColor, type PathPart } from './drawing';

/** Every form is drawn within this distance of the origin. */
export const FORM_RADIUS = 5;

/** The first part is the silhouette, which also casts the shadow. */
type PieceForm = (color: string, second: string, third: string) => PathPart[];

const createSolid = (path: string, fill: string): PathPart => ({
  path,
  fill,
  stroke: shadeColor(fill, -0.3),
});
const createFill = (path: string, fill: string): PathPart => ({ path, fill });
const createLine = (path: string, stroke: string, strokeWidth: number): PathPart => ({
  path,
  stroke,
  strokeWidth,
});
const createGloss = (path: string, strokeWidth = 0.6): PathPart => ({
  path,
  stroke: '#fff',
  strokeWidth,
  opacity: 0.45,
});

const DISC = createEllipsePath(FORM_RADIUS);
const SEEDS =
  'M2 0L2.4 0M1 1.7L1.2 2.1M-1 1.7L-1.2 2.1M-2 0L-2.4 0M-1 -1.7L-1.2 -2.1M1 -1.7L1.2 -2.1';
const SPECKS =
  'M-2.6 -1L-2.2 -1.3M0 -2.7L.5 -2.6M2.3 -.9L2.6 -.5M-.4 -.2L.1 0M-1.8 1.9L-1.4 2.2M1.4 2L1.9 1.7';
const LONG_SPECKS =
  'M-3.6 0L-3.4 -.2M-2.2 .4L-1.9 .3M-.9 -.4L-.6 -.3M.5 .3L.8 .4M2 -.4L2.3 -.2M3.4 .2L3.6 .1';
const IRREGULAR_DISC = 'M-5 0C-5 -3 -3 -4 -1 -4.8S3 -4 4.3 -2.2S5 2 3 3.8S-1 5 -2.8 4S-5 2 -5 0';
const HALF_DISC = 'M-5 -1.5C-4.4 4.8 4.4 4.8 5 -1.5Q0 -2.4 -5 -1.5';
const CAPSULE = 'M-4 -1.2L4 -1.2C5.5 -1.2 5.5 1.2 4 1.2L-4 1.2C-5.5 1.2 -5.5 -1.2 -4 -1.2';
const RIM_GLOSS = 'M-3.6 -1.2Q-3 -3.1 -1.1 -3.7';

export const PIECE_FORMS = {
  cube: (color, top) => [
    createSolid(
      'M-4 -3Q-4 -4 -3 -4L3 -3.8Q4 -3.8 4 -2.8L3.8 3Q3.8 4 2.8 4L-3 3.8Q-4 3.8 -4 2.8Z',
      color,
    ),
    createFill('M-3.2 -3.2L2.4 -3L2.2 2L-3.2 2Z', top),
  ],
  chunk: (color, top) => [
    createSolid('M-4.8 -1Q-4 -4 -1 -4L3 -3.4Q5 -2 4.6 1L3 3.6Q0 4.6 -3.2 3.2Z', color),
    createFill('M-3.6 -1Q-3 -3 -1 -3L2.6 -2.4L2.8 1L-2 1.8Z', top),
    createLine('M-2.2 1.6L-.6 -2M.6 2L2.2 -1.4', shadeColor(color, -0.35), 0.6),
  ],
  ball: (color) => [
    createSolid(DISC, shadeColor(color, -0.15)),
    createFill(createEllipsePath(4, 4, -0.5, -0.5), color),
    createGloss('M-2.6 -1Q-2.2 -2.3 -1 -2.7', 1.2),
  ],
  slice: (skin, flesh, seed) => [
    createSolid(DISC, skin),
    createFill(createEllipsePath(4), flesh),
    createLine(SEEDS, seed, 1),
  ],
  ring: (color) => [createLine(createEllipsePath(3.8), color, 2.2)],
  thinRing: (color, inner) => [
    createLine(createEllipsePath(4.6), color, 1),
    createLine(createEllipsePath(3.9), inner, 0.5),
  ],
  bean: (color) => [
    createSolid('M-4.6 1C-6 -4.4 6 -4.4 4.6 1C4 3.6 1.6 2 0 2S-4 3.6 -4.6 1', color),
    createGloss('M-2.6 -1Q0 -2.2 1.6 -1.5', 0.9),
  ],
  strip: (color) => [
    createSolid('M-5 .6Q0 -3.4 5 .6L4.2 2.2Q0 -.6 -4.2 2.2Z', color),
    createGloss('M-3 0Q0 -1.4 2 -.6', 0.4),
  ],
  wedge: (skin, flesh, vein) => [
    createSolid(HALF_DISC, skin),
    createFill('M-4.2 -1.5C-3.6 3.5 3.6 3.5 4.2 -1.5Q0 -2.3 -4.2 -1.5', flesh),
    createLine('M0 -1.2L-2.4 .8M0 -1.2L0 1.8M0 -1.2L2.4 .8', vein, 0.3),
  ],
  floret: (color, stem, bud) => [
    createSolid(
      'M-3 1.6C-6.4 1 -5 -3.4 -2.6 -2.8C-2 -5.8 2 -5.8 2.6 -2.8C5 -3.4 6.4 1 3 1.6Z',
      color,
    ),
    createSolid('M-2.2 .8L0 1.8L2.2 .8L1.1 4.8L-1.1 4.8Z', stem),
    createLine(
      'M-3.4 -1L-3.2 -1.2M-1 -3.2L-.8 -3.3M1.2 -2.6L1.3 -2.5M3.2 -.8L3.3 -.7M-.6 -.8L-.4 -.8',
      bud,
      1.2,
    ),
  ],
  mushroom: (cap, flesh) => [
    createSolid('M-4.8 .8C-5.4 -6 5.4 -6 4.8 .8L1.5 .8L1.8 4.6L-1.8 4.6L-1.5 .8Z', cap),
    createFill('M-3.6 -.5C-3 -4 3 -4 3.6 -.5L1 -.5L1.3 4.2L-1.3 4.2L-1 -.5Z', flesh),
  ],
  leaf: (color, vein) => [
    createSolid('M-5 0C-3 -4.4 2 -3.8 5 0C2 3.8 -3 4.4 -5 0', color),
    createLine('M-4 0L3.4 0M-2 0L0 -1.6M-1 0L1 1.5', vein, 0.4),
  ],
  sprig: (color) => [createLine('M-5 0L5 0M-2 0L1 -3M-2 0L1 3M1 0L3.6 -2M1 0L3.6 2', color, 1.1)],
  fleck: (color) => [createLine('M-2.6 0L2.6 0', color, 4.4)],
  berry: (color, core) => [
    createSolid('M0 5C-3 4 -5.6 -2 -3.2 -3.8Q0 -4.8 3.2 -3.8C5.6 -2 3 4 0 5', color),
    createFill('M0 2.8Q-2.8 -1 -1.2 -3L1.2 -3Q2.8 -1 0 2.8', core),
  ],
  shrimp: (color, band) => [
    createSolid('M3.6 -3.6C-6 -8 -7.4 6 1.6 4.8L4.6 4.6L3 2.2C-3 4 -2.6 -2 3 -.6Z', color),
    createLine('M.6 -4L.4 -1.4M-2.8 -3.2L-1.2 -.8M-4.2 .4L-1.8 .8M-2.2 3.8L-1 2.4', band, 0.6),
  ],
  eggHalf: (white, yolk) => [
    createSolid(createEllipsePath(5, 3.8), white),
    createFill(createEllipsePath(2.2, 2.2, -0.6), yolk),
  ],
  friedEgg: (white, yolk) => [
    createSolid(IRREGULAR_DISC, white),
    createSolid(createEllipsePath(2), yolk),
    createGloss('M-1.2 -.4Q-1 -1.1 -.3 -1.3', 0.4),
  ],
  dollop: (color) => [
    createSolid(IRREGULAR_DISC, color),
    createLine('M-2.8 1C-3 -3.6 3 -3.6 2.8 0C2.4 2.6 -1 2.4 -.6 0', shadeColor(color, -0.13), 0.6),
  ],
  drizzle: (color) => [
    createLine(
      'M-4.4 1.4C-5 -5 4.6 -5.4 4.2 0C3.6 4.4 -2.4 4 -2 0C-1.4 -2.4 1.8 -1.8 1.2 .4',
      color,
      0.55,
    ),
  ],
  patty: (edge, crust, speck) => [
    createSolid(DISC, edge),
    createFill(
      'M-4 0C-4 -2.6 -2.4 -3.4 -.8 -4S2.6 -3.2 3.5 -1.8S3.9 1.8 2.4 3S-.8 4 -2.3 3.1S-4 1.6 -4 0',
      crust,
    ),
    createLine(SPECKS, speck, 0.6),
    createGloss(RIM_GLOSS, 0.3),
  ],
  cuts: (color) => [createLine('M-5 0L5 0M-2.5 -4.3L2.5 4.3M2.5 -4.3L-2.5 4.3', color, 0.14)],
  toast: (crust, crumb, speck) => [
    createSolid('M-4 4.4L-4 -1.4C-6.4 -5.8 6.4 -5.8 4 -1.4L4 4.4Z', crust),
    createFill('M-3.4 3.8L-3.4 -1.6C-5.2 -4.9 5.2 -4.9 3.4 -1.6L3.4 3.8Z', crumb),
    createLine(SPECKS, speck, 0.4),
  ],
  triangle: (color, filling, speck) => [
    createSolid('M-4.6 2.6L0 -4.4L4.8 2.6Q0 6.4 -4.6 2.6', filling),
    createSolid('M-4.8 1.8L0 -5L4.8 1.8Q0 4.6 -4.8 1.8', color),
    createLine(
      'M-.2 -2.4L.2 -2.2M-1.6 0L-1.2 -.2M1.2 -.4L1.5 0M-2.4 1.6L-2 1.7M0 1.6L.4 1.8M2.4 1.4L2.6 1.4',
      speck,
      0.7,
    ),
  ],
  dumpling: (color) => [
    createSolid(HALF_DISC, color),
    createLine(
      'M-4.2 .2L-3.4 -.1M-3 1.8L-2.4 1.1M-1 2.9L-.8 2M1 2.9L.8 2M3 1.8L2.4 1.1M4.2 .2L3.4 -.1',
      shadeColor(color, -0.25),
      0.3,
    ),
    createGloss('M-2.4 -.8L1.6 -.9'),
  ],
  taco: (shell, filling, topping) => [
    createSolid(createEllipsePath(5, 3.7), shadeColor(shell, -0.12)),
    createLine('M-3.6 -.8Q0 -2.6 3.6 -.8', filling, 2),
    createLine('M-3.4 -1.9L-2.6 -1.4M-.6 -2.8L.2 -2.2M2.4 -2.2L3.2 -1.5', '#6fb23f', 0.8),
    createLine('M-1.7 -2.1L-1.6 -2M1.3 -2L1.4 -1.9', topping, 1.1),
    createSolid('M-5 0Q0 -2 5 0C5 5 -5 5 -5 0', shell),
    createLine(
      'M-2.6 1L-2.3 1.1M0 2.2L.3 2.1M2.2 .6L2.5 .8M-.4 .2L-.2 .2',
      shadeColor(shell, -0.3),
      0.4,
    ),
  ],
  burger: (bun, patty, topping) => [
    createSolid('M-4.4 2L4.4 2Q4.4 4.2 2.6 4.2L-2.6 4.2Q-4.4 4.2 -4.4 2', bun),
    createLine('M-4 1.6L4 1.6', patty, 1.6),
    createLine('M-4 .5L4 .5', topping, 0.8),
    createLine(
      'M-4.6 -.1Q-3.4 .6 -2.3 -.1Q-1.1 .6 0 -.1Q1.1 .6 2.3 -.1Q3.4 .6 4.6 -.1',
      '#6fb23f',
      0.6,
    ),
    createSolid('M-4.5 -.4C-4.5 -5.6 4.5 -5.6 4.5 -.4Z', bun),
    createLine(
      'M-2.4 -2L-2.1 -2.2M-.6 -3.2L-.3 -3.2M.2 -1.8L.5 -1.7M1.9 -2.6L2.2 -2.4',
      '#fff3d6',
      0.3,
    ),
  ],
  fillet: (color, top, line) => [
    createSolid(
      'M-5 -1Q-4.8 -2.6 -3 -2.6L3.8 -2.2Q5.2 -1.8 5 .6Q4.8 2.4 3 2.4L-3.6 2.6Q-5.2 2 -5 -1',
      color,
    ),
    createFill('M-4.4 -1Q-4.2 -2.1 -3 -2.1L3.6 -1.7Q4.6 -1 4.2 1.2L-4 1.5Z', top),
    createLine(
      'M-3 -1.7Q-2 0 -3 1.6M-1.1 -1.7Q-.1 0 -1.1 1.6M.8 -1.6Q1.8 0 .8 1.5M2.6 -1.4Q3.6 0 2.6 1.4',
      line,
      0.32,
    ),
  ],
  stick: (color, top, speck) => [
    createSolid(CAPSULE, color),
    createLine('M-4 -.15L4 -.15', top, 1.5),
    createLine(LONG_SPECKS, speck, 0.4),
  ],
  wrap: (color, filling, topping) => [
    createSolid('M-4 -1.8L3.8 -1.8L3.8 1.8L-4 1.8C-5.5 1.8 -5.5 -1.8 -4 -1.8', color),
    createLine(
      'M-3.4 1.2L-2.4 -1.2M-1.6 1.2L-.6 -1.2M.2 1.2L1.2 -1.2',
      shadeColor(color, -0.3),
      0.3,
    ),
    createSolid(createEllipsePath(1.4, 1.8, 3.7), filling),
    createLine('M3.3 -.8L3.6 -.9M4 .8L4.2 .5', '#6fb23f', 0.7),
    createLine('M4.2 -.3L4.3 -.3M3.1 .5L3.2 .5', topping, 0.9),
  ],
  skewer: (color, second, third) => [
    createLine('M-5.4 0L5.4 0', '#c9a46a', 0.3),
    createSolid(
      'M-4 -.9L-2.4 -1.1L-2.3 1L-4.1 .9ZM-.9 -1.1L.8 -.9L.9 .9L-.8 1.1ZM2.3 -.9L4 -1.1L4.1 1L2.4 .9Z',
      color,
    ),
    createLine('M-1.6 -.7L-1.6 .7', second, 1),
    createLine('M1.6 -.7L1.6 .7', third, 1),
    createLine('M-3.5 .5L-3 -.5M-.3 .5L.2 -.5M2.9 .5L3.4 -.5', shadeColor(color, -0.4), 0.25),
  ],
} satisfies Record<string, PieceForm>;

export type FormName = keyof typeof PIECE_FORMS;

/** Forms that are served side by side, with the distance between their axes. */
export const ROW_PITCHES: Partial<Record<FormName, number>> = {
  fillet: 5.4,
  stick: 2.7,
  wrap: 4,
  skewer: 2.8,
};
