import type { AiService, ModelTask } from '@tarelka/core/account/ai/aiService';
import { z } from 'zod';
import { parseSettings, type Environment } from '../../../settings';
import { ChatCompletionsAiService } from './ChatCompletionsAiService';
import { REASONING_EFFORTS } from './requestDialect';

/** Appends the conventional `/v1` to a URL without a path. */
function normalizeBaseUrl(url: string): string {
  return url.replace(/\/+$/, '') + (new URL(url).pathname === '/' ? '/v1' : '');
}

const aiSettingsSchema = z
  .object({
    AI_BASE_URL: z
      .url({ protocol: /^https?$/ })
      .transform(normalizeBaseUrl)
      .optional(),
    AI_MODEL: z.string().optional(),
    AI_API_KEY: z.string().optional(),
    AI_TRANSCRIPTION_MODEL: z.string().optional(),
    AI_REASONING_EFFORT: z.enum(REASONING_EFFORTS).default('none'),
    AI_TIMEOUT_MS: z.coerce.number().int().min(1).max(60_000).default(45_000),
  })
  .refine((settings) => !settings.AI_BASE_URL || settings.AI_MODEL, {
    path: ['AI_MODEL'],
    error: 'required when AI_BASE_URL is set',
  });

export interface AiServices {
  /** Null when `AI_BASE_URL` is unset. Tasks reach it through `registerAiTask`. */
  aiModel: AiService<ModelTask> | null;
}

export function createModelClient(environment: Environment): ChatCompletionsAiService | null {
  const settings = parseSettings(aiSettingsSchema, environment);
  if (!settings.AI_BASE_URL || !settings.AI_MODEL) return null;
  return new ChatCompletionsAiService({
    baseUrl: settings.AI_BASE_URL,
    apiKey: settings.AI_API_KEY,
    model: settings.AI_MODEL,
    transcriptionModel: settings.AI_TRANSCRIPTION_MODEL ?? settings.AI_MODEL,
    reasoningEffort: settings.AI_REASONING_EFFORT,
    timeoutMs: settings.AI_TIMEOUT_MS,
  });
}

export function createAiServices(environment: Environment): AiServices {
  return { aiModel: createModelClient(environment) };
}
