import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { SampleRecords } from '@tarelka/dev-fakes/sampleRecordTypes';

const SAMPLE_DIRECTORY = path.resolve(import.meta.dirname, '../../fakes/src/sampleRecords');

export async function loadSampleRecords(): Promise<SampleRecords> {
  const samples: SampleRecords = {};
  for (const fileName of await readdir(SAMPLE_DIRECTORY)) {
    const { sampleRecords } = (await import(path.join(SAMPLE_DIRECTORY, fileName))) as {
      sampleRecords: SampleRecords;
    };
    Object.assign(samples, sampleRecords);
  }
  return samples;
}
