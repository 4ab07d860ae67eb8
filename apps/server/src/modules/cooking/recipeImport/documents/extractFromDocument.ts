import {
  hasRecipeContent,
  isCompleteRecipe,
} from '@tarelka/core/cooking/recipeImport/extractedRecipe';
import type { Language } from '@tarelka/core/platform/common/language';
import { extractFromText } from '../extractFromResponse';
import type { Extraction } from '../extraction';
import { readPdf } from './pdf';

export interface PageImages {
  /** JPEG images of the first pages. */
  pageImages: Uint8Array[];
  pageCount: number;
}

/** Reads the first recipe, from its page up to the page where the next one starts. */
function extractFromPages(pageTexts: readonly string[], pageCount: number): Extraction {
  const recipes = pageTexts.map((text) => extractFromText(text).recipe);
  const firstIndex = recipes.findIndex(hasRecipeContent);
  const nextIndex = recipes.findIndex(
    (recipe, index) =>
      isCompleteRecipe(recipe) &&
      recipe.title !== '' &&
      recipes.slice(0, index).some(({ ingredients }) => ingredients.length > 0),
  );
  const isCollection = nextIndex !== -1;
  const extraction = extractFromText(
    (isCollection ? pageTexts.slice(firstIndex, nextIndex) : pageTexts).join('\n'),
  );
  return {
    ...extraction,
    isTruncated: extraction.isTruncated || isCollection || pageCount > pageTexts.length,
  };
}

/** Returns the page images instead when the document has no text layer. */
export async function extractFromPdf(bytes: Uint8Array): Promise<Extraction | PageImages> {
  const content = await readPdf(bytes);
  return 'pageTexts' in content ? extractFromPages(content.pageTexts, content.pageCount) : content;
}

export async function extractFromImages({
  pageImages,
  pageCount,
  language,
}: PageImages & { language: Language }): Promise<Extraction> {
  // The process that reads links and texts never loads the OCR libraries.
  const { recognizeText } = await import('./ocr');
  const { pageTexts, isReliable, doubtfulAmounts } = await recognizeText(pageImages, language);
  const extraction = extractFromPages(pageTexts, pageCount);
  return {
    ...extraction,
    doubtfulAmounts: doubtfulAmounts.filter(({ line }) => extraction.sourceText.includes(line)),
    method: 'ocr',
    lowConfidenceImages: isReliable ? [] : pageImages,
  };
}
