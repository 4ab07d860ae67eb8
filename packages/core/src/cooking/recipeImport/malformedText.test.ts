import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTextSchema } from '../../platform/common/text';
import { interpretTerm } from '../household/interpretTerm';
import { recipeDraftSchema } from '../recipes/recipe';
import { scaleIngredient } from '../recipes/scaleIngredient';
import { findStepDurations } from '../recipes/durations';
import { createSentRecipe } from '../shopping/requirements';
import { sourceContentSchema } from '../shopping/shoppingRecords';
import { parseTypedItems } from '../shopping/typedItems';
import { createImportDraft } from './importDraft';
import { parseRecipeText } from './parseRecipeText';

const catalog = loadCatalog();
const FRAGMENTS =
  '\n|\n|\n\n|\r\n|\t| | | |,|;|:|-|•|(|)|.|/|%|x|0|1|2|0.001|1/0|1,5|½|999999|g|kg|cup|шт|ст. л.|min|hours|eggs|муки|salt|xyzzy|ß|🍅|Serves|Total time|\nIngredients:\n|\nSteps:\n|Mix well.|For the|\0|\uD83D';
const textArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS.split('|')), { maxLength: 60, size: 'max' })
  .chain((fragments) => fc.constantFrom(fragments.join(''), fragments.join(' ')));

function assertForAnyText(assertText: (text: string) => void) {
  fc.assert(fc.property(textArbitrary, assertText), { seed: 1, numRuns: 300 });
}

test('any text gives a draft that can be saved, scaled and sent to the list', () => {
  assertForAnyText((text) => {
    const extracted = parseRecipeText(`Dish\nIngredients:\n${text}`);
    const { recipe } = createImportDraft({ recipe: extracted }, catalog);
    recipeDraftSchema.parse(recipe);
    for (const ingredient of recipe.ingredients)
      expect(scaleIngredient(ingredient, 1.5, 'en').line).not.toMatch(/NaN|Infinity|undefined/);
    const sentRecipe = createSentRecipe(
      { ...recipe, name: { en: 'Dish', ru: 'Dish' } },
      4,
      catalog,
    );
    sourceContentSchema.parse({ kind: 'recipe', recipe: sentRecipe });
  });
});

test('any step gives timers of whole seconds', () => {
  assertForAnyText((text) => {
    expect(findStepDurations(text).filter((seconds) => !Number.isInteger(seconds))).toEqual([]);
  });
});

test('any storable text gives valid list items', () => {
  assertForAnyText((text) => {
    fc.pre(createTextSchema(4000).safeParse(text).success);
    for (const item of parseTypedItems(text, catalog))
      expect(sourceContentSchema.safeParse(item).error).toBeUndefined();
  });
});

test('no avoid term gives an empty phrase, which would match every food', () => {
  assertForAnyText((text) => {
    expect(interpretTerm({ text: text.slice(0, 12) }, catalog).phrases).not.toContainEqual([]);
  });
});
