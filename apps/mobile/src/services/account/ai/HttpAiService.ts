import type {
  AiService,
  AiTaskInput,
  AiTaskOutput,
  EndpointTask,
} from '@tarelka/core/account/ai/aiService';
import { IDEMPOTENCY_HEADER } from '@tarelka/core/account/ai/endpoints';
import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import type { ApiClient } from '../../platform/api/apiClient';

/** Covers a transcription and two model attempts on the server. */
const TASK_TIMEOUT_MS = 4 * MINUTE_MS;

export class HttpAiService implements AiService<EndpointTask> {
  /** Repeating this request reuses its key, so a call whose response was lost is counted once. */
  private unansweredRequest: { fingerprint: string; idempotencyKey: string } | null = null;

  constructor(
    private readonly getApi: () => ApiClient,
    private readonly createId: () => string,
  ) {}

  async runTask<Task extends EndpointTask>(
    task: Task,
    input: AiTaskInput<Task>,
    signal?: AbortSignal,
  ): Promise<AiTaskOutput<Task>> {
    const fingerprint = JSON.stringify([task.name, input]);
    if (this.unansweredRequest?.fingerprint !== fingerprint)
      this.unansweredRequest = { fingerprint, idempotencyKey: this.createId() };
    const headers = { [IDEMPOTENCY_HEADER]: this.unansweredRequest.idempotencyKey };
    const output = await this.getApi().callEndpoint<EndpointTask['endpoint']>(
      task.endpoint,
      { body: input },
      { headers, signal, timeout: TASK_TIMEOUT_MS },
    );
    this.unansweredRequest = null;
    return output as AiTaskOutput<Task>;
  }
}
