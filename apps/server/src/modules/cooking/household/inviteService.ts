import {
  INVITE_LIFETIME_DAYS,
  type createInviteEndpoint,
  type InvitePreview,
} from '@tarelka/core/cooking/household/endpoints';
import type { EndpointResponse } from '@tarelka/core/platform/api/endpoint';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { buildPublicLink } from '@tarelka/core/platform/api/links';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import type { Database } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { findInvite, insertInvite, listMembers, type Invite } from './repository';

export async function createInvite(
  { database, clock, settings }: ServerContext,
  user: SessionUser,
): Promise<EndpointResponse<typeof createInviteEndpoint>> {
  const expiresAt = new Date(clock.getTime() + INVITE_LIFETIME_DAYS * DAY_MS);
  const { id: inviterId, householdId } = user;
  const code = await insertInvite(database, { householdId, inviterId, expiresAt });
  const url = buildPublicLink(settings.PUBLIC_URL, 'household', code);
  return { code, url, expiresAt: expiresAt.toISOString() };
}

export async function getInvite(
  database: Database,
  { clock }: ServerContext,
  code: string,
): Promise<Invite> {
  const invite = await findInvite(database, code, clock.getTime());
  if (!invite)
    throw new ApiError(404, 'household_invite_invalid', 'code is unknown, expired or revoked');
  return invite;
}

export async function previewInvite(
  context: ServerContext,
  user: SessionUser,
  code: string,
): Promise<InvitePreview> {
  const { database } = context;
  const { householdId, inviterName } = await getInvite(database, context, code);
  const isMember = householdId === user.householdId;
  return {
    inviterName,
    isMember,
    memberCount: (await listMembers(database, householdId)).length,
    isLeavingOthers: !isMember && (await listMembers(database, user.householdId)).length > 1,
  };
}
