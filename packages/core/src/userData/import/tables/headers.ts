import type { NutrientKey } from '../../../food/nutrition/nutrientRegistry';
import type { SetColumnName } from '../workouts/setColumns';

const HEADER_SEPARATORS = new RegExp(String.raw`[^\p{L}\d%/&+]+`, 'gu');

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
  protein: 'proteins?|prot|белки|белок|белк|б > p',
  carbs: 'carbs?|carbohydrates?|углеводы|углев|угл|у > c',
  fat: 'fats?|жиры?|ж > f',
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
  month: 'month|месяц',
  year: 'year|год',
  time: 'time|время|time ?stamp',
  meal: 'meal( name| type)?|прием пищи|прием > group',
  name: 'food name > (meal ?/ ?)?(foods?|dish|product)( (items?|name|eaten|description)| ?(/|&|and|or) ?(drinks?|beverages?|meal))?|(продукты?|блюд[оа]|еда)( ?(/|и|или) ?(продукты?|блюд[оа]|напит(ок|ки)))?|(название|наименование) (продукта|блюда)|what( i)? ate|что (я )?(съ)?ел( ?[аи])? > item( name)?|name|название|наименование > description|title|описание',
  grams: 'grams|граммовка',
  amount:
    'amount|количество|кол во > quantity|qty > ((number |no )?of )?(portions?|servings?)|порци[яий] > (serving|portion) size|размер порции',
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

/** The amount of food that a column's values refer to, when it is not the amount eaten. */
export type NutrientBasis = 'per100Grams' | 'perServing';

const BASIS_PATTERNS: readonly [NutrientBasis, RegExp][] = [
  ['per100Grams', /((^| )(per|на|в) | ?\/ ?| )100 ?(g|gr|grams?|г|гр|грамм)?(?= |$)/],
  ['perServing', /( per | ?\/ ?)(serving|unit|item|шт)(?= |$)| each$/],
];
/** Words that leave the meaning of a header unchanged. */
const QUALIFIERS =
  /(^| )(total|daily|per day|actual|recorded|measured|в порции|на порцию|average|avg|estimated|est|approx|всего|итого?|за день|в день|факт|фактически[а-я]?)(?= |$)|\/(day|день)$/g;

export interface Header {
  /** In lower case, without punctuation, qualifiers, the basis and the unit. */
  label: string;
  unit: ColumnUnit | null;
  basis: NutrientBasis | null;
  hasQualifier: boolean;
}

export function findUnit(text: string): ColumnUnit | null {
  const name = text.toLowerCase().replace(/\.$/, '');
  return UNIT_PATTERNS.find(([, [pattern]]) => pattern?.test(name))?.[0] ?? null;
}

function normalizeHeader(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/([a-z]{2})(?=[A-Z])/g, '$1 ')
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(HEADER_SEPARATORS, ' ')
    .trim()
    .replace(/\bst(ones?)? ?(\/|&|\+|and)? ?(lbs?|pounds)$/, 'st');
}

/** A header that is only a unit, such as `Calories` or `kg`, has an empty label. */
export function parseHeader(text: string): Header {
  const fullText = normalizeHeader(text);
  const [basis = null, basisPattern = ''] =
    BASIS_PATTERNS.find(([, pattern]) => pattern.test(fullText)) ?? [];
  const plainText = fullText.replace(basisPattern, '').replace(QUALIFIERS, '').trim();
  const words = plainText.split(' ');
  const lastWords = words.at(-1)?.split('/') ?? [];
  if (findUnit(lastWords.at(-1) ?? '')) words.splice(-1, 1, ...lastWords);
  // Before another word, as in "Calories burned", an energy unit is part of the label.
  const units = words.map((word, index) => {
    const unit = findUnit(word);
    return unit === 'kcal' && index < words.length - 1 ? null : unit;
  });
  const unitIndex = units.map(Boolean).lastIndexOf(true);
  const unit = units[unitIndex] ?? null;
  const label = words.filter((_, index) => index !== unitIndex).join(' ');
  return {
    label: unit ? label.replace(/ (in|в|\/)$/, '') : label,
    unit,
    basis,
    hasQualifier: plainText !== fullText,
  };
}
