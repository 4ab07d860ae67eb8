import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema, idParamsSchema } from '../../platform/api/endpoint';
import { createPageSchema, pageQuerySchema } from '../../platform/api/paging';
import { authorSchema } from '../feed/member';
import { memberPageSchema } from '../feed/memberEndpoints';
import { reportInputSchema, TARGET_TYPES } from './report';

/** `suspend` removes the content and also suspends its author. */
const DECISIONS = ['restore', 'remove', 'suspend'] as const;
export type Decision = (typeof DECISIONS)[number];

export const AUDIT_ACTIONS = [...DECISIONS, 'reinstate', 'create', 'delete', 'pickWinner'] as const;
export const AUDIT_TARGET_TYPES = [...TARGET_TYPES, 'challenge', 'contest'] as const;

const listRoute = { method: 'GET', access: 'moderator', query: pageQuerySchema } as const;
const targetSchema = z.object({ targetType: z.enum(TARGET_TYPES), targetId: z.uuid() });

const reportedContentSchema = z.object({
  isHidden: z.boolean(),
  text: z.string(),
  /** The lines of an attached recipe or meal card. */
  detailLines: z.array(z.string()),
  mediaIds: z.array(z.uuid()),
});
export type ReportedContent = z.infer<typeof reportedContentSchema>;

const queueItemSchema = targetSchema.extend({
  author: authorSchema,
  /** Null after its author deleted it. */
  content: reportedContentSchema.nullable(),
  /** The text at the first open report, which outlives an edit or a deletion. */
  reportedText: z.string(),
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
  note: reportInputSchema.shape.note,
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
