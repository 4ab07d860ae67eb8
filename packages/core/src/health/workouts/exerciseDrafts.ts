import type { LoadProposal } from './loadProposal';
import {
  getExerciseKey,
  isWorkingSet,
  MAX_LOGGED_SET_COUNT,
  type ExerciseIdentity,
  type LoggedExercise,
  type LoggedSet,
} from './loggedExercise';
import type { PlannedExercise, WorkoutExercise } from './workout';

const DEFAULT_SET_COUNT = 3;
const EMPTY_SET: LoggedSet = { type: 'normal', weightKg: null, reps: null, seconds: null };

export type SetField = 'weightKg' | 'reps' | 'seconds';

export interface SetDraft extends LoggedSet {
  /** Unique within the exercise. */
  id: number;
  isDone: boolean;
}

/** An exercise that is being edited. Its sets may be incomplete or invalid. */
export interface ExerciseDraft extends Omit<LoggedExercise, 'sets'> {
  /** Unique within the workout. */
  id: string;
  unit: WorkoutExercise['unit'];
  sets: SetDraft[];
  previousSets: LoggedSet[];
  plan?: PlannedExercise;
  proposal?: LoadProposal;
}

export type NewExerciseDraft = Omit<ExerciseDraft, 'id'>;
export type DraftsTransform = (drafts: readonly ExerciseDraft[]) => ExerciseDraft[];

export interface ExerciseChoice extends ExerciseIdentity {
  unit: WorkoutExercise['unit'];
}

/** A pending set drops an imported distance, which no field shows or edits. */
function createSetDrafts(sets: readonly LoggedSet[], isDone: boolean): SetDraft[] {
  return sets
    .slice(0, MAX_LOGGED_SET_COUNT)
    .map(({ distanceMeters, ...set }, id) => ({
      ...set,
      ...(isDone && distanceMeters && { distanceMeters }),
      id,
      isDone,
    }));
}

function findUnit(sets: readonly LoggedSet[]): WorkoutExercise['unit'] | undefined {
  if (sets.length === 0) return undefined;
  return sets.some(({ reps }) => reps) ? 'reps' : 'seconds';
}

/** Repeats `previousSets`, or starts with empty sets. */
export function createUnplannedDraft(
  choice: ExerciseChoice,
  previousSets: LoggedSet[],
): NewExerciseDraft {
  const sets =
    previousSets.length > 0 ? previousSets : Array<LoggedSet>(DEFAULT_SET_COUNT).fill(EMPTY_SET);
  return {
    exerciseKey: getExerciseKey(choice),
    name: choice.name,
    unit: findUnit(previousSets) ?? choice.unit,
    sets: createSetDrafts(sets, false),
    previousSets,
  };
}

/** Repeats the previous warm-up. Working sets come from `proposal`, `previousSets` or `plan`, in that order. */
export function createPlannedDraft(
  plan: PlannedExercise,
  previousSets: LoggedSet[],
  proposal?: LoadProposal,
): NewExerciseDraft {
  const comparableSets = previousSets.filter((set) => set[plan.unit]);
  const templates = proposal
    ? [{ ...EMPTY_SET, weightKg: proposal.weightKg, reps: proposal.reps }]
    : comparableSets.filter(isWorkingSet);
  const workingSets = Array.from(
    { length: plan.sets },
    (_, index) =>
      templates[index] ?? templates.at(-1) ?? { ...EMPTY_SET, [plan.unit]: plan.amount },
  );
  return {
    exerciseKey: getExerciseKey(plan),
    name: plan.name,
    unit: plan.unit,
    sets: createSetDrafts(
      [...comparableSets.filter((set) => !isWorkingSet(set)), ...workingSets],
      false,
    ),
    previousSets,
    plan,
    proposal,
  };
}

export function appendDraft(
  drafts: readonly ExerciseDraft[],
  draft: NewExerciseDraft,
): ExerciseDraft[] {
  const usedIds = new Set(drafts.map(({ id }) => id));
  let occurrence = 0;
  while (usedIds.has(`${occurrence}/${draft.exerciseKey}`)) occurrence++;
  return [...drafts, { ...draft, id: `${occurrence}/${draft.exerciseKey}` }];
}

export function convertToDrafts(exercises: readonly LoggedExercise[]): ExerciseDraft[] {
  return exercises
    .map(({ sets, ...exercise }): NewExerciseDraft => ({
      ...exercise,
      unit: findUnit(sets) ?? 'reps',
      sets: createSetDrafts(sets, true),
      previousSets: [],
    }))
    .reduce<ExerciseDraft[]>(appendDraft, []);
}

/** Keeps the sets that `includesSet` accepts, and omits exercises without any. */
export function convertFromDrafts(
  drafts: readonly ExerciseDraft[],
  includesSet: (set: SetDraft) => boolean,
): LoggedExercise[] {
  return drafts
    .map(({ exerciseKey, name, sets }) => ({
      exerciseKey,
      name,
      sets: sets.filter(includesSet).map(({ id: _id, isDone: _isDone, ...set }) => set),
    }))
    .filter(({ sets }) => sets.length > 0);
}

export function updateDraft(
  drafts: readonly ExerciseDraft[],
  draftId: string,
  transform: (draft: ExerciseDraft) => ExerciseDraft | ExerciseDraft[],
): ExerciseDraft[] {
  return drafts
    .flatMap((draft) => (draft.id === draftId ? transform(draft) : draft))
    .filter(({ sets }) => sets.length > 0);
}

export function removePendingSets(draft: ExerciseDraft): ExerciseDraft {
  return { ...draft, sets: draft.sets.filter(({ isDone }) => isDone) };
}

/** Puts `replacement` at the position of `draftId`, after any of its sets that are done. */
export function swapDraft(
  drafts: readonly ExerciseDraft[],
  draftId: string,
  replacement: NewExerciseDraft,
): ExerciseDraft[] {
  return updateDraft(drafts, draftId, (draft) => [
    removePendingSets(draft),
    ...appendDraft(drafts, replacement).slice(-1),
  ]);
}

/** Inserts `draft` at `index`, replacing the draft with its id. */
export function insertDraft(
  drafts: readonly ExerciseDraft[],
  draft: ExerciseDraft,
  index: number,
): ExerciseDraft[] {
  const otherDrafts = drafts.filter(({ id }) => id !== draft.id);
  return [...otherDrafts.slice(0, index), draft, ...otherDrafts.slice(index)];
}

/** Undoes a removal from `original`, and keeps the later changes to its remaining sets. */
export function restoreDraft(
  drafts: readonly ExerciseDraft[],
  original: ExerciseDraft,
  index: number,
): ExerciseDraft[] {
  const current = drafts.find(({ id }) => id === original.id) ?? original;
  const setsById = new Map([...original.sets, ...current.sets].map((set) => [set.id, set]));
  return insertDraft(drafts, { ...current, sets: [...setsById.values()] }, index);
}

/** Switches between repetitions and seconds, keeping the numbers. */
export function toggleDraftUnit(draft: ExerciseDraft): ExerciseDraft {
  return {
    ...draft,
    unit: draft.unit === 'reps' ? 'seconds' : 'reps',
    sets: draft.sets.map((set) => ({ ...set, reps: set.seconds, seconds: set.reps })),
  };
}

/** Appends a normal set with the values of the last one. */
export function appendSet(draft: ExerciseDraft): ExerciseDraft {
  const lastSet = draft.sets.at(-1);
  const set: SetDraft = {
    ...(lastSet ?? EMPTY_SET),
    type: 'normal',
    id: (lastSet?.id ?? 0) + 1,
    isDone: false,
  };
  return { ...draft, sets: [...draft.sets, set] };
}

export function patchSet(
  draft: ExerciseDraft,
  setId: number,
  patch: Partial<SetDraft>,
): ExerciseDraft {
  return {
    ...draft,
    sets: draft.sets.map((set) => (set.id === setId ? { ...set, ...patch } : set)),
  };
}

/** Lists `setId` and the pending sets after it that have the same type and the same `field` value. */
export function listLinkedSetIds(
  { sets }: ExerciseDraft,
  setId: number,
  field: SetField,
): number[] {
  const index = sets.findIndex(({ id }) => id === setId);
  const source = sets[index];
  const linkedSets = sets
    .slice(index + 1)
    .filter((set) => !set.isDone && set.type === source?.type && set[field] === source[field]);
  return [setId, ...linkedSets.map(({ id }) => id)];
}

export function setFieldValue(
  draft: ExerciseDraft,
  setIds: readonly number[],
  field: SetField,
  value: number | null,
): ExerciseDraft {
  return {
    ...draft,
    sets: draft.sets.map((set) => (setIds.includes(set.id) ? { ...set, [field]: value } : set)),
  };
}

/** The 1-based number of `set` among the warm-up or the working sets, and its counterpart last time. */
export function locateSet(
  { sets, previousSets }: ExerciseDraft,
  set: SetDraft,
): { setNumber: number; previousSet: LoggedSet | undefined } {
  const hasSameRole = (other: LoggedSet): boolean => isWorkingSet(other) === isWorkingSet(set);
  const index = sets.filter(hasSameRole).indexOf(set);
  return { setNumber: index + 1, previousSet: previousSets.filter(hasSameRole)[index] };
}
