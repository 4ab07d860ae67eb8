import { z } from 'zod';

/** One operation of an `AiService`. Each subject defines its own tasks. */
interface AiTask<
  InputSchema extends z.ZodType = z.ZodType,
  OutputSchema extends z.ZodType = z.ZodType,
> {
  name: string;
  input: InputSchema;
  output: OutputSchema;
}

export type AiTaskInput<Task extends AiTask> = z.input<Task['input']>;
export type AiTaskOutput<Task extends AiTask> = z.output<Task['output']>;

/** The app runs each `EndpointTask` over `/ai/*`; the server runs each `ModelTask` on a model. */
export interface AiService<SupportedTask extends AiTask> {
  runTask<Task extends SupportedTask>(
    task: Task,
    input: AiTaskInput<Task>,
  ): Promise<AiTaskOutput<Task>>;
}

/** A task that the user starts and that counts against the daily quota. */
export interface EndpointTask<
  InputSchema extends z.ZodType = z.ZodType,
  OutputSchema extends z.ZodType = z.ZodType,
> extends AiTask<InputSchema, OutputSchema> {
  endpoint: {
    method: 'POST';
    path: string;
    summary: string;
    access: 'user';
    body: InputSchema;
    response: OutputSchema;
  };
}

/** Defines the task behind `POST /ai/<name>`. */
export function defineEndpointTask<InputSchema extends z.ZodType, OutputSchema extends z.ZodType>({
  summary,
  ...task
}: AiTask<InputSchema, OutputSchema> & { summary: string }): EndpointTask<
  InputSchema,
  OutputSchema
> {
  const { name, input: body, output: response } = task;
  return {
    ...task,
    endpoint: { method: 'POST', path: `/ai/${name}`, summary, access: 'user', body, response },
  };
}

export const attachmentSchema = z.object({
  mimeType: z.string(),
  bytes: z.custom<Uint8Array>((value) => value instanceof Uint8Array),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export interface ModelPrompt {
  /** The system message. It must not contain text from a user or a web page. */
  instructions: string;
  /** Untrusted content; it is sent as JSON in the user message. */
  data?: Record<string, unknown>;
  /** JPEG or PNG images. */
  images?: readonly Attachment[];
  /** An audio or video file whose transcription is added to `data` as `transcript`. */
  audio?: Attachment;
}

/** A step that needs a model. `output` must be expressible as JSON Schema. */
export interface ModelTask<
  InputSchema extends z.ZodType = z.ZodType,
  OutputSchema extends z.ZodType = z.ZodType,
> extends AiTask<InputSchema, OutputSchema> {
  maxOutputTokens: number;
  buildPrompt(input: z.output<InputSchema>): ModelPrompt;
  /** Checks what `output` cannot express; a false result is handled like a schema violation. */
  isReplyValid?(reply: z.output<OutputSchema>, input: z.output<InputSchema>): boolean;
}

export function defineModelTask<InputSchema extends z.ZodType, OutputSchema extends z.ZodType>(
  task: ModelTask<InputSchema, OutputSchema>,
): ModelTask<InputSchema, OutputSchema> {
  return task;
}
