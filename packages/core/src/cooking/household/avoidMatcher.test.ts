import { readFileSync } from 'node:fs';
import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { createFamilyRecipe } from '@tarelka/dev-server/samplePlans';
import { expect, test } from 'vitest';
import { assignIngredientFood } from '../recipes/ingredientLines';
import { createAvoidMatcher } from './avoidMatcher';
import { findMentions } from './foodNameIndex';
import { splitTermText } from './foodTerms';

const catalog = loadCatalog();
const findAvoidedLine = (text, line) =>
  createAvoidMatcher([{ text }], catalog).findAvoidedIngredient(createFamilyRecipe('Dish', [line]))
    ?.line;

test.each([
  ['peanuts', '2 tbsp peanut butter'],
  ['peanuts', '100 g satay sauce'],
  ['peanuts', '2 ст. л. арахисовой пасты'],
  ['Арахис', '1 tbsp peanut oil'],
  ['peanuts', '50 g almonds or peanuts'],
  ['peanut allergy', 'a handful of grandma’s peanut brittle crumbs'],
  ['аллергия на орехи', '3 tbsp pesto'],
  ['eggs', '5 яиц'],
  ['яйца', '2 tbsp mayonnaise'],
  ['молочка', '50 g butter'],
  ['gluten-free', '2 tbsp soy sauce'],
  ['fish', '1 tsp Worcestershire sauce'],
  ['vegetarian', '500 ml chicken stock'],
  ['no pork', '100 г бекона'],
  ['лук', '1 red onion'],
  ['ONIONS', '2 луковицы'],
  ['tomatoes', '2 ст. л. кетчупа'],
  ['курица', '400 g chicken thighs'],
  ['свекла', '300 g borscht'],
  ['red meat', '300 g ground lamb'],
  ['цитрусовые', '1 tbsp lime juice'],
  ['арахис', '50 г миндаля или арахиса без соли'],
  ['no nuts', '100 g sugar-free chocolate with hazelnuts'],
  ['dairy', '50 g vegan margarine or butter'],
  ['cow’s milk', '50 g butter'],
  ['белок коровьего молока', '100 г творога'],
  ['куриные яйца', '2 tbsp mayonnaise'],
  ['egg whites', '2 eggs'],
  ['sesame seeds', '2 tbsp tahini'],
  ['shell fish', '200 g shrimp'],
  ['безглютеновая диета', '200 g pasta'],
  ['halal', '100 g bacon'],
  ['красная рыба', '200 g salmon'],
  ['chickpeas', '100 g hummus'],
  ['pine nuts', '2 tbsp pesto'],
  ['walnuts', '100 g mixed nuts'],
  ['dairy', '2 slices almond cheesecake'],
  ['dairy', '100 g almond milk chocolate'],
  ['zhoug', '2 tbsp zhoug'],
])('"%s" excludes "%s"', (text, line) => {
  expect(findAvoidedLine(text, line)).toBe(line);
});

test.each([
  ['egg', '1 eggplant'],
  ['milk', '200 ml coconut milk'],
  ['dairy', '2 tbsp peanut butter'],
  ['nuts', '1 tsp nutmeg'],
  ['орехи', '1 ч. л. мускатного ореха'],
  ['nuts', '500 g butternut squash'],
  ['wheat', '200 g buckwheat'],
  ['gluten', '200 g gluten-free pasta'],
  ['dairy', '50 g coconut oil (vegan butter)'],
  ['gluten', '100 g rice flour, certified gluten free'],
  ['арахис', '50 г миндаля без арахиса'],
  ['сыр', '1 сырая морковь'],
  ['печень', '200 г печенья'],
  ['chicken', '2 куриных яйца'],
  ['vegetarian', '2 куриных яйца'],
  ['olives', '2 tbsp olive oil'],
  ['pescatarian', '2 cod fillets'],
  ['shellfish', '200 g oyster mushrooms'],
])('"%s" allows "%s"', (text, line) => {
  expect(findAvoidedLine(text, line)).toBeUndefined();
});

test.each([
  ['red meat', 'ground-bison-raw', true],
  ['red meat', 'kazy', true],
  ['onion', 'applebees-classic-burger', true],
  ['potatoes', 'wendys-sour-cream-and-chive-baked-potato', true],
  ['shrimp', 'wagamama-chicken-pad-thai', true],
  ['strawberries', 'mcdonalds-strawberry-shake', true],
  ['pecans', 'cinnabon-caramel-pecanbon', true],
  ['shellfish', 'bicol-express', true],
  ['gluten', 'saveloy', true],
  ['lupin', 'lupini-beans', true],
  ['sugar', 'coca-cola-zero-sugar-gb', false],
  ['apples', 'applebees-classic-fries', false],
  ['pork', 'quorn-sausages', false],
  ['mince', 'limburger', false],
])('"%s" covers the catalog food %s: %s', (text, foodId, isAvoided) => {
  const matcher = createAvoidMatcher([{ text }], catalog);
  expect(matcher.isFoodAvoided(catalog.getFood(foodId))).toBe(isAvoided);
});

test('a product or custom food is judged by its name', () => {
  const matcher = createAvoidMatcher([{ preset: 'peanuts' }], catalog);
  const createFood = (name) => ({ id: 'custom', name: { en: name, ru: name } });
  expect(matcher.isFoodAvoided(createFood('Батончик с арахисом'))).toBe(true);
  expect(matcher.isFoodAvoided(createFood('Plain rice'))).toBe(false);
});

test('an ingredient counts as unidentified only while the avoid list has an entry', () => {
  const recipe = createFamilyRecipe('Dish', ['1 onion', '2 tbsp xyzzy']);
  expect(createAvoidMatcher([], catalog).findUnidentifiedIngredient(recipe)).toBeNull();
  expect(
    createAvoidMatcher([{ preset: 'soy' }], catalog).findUnidentifiedIngredient(recipe).line,
  ).toBe('2 tbsp xyzzy');
});

test.each([
  ['100 g xyzzy sauce', true],
  ['2 tbsp xyzzy syrup', true],
  ['2 tbsp xyzzy oil', true],
  ['1 head brocoli', true],
  ['100 g marinara sauce', false],
  ['a drizzle of oil, for frying', false],
  ['1 tsp Maldon salt', false],
  ['1 cup cassava flour', false],
])('"%s" is unidentified although it has a nutrient food: %s', (line, isUnidentified) => {
  const recipe = createFamilyRecipe('Dish', [line]);
  const matcher = createAvoidMatcher([{ preset: 'gluten' }], catalog);
  expect(recipe.ingredients[0].food).not.toBeNull();
  expect(matcher.findUnidentifiedIngredient(recipe) !== null).toBe(isUnidentified);
});

test('an enumeration splits on the separators that people type', () => {
  expect(splitTermText(' onions,olives ;\n\nliver and  лук и чеснок. ')).toEqual([
    'onions',
    'olives',
    'liver',
    'лук',
    'чеснок',
  ]);
});

test('every labelled pair of a term and a line is judged correctly', () => {
  const url = new URL(
    '../../../../../benchmarks/evaluation/cases/avoid-list.jsonl',
    import.meta.url,
  );
  const cases = readFileSync(url, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(cases.length).toBeGreaterThanOrEqual(300);
  expect(
    cases
      .filter(
        ({ input, expected }) =>
          Boolean(findAvoidedLine(input.avoid, input.line)) !== expected.isAvoided,
      )
      .map(({ input }) => `${input.avoid}: ${input.line}`),
  ).toEqual([]);
});

test('no group hides the name of a kind', () => {
  const hiddenNames = [...catalog.getTaxonomy().namesByFirstStem.values()]
    .flat()
    .filter(({ setIndex }) => !catalog.getTaxonomy().foodSets[setIndex].exemptFoodIds)
    .filter(({ stems, type }) => type === 'kind' && findMentions(stems, catalog)[0].presets.length);
  expect(hiddenNames).toEqual([]);
});

test.each([
  ['100 g vegan cheese', ['treeNuts'], true],
  ['100 g vegan cheese', ['milk', 'soy'], true],
  ['100 g vegan cheese', ['vegan'], false],
  ['400 g plant-based mince', ['vegetarian'], false],
  ['400 g plant-based mince', ['vegetarian', 'gluten'], true],
  ['200 ml oat cream', ['milk'], false],
  ['200 ml oat cream', ['soy'], true],
  ['200 ml oat milk', ['soy'], false],
  ['4 slices gluten-free bread', ['sesame'], true],
  ['2 tbsp gluten-free soy sauce', ['gluten', 'peanuts'], false],
  ['2 ст. л. растительного масла', ['treeNuts'], false],
] as const)('"%s" with %j avoided is unidentified: %s', (line, presets, isUnidentified) => {
  const matcher = createAvoidMatcher(
    presets.map((preset) => ({ preset })),
    catalog,
  );
  const recipe = createFamilyRecipe('Dish', [line]);
  expect(matcher.findAvoidedIngredient(recipe)).toBeNull();
  expect(matcher.findUnidentifiedIngredient(recipe) !== null).toBe(isUnidentified);
});

test('a food that the user picked counts although the line names another', () => {
  const [ingredient] = createFamilyRecipe('Dish', ['1 cup cassava flour']).ingredients;
  const ingredients = [assignIngredientFood(ingredient, catalog.getFood('flour'), catalog)];
  const matcher = createAvoidMatcher([{ preset: 'gluten' }], catalog);
  expect(matcher.findAvoidedIngredient({ ingredients })).toBe(ingredients[0]);
});
