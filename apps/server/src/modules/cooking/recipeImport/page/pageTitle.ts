import { parseWebUrl } from '../webUrl';
import type { PageRow } from './pageLines';
import {
  collapseWhitespace,
  computeWordOverlap,
  keepLettersAndDigits,
  type Page,
} from './parsePage';

const MAX_TITLE_LENGTH = 300;
const TITLE_SEPARATOR = / [|•·»–—-] | :: /;
const SEARCH_KEYWORD_SEGMENT = /^(?:recipe|re[cz]ept|recette|рецепт)$/i;
const SEARCH_KEYWORD_SUFFIX =
  /(?:[:,.]| [|–—-])? (?:(?:[а-я]+ый )?(?:фото[ -]?)?рецепт (?:приготовления )?(?:с (?:пошаговыми? )?(?:фото|видео)|пошагов)|пошаговый (?:фото[ -]?)?рецепт(?: приготовления)?$).*/i;
const CARD_TITLE_CLASS = /^(?!.*(?:sub-?title|group)).*(?:recipe|card)\S{0,20}(?:title|name)/i;
const DIET_QUALIFIER = /^(?:\w+[ -]free|vegan|vegetarian|keto|low[ -](?:carb|fat)|постн[а-я]+) /i;

/** The keys of the site's name and of its host name. */
function listSiteKeys({ metadata, elements }: Page): string[] {
  const url =
    metadata.get('og:url') ??
    elements.find(({ attributes }) => attributes.rel === 'canonical')?.attributes.href;
  const host = parseWebUrl(url ?? '')?.hostname.replace(/^www\./, '') ?? '';
  return [metadata.get('og:site_name') ?? '', host, ...host.split('.').slice(0, -1)].map(
    keepLettersAndDigits,
  );
}

/** Removes the segments from the site's name or a search keyword on: "Борщ — рецепт с фото". */
function removeTitleSuffix(fullTitle: string, page: Page): string {
  const title = fullTitle.replace(SEARCH_KEYWORD_SUFFIX, '');
  const siteKeys = listSiteKeys(page);
  const suffix = title
    .split(TITLE_SEPARATOR)
    .slice(1)
    .find(
      (segment) =>
        siteKeys.includes(keepLettersAndDigits(segment)) || SEARCH_KEYWORD_SEGMENT.test(segment),
    );
  return suffix ? title.slice(0, title.lastIndexOf(suffix)).replace(/ \S+ $/, '') : title;
}

/** Markup may add the site's name to the page's heading, or omit the diet that the recipe suits. */
export function selectTitle(markup: string, heading: string, page: Page): string {
  const title = removeTitleSuffix(markup, page);
  const isShortened =
    keepLettersAndDigits(heading.replace(DIET_QUALIFIER, '')) === keepLettersAndDigits(title);
  return isShortened && DIET_QUALIFIER.test(heading) ? heading : title;
}

/** Prefers the title of a recipe card, then the heading that the document title repeats. */
export function findTitle(page: Page, rows: readonly PageRow[], listIndex: number): string {
  const [siteKey] = listSiteKeys(page);
  const documentTitles = [page.metadata.get('og:title') ?? '', page.title].flatMap(
    (title) =>
      collapseWhitespace(title)
        .slice(0, MAX_TITLE_LENGTH)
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
