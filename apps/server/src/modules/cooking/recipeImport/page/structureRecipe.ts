import type { ExtractedRecipe } from '@tarelka/core/cooking/recipeImport/extractedRecipe';
import { findRecipeFacts } from '@tarelka/core/cooking/recipeImport/recipeFacts';
import { findIngredientList } from './ingredientList';
import { listPageRows, type PageRow } from './pageRows';
import { collapseWhitespace, keepLettersAndDigits, type Page } from './parsePage';
import { removeConvertedList } from './schemaRecipe';
import { findSteps } from './stepList';

const FACT_SEARCH_ROW_COUNT = 25;
const TITLE_SEPARATOR = / [|•·»–—-] | :: /;

/** Prefers the heading that the document title repeats, which leaves out the site's name. */
function findTitle(page: Page, rows: readonly PageRow[], listIndex: number): string {
  const siteKey = keepLettersAndDigits(page.metadata.get('og:site_name') ?? '');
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
    mainHeadings.find(({ key }) =>
      titleKeys.some((titleKey) => titleKey.includes(key) || key.includes(titleKey)),
    ) ??
    headings.find(({ key }) =>
      titleKeys.some((titleKey) => titleKey.startsWith(key) && key.length > titleKey.length / 2),
    ) ??
    mainHeadings.findLast(({ offset, isControl }) => !isControl && offset < listOffset);
  return heading?.text ?? documentTitles[0] ?? '';
}

/** Reads a recipe from the visible text: headings, class names and the form of the lines. */
export function readStructureRecipe(page: Page): ExtractedRecipe {
  const rows = listPageRows(page);
  const ingredientList = findIngredientList(rows);
  const {
    ingredients = [],
    startIndex = rows.length,
    endIndex = rows.length,
  } = ingredientList ?? {};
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
    ingredients: ingredients.slice(
      0,
      removeConvertedList(ingredients.map(({ line }) => line)).length,
    ),
    steps: findSteps(rows, ingredientList),
    categories: [],
    imageUrl: page.metadata.get('og:image') ?? null,
  };
}
