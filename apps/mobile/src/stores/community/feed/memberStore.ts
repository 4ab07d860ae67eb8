import type { Member } from '@tarelka/core/community/feed/member';
import * as endpoints from '@tarelka/core/community/feed/memberEndpoints';
import {
  reportEndpoints,
  type ReportInput,
  type ReportTarget,
} from '@tarelka/core/community/moderation/report';
import { refreshAccount, updateAccount } from '../../account/auth/accountStore';
import {
  reloadAllQueries,
  useEndpointQuery,
  usePagedQuery,
  type PagedResult,
} from '../../platform/api/serverQueries';
import { uploadMedia } from '../../platform/media/mediaActions';
import { getSession, useSessionStore } from '../../platform/sessions/sessionStore';
import type { QueryResult } from '../../platform/sync/defineLocalQuery';
import { reloadOpenChats } from '../groups/Chat';
import { refreshOverview } from './overviewStore';

export function useOwnUserId(): string | undefined {
  return useSessionStore(({ session }) => session?.userId);
}

export function useMember(id: string): QueryResult<Member> {
  return useEndpointQuery(endpoints.getMemberEndpoint, { params: { id } });
}

export function useBlockedMembers(): PagedResult<Member> {
  return usePagedQuery(endpoints.listBlockedEndpoint, { query: {} });
}

export function useNotifications(): PagedResult<endpoints.CommunityNotification> {
  return usePagedQuery(endpoints.listNotificationsEndpoint, { query: {} });
}

/** After a failure the notifications stay unread until the next visit. */
export function markNotificationsRead(latestId: string): void {
  getSession()
    .api.callEndpoint(endpoints.markNotificationsReadEndpoint, { body: { latestId } })
    .then(refreshOverview, () => undefined);
}

export async function updatePublicProfile(patch: endpoints.PublicProfilePatch): Promise<void> {
  if (patch.avatarMediaId) await uploadMedia(patch.avatarMediaId);
  await getSession().api.callEndpoint(endpoints.updatePublicProfileEndpoint, { body: patch });
  refreshOverview();
  void reloadAllQueries();
  await refreshAccount();
}

export async function acceptTerms(name: string): Promise<void> {
  await updatePublicProfile({ name });
  await updateAccount({ termsAccepted: true });
}

export async function setBlocked(id: string, isBlocked: boolean): Promise<void> {
  await getSession().api.callEndpoint(endpoints.setBlockEndpoint, {
    params: { id },
    body: { isBlocked },
  });
  refreshOverview();
  reloadOpenChats();
  void reloadAllQueries();
}

export async function submitReport(
  { targetType, targetId }: ReportTarget,
  body: ReportInput,
): Promise<void> {
  await getSession().api.callEndpoint(reportEndpoints[targetType], {
    params: { id: targetId },
    body,
  });
  // This report may be the one that hides the target.
  void reloadAllQueries();
}
