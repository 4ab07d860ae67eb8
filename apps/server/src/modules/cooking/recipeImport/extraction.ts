import type { ImportResult } from '@tarelka/core/cooking/recipeImport/endpoints';
import type { ExtractedRecipe } from '@tarelka/core/cooking/recipeImport/extractedRecipe';

/** What the product's own code read from one source. */
export interface Extraction extends Pick<
  ImportResult,
  'method' | 'sourceText' | 'doubtfulAmounts'
> {
  recipe: ExtractedRecipe;
  isTruncated?: boolean;
  /** Set when the recipe comes from a page that the requested post links to. */
  sourceUrl?: string;
  /** Pages that a post links to, the likeliest recipe first. */
  linkedUrls?: string[];
  /** JPEG pages that OCR read with low confidence. */
  lowConfidenceImages?: Uint8Array[];
}
