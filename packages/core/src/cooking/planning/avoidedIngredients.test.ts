import { randomUUID } from 'node:crypto';
import { loadBundledRecipes } from '@tarelka/catalog/loadBundledRecipes';
import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import {
  createFamilyRecipe,
  createSampleContext,
  createSampleEater,
} from '@tarelka/dev-server/samplePlans';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MEALS } from '../../diary/entries/meals';
import { listDates } from '../../platform/common/dates';
import { listAlternatives } from './alternatives';
import { listSides } from './chooseSide';
import {
  acceptReplacements,
  assignDish,
  assignSide,
  createRecipeDish,
  moveSlot,
  skipSlot,
} from './editSlots';
import { generateWeek } from './generateWeek';
import { listCourseRecipes } from './planContext';
import { listPlannedDays } from './plannedMeals';
import { copyFood } from './recipeCopy';
import { listReheatOptions } from './reheatOptions';
import { repairSlots } from './repairSlots';
import { getSlot, mergeSlots } from './slots';

const weekStart = '2026-06-08';
const PORK = 'pork|bacon|\\bham\\b|sausage|chorizo|lard|свин|бекон|ветчин|колбас|сосис';

/** The oracle reads only the text of ingredient lines; it shares nothing with the catalog's groups. */
const FORBIDDEN_WORDS = {
  peanuts: /peanut|satay|арахис/,
  treeNuts:
    /almond|walnut|cashew|hazelnut|pecan|pistachio|pine nut|pesto|marzipan|миндал|грецк|кешью|фундук|песто/,
  milk: /(?<!coconut )milk|(?<!peanut )butter|cream|cheese|feta|mozzarella|parmesan|yogurt|kefir|tvorog|pesto|(?<!кокосов\S+ )молок(?!\S+ кокос)|сливо|сливк|сметан|сыра?( |$)|фета|моцарел|пармезан|йогурт|кефир|творо|песто/,
  egg: /\beggs?\b|mayo|яйц|яиц|майонез/,
  gluten:
    /flour|bread|\bbuns?\b|pita|pasta|spaghetti|couscous|bulgur|barley|semolina|soy sauce|мук[аи]|хлеб(?!цы рисовые)|булоч|пита|макарон|спагетти|кускус|булгур|перлов|манн|манк|соев\S+ соус|соус соев/,
  soy: /\bsoy|tofu|miso|edamame|соев|тофу/,
  fish: /fish|salmon|\bcod\b|tuna|herring|mackerel|anchov|worcestershire|рыб|лосос|треск|тунец|тунц|сельд[ьи]|скумбри/,
  shellfish: /shrimp|prawn|crab|mussel|squid|oyster sauce|кревет|кальмар|миди/,
  sesame: /sesame|tahini|hummus|кунжут|тахин|хумус/,
  pork: new RegExp(PORK),
  meat: new RegExp(
    `${PORK}|beef|steak|lamb|chicken|turkey|gelatin|говя|баран|куриц|курин(?!\\S+ я[йи]ц)|индей|фарш`,
  ),
};
const FORBIDDEN_WORDS_BY_TEXT = {
  onions: /onion|лук/,
  помидоры: /tomato|ketchup|помидор|томат|кетчуп/,
  грибы: /mushroom|гриб|шампиньон/,
  cilantro: /cilantro|кинз/,
  курица: /chicken|куриц|курин(?!\S+ я[йи]ц)/,
};
const RULES = [
  ...Object.entries(FORBIDDEN_WORDS).map(([preset, pattern]) => ({ term: { preset }, pattern })),
  ...Object.entries(FORBIDDEN_WORDS_BY_TEXT).map(([text, pattern]) => ({
    term: { text },
    pattern,
  })),
];

const familyRecipes = [
  '80 g satay sauce',
  '3 ст. л. арахисовой пасты',
  '40 g almonds or peanuts',
  '1 tbsp Worcestershire sauce',
  '2 tbsp oyster sauce',
  '6 яиц',
  '100 g chorizo',
  '2 tbsp miso',
  '2 ст. л. кетчупа',
  '60 g marzipan',
  '500 мл куриного бульона',
  'some of Nino’s walnut and cilantro satsivi mix',
].map((line) => createFamilyRecipe(line, ['250 g rice', line], { meals: [...MEALS] }));

const keyArbitrary = fc.record({
  date: fc.constantFrom(...listDates(weekStart, 7)),
  meal: fc.constantFrom(...MEALS),
});
const stepArbitrary = fc.record({
  kind: fc.constantFrom(
    'generate',
    'swap',
    'swap',
    'add',
    'add',
    'move',
    'skip',
    'lock',
    'avoid',
    'editRecipe',
    'accept',
    'side',
    'food',
    'reheat',
    'eaterAvoid',
    'eaterMeals',
  ),
  key: keyArbitrary,
  otherKey: keyArbitrary,
  choice: fc.nat(9999),
});

function listForbiddenLines(recipe, rules) {
  return recipe.ingredients
    .map(({ line }) => line)
    .filter((line) => rules.some(({ pattern }) => pattern.test(line.toLowerCase())));
}

const mealsArbitrary = fc.subarray([...MEALS]);
const personArbitrary = fc.record({
  rules: fc.subarray(RULES, { maxLength: 2 }),
  weekdayMeals: mealsArbitrary,
  weekendMeals: mealsArbitrary,
});
const PLAIN_FOODS = ['pelmeni', 'peanut butter', 'boiled egg', 'salmon', 'cheese', 'apple'].map(
  (name) => loadCatalog().searchFoods(name, { language: 'en' })[0],
);

function createManualDish({ kind, choice }, context) {
  if (kind === 'food')
    return {
      kind: 'copy',
      copy: copyFood(PLAIN_FOODS[choice % PLAIN_FOODS.length], randomUUID(), 'en'),
    };
  const recipes = [...context.recipesById.values()].slice(
    0,
    choice % 2 ? familyRecipes.length : undefined,
  );
  return createRecipeDish({ recipe: recipes[(choice >> 1) % recipes.length], side: null }, true);
}

function applyStep(step, slots, context) {
  const { kind, key, otherKey, choice } = step;
  if (kind === 'generate') return generateWeek({ weekStart, slots, seed: choice }, context);
  if (kind === 'skip') return skipSlot(slots, key);
  if (kind === 'lock') return [{ ...getSlot(slots, key), isLocked: true }];
  if (kind === 'accept') return acceptReplacements(slots);
  if (['avoid', 'editRecipe', 'eaterAvoid', 'eaterMeals'].includes(kind))
    return repairSlots(slots, context);
  if (kind === 'swap' || kind === 'reheat') {
    const dishes =
      kind === 'swap'
        ? listAlternatives(slots, key, context).map((course) => createRecipeDish(course, true))
        : listReheatOptions(slots, key, context).map(({ dish }) => dish);
    // Each offered dish must be accepted, so none of these calls may throw.
    return (
      dishes.map((dish) => assignDish(slots, key, dish, context))[choice % dishes.length] ?? []
    );
  }
  try {
    if (kind === 'move') return moveSlot(slots, key, otherKey, context);
    const sides = listSides(context);
    if (kind === 'side') return assignSide(slots, key, sides[choice % sides.length].id, context);
    return assignDish(slots, key, createManualDish(step, context), context);
  } catch (error) {
    expect(error.code).toBe('recipe_avoided');
    return [];
  }
}

test.each(['en', 'ru'])('each word list matches a bundled recipe in %s', (language) => {
  const isUnused = (rule) =>
    loadBundledRecipes(language).every((recipe) => listForbiddenLines(recipe, [rule]).length === 0);
  expect(RULES.filter(isUnused)).toEqual([]);
});

test.each(['en', 'ru'])(
  'the matcher refuses every recipe that a word list matches in %s',
  (language) => {
    const missedLines = RULES.flatMap((rule) => {
      const avoidMatcher = createSampleContext({ avoid: [rule.term] }).getAvoidMatcher([]);
      return [...familyRecipes, ...loadBundledRecipes(language)]
        .filter((recipe) => !avoidMatcher.findAvoidedIngredient(recipe))
        .flatMap((recipe) => listForbiddenLines(recipe, [rule]).map((line) => [rule.term, line]));
    });
    expect(missedLines).toEqual([]);
  },
);

test('no eater is served an avoided food after any sequence of generations, swaps and edits', () => {
  let restrictedMealCount = 0;
  const property = fc.property(
    fc.constantFrom('en', 'ru'),
    fc.subarray(RULES, { maxLength: 2 }),
    fc.array(personArbitrary, { maxLength: 3 }),
    fc.record({
      people: fc.integer({ min: 1, max: 4 }),
      maxMinutes: fc.integer({ min: 20, max: 60 }),
      hasLeftovers: fc.boolean(),
      isBatchCooking: fc.boolean(),
      dayMinutes: fc.option(fc.array(fc.constantFrom(0, 30, 60), { minLength: 7, maxLength: 7 }), {
        freq: 2,
      }),
    }),
    fc.array(stepArbitrary, { minLength: 8, maxLength: 14 }),
    (language, initialRules, initialPeople, settings, steps) => {
      const rules = [...initialRules];
      const people = initialPeople.map((person) => ({ ...person, rules: [...person.rules] }));
      const recipes = [...familyRecipes, ...loadBundledRecipes(language)];
      let slots = [];
      for (const step of [{ ...steps[0], kind: 'generate' }, ...steps]) {
        const person = people[step.choice % people.length];
        if (step.kind === 'avoid') rules.push(RULES[step.choice % RULES.length]);
        if (step.kind === 'eaterAvoid') person?.rules.push(RULES[step.choice % RULES.length]);
        if (step.kind === 'eaterMeals' && person) person.weekdayMeals = [...MEALS];
        if (step.kind === 'editRecipe') {
          const index = step.choice % familyRecipes.length;
          recipes[index] = {
            ...recipes[index],
            ingredients: recipes[step.choice % recipes.length].ingredients,
          };
        }
        const context = createSampleContext({
          ...settings,
          recipes,
          avoid: rules.map(({ term }) => term),
          eaters: people.map(({ rules: ownRules, ...meals }, index) =>
            createSampleEater(
              'Eater',
              { kind: 'size', size: 'usual' },
              { ...meals, id: String(index), avoid: ownRules.map(({ term }) => term) },
            ),
          ),
        });
        slots = mergeSlots(slots, applyStep(step, slots, context));
        for (const meal of listPlannedDays(slots, weekStart, context).flatMap(
          ({ meals }) => meals,
        )) {
          const mealRules = [
            ...rules,
            ...meal.plates.flatMap(({ eaterId }) => people[eaterId]?.rules ?? []),
          ];
          if (mealRules.length > rules.length) restrictedMealCount++;
          expect(
            listCourseRecipes(meal).flatMap((recipe) => listForbiddenLines(recipe, mealRules)),
          ).toEqual([]);
        }
      }
    },
  );
  fc.assert(property, { seed: 20_270_107, numRuns: 80 });
  expect(restrictedMealCount).toBeGreaterThan(2000);
});
