import { normalizeText } from '../../platform/common/text';
import type { Recipe } from '../recipes/recipe';

/** The tags that planning reads. A saved recipe gets a trait by carrying its tag in either language. */
export const TRAIT_TAGS = {
  budget: ['Budget', 'Недорого'],
  childFriendly: ['Kid-friendly', 'Нравится детям'],
  batch: ['Batch cooking', 'На несколько дней'],
  soup: ['Soup', 'Суп'],
  side: ['Side dish', 'Гарнир'],
  needsSide: ['Serve with a side', 'Нужен гарнир'],
};
type Trait = keyof typeof TRAIT_TAGS;

const TRAITS_BY_NORMALIZED_TAG = new Map(
  Object.entries(TRAIT_TAGS).flatMap(([trait, tags]) =>
    tags.map((tag) => [normalizeText(tag), trait]),
  ),
);
const traitsByTag = new Map<string, string | undefined>();

export function hasTrait({ tags }: Pick<Recipe, 'tags'>, trait: Trait): boolean {
  for (const tag of tags) {
    if (!traitsByTag.has(tag))
      traitsByTag.set(tag, TRAITS_BY_NORMALIZED_TAG.get(normalizeText(tag)));
    if (traitsByTag.get(tag) === trait) return true;
  }
  return false;
}
