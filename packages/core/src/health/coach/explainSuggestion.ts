import { getMovementReason } from './bodyState';
import type { CoachContext } from './coachContext';
import type { CoachSuggestion, UnexplainedSuggestion } from './coachItem';
import { findRecentGap } from './foodRules';
import { listHabitCandidates } from './habitRules';

/** Derives the reason of a requested suggestion from its action and the current `context`. */
export function explainSuggestion(
  { kind, action }: UnexplainedSuggestion,
  context: CoachContext,
): CoachSuggestion['reason'] {
  if (kind === 'move') return getMovementReason(context);
  if (action.type === 'addFood' && action.nutrient) {
    const gap = findRecentGap(context, action.nutrient);
    if (gap) return { code: `${action.nutrient}Gap`, value: gap.consumed, target: gap.target };
  }
  // A reminder can be about anything, so the reason for movement breaks may not fit it.
  const habit = listHabitCandidates(context).find(
    (candidate) => candidate.action.type === action.type && action.type !== 'reminders',
  );
  const hasOwnAmount =
    action.type === 'water' && (action.ml ?? context.waterTargetMl) !== context.waterTargetMl;
  return !habit || (hasOwnAmount && habit.reason.code === 'waterTarget')
    ? { code: 'requested' }
    : habit.reason;
}
