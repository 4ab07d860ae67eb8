import type { AiTaskInput, AiTaskOutput, EndpointTask } from '@tarelka/core/account/ai/aiService';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { HttpAiService } from '../../../services/account/ai/HttpAiService';
import { useNetworkStore } from '../../platform/api/networkStore';
import { getServices } from '../../platform/common/servicesStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { readIsPremium, requestPremium } from '../premium/paywallStore';
import { requestAiConsent, requestAiConsentOnce } from './aiConsentStore';
import { fetchAiStatus, invalidateAiStatus } from './aiStatusStore';

const aiService = new HttpAiService(
  () => getSession().api,
  () => getServices().createId(),
);

/**
 * Calls `/ai/<task.name>`, asking for consent the first time. Over the limit it opens the paywall,
 * then repeats the call after an upgrade and resolves to null otherwise. Without a connection it
 * rejects with code `offline`.
 */
export async function runAiTask<Task extends EndpointTask>(
  task: Task,
  input: AiTaskInput<Task>,
  signal?: AbortSignal,
): Promise<AiTaskOutput<Task> | null> {
  if (!useNetworkStore.getState().isConnected)
    throw new ApiError(0, 'offline', `task "${task.name}" requires a connection`);
  const wasConsentRequested = await requestAiConsentOnce();
  do {
    try {
      return await aiService.runTask(task, input, signal);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // A user who declined earlier is asked again when a task cannot run without the model.
      if (
        error.code === 'ai_consent_required' &&
        !wasConsentRequested &&
        (await requestAiConsent())
      )
        return await runAiTask(task, input, signal);
      if (error.status !== 402) throw error;
    } finally {
      invalidateAiStatus();
    }
  } while (await requestPremium('aiCallsPerDay'));
  return null;
}

export async function hasAiQuota(): Promise<boolean> {
  return (await readIsPremium()) || (await fetchAiStatus()).remainingCount !== 0;
}

/** Opens the paywall when no call is left, to spare an upload. Resolves to whether one is left. */
export async function ensureAiQuota(): Promise<boolean> {
  return (await hasAiQuota()) || requestPremium('aiCallsPerDay');
}
