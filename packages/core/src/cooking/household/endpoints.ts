import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema, idParamsSchema } from '../../platform/api/endpoint';
import { createTextSchema } from '../../platform/common/text';

/** Live topic: the members of the recipient's household changed. */
export const HOUSEHOLD_TOPIC = 'household';
export const INVITE_LIFETIME_DAYS = 7;

const inviteCodeSchema = z.object({ code: createTextSchema(100) });

const memberSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  /** The member who joined first; only the owner removes others. */
  isOwner: z.boolean(),
  isSelf: z.boolean(),
});
export type HouseholdMember = z.infer<typeof memberSchema>;

const invitePreviewSchema = z.object({
  inviterName: z.string(),
  memberCount: z.int(),
  isMember: z.boolean(),
  /** Joining would take the caller out of a household that has other members. */
  isLeavingOthers: z.boolean(),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const listMembersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/household/members',
  summary: 'List the members of the household',
  access: 'user',
  response: z.object({ members: z.array(memberSchema) }),
});

export const removeMemberEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/household/members/:id',
  summary: 'Leave the household, or as its owner remove another member',
  access: 'user',
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const createInviteEndpoint = defineEndpoint({
  method: 'POST',
  path: '/household/invites',
  summary: 'Create an invite link',
  access: 'user',
  response: z.object({ code: z.string(), url: z.string(), expiresAt: z.iso.datetime() }),
});

export const getInviteEndpoint = defineEndpoint({
  method: 'GET',
  path: '/household/invites/:code',
  summary: 'Preview the household behind an invite',
  access: 'user',
  params: inviteCodeSchema,
  response: invitePreviewSchema,
});

export const joinHouseholdEndpoint = defineEndpoint({
  method: 'POST',
  path: '/household/join',
  summary: 'Join the household behind an invite',
  access: 'user',
  body: inviteCodeSchema,
  response: emptyResponseSchema,
});
