import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema, idParamsSchema } from '../../platform/api/endpoint';
import { buildRecord } from '../../platform/common/collections';
import { createTextSchema } from '../../platform/common/text';

export const TARGET_TYPES = ['post', 'comment', 'message', 'group', 'user'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export const targetSchema = z.object({ targetType: z.enum(TARGET_TYPES), targetId: z.uuid() });
export type ReportTarget = z.infer<typeof targetSchema>;

export const REPORT_REASONS = ['spam', 'harassment', 'harmful', 'inappropriate', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** This many distinct reporters hide content until a moderator reviews it. */
export const HIDING_REPORT_COUNT = 3;
export const MAX_NOTE_LENGTH = 500;
/** Removed content is kept this long, so that its removal can be undone. */
export const REMOVAL_RETENTION_DAY_COUNT = 30;

export const reportInputSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  note: createTextSchema(MAX_NOTE_LENGTH, 0).default(''),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

export const reportEndpoints = buildRecord(TARGET_TYPES, (targetType) =>
  defineEndpoint({
    method: 'POST',
    path: `/${targetType}s/:id/reports`,
    summary: `Report a ${targetType}; only the first report of each user counts toward hiding it`,
    access: 'user',
    params: idParamsSchema,
    body: reportInputSchema,
    response: emptyResponseSchema,
  }),
);
