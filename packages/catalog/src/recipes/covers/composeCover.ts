import { createRequire } from 'node:module';
import type { Cover, CoverLayer, CoverSet } from '@tarelka/core/cooking/recipes/recipeCover';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { z } from 'zod';
import { readRecipeDataFile } from '../recipeDefinitions';
import { coverFoods } from './coverFoods';
import { arrangePieces, drawPieces, scatterPieces, type Piece, type Scatter } from './pieces';
import { drawLiquidFilm, drawSurface, SURFACE_RADIUS, TEXTURES, type Outline } from './surfaces';
import { GLAZES, VESSELS } from './vessels';

export interface CoverDefinition {
  /** The vessel, then one "region food..." per helping, from the bottom up. `food*3` is three whole items. */
  dish: readonly [string, ...string[]];
  /** The icons beside the dish on a wide cover. */
  sideIcons: readonly string[];
}

interface Region {
  x: number;
  y: number;
  radius: number;
  outline?: Outline;
}

/** An SVG fragment and its transform. */
type DrawnLayer = [shape: string, transform: string];

/** The region `all` is the inside of the vessel. */
const REGIONS: Record<string, Region> = {
  center: { x: 0, y: 0, radius: 25 },
  middle: { x: 0, y: 0, radius: 12 },
  left: { x: -14, y: -8, radius: 25 },
  right: { x: 15, y: 9, radius: 25 },
  top: { x: 17, y: -23, radius: 12 },
  bottom: { x: -17, y: 24, radius: 12 },
};
const COVERAGES = { heap: 1.15, perTopping: 0.17, garnish: 0.4 };
const MIN_HEAP_SLOT_COUNT = 3;
const ICON_SIZE = 32;
const SIDE_PLACEMENTS = [
  { x: -68, y: -22, size: 26, degrees: -15 },
  { x: 70, y: 20, size: 28, degrees: 12 },
  { x: -78, y: 22, size: 20, degrees: 18 },
  { x: 76, y: -26, size: 19, degrees: -12 },
];

const { icons: emojiIcons } = createRequire(import.meta.url)(
  '@iconify-json/fluent-emoji-flat/icons.json',
) as { icons: Record<string, { body: string }> };
const ownIcons = readRecipeDataFile('shapes.yaml', z.record(z.string(), z.string()));

function drawIcon(
  name: string,
  { x, y, size, degrees }: (typeof SIDE_PLACEMENTS)[number],
): DrawnLayer {
  const shape = ownIcons[name] ?? emojiIcons[name]?.body;
  if (!shape) throw new Error(`cover icon "${name}" is not defined`);
  const offset = -ICON_SIZE / 2;
  return [
    shape,
    `translate(${x} ${y}) rotate(${degrees}) scale(${size / ICON_SIZE}) translate(${offset} ${offset})`,
  ];
}

/** Pieces on a surface or an item are a topping; without either they form a heap. */
function drawHelping(names: readonly string[], region: Region, isOnFood: boolean): DrawnLayer[] {
  const { x, y, radius, outline = 'mound' } = region;
  const { surfaces, pieces, garnishes } = coverFoods;
  const translation = `translate(${x} ${y})`;
  const surfaceTransform = `${translation} scale(${roundTo(radius / SURFACE_RADIUS, 2)})`;
  const scatteredNames = names.filter((name) => name in pieces);
  const isHeap = !isOnFood && scatteredNames[0] === names[0];
  const slotCount =
    scatteredNames.length * (isHeap ? Math.ceil(MIN_HEAP_SLOT_COUNT / scatteredNames.length) : 1);
  const coverage = isHeap
    ? COVERAGES.heap
    : COVERAGES.perTopping * (slotCount + (radius < SURFACE_RADIUS - 5 ? 1 : 0.3));
  const drawScatter = (piece: Piece, scatter: Scatter): string =>
    drawPieces(piece, scatterPieces(piece, scatter));

  const layersByName = names.map((text, nameIndex): DrawnLayer[] => {
    const [name = '', count] = text.split('*');
    const [surface, piece, garnish] = [surfaces[name], pieces[name], garnishes[name]];
    if (surface) return [[drawSurface(surface.texture, surface.colors, outline), surfaceTransform]];
    if (garnish) {
      const scatter = {
        areaRadius: 0.85 * radius,
        coverage: COVERAGES.garnish,
        slotIndex: 0,
        slotCount: 1,
      };
      return [[drawScatter(garnish, scatter), `${translation} rotate(${70 * nameIndex + 40})`]];
    }
    if (!piece) throw new Error(`cover food "${name}" is not defined`);
    if (count)
      return arrangePieces(piece, Number(count), radius).map((placement) => [
        drawPieces(piece, [placement]),
        translation,
      ]);
    return Array.from({ length: slotCount }, (_, slotIndex) => slotIndex)
      .filter((slotIndex) => scatteredNames[slotIndex % scatteredNames.length] === name)
      .map((slotIndex) => [
        drawScatter(piece, { areaRadius: radius, coverage, slotIndex, slotCount }),
        translation,
      ]);
  });
  const base = surfaces[names[0] ?? ''];
  if (base?.texture === TEXTURES.liquid)
    layersByName[names.findLastIndex((name) => name in pieces)]?.push([
      drawLiquidFilm(base.colors[0], outline),
      surfaceTransform,
    ]);
  return layersByName.flat();
}

function drawDish([vesselName, ...helpings]: CoverDefinition['dish'], glaze: string): DrawnLayer[] {
  const vessel = VESSELS[vesselName];
  if (!vessel) throw new Error(`cover vessel "${vesselName}" is not defined`);
  const isFilled = helpings[0]?.startsWith('all ') ?? false;
  return [
    [vessel.drawShape(glaze), 'scale(1)'],
    ...helpings.flatMap((helping, index) => {
      const [regionName = '', ...names] = helping.split(' ');
      const region = regionName === 'all' ? { x: 0, y: 0, ...vessel } : REGIONS[regionName];
      if (!region) throw new Error(`cover region "${regionName}" is not defined`);
      // In a baking dish, a smaller surface is the filling under a piece that was cut out.
      const outline = vessel.outline === 'rectangle' ? vessel.outline : region.outline;
      return drawHelping(
        names,
        { ...region, outline },
        isFilled && index > 0 && regionName === 'center',
      );
    }),
  ];
}

/** Draws each dish as it is served. Equal fragments are stored once. */
export function composeCovers(definitions: ReadonlyMap<string, CoverDefinition>): CoverSet {
  const keysByShape = new Map<string, string>();

  function storeLayer([shape, transform]: DrawnLayer): CoverLayer {
    const key = keysByShape.get(shape) ?? keysByShape.size.toString(36);
    keysByShape.set(shape, key);
    return [key, transform];
  }

  const covers = [...definitions].map(([id, { dish, sideIcons }], index): [string, Cover] => {
    const icons = [...new Set(sideIcons.filter(Boolean))];
    const sideLayers = SIDE_PLACEMENTS.flatMap((placement, iconIndex) => {
      const icon = icons[iconIndex % icons.length];
      return icon ? [drawIcon(icon, placement)] : [];
    });
    const dishLayers = drawDish(dish, GLAZES[index % GLAZES.length] ?? '');
    return [
      id,
      {
        tintIndex: index,
        dishLayers: dishLayers.map(storeLayer),
        sideLayers: sideLayers.map(storeLayer),
      },
    ];
  });
  return {
    covers: Object.fromEntries(covers),
    shapes: Object.fromEntries([...keysByShape].map(([shape, key]) => [key, shape])),
  };
}
