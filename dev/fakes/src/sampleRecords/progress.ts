import type { SampleRecords } from '../sampleRecordTypes';

export const sampleRecords = {
  weights: { date: '2026-01-05', weightKg: 69.4 },
  checkIns: { date: '2026-01-05', acceptedKcal: 1850 },
} satisfies SampleRecords;
