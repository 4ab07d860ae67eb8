import type { NutrientKey } from '../../../food/nutrition/nutrientRegistry';
import type { SetColumnName } from '../workouts/setColumns';

function compilePatterns<Key extends string>(sources: Record<Key, string>): [Key, RegExp[]][] {
  return (Object.keys(sources) as Key[]).map((key) => [
    key,
    sources[key].split(' > ').map((source) => new RegExp(`^(?:${source})$`)),
  ]);
}

const UNIT_NAMES = {
  g: 'g|gr|grams?|г|гр|грамм(ы|ов|ах)?',
  mg: 'mg|мг',
  mcg: 'mcg|[μu]g|мкг',
  iu: 'iu|ме',
  kg: 'kgs?|kilos?|kilograms?|кг|килограмм(ы|ов|ах)?',
  oz: 'oz|ounces?',
  lb: 'lbs?|pounds?|фунт(ы|ов|ах)?',
  st: 'st|stones?',
  kcal: 'k?cals?|calories|к?кал',
  kj: 'kj|kilojoules|кдж',
  percent: '%(dv)?|percent(age)?',
};
export type ColumnUnit = keyof typeof UNIT_NAMES;
const UNIT_PATTERNS = compilePatterns(UNIT_NAMES);

/** Patterns of a header without its unit. ` > ` separates them in order of preference. */
const NUTRIENT_LABELS: Record<Exclude<NutrientKey, 'kcal'>, string> = {
  protein: 'proteins?|prot|белки|белок|белк|б',
  carbs: 'carbs?|carbohydrates?|углеводы|углев|угл|у',
  fat: 'fats?|жиры?|ж',
  sugar: 'sugars?|сахара?',
  fiber: '(dietary )?fib(er|re)|клетчатка|клетч|пищевые волокна',
  sodium: 'sodium|sod|натрий?',
  saturatedFat: 'sat(urated)?( fats?)?|насыщенные жиры|н/жир',
  cholesterol: 'cholesterol|chol|холестерин|холес',
  alcohol: 'alcohol|алкоголь',
  caffeine: 'caffeine|кофеин',
  calcium: 'calcium|кальций',
  iron: 'iron|железо',
  magnesium: 'magnesium|магний',
  phosphorus: 'phosphorus|фосфор',
  potassium: 'potassium|калий',
  zinc: 'zinc|цинк',
  vitaminA: '(vitamin|витамин) [aа]',
  vitaminC: '(vitamin|витамин) [cс]',
  vitaminD: '(vitamin|витамин) [dд]',
  vitaminK: '(vitamin|витамин) [kк]',
  vitaminB12: '(vitamin |витамин )?[bв]12( cobalamin)?',
  folate: 'folate|фолаты?',
};

const COLUMN_LABELS = {
  date: 'date|дата > date ?(/|and|&)? ?time|(entry|log|measurement|weigh in) date|(date|time) of measurement|дата ?(/|и)? ?время|(дата|время) (измерения|взвешивания|замера|записи) > day|день|число',
  time: 'time|время|timestamp',
  meal: 'meal( name| type)?|прием пищи|прием > group',
  name: 'food name > foods?|food item|dish|product|продукты?|блюдо|еда > item|name|название|наименование > description',
  grams: 'grams|граммовка',
  amount: 'amount|количество|кол во > quantity|qty > portion|serving|порция',
  unit: 'units?|ед( изм)?|единиц[аы]',
  servingCount: 'serving qty',
  servingGrams: 'serving weight',
  deleted: 'deleted',
  metric: 'metric|показатель',
  ...NUTRIENT_LABELS,
};
export const COLUMN_PATTERNS = compilePatterns(COLUMN_LABELS);

/** `pounds` holds the remainder of a `weight` in stones. */
export type ColumnName = keyof typeof COLUMN_LABELS | 'kcal' | 'weight' | 'pounds' | SetColumnName;

export interface Header {
  /** In lower case, without punctuation and without the unit. */
  label: string;
  unit: ColumnUnit | null;
}

export function findUnit(text: string): ColumnUnit | null {
  const name = text.toLowerCase().replace(/\.$/, '');
  return UNIT_PATTERNS.find(([, [pattern]]) => pattern?.test(name))?.[0] ?? null;
}

/** A header that is only a unit, such as `Calories` or `kg`, has an empty label. */
export function parseHeader(text: string): Header {
  const words = text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/[\s()[\],_.:*"'\u200b-]+/g, ' ')
    .trim()
    .replace(/^(total|daily|всего|итого) | (total|per day|за день|в день)$|\/(day|день)$/g, '')
    .replace(/\bst(ones?)? ?(\/|&|\+|and)? ?(lbs?|pounds)$/, 'st')
    .split(/ |\/(?=[^/ ]*$)|(?=%)/);
  const unit = findUnit(words.at(-1) ?? '');
  const label = (unit ? words.slice(0, -1) : words).join(' ');
  return { label: unit ? label.replace(/ (in|в)$/, '') : label, unit };
}
