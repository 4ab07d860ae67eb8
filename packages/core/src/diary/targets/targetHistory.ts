import { addDays, getYear, type LocalDate } from '../../platform/common/dates';
import {
  bodyProfileSchema,
  DEFAULT_TARGET_OPTIONS,
  type TargetChange,
  type TargetInputs,
  type TargetSnapshot,
} from './targetInputs';
import { computeTargets, type Targets } from './targets';
import { computeWeekdayOffsets, getWeekdayIndex } from './weekdayPlan';

/** Both lists may be in any order. */
export interface TargetHistory {
  changes: readonly (TargetChange & { id: string })[];
  snapshots: readonly TargetSnapshot[];
}

export interface TargetSettings {
  inputs: TargetInputs;
  overrides: Partial<Targets>;
}

/** A date's targets without the activity allowance; equal on every device and on the server. */
export interface BaseTargets {
  values: Targets;
  /** `values` before the weekday's offset. */
  averageValues: Targets;
  overrides: Partial<Targets>;
  /** Null for a date that has a snapshot. */
  inputs: TargetInputs | null;
}

/** Null before onboarding. */
export type TargetResolver = (date: LocalDate) => BaseTargets | null;

export function computeBaseTargets(
  { inputs, overrides }: TargetSettings,
  date: LocalDate,
): BaseTargets {
  const averageValues = computeTargets(inputs, getYear(date), overrides);
  const offsets = computeWeekdayOffsets(averageValues.kcal, inputs.weekdayPlan);
  const kcal = averageValues.kcal + (offsets[getWeekdayIndex(date)] ?? 0);
  const values = computeTargets(inputs, getYear(date), { ...overrides, kcal });
  return { values, averageValues, overrides, inputs };
}

/** Applies `changes` in order. Null when they lack a body measurement. */
function mergeChanges(changes: readonly TargetChange[]): TargetSettings | null {
  const inputs = { ...DEFAULT_TARGET_OPTIONS };
  const overrides: TargetChange['overrides'] = {};
  for (const change of changes) {
    Object.assign(inputs, change.inputs);
    Object.assign(overrides, change.overrides);
  }
  const body = bodyProfileSchema.safeParse(inputs).data;
  if (!body) return null;
  return {
    inputs: { ...inputs, ...body },
    overrides: Object.fromEntries(Object.entries(overrides).filter(([, value]) => value !== null)),
  };
}

/**
 * Lists the changes up to `changeDate`. They include one of the next date that was created earlier,
 * in a time zone further east.
 */
function listChangesInForce(
  sortedChanges: readonly TargetChange[],
  changeDate: LocalDate,
): TargetChange[] {
  const lastIndex = sortedChanges.findLastIndex(({ date }) => date <= changeDate);
  const maxDate = addDays(changeDate, 1);
  return sortedChanges
    .slice(0, lastIndex + 1)
    .filter(({ date }, index) => index === 0 || date <= maxDate);
}

/** The first change, or the first snapshot, also applies to all dates before it. */
export function createTargetResolver(history: TargetHistory): TargetResolver {
  const changes = [...history.changes].sort(
    (first, second) =>
      Date.parse(first.createdAt) - Date.parse(second.createdAt) || (first.id < second.id ? -1 : 1),
  );
  const snapshots = [...history.snapshots].sort((first, second) =>
    first.date > second.date ? -1 : 1,
  );
  const descendingChangeDates = changes
    .map(({ date }) => date)
    .sort()
    .reverse();
  const settingsByChangeDate = new Map<LocalDate | undefined, TargetSettings | null>();

  return function resolveTargets(date) {
    const changeDate = descendingChangeDates.find((candidate) => candidate <= date);
    const snapshot = changeDate
      ? undefined
      : (snapshots.find((candidate) => candidate.date <= date) ?? snapshots.at(-1));
    if (snapshot)
      return { ...snapshot.targets, averageValues: snapshot.targets.values, inputs: null };
    const settings =
      settingsByChangeDate.get(changeDate) ??
      mergeChanges(changeDate ? listChangesInForce(changes, changeDate) : changes.slice(0, 1));
    settingsByChangeDate.set(changeDate, settings);
    return settings && computeBaseTargets(settings, date);
  };
}
