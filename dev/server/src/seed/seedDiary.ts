import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { DEFAULT_DIARY_SETTINGS } from '@tarelka/core/diary/entries/diarySettings';
import { createFoodDraft } from '@tarelka/core/diary/entries/entry';
import { savedMealSchema } from '@tarelka/core/diary/entries/savedMeal';
import { GLASS_ML } from '@tarelka/core/diary/entries/water';
import { parseMeal } from '@tarelka/core/food/parsing/parseMeal';
import { HOUR_MS } from '@tarelka/core/platform/common/clock';
import { addDays, formatInstant, listDates } from '@tarelka/core/platform/common/dates';
import { setCardVisibility } from '@tarelka/core/shell/home/homeLayout';
import { generateSampleDiary } from '@tarelka/dev-fakes/sampleDiary';
import { hasShortNight } from '@tarelka/dev-fakes/sampleHealthDay';
import { uploadSamplePhoto } from '../sampleCommunity';
import { SEEDED_DAY_COUNT, type SeedContext } from './seedContext';

const GLASS_COUNTS = [7, 8, 6, 9, 5, 8];
const TODAY_GLASS_COUNT = 3;
const PHOTO_WIDTH_PIXELS = 800;
const PHOTO_MEAL_TEXT = '140 g chicken breast, 150 g rice, 90 g broccoli';
const SAVED_MEALS = [
  { name: 'Weekday oats', meal: 'breakfast', text: '250 g oatmeal, 1 banana, 200 ml coffee' },
  {
    name: 'Salmon plate',
    meal: 'dinner',
    text: '150 g salmon, 200 g boiled potatoes, 100 g cucumber',
  },
];
const REMEMBERED_PHRASES = { brew: '350 ml americano', творожок: '180 g cottage cheese' };

/** Today ends after a photographed lunch, so that there is something left to log. */
export async function seedDiary({ server, demoUser, today }: SeedContext): Promise<void> {
  const dates = listDates(addDays(today, 1 - SEEDED_DAY_COUNT), SEEDED_DAY_COUNT);
  const entries = generateSampleDiary(loadCatalog(), dates).filter(
    ({ date, meal }) => date < today || meal === 'breakfast',
  );
  // Late dinners precede the short nights of the fake health source, which gives a finding.
  for (const entry of entries)
    if (entry.meal === 'dinner' && hasShortNight(addDays(entry.date, 1))) entry.time = '21:40';
  const photoMediaId = await uploadSamplePhoto(server.context, demoUser, PHOTO_WIDTH_PIXELS);
  const { items } = parseMeal(PHOTO_MEAL_TEXT, { catalog: loadCatalog(), language: 'en' });
  for (const [index, { food, amount }] of items.entries()) {
    entries.push({
      ...createFoodDraft(food, amount, 'photo'),
      isEstimate: true,
      photoMediaId,
      photoTitle: { en: 'Chicken with rice and broccoli', ru: 'Курица с рисом и брокколи' },
      date: today,
      meal: 'lunch',
      createdAt: formatInstant(Date.parse(`${today}T13:20`) + index),
    });
  }
  const waterLogs = dates.flatMap((date, dateIndex) =>
    Array.from(
      {
        length:
          date === today ? TODAY_GLASS_COUNT : (GLASS_COUNTS[dateIndex % GLASS_COUNTS.length] ?? 0),
      },
      (_, index) => ({
        date,
        ml: GLASS_ML.metric,
        createdAt: formatInstant(Date.parse(`${date}T07:30`) + index * 1.5 * HOUR_MS),
      }),
    ),
  );
  await demoUser.saveRecords('diaryEntries', entries);
  await demoUser.saveRecords('waterLogs', waterLogs);
  await demoUser.saveRecords(
    'savedMeals',
    SAVED_MEALS.map(({ text, ...values }) =>
      savedMealSchema.parse({
        ...values,
        items: parseMeal(text, { catalog: loadCatalog(), language: 'en' }).items.map(
          ({ food, amount }) => createFoodDraft(food, amount),
        ),
        createdAt: formatInstant(Date.parse(addDays(today, -1))),
      }),
    ),
  );
  await demoUser.saveRecords('diarySettings', [
    { ...DEFAULT_DIARY_SETTINGS, homeCards: setCardVisibility([], 'fasting', true) },
  ]);
  await demoUser.saveRecords(
    'phraseCorrections',
    Object.entries(REMEMBERED_PHRASES).flatMap(([phrase, text]) =>
      parseMeal(text, { catalog: loadCatalog(), language: 'en' }).items.map(({ food, amount }) => ({
        phrase,
        result: { food, amount },
      })),
    ),
  );
}
