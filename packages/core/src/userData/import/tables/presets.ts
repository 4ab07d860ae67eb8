import type { SourceApp } from '../importTypes';
import type { ColumnName, ColumnUnit, Header } from './headers';

/** What an app's table means beyond its headers. */
export interface TablePreset {
  source: SourceApp;
  /** Each list holds header labels that together identify the app. */
  signatures: readonly (readonly string[])[];
  /** Matches the names of the app's files. */
  fileName?: RegExp;
  /** The units of all headers in order, which identify the app when the third header is fat. */
  unitSignature?: string;
  /** The columns in order, for a table that matches `unitSignature`. */
  columnOrder?: readonly ColumnName[];
  /** Units that the headers omit. */
  units?: Partial<Record<ColumnName, ColumnUnit>>;
  /** The indentation of the first cell nests days, meals, foods and servings. */
  isOutline?: boolean;
}

const GENERIC_PRESET: TablePreset = { source: 'csv', signatures: [] };

// prettier-ignore
const PRESETS: readonly TablePreset[] = [
  {
    source: 'fatsecret',
    signatures: [['cals', 'sat', 'prot'], ['кал', 'н жир']],
    unitSignature: ',kcal,g,g,g,g,g,g,mg,mg,mg',
    columnOrder: ['date', 'kcal', 'fat', 'saturatedFat', 'carbs', 'fiber', 'sugar', 'protein', 'sodium', 'cholesterol', 'potassium'],
    isOutline: true,
  },
  { source: 'tarelka', signatures: [['meal', 'item', 'amount', 'mass'], ['прием пищи', 'продукт', 'количество', 'масса']] },
  { source: 'cronometer', signatures: [['food name', 'amount'], ['metric', 'amount'], ['energy', 'completed']] },
  { source: 'macrofactor', signatures: [['serving qty'], ['trend weight']], unitSignature: ',kg,percent' },
  { source: 'loseit', signatures: [['name', 'quantity', 'units'], ['weight', 'last updated']], fileName: /lose[ _-]?it/i },
  { source: 'myfitnesspal', signatures: [['meal', 'carbohydrates', 'note']], fileName: /myfitnesspal|^measurement-summary-\d{4}/i },
  { source: 'withings', signatures: [['fat mass', 'hydration']] },
  { source: 'zepp', signatures: [['fat rate', 'body water rate']], units: { weight: 'kg' } },
  { source: 'renpho', signatures: [['time of measurement'], ['bmi', 'subcutaneous fat'], ['bmi', 'fat free body weight']] },
  { source: 'openscale', signatures: [['date time', 'weight', 'fat'], ['weight', 'lbm'], ['weight', 'caliper 1']] },
];

/** `columnOrder` is absent unless the headers are in the app's own order. */
export function findPreset(headers: readonly Header[]): TablePreset {
  const removeSpaces = (label: string): string => label.replaceAll(' ', '');
  const labels = new Set(headers.map(({ label }) => removeSpaces(label)));
  const units = headers
    .map(({ unit }) => unit)
    .join()
    .replace(/,+$/, '');
  const preset = PRESETS.find(
    ({ signatures, unitSignature }) =>
      signatures.some((signature) => signature.every((label) => labels.has(removeSpaces(label)))) ||
      (units === unitSignature && /^(fat|жир)/.test(headers[2]?.label ?? '')),
  );
  if (!preset) return GENERIC_PRESET;
  return units === preset.unitSignature ? preset : { ...preset, columnOrder: undefined };
}

/** Names the app of a table whose headers, such as `Date,Weight`, could come from anywhere. */
export function findSourceByFileName(name: string): SourceApp {
  return (PRESETS.find(({ fileName }) => fileName?.test(name)) ?? GENERIC_PRESET).source;
}
