import type {
  AiService,
  AiTaskInput,
  AiTaskOutput,
  ModelTask,
} from '@tarelka/core/account/ai/aiService';
import { ApiError } from '@tarelka/core/platform/api/errors';

export interface FakeReply {
  taskName: string;
  buildReply(input: unknown): unknown;
}

export function defineFakeReply<Task extends ModelTask>(
  task: Task,
  buildReply: (input: Parameters<Task['buildPrompt']>[0]) => AiTaskOutput<Task>,
): FakeReply {
  return { taskName: task.name, buildReply };
}

/** Stands in for the model server. Its fixed replies pass the same validation as a model's. */
export class FakeAiService implements AiService<ModelTask> {
  constructor(private readonly loadReplies: () => Promise<readonly FakeReply[]>) {}

  async runTask<Task extends ModelTask>(
    task: Task,
    taskInput: AiTaskInput<Task>,
  ): Promise<AiTaskOutput<Task>> {
    const fakeReply = (await this.loadReplies()).find(({ taskName }) => taskName === task.name);
    if (!fakeReply) throw new Error(`no file in aiReplies/ defines task "${task.name}"`);
    const input = task.input.parse(taskInput);
    const reply = task.output.parse(fakeReply.buildReply(input));
    if (task.isReplyValid?.(reply, input) === false)
      throw new ApiError(502, 'ai_invalid_reply', `reply to task "${task.name}" failed validation`);
    return reply as AiTaskOutput<Task>;
  }
}
