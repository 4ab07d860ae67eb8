import type { PageRow } from './pageRows';
import {
  collapseWhitespace,
  computeWordOverlap,
  keepLettersAndDigits,
  type Page,
} from './parsePage';

const TITLE_SEPARATOR = / [|•·»–—-] | :: /;
const SEARCH_KEYWORD_SEGMENT =
  /^(?:recipe|re[cz]ept|recette|(?:[а-я]+ый )?(?:фото[ -]?)?рецепт(?: (?:приготовления|с|пошагов[а-я]+|фото|и|видео))*)$/i;
const CARD_TITLE_CLASS = /^(?!.*(?:sub-?title|group)).*(?:recipe|card)\S{0,20}(?:title|name)/i;

function getSiteKey(page: Page): string {
  return keepLettersAndDigits(page.metadata.get('og:site_name') ?? '');
}

/** Removes a last segment that is the site's name or a search keyword: "Борщ — рецепт с фото". */
export function removeTitleSuffix(title: string, page: Page): string {
  const suffix = title.split(TITLE_SEPARATOR).slice(1).at(-1);
  const isRedundant =
    suffix &&
    (keepLettersAndDigits(suffix) === getSiteKey(page) || SEARCH_KEYWORD_SEGMENT.test(suffix));
  return isRedundant ? title.slice(0, -suffix.length).replace(/ \S+ $/, '') : title;
}

/** Prefers the title of a recipe card, then the heading that the document title repeats. */
export function findTitle(page: Page, rows: readonly PageRow[], listIndex: number): string {
  const siteKey = getSiteKey(page);
  const documentTitles = [page.metadata.get('og:title') ?? '', page.title].flatMap(
    (title) =>
      collapseWhitespace(title)
        .split(TITLE_SEPARATOR)
        .find((segment) => segment && keepLettersAndDigits(segment) !== siteKey) ?? [],
  );
  const titleKeys = documentTitles.map(keepLettersAndDigits);
  const headings = rows
    .filter(({ headingLevel, sectionKind }) => headingLevel && !sectionKind)
    .map((row) => ({ ...row, key: keepLettersAndDigits(row.text) }))
    .filter(({ key }) => key !== siteKey);
  const mainHeadings = headings.filter(({ headingLevel }) => headingLevel === 1);
  const listOffset = rows[listIndex]?.offset ?? Infinity;
  const heading =
    headings.findLast(
      ({ text, block, offset, isControl, hint }) =>
        !isControl &&
        offset < (rows[listIndex]?.offset ?? 0) &&
        CARD_TITLE_CLASS.test(block.attributes.class ?? '') &&
        hint !== 'ingredients' &&
        computeWordOverlap(text, documentTitles.join(' ') || (mainHeadings[0]?.text ?? '')) >= 0.5,
    ) ??
    mainHeadings.find(({ key }) =>
      titleKeys.some((titleKey) => titleKey.includes(key) || key.includes(titleKey)),
    ) ??
    headings.find(({ key }) =>
      titleKeys.some((titleKey) => titleKey.startsWith(key) && key.length > titleKey.length / 2),
    ) ??
    mainHeadings.findLast(({ offset, isControl }) => !isControl && offset < listOffset);
  return removeTitleSuffix(heading?.text ?? documentTitles[0] ?? '', page);
}
