import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { ModelItem } from '@tarelka/core/diary/capture/modelTasks';

/** A food that the catalog does not have. */
export const SAMPLE_MODEL_ITEM: ModelItem = {
  nameEn: 'Zorblax',
  nameRu: 'Зорблакс',
  grams: 200,
  confidence: 'medium',
  per100g: { kcal: 250, protein: 10, fat: 10, carbs: 30, sugar: 5, fiber: 2 },
};

export interface MockResponse {
  status?: number;
  headers?: Record<string, string>;
  body?: string;
  /** Sends the headers and never ends the body. */
  isStalled?: boolean;
}

interface MockModelServer {
  url: string;
  requests: { path?: string; authorization?: string; body: string }[];
  /** Queues one response per request and clears `requests`. */
  setResponses(...responses: MockResponse[]): void;
  close(): void;
}

export function createCompletion(content: string, finishReason = 'stop'): MockResponse {
  return {
    body: JSON.stringify({
      choices: [{ finish_reason: finishReason, message: { role: 'assistant', content } }],
    }),
  };
}

/** Starts a scripted chat-completions server on loopback. */
export async function startMockModelServer(): Promise<MockModelServer> {
  const requests: MockModelServer['requests'] = [];
  let queuedResponses: MockResponse[] = [];
  const server = createServer(async (request, response) => {
    requests.push({
      path: request.url,
      authorization: request.headers.authorization,
      body: await text(request),
    });
    const { status = 200, headers, body, isStalled } = queuedResponses.shift() ?? { status: 400 };
    response.writeHead(status, { 'content-type': 'application/json', ...headers });
    if (isStalled) response.write('{');
    else response.end(body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setResponses(...responses) {
      queuedResponses = responses;
      requests.length = 0;
    },
    close: () => server.close().closeAllConnections(),
  };
}
