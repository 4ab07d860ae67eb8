import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import { expect, test } from 'vitest';
import { createFormValues, recipeFormSchema } from './recipeFormSchema';

function parseForm(overrides) {
  return recipeFormSchema.safeParse({
    ...createFormValues(createSampleRecipe(), 'personal'),
    ...overrides,
  });
}

test.each([
  ['newIngredients', 'Use at most 100.', '1 egg\n'.repeat(100)],
  ['newIngredients', 'Keep each one within 500 characters.', 'x'.repeat(501)],
  ['newIngredients', 'One of the values isn’t valid. Edit it and save again.', '1 egg\0'],
  ['newTags', 'Keep each one within 40 characters.', 'x'.repeat(41)],
  ['servings', 'Enter a value from 1 to 200.', '0'],
  ['sourceUrl', 'Enter a link that starts with https://.', 'javascript:alert(1)'],
])('%s reports "%s" while the title is still empty', (field, message, text) => {
  expect(parseForm({ title: '', [field]: text }).error.issues).toContainEqual(
    expect.objectContaining({ path: [field], message }),
  );
});

test('a source without a scheme gets https, and empty optional fields are null', () => {
  expect(parseForm({ sourceUrl: ' example.test/soup ' }).data.sourceUrl).toBe(
    'https://example.test/soup',
  );
  expect(parseForm({ sourceUrl: '', minutes: ' ' }).data).toMatchObject({
    sourceUrl: null,
    minutes: null,
  });
});
