import { groupBy } from '../../platform/common/collections';
import { normalizeText } from '../../platform/common/text';
import type { Recipe } from './recipe';

export function hasTag(tags: readonly string[], tag: string): boolean {
  const normalizedTag = normalizeText(tag);
  return tags.some((candidate) => normalizeText(candidate) === normalizedTag);
}

/** Lists the distinct tags: those of saved recipes first, then the most frequent. */
export function listTags(recipes: readonly Recipe[]): string[] {
  const uses = recipes.flatMap(({ tags, collection }) =>
    tags.map((tag) => ({ tag, isSaved: collection !== 'bundled' })),
  );
  return [...groupBy(uses, ({ tag }) => normalizeText(tag)).values()]
    .map((group) => ({ group, savedCount: group.filter(({ isSaved }) => isSaved).length }))
    .sort(
      (first, second) =>
        second.savedCount - first.savedCount || second.group.length - first.group.length,
    )
    .flatMap(({ group }) => group[0]?.tag ?? []);
}

/** Appends the comma-separated tags of `text` that `tags` lacks. */
export function appendTags(tags: readonly string[], text: string): string[] {
  return text
    .split(/[,;#\n]/)
    .map((tag) => tag.trim())
    .reduce((result, tag) => (tag && !hasTag(result, tag) ? [...result, tag] : result), [...tags]);
}
