import { spawn } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createRandomGgufModel } from '@tarelka/dev-server/randomGgufModel';
import axios from 'axios';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { buildChatRequest } from '../../account/ai/chatMessages';
import { listTaskSamples } from './taskSamples';

const { LLAMA_SERVER_PATH: serverPath } = process.env;
const tasks = listTaskSamples({}).map(({ task }) => task);

describe.runIf(serverPath)('llama.cpp', () => {
  let client;

  function buildRequest(task) {
    return {
      ...buildChatRequest('random', task, { instructions: '' }),
      max_tokens: 60,
      reasoning_effort: 'none',
      seed: 1,
      // Bans the tokens of the bytes above 127, because the server fails on invalid UTF-8.
      logit_bias: Array.from({ length: 128 }, (_, index) => [132 + index, false]),
    };
  }

  beforeAll(async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'tarelka-llama-'));
    const [modelPath, socketPath] = ['random.gguf', 'server.sock'].map((name) =>
      path.join(directory, name),
    );
    await writeFile(modelPath, createRandomGgufModel());
    const server = spawn(
      serverPath,
      ['--model', modelPath, '--host', socketPath, '--threads', '1'],
      { stdio: 'ignore' },
    );
    client = axios.create({
      baseURL: 'http://localhost/v1',
      socketPath,
      proxy: false,
      validateStatus: null,
    });
    await vi.waitUntil(
      async () => (await client.get('/health').catch(() => null))?.status === 200,
      { timeout: 60_000, interval: 200 },
    );
    return () => {
      server.kill();
      return rm(directory, { recursive: true, force: true });
    };
  });

  test.each(tasks)('compiles the schema of $name', async (task) => {
    const { status, data } = await client.post('/chat/completions', buildRequest(task));
    expect({ status, error: data.error }).toEqual({ status: 200 });
    expect(data.choices[0].message.content).toContain(`"${Object.keys(task.output.shape)[0]}"`);
  });

  test('refuses a recipe schema that keeps its large bounds', async () => {
    const task = tasks.find(({ name }) => name === 'read-recipe-text');
    const request = buildRequest(task);
    request.response_format.json_schema.schema = z.toJSONSchema(task.output);
    expect((await client.post('/chat/completions', request)).status).toBeGreaterThanOrEqual(400);
  });
});
