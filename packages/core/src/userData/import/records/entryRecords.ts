import { sanitizeText } from '../../../cooking/recipeImport/importDraft';
import { getDefaultMeal } from '../../../diary/entries/meals';
import { createGramAmount } from '../../../food/foods/amount';
import { isValidEntryAmount, type EntryContent } from '../../../food/foods/entryContent';
import { MAIN_NUTRIENT_KEYS } from '../../../food/nutrition/nutrientRegistry';
import { buildMainNutrients, scaleNutrients } from '../../../food/nutrition/nutrients';
import { formatInstant, type LocalDate } from '../../../platform/common/dates';
import {
  createUntranslatedText,
  MAX_NAME_LENGTH,
  type LocalizedText,
} from '../../../platform/common/language';
import { deriveRecordId } from '../../../platform/sync/registry';
import { SOURCE_NAMES } from '../importTypes';
import type { SourceEntry } from '../tables/entryRows';
import { findNamedMeal } from '../tables/rowLabels';
import type { TableRecord, TotalKind } from './importRecord';

const STANDARD_MEAL_NAME = /^(breakfast|lunch|dinner|snacks?|завтрак|обед|ужин|перекус)$/i;
const TOTAL_NAME = /^(Day|Meal) total from (.+)$|\(([^()]+)\)$/;
const APP_NAMES = new Set<string | undefined>(Object.values(SOURCE_NAMES));
const DEFAULT_TIME = '12:00';
const MAX_MEAL_NAME_LENGTH = 100;
/** No food has more kcal or grams of a nutrient per 100 g; above it, the mass must be wrong. */
const MAX_VALUE_PER_100G = 1000;
const PER_100G_DECIMAL_COUNT = 6;

function cleanName(text: string, maxLength: number): string {
  return sanitizeText(text.normalize().replace(/[\s\p{Cc}]+/gu, ' '), maxLength);
}

function buildName({ source, foodName, mealName }: SourceEntry): LocalizedText {
  const appName = SOURCE_NAMES[source];
  if (foodName !== null)
    return createUntranslatedText(cleanName(foodName, MAX_NAME_LENGTH) || appName);
  if (mealName === null) return { en: `Day total from ${appName}`, ru: `Итог дня из ${appName}` };
  if (STANDARD_MEAL_NAME.test(mealName))
    return { en: `Meal total from ${appName}`, ru: `Приём пищи из ${appName}` };
  return createUntranslatedText(`${cleanName(mealName, MAX_MEAL_NAME_LENGTH)} (${appName})`);
}

/** Recognizes a total by the name that `buildName` gave it. */
export function findTotalKind({ en: name }: LocalizedText): TotalKind | undefined {
  const [, kind, appName, groupAppName] = TOTAL_NAME.exec(name) ?? [];
  if (!APP_NAMES.has(appName ?? groupAppName)) return undefined;
  if (kind === 'Day') return 'day';
  return kind || findNamedMeal(name) ? 'meal' : 'group';
}

/** True for an id that `deriveEntryId` made for `date`. */
export function isImportedEntryId(id: string, date: LocalDate): boolean {
  return id.startsWith(date.replaceAll('-', ''));
}

function buildContent({ grams, nutrients }: SourceEntry): EntryContent {
  const content = { portion: null, nutrients: scaleNutrients(nutrients, 1) };
  if (grams === null) return content;
  const amount = createGramAmount(grams);
  const per100g = scaleNutrients(nutrients, 100 / grams, PER_100G_DECIMAL_COUNT);
  const isPlausible = MAIN_NUTRIENT_KEYS.every((key) => (per100g[key] ?? 0) <= MAX_VALUE_PER_100G);
  return isValidEntryAmount(amount) && isPlausible
    ? {
        portion: { amount, per100g, ingredients: [] },
        nutrients: buildMainNutrients((key) => content.nutrients[key]),
      }
    : content;
}

/**
 * The date replaces the first eight digits, so that a batch of neighboring days writes a few
 * adjacent pages of each id index instead of one page per entry.
 */
function deriveEntryId(userId: string, date: LocalDate, key: string): string {
  const prefix = date.replaceAll('-', '');
  return prefix + deriveRecordId(userId, 'diaryEntries', key).slice(prefix.length);
}

/** Returns a converter for the entries of one file; equal rows in it stay separate entries. */
export function createEntryConverter(
  userId: string,
): (entry: SourceEntry) => TableRecord<'diaryEntries'> {
  const counts = new Map<string, number>();
  function incrementCount(key: string): number {
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count;
  }

  return (entry) => {
    const { source, date, time, mealName, foodName, rowNumber } = entry;
    const timeMs = new Date(`${date}T${time ?? DEFAULT_TIME}:00`).getTime();
    const namedMeal = findNamedMeal(mealName ?? '');
    const meal = namedMeal ?? (time === null ? 'snack' : getDefaultMeal(timeMs));
    const name = buildName(entry);
    const content = buildContent(entry);
    // Changing this key would duplicate the entries of every file that is imported again.
    const key = ['import', source, date, namedMeal, foodName && name.en].join('|');
    const energyKey = `${key}|${Math.round(content.nutrients.kcal)}`;
    const energyKeyCount = incrementCount(energyKey);
    return {
      table: 'diaryEntries',
      id: deriveEntryId(userId, date, `${key}#${incrementCount(key)}`),
      getEnergyBasedId: () => deriveEntryId(userId, date, `${energyKey}|${energyKeyCount}`),
      scope: 'user',
      values: {
        date,
        meal,
        time,
        name,
        content,
        foodId: null,
        inputMethod: 'import',
        isEstimate: false,
        photoMediaId: null,
        // Entries of one time are 1 ms apart, so that the diary keeps the order of the file.
        createdAt: formatInstant(timeMs + incrementCount(date)),
      },
      origin: { rowNumber, text: foodName ?? [date, mealName].filter(Boolean).join(' · ') },
      ...(foodName === null && { totalOf: findTotalKind(name) }),
    };
  };
}
