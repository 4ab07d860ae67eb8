import { normalizeText } from '@tarelka/core/common/text';
import type { ExtractedRecipe } from '@tarelka/core/recipeImport/extractedRecipe';
import { findRecipeFacts } from '@tarelka/core/recipeImport/recipeFacts';
import { findIngredientList } from './ingredientList';
import { listPageRows, type PageRow } from './pageRows';
import { collapseWhitespace, type Page } from './parsePage';
import { findSteps } from './stepList';

const FACT_SEARCH_ROW_COUNT = 25;

/** Prefers the heading that the document title repeats, which leaves out the site's name. */
function findTitle(page: Page, rows: readonly PageRow[], listIndex: number): string {
  const documentTitles = [page.metadata.get('og:title') ?? '', page.title]
    .map(collapseWhitespace)
    .filter(Boolean);
  const searchedTitle = normalizeText(documentTitles.join('\n'));
  const siteName = normalizeText(page.metadata.get('og:site_name') ?? '');
  const isNotSiteName = (text: string): boolean => normalizeText(text) !== siteName;
  const leadingSegment = documentTitles
    .flatMap((title) => title.split(/ [|•·»–—-] | :: /))
    .find(isNotSiteName);

  const headings = rows.filter(
    (row) => row.headingLevel && !row.sectionKind && isNotSiteName(row.text),
  );
  const [repeatedHeading] = headings
    .filter(({ text, headingLevel }) =>
      headingLevel === 1
        ? searchedTitle.includes(normalizeText(text)) &&
          !documentTitles.some(
            (title) =>
              /[|•·»–—-] $/.test(title.slice(0, -text.length)) && text.length < title.length / 2,
          )
        : searchedTitle.startsWith(normalizeText(text)) &&
          text.length > (leadingSegment?.length ?? 0) / 2,
    )
    .sort(
      (first, second) =>
        Number(second.headingLevel === 1) - Number(first.headingLevel === 1) ||
        second.text.length - first.text.length,
    );
  const listOffset = rows[listIndex]?.offset ?? Infinity;
  const nearestMainHeading = headings.findLast(
    ({ headingLevel, offset, isControl }) =>
      headingLevel === 1 && !isControl && offset < listOffset,
  );
  return repeatedHeading?.text ?? nearestMainHeading?.text ?? leadingSegment ?? '';
}

/** Reads a recipe from the visible text: headings, class names and the form of the lines. */
export function readStructureRecipe(page: Page): ExtractedRecipe {
  const rows = listPageRows(page);
  const ingredientList = findIngredientList(rows);
  const { startIndex = rows.length, endIndex = rows.length } = ingredientList ?? {};
  const nearbyTexts = rows
    .slice(Math.max(0, startIndex - FACT_SEARCH_ROW_COUNT), endIndex + 1)
    .map(({ text }) => text);
  // A label and its value are often separate rows.
  const factLines = nearbyTexts.map((text, index) =>
    /\d/.test(text) ? text : `${text} ${nearbyTexts[index + 1] ?? ''}`,
  );
  return {
    ...findRecipeFacts(factLines),
    title: findTitle(page, rows, startIndex),
    ingredients: ingredientList?.ingredients ?? [],
    steps: findSteps(rows, ingredientList),
    categories: [],
    imageUrl: page.metadata.get('og:image') ?? null,
  };
}
