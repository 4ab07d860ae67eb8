import { createCompletion, startMockModelServer } from '@tarelka/dev-server/mockModelServer';
import { afterAll, expect, test } from 'vitest';
import { buildChatRequest } from '../../account/ai/chatMessages';
import { createModelClient } from '../../account/ai/services';
import { checkModel } from './checkModel';
import { listTaskSamples } from './taskSamples';

const mockServer = await startMockModelServer();
afterAll(() => mockServer.close());

const photo = { mimeType: 'image/jpeg', bytes: new Uint8Array([1]) };
const tasks = listTaskSamples(photo).map(({ task }) => task);

test('every model task has a sample in taskSamples.ts', () => {
  const modules = import.meta.glob('../../../../../../packages/core/src/**/modelTask{,s}.ts', {
    eager: true,
  });
  const taskNames = Object.values(modules)
    .flatMap(Object.values)
    .filter((value) => value.buildPrompt)
    .map(({ name }) => name);
  expect(tasks.map(({ name }) => name).sort()).toEqual([...taskNames, 'context-length'].sort());
});

test.each(tasks)(
  'the request of $name has no length bound that breaks a llama.cpp grammar',
  (task) => {
    expect(JSON.stringify(buildChatRequest('model', task, { instructions: '' }))).not.toMatch(
      /"max(Length|Items)":\d{4}/,
    );
  },
);

test("the check prints each task's reply or the server's own error", async () => {
  const lines = [];
  mockServer.setResponses(createCompletion('{"items":[]}'), {
    status: 400,
    body: 'image input is not supported',
  });
  const model = createModelClient({ AI_BASE_URL: mockServer.url, AI_MODEL: 'test-model' });
  expect(await checkModel(model, photo, (line) => lines.push(line))).toBe(false);
  expect(lines[0]).toMatch(/^ok +identify-phrases +[\d.]+ s +\{"items":\[\]\}$/);
  expect(lines[1]).toMatch(/^FAILED +identify-photo .* 400: image input is not supported$/);
  expect(lines.slice(tasks.length)).toEqual([expect.stringMatching(/^absent +transcription/)]);
});
