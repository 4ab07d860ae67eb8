import { createRequire } from 'node:module';
import type { Cover, CoverLayer } from '@tarelka/core/cooking/recipes/recipeCover';
import { z } from 'zod';
import { readRecipeDataFile } from './recipeDefinitions';
import { VESSEL_SHAPES } from './vesselShapes';

type Placement = readonly [x: number, y: number, size: number, degrees: number];

const SHAPE_SIZE = 32;
/** Separates the "tomato" bowl from the "tomato" ingredient. */
const VESSEL_PREFIX = 'vessel:';

/** Indexed by the number of shapes on the vessel, minus 1. */
const TOPPING_PLACEMENTS: readonly (readonly Placement[])[] = [
  [[0, 0, 54, 0]],
  [
    [-13, -8, 36, -8],
    [14, 10, 32, 10],
  ],
  [
    [0, -15, 32, 0],
    [-16, 11, 28, -10],
    [16, 12, 28, 12],
  ],
];
const SIDE_PLACEMENTS: readonly Placement[] = [
  [-68, -22, 26, -15],
  [70, 20, 28, 12],
  [-78, 22, 20, 18],
  [76, -26, 19, -12],
];

function createLayers(
  shapeKeys: readonly string[],
  placements: readonly Placement[],
): CoverLayer[] {
  return placements.flatMap(([x, y, size, degrees], index): CoverLayer[] => {
    const shapeKey = shapeKeys[index % shapeKeys.length];
    const offset = -SHAPE_SIZE / 2;
    const transform = `translate(${x} ${y}) rotate(${degrees}) scale(${size / SHAPE_SIZE}) translate(${offset} ${offset})`;
    return shapeKey ? [[shapeKey, transform]] : [];
  });
}

/** Puts `dishShapes`, or else the first `ingredientShapes`, on `vessel` and the others beside it. */
export function composeCover(
  [vessel, ...dishShapes]: readonly [string, ...string[]],
  ingredientShapes: readonly string[],
  tintIndex: number,
): Cover {
  const distinctShapes = [...new Set(ingredientShapes.filter(Boolean))];
  const toppings = (dishShapes.length > 0 ? dishShapes : distinctShapes).slice(
    0,
    TOPPING_PLACEMENTS.length,
  );
  const sideShapes = [
    ...distinctShapes.filter((shape) => !toppings.includes(shape)),
    ...distinctShapes,
  ];
  return {
    tintIndex,
    dishLayers: [
      [VESSEL_PREFIX + vessel, 'scale(1)'],
      ...createLayers(toppings, TOPPING_PLACEMENTS[toppings.length - 1] ?? []),
    ],
    sideLayers: createLayers([...new Set(sideShapes)], SIDE_PLACEMENTS),
  };
}

/** Collects the SVG fragments that `covers` use, from our own shapes and from Fluent Emoji Flat. */
export function collectShapes(covers: readonly Cover[]): Record<string, string> {
  const { icons } = createRequire(import.meta.url)(
    '@iconify-json/fluent-emoji-flat/icons.json',
  ) as { icons: Record<string, { body: string }> };
  const ownShapes = readRecipeDataFile('shapes.yaml', z.record(z.string(), z.string()));
  return Object.fromEntries(
    covers
      .flatMap(({ dishLayers, sideLayers }) => [...dishLayers, ...sideLayers])
      .map(([shapeKey]) => {
        const shape = shapeKey.startsWith(VESSEL_PREFIX)
          ? VESSEL_SHAPES[shapeKey.slice(VESSEL_PREFIX.length)]
          : (ownShapes[shapeKey] ?? icons[shapeKey]?.body);
        if (!shape) throw new Error(`cover shape "${shapeKey}" is not defined`);
        return [shapeKey, shape];
      }),
  );
}
