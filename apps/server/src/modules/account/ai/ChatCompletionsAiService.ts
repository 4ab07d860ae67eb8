import { setTimeout } from 'node:timers/promises';
import type {
  AiService,
  AiTaskInput,
  AiTaskOutput,
  Attachment,
  ModelTask,
} from '@tarelka/core/account/ai/aiService';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { SECOND_MS } from '@tarelka/core/platform/common/clock';
import axios, { isAxiosError } from 'axios';
import { z } from 'zod';
import { buildChatRequest, extractReplyJson } from './chatMessages';

const MAX_RESPONSE_BYTES = 2 * 1024 * 1024;
const MAX_TRANSCRIPT_LENGTH = 10_000;
const DEFAULT_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 5 * SECOND_MS;

const transcriptionSchema = z.object({ text: z.string() });

interface ChatCompletionsOptions {
  /** The URL that `/chat/completions` is appended to. */
  baseUrl: string;
  apiKey?: string;
  model: string;
  transcriptionModel: string;
  timeoutMs: number;
}

class ModelError extends ApiError {
  /** `retryDelayMs` is null when a retry cannot succeed. */
  constructor(
    code: 'ai_invalid_reply' | 'ai_unavailable',
    message: string,
    readonly retryDelayMs: number | null,
  ) {
    super(code === 'ai_invalid_reply' ? 502 : 503, code, message);
  }
}

function convertRequestError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response)
    return new ModelError('ai_unavailable', `model server sent no response (${error.code})`, 0);
  const { status, headers } = error.response;
  const retryAfterMs = Number(headers['retry-after'] ?? NaN) * SECOND_MS;
  const delayMs = retryAfterMs >= 0 ? retryAfterMs : DEFAULT_RETRY_DELAY_MS;
  const isRetryable = (status === 429 || status >= 500) && delayMs <= MAX_RETRY_DELAY_MS;
  return new ModelError(
    'ai_unavailable',
    `model server responded with status ${status}`,
    isRetryable ? delayMs : null,
  );
}

/** Runs tasks on any server that implements the chat-completions API, with one retry per task. */
export class ChatCompletionsAiService implements AiService<ModelTask> {
  constructor(private readonly options: ChatCompletionsOptions) {}

  async runTask<Task extends ModelTask>(
    task: Task,
    taskInput: AiTaskInput<Task>,
  ): Promise<AiTaskOutput<Task>> {
    const input = task.input.parse(taskInput);
    const prompt = task.buildPrompt(input);
    let transcript: string | undefined;

    const runAttempt = async (): Promise<AiTaskOutput<Task>> => {
      if (prompt.audio) {
        transcript ??= await this.transcribeAudio(prompt.audio).catch((error: unknown) => {
          // A server without an audio model can still read the prompt's images.
          if (prompt.images?.length && error instanceof ModelError && error.retryDelayMs === null)
            return '';
          throw error;
        });
      }
      const completion = await this.postRequest(
        '/chat/completions',
        buildChatRequest(this.options.model, task, {
          ...prompt,
          data: { ...prompt.data, transcript },
        }),
      );
      const reply = task.output.safeParse(extractReplyJson(completion));
      if (!reply.success || task.isReplyValid?.(reply.data, input) === false)
        throw new ModelError(
          'ai_invalid_reply',
          `reply to task "${task.name}" failed validation`,
          0,
        );
      return reply.data as AiTaskOutput<Task>;
    };

    return runAttempt().catch(async (error: unknown) => {
      if (!(error instanceof ModelError) || error.retryDelayMs === null) throw error;
      await setTimeout(error.retryDelayMs);
      return runAttempt();
    });
  }

  private async transcribeAudio({ mimeType, bytes }: Attachment): Promise<string> {
    const form = new FormData();
    form.append('model', this.options.transcriptionModel);
    form.append(
      'file',
      new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }),
      `audio.${mimeType.split('/')[1]}`,
    );
    const reply = transcriptionSchema.safeParse(
      await this.postRequest('/audio/transcriptions', form),
    );
    if (!reply.success)
      throw new ModelError('ai_invalid_reply', 'transcription reply has no "text" field', 0);
    return reply.data.text.slice(0, MAX_TRANSCRIPT_LENGTH);
  }

  private async postRequest(path: string, body: object): Promise<unknown> {
    const { baseUrl, apiKey, timeoutMs } = this.options;
    try {
      const response = await axios.post<unknown>(baseUrl + path, body, {
        headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
        // The `timeout` option would not abort a response body that arrives slowly.
        signal: AbortSignal.timeout(timeoutMs),
        maxContentLength: MAX_RESPONSE_BYTES,
        maxRedirects: 0,
      });
      return response.data;
    } catch (error) {
      throw convertRequestError(error);
    }
  }
}
