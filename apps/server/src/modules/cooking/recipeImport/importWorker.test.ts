import { createRecipeImportOverrides } from '@tarelka/dev-server/overrides/recipeImport';
import { expect, onTestFinished, test } from 'vitest';
import { WorkerProcess, type WorkerLimits } from '../../platform/workers/WorkerProcess';
import type { ImportTasks } from './recipeImport.worker';

const DEFAULT_LIMITS = {
  maxTaskCount: 2,
  timeoutMs: 60_000,
  maxResidentMebibytes: 1000,
  idleTimeoutMs: 60_000,
};

function createWorker(limits: WorkerLimits) {
  const worker = new WorkerProcess<ImportTasks>(
    createRecipeImportOverrides().importWorkerPath,
    limits,
    'import',
  );
  onTestFinished(() => worker.stopProcess());
  return worker;
}

test('a timeout fails only its own task, and a full queue refuses further ones', async () => {
  const limits = { ...DEFAULT_LIMITS, timeoutMs: 1 };
  const worker = createWorker(limits);
  await expect(worker.runTask('extractFromText', 'Soup')).rejects.toMatchObject({
    code: 'import_too_complex',
  });

  limits.timeoutMs = DEFAULT_LIMITS.timeoutMs;
  const tasks = ['Soup', 'Pie', 'Stew'].map((text) => worker.runTask('extractFromText', text));
  expect(await Promise.allSettled(tasks)).toMatchObject([
    { value: { sourceText: 'Soup' } },
    { value: { sourceText: 'Pie' } },
    { reason: { status: 503, code: 'import_busy' } },
  ]);
});

test('a process over its memory limit is ended', async () => {
  const worker = createWorker({ ...DEFAULT_LIMITS, maxResidentMebibytes: 1 });
  const bytes = Buffer.from('<p>text</p>'.repeat(500_000));
  const task = worker.runTask('extractFromResponse', {
    url: 'https://example.com/',
    contentType: 'text/html',
    bytes,
  });
  await expect(task).rejects.toMatchObject({
    code: 'import_too_complex',
    message: expect.stringContaining('SIGKILL'),
  });
});
