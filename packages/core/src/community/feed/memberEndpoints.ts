import { z } from 'zod';
import { displayNameSchema } from '../../account/auth/endpoints';
import { defineEndpoint, emptyResponseSchema, idParamsSchema } from '../../platform/api/endpoint';
import { createPageSchema, pageQuerySchema } from '../../platform/api/paging';
import { announcementLinkSchema } from '../challenges/challenge';
import { REPORT_REASONS, targetSchema } from '../moderation/report';
import { authorSchema, memberSchema } from './member';

/** Live topic: the recipient's notifications or community status changed. */
export const COMMUNITY_TOPIC = 'community';

const NOTICE_KINDS = ['hidden', 'removed', 'restored', 'suspended', 'reinstated'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** Names neither the reporters nor the moderator. */
const noticeSchema = targetSchema.extend({ reason: z.enum(REPORT_REASONS).nullable() });
export type ModerationNotice = z.infer<typeof noticeSchema>;

export const NOTIFICATION_KINDS = [
  'like',
  'encourage',
  'comment',
  'reply',
  'messageReaction',
  'prize',
  'challenge',
  ...NOTICE_KINDS,
] as const;

const notificationSchema = z.object({
  id: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  /** Null for a prize, a completed challenge and a moderation notice. */
  actor: authorSchema,
  postId: z.uuid().nullable(),
  groupId: z.uuid().nullable(),
  challenge: announcementLinkSchema.nullable(),
  notice: noticeSchema.nullable(),
  excerpt: z.string(),
  isUnread: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type CommunityNotification = z.infer<typeof notificationSchema>;

const overviewSchema = z.object({
  avatarMediaId: z.uuid().nullable(),
  isSuspended: z.boolean(),
  unreadNotificationCount: z.int(),
  unreadMessageCount: z.int(),
  /** By group id: the unread count, and the position of the latest message that it covers. */
  unreadMessages: z.record(z.string(), z.object({ count: z.int(), position: z.int() })),
  groupCount: z.int(),
  openContestCount: z.int(),
});
export type CommunityOverview = z.infer<typeof overviewSchema>;

export const getOverviewEndpoint = defineEndpoint({
  method: 'GET',
  path: '/community/overview',
  summary: 'Read the avatar, status and unread counts of the user',
  access: 'user',
  response: overviewSchema,
});

export const publicNameSchema = displayNameSchema.min(1);
const profilePatchSchema = z.object({
  name: publicNameSchema,
  avatarMediaId: z.uuid().nullable().optional(),
});
export type PublicProfilePatch = z.infer<typeof profilePatchSchema>;

export const updatePublicProfileEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/community/profile',
  summary: 'Set the display name and the avatar',
  access: 'user',
  body: profilePatchSchema,
  response: emptyResponseSchema,
});

export const getMemberEndpoint = defineEndpoint({
  method: 'GET',
  path: '/users/:id',
  summary: 'Read the display name, avatar and badge of a user',
  access: 'user',
  params: idParamsSchema,
  response: memberSchema,
});

export const setBlockEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/users/:id/block',
  summary: 'Block or unblock a user; a block hides the content of each from the other',
  access: 'user',
  params: idParamsSchema,
  body: z.object({ isBlocked: z.boolean() }),
  response: emptyResponseSchema,
});

export const memberPageSchema = createPageSchema(memberSchema);

export const listBlockedEndpoint = defineEndpoint({
  method: 'GET',
  path: '/community/blocks',
  summary: 'List the users that the user blocked',
  access: 'user',
  query: pageQuerySchema,
  response: memberPageSchema,
});

export const listNotificationsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/notifications',
  summary: 'List the replies, reactions, awards and moderation notices of the user, newest first',
  access: 'user',
  query: pageQuerySchema,
  response: createPageSchema(notificationSchema),
});

export const markNotificationsReadEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/notifications/read',
  summary: 'Mark the notifications up to `latestId` as read',
  access: 'user',
  body: z.object({ latestId: pageQuerySchema.shape.cursor.unwrap() }),
  response: emptyResponseSchema,
});
