import type { SampleRecords } from '../sampleRecordTypes';

export const sampleRecords = {
  coachItems: {
    date: '2026-06-12',
    slot: 'move:0',
    suggestion: {
      kind: 'move',
      task: { code: 'walk', value: 20 },
      reason: { code: 'lowRecovery', value: 38 },
      action: { type: 'walk', minutes: 20 },
    },
    done: false,
  },
} satisfies SampleRecords;
