import type { BadgeId } from '@tarelka/core/account/billing/badges';

/** Illustrations keep their colors in both themes, because each has its own background disc. */
const PALETTE = {
  white: '#FFFFFF',
  cream: '#FFF1D6',
  dough: '#D9B382',
  yellow: '#FFC53D',
  gold: '#D69E2E',
  orange: '#F57C20',
  red: '#E5484D',
  pink: '#FFD9DC',
  lime: '#D9ED92',
  mint: '#CDEFD6',
  green: '#46A758',
  darkGreen: '#1E6B3A',
  brown: '#8A5230',
  sky: '#CFE6FF',
  blue: '#2F6FDE',
  teal: '#12897F',
  violet: '#6E56CF',
  navy: '#22304F',
};

export const BADGE_VIEW_SIZE = 48;

/** SVG path data, filled with `color`, or stroked when it has a `strokeWidth`. */
type Shape = readonly [path: string, color: string, strokeWidth?: number];

function buildCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

export const BADGE_ILLUSTRATIONS: Record<
  BadgeId,
  { background: string; shapes: readonly Shape[] }
> = {
  sprout: {
    background: PALETTE.mint,
    shapes: [
      ['M23 26C14 27 10 22 10 15c8-1 13 3 13 11z', PALETTE.green],
      ['M24 22c0-8 5-12 14-11 0 8-5 12-14 11z', PALETTE.darkGreen],
      ['M24 35V25c0-3 2-5 5-7', PALETTE.darkGreen, 2.4],
      ['M13 39c2-8 20-8 22 0-7 2-15 2-22 0z', PALETTE.brown],
    ],
  },
  carrot: {
    background: PALETTE.cream,
    shapes: [
      ['M29 19l1-10M29 19l8-8M29 19l10-1', PALETTE.green, 3.2],
      ['M10 36c2-6 7-15 11-18 6-4 13 3 9 9-3 4-12 9-18 11-1.5.5-2.5-.5-2-2z', PALETTE.orange],
      ['M19.5 22l3 3M15.5 28.5l2 2M22 29l1.8 1.8', PALETTE.cream, 1.4],
    ],
  },
  egg: {
    background: PALETTE.blue,
    shapes: [
      [
        'M9 24c0-6 5-7 7-11 4-6 13-4 16 1 2 3 8 4 7 12-1 5-5 5-7 9-4 6-12 4-15 0-2-3-8-4-8-11z',
        PALETTE.white,
      ],
      [buildCircle(24, 24, 7), PALETTE.yellow],
      ['M20.5 23a4 4 0 0 1 3-2.7', PALETTE.white, 1.6],
    ],
  },
  avocado: {
    background: PALETTE.pink,
    shapes: [
      [
        'M24 7c5 0 7 4 8 9 1 4 5 7 5 13 0 7-6 12-13 12s-13-5-13-12c0-6 4-9 5-13 1-5 3-9 8-9z',
        PALETTE.darkGreen,
      ],
      [
        'M24 10c3.5 0 4.5 3 5.3 7 1 4 4.7 7 4.7 12s-4.5 9-10 9-10-4-10-9 3.7-8 4.7-12c.8-4 1.8-7 5.3-7z',
        PALETTE.lime,
      ],
      [buildCircle(24, 29, 5.5), PALETTE.brown],
      ['M21.3 28a3 3 0 0 1 2-1.9', PALETTE.dough, 1.3],
    ],
  },
  watermelon: {
    background: PALETTE.lime,
    shapes: [
      ['M7 19h34a17 17 0 0 1-34 0z', PALETTE.darkGreen],
      ['M9.5 19h29a14.5 14.5 0 0 1-29 0z', PALETTE.white],
      ['M11.5 19h25a12.5 12.5 0 0 1-25 0z', PALETTE.red],
      [
        'M17.5 22.5l-1 1M21.5 26l-.5 1.4M26.5 26l.5 1.4M30.5 22.5l1 1M24 21.8v1.3',
        PALETTE.navy,
        1.7,
      ],
    ],
  },
  dumpling: {
    background: PALETTE.teal,
    shapes: [
      [
        'M8 30a4 4 0 0 1 3-6 4.5 4.5 0 0 1 6-4 4.5 4.5 0 0 1 7-1.5 4.5 4.5 0 0 1 7 1.5 4.5 4.5 0 0 1 6 4 4 4 0 0 1 3 6c-3 6-29 6-32 0z',
        PALETTE.dough,
      ],
      ['M11 32c2-12 24-12 26 0-3 6-23 6-26 0z', PALETTE.cream],
      ['M19 13c-2-2 2-3 0-5M24.5 12c-2-2 2-3 0-5M30 13c-2-2 2-3 0-5', PALETTE.mint, 1.5],
    ],
  },
  teapot: {
    background: PALETTE.sky,
    shapes: [
      ['M34 21c8-3 8 10-1 11', PALETTE.navy, 2.4],
      ['M15 32c-6-1-5-8-9-12 6-2 5 4 10 5z', PALETTE.navy],
      [`M18 17c1-6 13-6 14 0z${buildCircle(25, 11, 2)}`, PALETTE.navy],
      ['M18 17h14c7 5 6 15-1 20H19c-7-5-8-15-1-20z', PALETTE.blue],
      [
        [
          buildCircle(25, 23.5, 2),
          buildCircle(25, 30.5, 2),
          buildCircle(21.5, 27, 2),
          buildCircle(28.5, 27, 2),
        ].join(''),
        PALETTE.white,
      ],
    ],
  },
  chefHat: {
    background: PALETTE.violet,
    shapes: [
      ['M15 32v-6a7 7 0 1 1 2-13.5 8 8 0 0 1 14 0A7 7 0 1 1 33 26v6z', PALETTE.white],
      ['M15 33.5h18V37a2 2 0 0 1-2 2H17a2 2 0 0 1-2-2z', PALETTE.yellow],
      ['M20 29v-4M24 29v-6M28 29v-4', PALETTE.violet, 1.4],
    ],
  },
  goldenPlate: {
    background: PALETTE.navy,
    shapes: [
      [buildCircle(24, 24, 18), PALETTE.yellow],
      [buildCircle(24, 24, 13), PALETTE.gold],
      ['M24 15l2.6 5.6 6 .7-4.4 4.2 1.1 6-5.3-3-5.3 3 1.1-6-4.4-4.2 6-.7z', PALETTE.cream],
    ],
  },
};
