import type { RecipeContent } from './recipe';

/** A key of `CoverSet.shapes` and its SVG transform. */
export type CoverLayer = [shapeKey: string, transform: string];

export interface Cover {
  /** Selects the background from the palette of the renderer, modulo its length. */
  tintIndex: number;
  /** The dish as it is served, in a square from -50 to 50. */
  dishLayers: CoverLayer[];
  /** Ingredients beside the dish, visible only on a wide cover. */
  sideLayers: CoverLayer[];
}

export interface CoverSet {
  /** Keyed by `illustration`, and by meal for recipes without one. */
  covers: Record<string, Cover>;
  /** SVG fragments. */
  shapes: Record<string, string>;
}

export function findCover(
  { covers }: CoverSet,
  recipe: Pick<RecipeContent, 'illustration' | 'meals'>,
): Cover | undefined {
  const { illustration, meals } = recipe;
  return illustration !== null && Object.hasOwn(covers, illustration)
    ? covers[illustration]
    : covers[meals[0] ?? 'dinner'];
}

export function renderCoverSvg({ shapes }: CoverSet, cover: Cover, isWide: boolean): string {
  const groups = [...(isWide ? cover.sideLayers : []), ...cover.dishLayers].map(
    ([shapeKey, transform]) => `<g transform="${transform}">${shapes[shapeKey]}</g>`,
  );
  const viewBox = isWide ? '-100 -50 200 100' : '-50 -50 100 100';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"><g stroke-linecap="round" stroke-linejoin="round">${groups.join('')}</g></svg>`;
}
