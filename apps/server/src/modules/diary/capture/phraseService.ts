import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import type { PhraseMatch } from '@tarelka/core/diary/capture/mealTasks';
import { resolveModelItem } from '@tarelka/core/diary/capture/modelItems';
import { identifyPhrasesTask } from '@tarelka/core/diary/capture/modelTasks';
import { extractProductQuery, matchProduct } from '@tarelka/core/diary/capture/productMatches';
import { parseIngredientLine } from '@tarelka/core/food/parsing/parseIngredientLine';
import type { ParserOptions } from '@tarelka/core/food/parsing/parserTypes';
import { convertToProduct } from '@tarelka/core/food/products/product';
import type { Database } from '../../../database/connection';
import type { FallbackModel } from '../../account/ai/fallbackModel';
import { searchFoods } from '../../food/products/service';

const CANDIDATE_COUNT = 20;

/** Searches one phrase at a time, so that a request holds at most one database connection. */
export async function matchPhrasesToProducts(
  database: Database,
  phrases: readonly string[],
  options: ParserOptions,
): Promise<PhraseMatch[]> {
  const matches: PhraseMatch[] = [];
  for (const [phraseIndex, text] of phrases.entries()) {
    const query = extractProductQuery(text, options);
    if (!query) continue;
    const { items, menuItems } = await searchFoods(database, options.catalog, {
      q: query,
      language: options.language,
      region: options.region ?? undefined,
      scope: 'products',
      limit: CANDIDATE_COUNT,
    });
    const match = matchProduct(
      { phraseIndex, text, query },
      { products: items.map(convertToProduct), menuItems },
    );
    if (match) matches.push({ ...match, phraseIndex });
  }
  return matches;
}

export async function estimatePhrases(
  model: FallbackModel,
  phrases: string[],
): Promise<PhraseMatch[]> {
  const { items } = await model.runTask(identifyPhrasesTask, { phrases });
  return items.map((item) => {
    const { quantity, unit } = parseIngredientLine(phrases[item.phraseIndex] ?? '');
    return {
      ...resolveModelItem(loadCatalog(), item),
      phraseIndex: item.phraseIndex,
      isAmountStated: (quantity ?? 1) !== 1 || (unit ?? 'piece') !== 'piece',
      needsReview: item.confidence !== 'high',
    };
  });
}
