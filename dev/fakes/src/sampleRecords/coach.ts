import type { CoachContext } from '@tarelka/core/health/coach/coachContext';
import type { SampleRecords } from '../sampleRecordTypes';

/** An ordinary day: usual scores, no gaps and no meal plan. */
export const SAMPLE_COACH_CONTEXT: CoachContext = {
  date: '2026-06-12',
  activity: 1.375,
  goal: 'maintain',
  recovery: 60,
  fatigue: 50,
  sleep: 85,
  isPoorNight: false,
  load: 0,
  todayActiveMinutes: 0,
  weekActiveMinutes: 120,
  hasRecentStrengthSession: false,
  hasRecentDiary: true,
  recentGaps: [],
  waterTargetMl: 2100,
  plannedMeals: [],
};

export const sampleRecords = {
  coachItems: {
    date: '2026-06-12',
    slot: 'move:0',
    suggestion: {
      kind: 'move',
      task: { code: 'walk', value: 20 },
      reason: { code: 'custom' },
      action: { type: 'walk', minutes: 20 },
    },
    done: false,
  },
  plannedSessions: { date: '2026-06-12', type: 'running', time: '18:00', minutes: 90 },
} satisfies SampleRecords;
