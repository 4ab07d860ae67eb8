import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema, idParamsSchema } from '../../platform/api/endpoint';
import { createPageSchema, pageQuerySchema } from '../../platform/api/paging';
import { cardSchema } from '../feed/cards';
import { authorSchema } from '../feed/member';
import { memberPageSchema } from '../feed/memberEndpoints';
import { STICKER_IDS } from '../groups/group';
import { reportInputSchema, TARGET_TYPES, targetSchema } from './report';

/** `suspend` suspends the author, and removes the target if it is a post, comment or message. */
const DECISIONS = ['restore', 'remove', 'suspend'] as const;
export type Decision = (typeof DECISIONS)[number];

export const AUDIT_ACTIONS = [
  ...DECISIONS,
  'undoRemoval',
  'reinstate',
  'create',
  'delete',
  'pickWinner',
  'accept',
  'reject',
  'correct',
] as const;
export const AUDIT_TARGET_TYPES = [...TARGET_TYPES, 'challenge', 'contest', 'product'] as const;

const listRoute = { method: 'GET', access: 'moderator', query: pageQuerySchema } as const;
const reasonSchema = reportInputSchema.shape.reason;

/** What members see of a target at one time. */
const contentSnapshotSchema = z.object({
  text: z.string(),
  mediaIds: z.array(z.uuid()),
  card: cardSchema.nullable(),
  stickerId: z.enum(STICKER_IDS).nullable(),
  /** The ingredients and steps of an attached recipe. */
  detailLines: z.array(z.string()),
});
export type ContentSnapshot = z.infer<typeof contentSnapshotSchema>;

const queueItemSchema = targetSchema.extend({
  author: authorSchema,
  /** Null after its author deleted it. */
  content: contentSnapshotSchema.extend({ isHidden: z.boolean() }).nullable(),
  /** The versions that were reported and differ from `content`, oldest first. */
  reportedVersions: z.array(contentSnapshotSchema),
  /** The most frequent reason of the open reports. */
  mainReason: reasonSchema,
  reportCount: z.int(),
  /** The earliest open reports. */
  reports: z.array(
    reportInputSchema.extend({ reporter: authorSchema, createdAt: z.iso.datetime() }),
  ),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

export const listReportsEndpoint = defineEndpoint({
  ...listRoute,
  path: '/moderation/reports',
  summary: 'List the reported content, most reports first',
  response: createPageSchema(queueItemSchema),
});

const decisionInputSchema = targetSchema.extend({
  decision: z.enum(DECISIONS),
  /** Sent to the author. Defaults to the most frequent reason of the open reports. */
  reason: reasonSchema.optional(),
  /** Only moderators see it. */
  note: reportInputSchema.shape.note,
  /** With `suspend`, removes the reported group instead of passing it to the next member. */
  removesGroup: z.boolean().default(false),
});
export type DecisionInput = z.infer<typeof decisionInputSchema>;

export const decideReportsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/moderation/decisions',
  summary:
    'Close the open reports of a target by restoring it, removing it or suspending its author',
  access: 'moderator',
  body: decisionInputSchema,
  response: emptyResponseSchema,
});

const removalSchema = targetSchema.extend({
  id: z.uuid(),
  author: authorSchema,
  snapshot: contentSnapshotSchema,
  reason: reasonSchema,
  expiresAt: z.iso.datetime(),
});
export type Removal = z.infer<typeof removalSchema>;

export const listRemovalsEndpoint = defineEndpoint({
  ...listRoute,
  path: '/moderation/removals',
  summary: 'List the removals that can be undone, newest first',
  response: createPageSchema(removalSchema),
});

export const undoRemovalEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/moderation/removals/:id',
  summary: 'Undo a removal',
  access: 'moderator',
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const listSuspendedEndpoint = defineEndpoint({
  ...listRoute,
  path: '/moderation/suspended-users',
  summary: 'List the suspended users',
  response: memberPageSchema,
});

export const reinstateUserEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/moderation/suspended-users/:id',
  summary: 'End a suspension',
  access: 'moderator',
  params: idParamsSchema,
  response: emptyResponseSchema,
});

const auditEntrySchema = z.object({
  id: z.string(),
  moderator: authorSchema,
  action: z.enum(AUDIT_ACTIONS),
  targetType: z.enum(AUDIT_TARGET_TYPES),
  /** The author of the target, or the winner of the contest. */
  affectedUser: authorSchema,
  excerpt: z.string(),
  reason: reasonSchema.nullable(),
  note: z.string(),
  createdAt: z.iso.datetime(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const listAuditLogEndpoint = defineEndpoint({
  ...listRoute,
  path: '/moderation/audit-log',
  summary: 'List the actions of moderators, newest first',
  response: createPageSchema(auditEntrySchema),
});
