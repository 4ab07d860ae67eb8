import { BUNDLED_WORKOUTS } from '@tarelka/catalog/workouts/bundledWorkouts';
import { SAMPLE_COACH_CONTEXT } from '@tarelka/dev-fakes/sampleRecords/coach';
import { expect, test } from 'vitest';
import { redactReasons } from './coachItem';
import { listCandidateGroups } from './coachPlan';
import { redactContext } from './guidance';

test.each([
  { recovery: 38, weekActiveMinutes: 444 },
  { recovery: 89, weekActiveMinutes: 444 },
  { sleep: 47, fatigue: 83 },
  { load: 91, todayActiveMinutes: 77 },
])('a redacted context yields the same tasks without %o', (values) => {
  const context = { ...SAMPLE_COACH_CONTEXT, activity: 1.55, ...values };
  const listTasks = (source) => listCandidateGroups(source, BUNDLED_WORKOUTS).map(redactReasons);
  expect(listTasks(redactContext(context))).toEqual(listTasks(context));
  expect(JSON.stringify(redactContext(context))).not.toMatch(
    new RegExp(Object.values(values).join('|')),
  );
});
