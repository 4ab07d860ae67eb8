import type { CoachContext } from './coachContext';
import type { CoachAction, CoachSuggestion } from './coachItem';
import { findRecentGap } from './foodRules';
import { getGuidance } from './guidance';
import { rotateByDate } from './rotation';

function createHabitSuggestion(
  task: CoachSuggestion['task'],
  reason: CoachSuggestion['reason'],
  action: CoachAction,
): CoachSuggestion {
  return { kind: 'habit', task, reason, action };
}

/** Habits that answer a finding come first; routine ones take turns by date. */
export function listHabitCandidates(context: CoachContext): CoachSuggestion[] {
  const { sleep, goal, plannedMeals, waterTargetMl, date } = context;
  const findings: CoachSuggestion[] = [];
  const routines = [
    createHabitSuggestion({ code: 'reviewDay' }, { code: 'reviewBenefit' }, { type: 'review' }),
    createHabitSuggestion(
      { code: 'movementBreaks' },
      { code: 'breakBenefit' },
      { type: 'reminders' },
    ),
  ];
  if (getGuidance(context).hasShortSleep)
    findings.push(
      createHabitSuggestion(
        { code: 'earlyBedtime' },
        { code: 'shortSleep', value: sleep ?? undefined },
        { type: 'sleep' },
      ),
    );

  const waterGap = findRecentGap(context, 'water');
  const waterTask = { code: 'drinkWater', value: waterTargetMl } as const;
  if (waterGap && waterGap.consumed > 0)
    findings.push(
      createHabitSuggestion(
        waterTask,
        { code: 'waterGap', value: waterGap.consumed },
        { type: 'water' },
      ),
    );
  else if (waterTargetMl > 0)
    routines.push(createHabitSuggestion(waterTask, { code: 'waterTarget' }, { type: 'water' }));

  if (goal !== 'maintain')
    routines.push(
      createHabitSuggestion({ code: 'weighIn' }, { code: 'weighInBenefit' }, { type: 'logWeight' }),
    );
  if (plannedMeals.length === 0)
    routines.push(
      createHabitSuggestion({ code: 'planMeals' }, { code: 'noPlannedMeals' }, { type: 'plan' }),
    );
  return [...findings, ...rotateByDate(routines, date)];
}
