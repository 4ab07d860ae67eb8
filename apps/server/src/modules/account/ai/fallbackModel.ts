import type {
  AiService,
  AiTaskInput,
  AiTaskOutput,
  ModelTask,
} from '@tarelka/core/account/ai/aiService';
import { ApiError, getErrorCode } from '@tarelka/core/platform/api/errors';
import type { ServerContext } from '../../../serverModule';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { ModelError } from './modelErrors';

/** The model as one request may use it. Nothing reaches it without the user's consent. */
export interface FallbackModel extends AiService<ModelTask> {
  /** True when a model is configured and the user has consented. */
  isAvailable: boolean;
  /** Like `runTask`, but resolves to null when the model is unavailable or fails. */
  runOptionalTask<Task extends ModelTask>(
    task: Task,
    input: AiTaskInput<Task>,
  ): Promise<AiTaskOutput<Task> | null>;
}

export function createFallbackModel(
  { aiModel, logger, metrics }: ServerContext,
  user: SessionUser,
): FallbackModel {
  const runTask: FallbackModel['runTask'] = async (task, input) => {
    if (!aiModel)
      throw new ApiError(503, 'ai_not_configured', `task "${task.name}" requires AI_BASE_URL`);
    if (!user.aiConsent)
      throw new ApiError(403, 'ai_consent_required', `task "${task.name}" requires aiConsent`);
    const stopTimer = metrics.modelCallDuration.startTimer({ task: task.name });
    const output = await aiModel.runTask(task, input).catch((error: unknown) => {
      stopTimer({ outcome: getErrorCode(error) });
      if (error instanceof ModelError)
        logger.warn({ task: task.name, code: error.code, response: error.response }, error.message);
      throw error;
    });
    stopTimer({ outcome: 'success' });
    return output;
  };
  return {
    isAvailable: aiModel !== null && user.aiConsent,
    runTask,
    runOptionalTask: (task, input) =>
      runTask(task, input).catch((error: unknown) => {
        if (error instanceof ApiError) return null;
        throw error;
      }),
  };
}
