import type { SampleRecords } from '../sampleRecordTypes';

export const sampleRecords = {
  reminders: {
    kind: 'meal',
    meal: 'lunch',
    text: '',
    time: '13:00',
    days: [1, 2, 3, 4, 5],
    enabled: true,
  },
} satisfies SampleRecords;
