import type { Workout } from '../workouts/workout';
import type { CoachContext } from './coachContext';
import { buildCoachContext, isFulfilled, listLoggedPlannedMeals, type CoachDay } from './coachDay';
import {
  getTaskKey,
  type CoachRecord,
  type CoachSuggestion,
  type UnexplainedSuggestion,
} from './coachItem';
import { listCandidateGroups } from './coachPlan';
import { explainSuggestion } from './explainSuggestion';
import { listMovementCandidates, listSuitableWorkouts } from './movementRules';
import { listTrainingSuggestions } from './trainingRules';

/** In display order. */
const GROUPS = ['move', 'plannedMeal', 'food', 'habit'];
/** Their records hold no amounts, so they are shown only while the rules generate them. */
const TRAINING_TASK_CODES = ['plannedSession', 'trainingCarbs', 'trainingFluid'];

export interface CoachItem extends CoachSuggestion {
  /** `logged` follows the day's records, and `checked` is a stored check mark. */
  status: 'open' | 'checked' | 'logged';
}

function getGroupIndex({ kind, task }: UnexplainedSuggestion): number {
  return GROUPS.indexOf(task.code === 'plannedMeal' ? task.code : kind);
}

function isDisplayable({ task }: UnexplainedSuggestion): boolean {
  return task.code === 'custom'
    ? task.text !== undefined
    : !TRAINING_TASK_CODES.includes(task.code);
}

/** Carrying out a proposal changes the next one, so the earlier proposals are derived again. */
function listEarlierProposals(
  day: CoachDay,
  context: CoachContext,
  workouts: readonly Workout[],
): UnexplainedSuggestion[] {
  return [
    ...day.earlierBodyStates.flatMap((state) =>
      listMovementCandidates({ ...context, ...state }, workouts).slice(0, 1),
    ),
    ...listLoggedPlannedMeals(day)
      .slice(-1)
      .map(({ meal, recipe }): UnexplainedSuggestion => ({
        kind: 'food',
        task: { code: 'plannedMeal', meal, text: recipe.name },
        action: { type: 'diary' },
      })),
  ];
}

/**
 * Derives the items of `day`: planned training, the requested items that still suit the day, what
 * is done, and the rules' proposal for each group that these leave empty.
 */
export function resolveCoachItems(
  day: CoachDay,
  workouts: readonly Workout[],
  records: readonly CoachRecord[],
): CoachItem[] {
  const context = buildCoachContext(day);
  const training = listTrainingSuggestions(day);
  const candidateGroups = listCandidateGroups(context, workouts);
  const proposals = candidateGroups.flatMap((candidates) => candidates.slice(0, 1));
  const candidatesByKey = new Map(
    [...training, ...candidateGroups.flat()].map((candidate) => [getTaskKey(candidate), candidate]),
  );
  const listStored = (isDone: boolean): UnexplainedSuggestion[] =>
    records.filter(({ done }) => done === isDone).map(({ suggestion }) => suggestion);
  const checkedKeys = new Set(listStored(true).map(getTaskKey));

  function getStatus(suggestion: UnexplainedSuggestion): CoachItem['status'] {
    if (isFulfilled(suggestion, day)) return 'logged';
    return checkedKeys.has(getTaskKey(suggestion)) ? 'checked' : 'open';
  }

  function isApplicable(suggestion: UnexplainedSuggestion): boolean {
    const { task, action } = suggestion;
    if (getStatus(suggestion) !== 'open') return true;
    if (action.type === 'workout')
      return listSuitableWorkouts(context, workouts).some(({ id }) => id === action.workoutId);
    return task.code === 'custom' || candidatesByKey.has(getTaskKey(suggestion));
  }

  function createItem(suggestion: UnexplainedSuggestion): CoachItem {
    const { task } = suggestion;
    const status = getStatus(suggestion);
    const candidate = candidatesByKey.get(getTaskKey(suggestion));
    return {
      ...suggestion,
      status,
      task: task.code === 'drinkWater' ? { ...task, value: context.waterTargetMl } : task,
      reason:
        status === 'open'
          ? (candidate?.reason ?? explainSuggestion(suggestion, context))
          : { code: status },
    };
  }

  const kept = [
    ...training,
    ...[...listEarlierProposals(day, context, workouts), ...proposals].filter(
      (proposal) => getStatus(proposal) !== 'open',
    ),
    ...[...listStored(false).filter(isApplicable), ...listStored(true)].filter(isDisplayable),
  ];
  // A finished planned meal is followed by the next one.
  const filledGroupIndexes = kept
    .filter((item) => item.task.code !== 'plannedMeal' || getStatus(item) === 'open')
    .map(getGroupIndex);
  return [...kept, ...proposals.filter((item) => !filledGroupIndexes.includes(getGroupIndex(item)))]
    .filter((item, index, items) => items.map(getTaskKey).indexOf(getTaskKey(item)) === index)
    .sort((first, second) => getGroupIndex(first) - getGroupIndex(second))
    .map(createItem);
}
