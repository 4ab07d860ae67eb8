import { createFoodDraft, type DiaryEntryValues } from '@tarelka/core/diary/entries/entry';
import { MEALS, type Meal } from '@tarelka/core/diary/entries/meals';
import type { Catalog } from '@tarelka/core/food/catalog/catalogTypes';
import { parseMeal } from '@tarelka/core/food/parsing/parseMeal';
import { buildRecord } from '@tarelka/core/platform/common/collections';
import { formatInstant, type LocalDate } from '@tarelka/core/platform/common/dates';
import { createSeededRandom } from '@tarelka/core/platform/common/random';

const MEAL_TIMES: Record<Meal, string> = {
  breakfast: '08:10',
  lunch: '13:20',
  dinner: '19:15',
  snack: '16:30',
};

const MEAL_TEXTS: Record<Meal, string[]> = {
  breakfast: [
    '250 g oatmeal, a banana, 15 g walnuts, a cappuccino',
    '2 eggs, 2 slices of rye bread, 10 g butter, a black coffee',
    '150 g syrniki, 30 g sour cream, 80 g blueberries',
    '200 g greek yogurt, 45 g granola, 100 g strawberries',
  ],
  lunch: [
    '350 g borscht, 20 g sour cream, 2 slices of rye bread, 100 g chicken breast',
    '150 g chicken breast, 200 g buckwheat, a tomato, 1 tbsp olive oil',
    '280 g caesar salad, an orange',
    '350 g lentil soup, 2 slices of whole wheat bread, 30 g cheddar',
  ],
  dinner: [
    '140 g salmon, 180 g rice, 150 g broccoli',
    '350 g spaghetti bolognese, a cucumber',
    '200 g pelmeni, 30 g sour cream, 100 g sauerkraut',
    '200 g beef stroganoff, 180 g mashed potatoes',
  ],
  snack: ['an apple, 20 g almonds', '250 ml kefir, a pear', '20 g dark chocolate, a latte'],
};

/** Generates a plausible diary for `dates`, about 12 entries a day; the result is deterministic. */
export function generateSampleDiary(
  catalog: Catalog,
  dates: readonly LocalDate[],
): DiaryEntryValues[] {
  const getRandom = createSeededRandom(dates.length);
  const menus = buildRecord(MEALS, (meal) =>
    MEAL_TEXTS[meal].map((text) =>
      parseMeal(text, { catalog, language: 'en' }).items.map(({ food, amount }) =>
        createFoodDraft(food, amount),
      ),
    ),
  );
  return dates.flatMap((date) =>
    MEALS.flatMap((meal) => {
      const drafts = menus[meal][Math.floor(getRandom() * menus[meal].length)] ?? [];
      const timeMs = Date.parse(`${date}T${MEAL_TIMES[meal]}`);
      return drafts.map((draft, index) => ({
        ...draft,
        date,
        meal,
        createdAt: formatInstant(timeMs + index),
      }));
    }),
  );
}
