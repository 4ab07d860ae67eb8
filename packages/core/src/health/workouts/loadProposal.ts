import { convertWeightToKg } from '../../account/profile/bodyUnits';
import type { UnitSystem } from '../../account/profile/profile';
import { countDaysBetween, type LocalDate } from '../../platform/common/dates';
import { clampNumber } from '../../platform/common/numbers';
import { getEpleyFactor } from './exerciseRecords';
import { convertSetWeightFromKg, isWorkingSet, type ExerciseLog } from './loggedExercise';
import { parseProgramWorkoutId } from './program';
import type { Progression, WorkoutExercise } from './workout';

/** Consecutive missed sessions at one weight that lead to a deload. */
const MISSED_SESSION_LIMIT = 3;
const MAX_BREAK_DAYS = 28;
const DELOAD_FACTOR = 0.9;
const RESERVE_REPS = 2;
const POUND_STEP = 2.5;

export interface LoadProposal {
  reason: 'first' | 'estimate' | 'increase' | 'addRep' | 'repeat' | 'deload' | 'break';
  weightKg: number | null;
  reps: number;
}

export interface ProposalContext {
  workoutId: string;
  today: LocalDate;
  unitSystem: UnitSystem;
}

/** The heaviest working weight of `log`, with the repetitions of its sets in descending order. */
function findTopSets(
  { sets }: ExerciseLog,
  unitSystem: UnitSystem,
): { weight: number; repCounts: number[] } {
  const workingSets = sets
    .filter((set) => isWorkingSet(set) && set.reps)
    .map((set) => ({
      weight: convertSetWeightFromKg(set.weightKg ?? 0, unitSystem),
      reps: set.reps ?? 0,
    }));
  const weight = Math.max(0, ...workingSets.map((set) => set.weight));
  const repCounts = workingSets.filter((set) => set.weight === weight).map((set) => set.reps);
  return { weight, repCounts: repCounts.sort((first, second) => second - first) };
}

/** Applies double progression to `logs`, newest first, in the plate sizes of `unitSystem`. */
export function proposeLoad(
  { sets: setCount, amount: minReps }: Pick<WorkoutExercise, 'sets' | 'amount'>,
  { maxReps, incrementKg }: Progression,
  logs: readonly ExerciseLog[],
  { workoutId, today, unitSystem }: ProposalContext,
): LoadProposal {
  const programId = parseProgramWorkoutId(workoutId)?.programId;
  const sessions = logs
    .map((log) => {
      const { weight, repCounts } = findTopSets(log, unitSystem);
      return {
        weight,
        date: log.date,
        bestReps: repCounts[0] ?? 0,
        completedReps: repCounts[setCount - 1] ?? 0,
        isInProgram: parseProgramWorkoutId(log.workoutId)?.programId === programId,
      };
    })
    .filter(({ weight }) => weight > 0);
  const [latest] = sessions;
  if (!latest) return { reason: 'first', weightKg: null, reps: minReps };

  const increment =
    unitSystem === 'metric'
      ? incrementKg
      : Math.max(1, Math.round((incrementKg * 2) / POUND_STEP)) * POUND_STEP;
  const scaleWeight = (factor: number): number =>
    Math.round((latest.weight * factor) / increment) * increment || latest.weight;
  const createProposal = (
    reason: LoadProposal['reason'],
    weight: number,
    reps = minReps,
  ): LoadProposal => ({ reason, weightKg: convertWeightToKg(weight, unitSystem), reps });

  const estimateFactor = latest.isInProgram
    ? 1
    : getEpleyFactor(Math.min(latest.bestReps, maxReps + 5)) /
      getEpleyFactor(minReps + RESERVE_REPS);
  if (countDaysBetween(latest.date, today) > MAX_BREAK_DAYS)
    return createProposal(
      'break',
      Math.min(latest.weight, scaleWeight(estimateFactor * DELOAD_FACTOR)),
    );
  if (!latest.isInProgram) return createProposal('estimate', scaleWeight(estimateFactor));
  if (latest.completedReps >= maxReps) return createProposal('increase', latest.weight + increment);
  if (latest.completedReps >= minReps)
    return createProposal('addRep', latest.weight, latest.completedReps + 1);
  const missedSessions = sessions
    .slice(0, MISSED_SESSION_LIMIT)
    .filter(
      (session) =>
        session.isInProgram && session.weight === latest.weight && session.completedReps < minReps,
    );
  if (missedSessions.length < MISSED_SESSION_LIMIT || latest.weight <= increment)
    return createProposal('repeat', latest.weight);
  return createProposal(
    'deload',
    clampNumber(scaleWeight(DELOAD_FACTOR), 0, latest.weight - increment),
  );
}
