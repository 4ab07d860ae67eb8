import type { BodyProfile } from '../../account/profile/profile';
import type { Catalog } from '../../food/catalog/catalogTypes';
import {
  DETAIL_NUTRIENT_KEYS,
  MAIN_NUTRIENT_KEYS,
  NUTRIENTS,
} from '../../food/nutrition/nutrientRegistry';
import { buildRecord } from '../../platform/common/collections';
import { roundTo } from '../../platform/common/numbers';
import type { EntryDraft } from '../entries/entry';
import { getEntryNutrients } from '../entries/entryNutrients';
import { sumKnownAmounts, type KnownAmount } from '../entries/nutrientCoverage';
import { getReferenceIntakes } from '../progress/referenceIntakes';
import { TARGET_KEY_BY_NUTRIENT, type Targets } from '../targets/targets';
import type { TrackableNutrient, TrackedNutrient } from '../targets/trackedNutrients';
import { findNutrientSources, type NutrientSources } from './nutrientReview';

export type DefaultLimits = Record<TrackableNutrient, number>;

export interface NutrientLimit extends Omit<TrackedNutrient, 'amount'> {
  limit: number;
}

export interface NutrientReport extends NutrientLimit, KnownAmount, NutrientSources {
  /** `amount` minus `limit`; null when `amount` is. */
  difference: number | null;
  isExceeded: boolean;
}

const MIN_WHOLE_NUMBER_LIMIT = 50;
/** Cholesterol is left out: two eggs exceed its reference, which is no longer a dietary guideline. */
const ALWAYS_CHECKED_NUTRIENTS = DETAIL_NUTRIENT_KEYS.filter(
  (key) => NUTRIENTS[key].group === 'limited' && key !== 'cholesterol',
);

/** Amounts are shown and compared with this many decimals. */
export function getLimitDecimalCount(limit: number): number {
  return limit < MIN_WHOLE_NUMBER_LIMIT || !Number.isInteger(limit) ? 1 : 0;
}

/** The daily target of each main nutrient and the reference intake of each other one. */
export function getDefaultLimits(
  profile: BodyProfile,
  currentYear: number,
  targets: Targets,
): DefaultLimits {
  return {
    ...buildRecord(MAIN_NUTRIENT_KEYS, (key) => targets[TARGET_KEY_BY_NUTRIENT[key]]),
    ...getReferenceIntakes(profile, currentYear, targets.kcal),
  };
}

export function listTrackedLimits(
  trackedNutrients: readonly TrackedNutrient[],
  defaults: DefaultLimits,
): NutrientLimit[] {
  return trackedNutrients.map(({ nutrient, kind, amount, isPinned }) => ({
    nutrient,
    kind,
    isPinned,
    limit: amount ?? defaults[nutrient],
  }));
}

/** Reports each tracked nutrient of a day, then each untracked one that is over its reference maximum. */
export function reportNutrients(
  entries: readonly EntryDraft[],
  trackedLimits: readonly NutrientLimit[],
  defaults: DefaultLimits,
  catalog: Catalog,
): NutrientReport[] {
  const detailedEntries = entries.map((entry) => ({
    ...entry,
    content: { ...entry.content, nutrients: getEntryNutrients(entry, catalog) },
  }));
  const items = detailedEntries.map(({ content }) => content.nutrients);

  function buildReport(nutrientLimit: NutrientLimit): NutrientReport {
    const { nutrient, kind, limit } = nutrientLimit;
    const decimalCount = getLimitDecimalCount(limit);
    const known = items.length > 0 ? sumKnownAmounts(items, nutrient) : { amount: 0, coverage: 1 };
    const amount = known.amount === null ? null : roundTo(known.amount, decimalCount);
    const difference = amount === null ? null : roundTo(amount - limit, decimalCount);
    return {
      ...nutrientLimit,
      ...findNutrientSources(detailedEntries, nutrient),
      amount,
      coverage: known.coverage,
      difference,
      isExceeded: kind === 'maximum' && (difference ?? 0) > 0,
    };
  }

  const untrackedReports = ALWAYS_CHECKED_NUTRIENTS.filter(
    (key) => !trackedLimits.some(({ nutrient }) => nutrient === key),
  ).map((nutrient) =>
    buildReport({ nutrient, kind: 'maximum', isPinned: false, limit: defaults[nutrient] }),
  );
  return [
    ...trackedLimits.map(buildReport),
    ...untrackedReports.filter(({ isExceeded }) => isExceeded),
  ];
}
