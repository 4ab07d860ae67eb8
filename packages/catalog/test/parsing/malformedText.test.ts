import { recipeIngredientSchema } from '@tarelka/core/cooking/recipes/recipe';
import { createFoodContent, entryContentSchema } from '@tarelka/core/food/foods/entryContent';
import { nutrientsSchema } from '@tarelka/core/food/nutrition/nutrients';
import { parseIngredientLine } from '@tarelka/core/food/parsing/parseIngredientLine';
import { parseMeal } from '@tarelka/core/food/parsing/parseMeal';
import { MAX_PARSED_TEXT_LENGTH } from '@tarelka/core/food/parsing/parserTypes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadCatalog } from '../../src/loadCatalog';

const options = { catalog: loadCatalog(), language: 'en' } as const;

const FRAGMENTS =
  `0|1|2|0.0001|999999999|1/0|0/0|½|1,5|-|x|(|)|,|.|:|/|%|\n|\0|\uD800|🍕|İ|a|half|dozen|of|and|or|with|without|made of|on|for|mg|g|kg|ml|drop|pinch|cup|can|slice|large|each|egg|omelet|sandwich|bread|rice|milk|coffee|salad|cloves|pepper|constructor|__proto__|пол|с|без|из|и|по|ст|л|борща|яиц`.split(
    '|',
  );

const STATEMENT_FRAGMENTS =
  '200 kcal|99999 ккал|0 cal|20g protein|per 100 g|each|кбжу 1/2/3/4|wanted|but|ate|left|shared|same as|yesterday|lunch|the|was|kfc|from|meal|oreo|додо|sandwich|bread|glass of red'.split(
    '|',
  );

const textArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 60 }) },
  {
    weight: 6,
    arbitrary: fc
      .tuple(
        fc.array(fc.constantFrom(...FRAGMENTS, ...STATEMENT_FRAGMENTS), {
          maxLength: 14,
          size: 'max',
        }),
        fc.constantFrom(' ', ' ', ' ', ''),
      )
      .map(([fragments, separator]) => fragments.join(separator)),
  },
);

test('any text gives valid entries that quote it, and a valid recipe ingredient', () => {
  const amountSchema = recipeIngredientSchema.pick({ quantity: true, unit: true, grams: true });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const { items, quickItems, copies, unrecognized, skipped } = parseMeal(text, options);
      for (const { nutrients } of quickItems) nutrientsSchema.parse(nutrients);
      for (const { food, amount } of items.flatMap((item) => [item, ...item.alternatives]))
        entryContentSchema.parse(createFoodContent(food, amount));
      const quotes = [
        ...[...items, ...quickItems, ...copies].map((item) => item.text),
        ...unrecognized,
        ...skipped,
      ];
      expect(quotes.filter((quote) => quote === '' || !text.includes(quote))).toEqual([]);
      expect(quotes.length > 0).toBe(text.trim() !== '');
      amountSchema.parse(parseIngredientLine(text, options));
    }),
    { seed: 20270107, numRuns: 3000 },
  );
});

test('reports the text beyond the length limit instead of parsing it', () => {
  const text = `${'apple'.padEnd(MAX_PARSED_TEXT_LENGTH)}${'banana '.repeat(1_000_000)}`;
  const { items, unrecognized } = parseMeal(text, options);
  expect(items.map(({ food }) => food.id)).toEqual(['apple']);
  expect(unrecognized).toEqual([expect.stringMatching(/^banana .{0,100}$/)]);
  expect(parseIngredientLine(text, options).food?.id).toBe('apple');
});

test('treats NUL and other control characters as spaces', () => {
  expect(parseMeal('2\0eggs\u0007', options).items).toMatchObject([
    { food: { id: 'egg' }, amount: { quantity: 2 } },
  ]);
});
