import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { localDateSchema } from '../common/dates';
import type { FieldState } from './merge';
import { SCOPE_KINDS } from './tableDefinition';

/** Increases with each release that changes a synced schema. */
export const SYNC_VERSION = 2;

export const MAX_PUSH_RECORD_COUNT = 500;
const MAX_PUSH_BYTES = 8 * 1024 * 1024;
export const PULL_PAGE_SIZE = 500;
/** A page ends with the record whose values reach this size, so that it arrives on a slow link. */
export const PULL_PAGE_BYTES = 1024 * 1024;

export interface RecordKey {
  scopeId: string;
  id: string;
}

export interface SyncRecord extends RecordKey, FieldState {
  table: string;
  /** Creator of a household record; null in a user scope or after the creator's deletion. */
  authorId: string | null;
}

export function formatRecordKey(key: RecordKey): string {
  return `${key.scopeId}/${key.id}`;
}

/** Content is validated per record, so that one invalid record does not fail the request. */
const envelopeShape = {
  table: z.string().max(64),
  scopeId: z.string().max(64),
  id: z.string().max(64),
  values: z.any() as z.ZodType<FieldState['values'], FieldState['values']>,
  timestamps: z.any() as z.ZodType<FieldState['timestamps'], FieldState['timestamps']>,
};

const syncRecordSchema = z.object({ ...envelopeShape, authorId: z.string().nullable() });

/** The client's `SYNC_VERSION`. */
const clientVersionSchema = z.int().min(1).default(1);

const changeSchema = z.object({
  ...envelopeShape,
  movedFromScopeId: z.string().max(64).nullish(),
  /** Applies only to a household record that the server lacks, as after a restore from backup. */
  authorId: z.string().max(64).nullish(),
});
export type Change = z.infer<typeof changeSchema>;

const rejectionSchema = z.object({
  code: z.enum([
    'invalid_record',
    'unknown_table',
    'scope_forbidden',
    'not_author',
    'quota_exceeded',
  ]),
  message: z.string(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('accepted'), record: syncRecordSchema }),
  z.object({ status: z.literal('rejected'), rejection: rejectionSchema }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushEndpoint = defineEndpoint({
  method: 'POST',
  path: '/sync/push',
  summary: 'Merge records field by field; results are in the order of the changes',
  access: 'user',
  maxBodyBytes: MAX_PUSH_BYTES,
  body: z.object({
    clientVersion: clientVersionSchema,
    changes: z.array(changeSchema).max(MAX_PUSH_RECORD_COUNT),
  }),
  response: z.object({ results: z.array(pushResultSchema) }),
});

/** The last version received, by scope id and table name. */
const cursorsSchema = z.record(z.string().max(64), z.record(z.string().max(64), z.int().min(0)));
export type Cursors = z.infer<typeof cursorsSchema>;

const pullRequestSchema = z.object({
  clientVersion: clientVersionSchema,
  cursors: cursorsSchema,
  /** The epoch in which `cursors` were issued. */
  epoch: z.string().max(200).nullish(),
  /** Asks for history rows from this date on, ahead of their page. */
  recentDate: localDateSchema.optional(),
});
export type PullRequest = z.infer<typeof pullRequestSchema>;

const pullResponseSchema = z.object({
  epoch: z.string(),
  /** The database was restored from a backup: the client must push and pull everything. */
  isResetRequired: z.boolean(),
  serverTimeMs: z.int(),
  scopeIds: z.record(z.enum(SCOPE_KINDS), z.string()),
  records: z.array(syncRecordSchema),
  cursors: cursorsSchema,
  hasMore: z.boolean(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const pullEndpoint = defineEndpoint({
  method: 'POST',
  path: '/sync/pull',
  summary: 'Read one page of the records changed after the cursors',
  access: 'user',
  body: pullRequestSchema,
  response: pullResponseSchema,
});
