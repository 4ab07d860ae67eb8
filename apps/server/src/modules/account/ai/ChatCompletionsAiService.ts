import { setTimeout } from 'node:timers/promises';
import type {
  AiService,
  AiTaskInput,
  AiTaskOutput,
  Attachment,
  ModelTask,
} from '@tarelka/core/account/ai/aiService';
import { z } from 'zod';
import {
  buildChatRequest,
  extractReplyJson,
  isPromptTruncated,
  isReplyTruncated,
} from './chatMessages';
import { convertRequestError, ModelError } from './modelErrors';
import { adaptDialect, type ReasoningEffort, type RequestDialect } from './requestDialect';

const MAX_RESPONSE_BYTES = 2 * 1024 * 1024;
const MAX_TRANSCRIPT_LENGTH = 10_000;
/** Reasoning tokens count against the same limit as the reply. */
const REASONING_TOKEN_COUNT = 2000;
const RETRY_EXTRA_TOKEN_COUNT = 6000;
const TRUNCATED_COMPLETION = { choices: [{ finish_reason: 'length' }] };

const transcriptionSchema = z.object({ text: z.string() });

interface ChatCompletionsOptions {
  /** The URL that `/chat/completions` is appended to. */
  baseUrl: string;
  apiKey?: string;
  model: string;
  transcriptionModel: string;
  reasoningEffort: ReasoningEffort;
  timeoutMs: number;
}

/** Runs tasks on any server that implements the chat-completions API, with one retry per task. */
export class ChatCompletionsAiService implements AiService<ModelTask> {
  private dialect: RequestDialect;

  constructor(private readonly options: ChatCompletionsOptions) {
    this.dialect = { tokenLimitName: 'max_tokens', reasoningEffort: options.reasoningEffort };
  }

  async runTask<Task extends ModelTask>(
    task: Task,
    taskInput: AiTaskInput<Task>,
  ): Promise<AiTaskOutput<Task>> {
    const input = task.input.parse(taskInput);
    const prompt = task.buildPrompt(input);
    let transcript: string | undefined;
    let tokenLimit = task.maxOutputTokens;

    const runAttempt = async (): Promise<AiTaskOutput<Task>> => {
      if (prompt.audio) {
        transcript ??= await this.transcribeAudio(prompt.audio).catch((error: unknown) => {
          // A server without an audio model can still read the prompt's images.
          if (prompt.images?.length && error instanceof ModelError) return '';
          throw error;
        });
      }
      const fullPrompt = { ...prompt, data: { ...prompt.data, transcript } };
      const completion = await this.requestCompletion(
        buildChatRequest(this.options.model, task, fullPrompt),
        tokenLimit,
      );
      if (isPromptTruncated(completion, fullPrompt))
        throw new ModelError(
          'ai_unavailable',
          `Ollama truncated the prompt of task "${task.name}"; set OLLAMA_CONTEXT_LENGTH=16384`,
          null,
        );
      if (isReplyTruncated(completion)) {
        tokenLimit += RETRY_EXTRA_TOKEN_COUNT;
        throw new ModelError(
          'ai_invalid_reply',
          `reply to task "${task.name}" reached the token limit or the server's context length`,
          0,
        );
      }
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

  /** Repeats the request without each parameter that the server refuses, and keeps what worked. */
  private async requestCompletion(
    request: object,
    tokenLimit: number,
    dialect = this.dialect,
  ): Promise<unknown> {
    const { tokenLimitName, reasoningEffort } = dialect;
    const isReasoning = reasoningEffort !== undefined && reasoningEffort !== 'none';
    try {
      const completion = await this.postRequest('/chat/completions', {
        ...request,
        [tokenLimitName]: tokenLimit + (isReasoning ? REASONING_TOKEN_COUNT : 0),
        reasoning_effort: reasoningEffort,
      });
      this.dialect = dialect;
      return completion;
    } catch (error) {
      const response = error instanceof ModelError ? error.response : undefined;
      // OpenAI answers 400 when reasoning uses the whole token limit.
      if (response?.body.includes('output limit was reached')) return TRUNCATED_COMPLETION;
      const nextDialect = response && adaptDialect(dialect, response);
      if (!nextDialect) throw error;
      return this.requestCompletion(request, tokenLimit, nextDialect);
    }
  }

  async transcribeAudio({ mimeType, bytes }: Attachment): Promise<string> {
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
    const { default: axios } = await import('axios');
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
      throw axios.isAxiosError(error) ? convertRequestError(error, apiKey) : error;
    }
  }
}
