import { CodedError } from '../../platform/api/errors';

export const SOURCE_NAMES = {
  myfitnesspal: 'MyFitnessPal',
  cronometer: 'Cronometer',
  loseit: 'Lose It!',
  macrofactor: 'MacroFactor',
  fatsecret: 'FatSecret',
  withings: 'Withings',
  zepp: 'Zepp',
  openscale: 'openScale',
  renpho: 'Renpho',
  strong: 'Strong',
  hevy: 'Hevy',
  /** A table that matches no preset. */
  csv: 'CSV',
  paprika: 'Paprika',
  mealie: 'Mealie',
  tarelka: 'Tarelka',
} as const;
export type SourceApp = keyof typeof SOURCE_NAMES;

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export type SkipReason =
  | 'deleted'
  | 'exercise'
  | 'total'
  | 'otherMetric'
  | 'otherTable'
  | 'invalidDate'
  | 'futureDate'
  | 'invalidNumber'
  | 'ambiguousNumber'
  | 'missingValue'
  | 'outOfRange'
  | 'unknownUnit'
  | 'malformedRow'
  | 'invalidRecord'
  | 'unreadableFile'
  | 'unknownFile'
  | 'repeatedDate'
  | 'alreadyLogged'
  | 'editedHere'
  | 'recipeLimit';

/** Identifies a row, recipe or archive member to the user. */
export interface ItemOrigin {
  /** 1-based, as a spreadsheet shows it. */
  rowNumber?: number;
  text: string;
}

export interface SkippedItem extends ItemOrigin {
  reason: SkipReason;
}

type ImportErrorCode =
  | 'data_file_too_large'
  | 'data_file_empty'
  | 'data_file_damaged'
  | 'data_file_encoding'
  | 'data_file_workbook'
  | 'data_file_unrecognized'
  | 'data_file_exercise'
  | 'data_file_several_people'
  | 'data_file_too_new'
  | 'missing_nutrient_columns';

/** A fault of a whole file. `source` is set when the file's app was recognized. */
export class ImportError extends CodedError {
  constructor(
    code: ImportErrorCode,
    message: string,
    readonly source: SourceApp | null = null,
  ) {
    super(code, message);
  }
}
