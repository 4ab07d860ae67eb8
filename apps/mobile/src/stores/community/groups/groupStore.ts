import * as endpoints from '@tarelka/core/community/groups/endpoints';
import type { Group, GroupSettings, JoinedGroup } from '@tarelka/core/community/groups/group';
import {
  reloadQueries,
  useEndpointQuery,
  usePagedQuery,
  type PagedResult,
} from '../../platform/api/serverQueries';
import { shareText } from '../../platform/device/sharingActions';
import { getSession } from '../../platform/sessions/sessionStore';
import type { QueryResult } from '../../platform/sync/defineLocalQuery';
import { refreshOverview } from '../feed/overviewStore';

export function useJoinedGroups(): QueryResult<{ items: JoinedGroup[] }> {
  return useEndpointQuery(endpoints.listJoinedGroupsEndpoint, {});
}

export function usePublicGroups(searchText: string): PagedResult<Group> {
  return usePagedQuery(endpoints.searchGroupsEndpoint, { query: { q: searchText } });
}

export function useGroup(id: string): QueryResult<Group> {
  return useEndpointQuery(endpoints.getGroupEndpoint, { params: { id } });
}

export function useInvitedGroup(code: string): QueryResult<Group> {
  return useEndpointQuery(endpoints.getGroupInviteEndpoint, { params: { code } });
}

export function useGroupMembers(id: string): PagedResult<endpoints.GroupMember> {
  return usePagedQuery(endpoints.listGroupMembersEndpoint, { params: { id }, query: {} });
}

export function reloadUnreadCounts(): void {
  refreshOverview();
  void reloadQueries(endpoints.listJoinedGroupsEndpoint);
}

export function reloadMembers(): Promise<void> {
  return reloadQueries(endpoints.getGroupEndpoint, endpoints.listGroupMembersEndpoint);
}

export async function reloadGroups(): Promise<void> {
  reloadUnreadCounts();
  await Promise.all([reloadQueries(endpoints.searchGroupsEndpoint), reloadMembers()]);
}

export async function createGroup(id: string, settings: GroupSettings): Promise<void> {
  await getSession().api.callEndpoint(endpoints.createGroupEndpoint, { body: { ...settings, id } });
  await reloadGroups();
}

export async function updateGroup(id: string, body: GroupSettings): Promise<void> {
  await getSession().api.callEndpoint(endpoints.updateGroupEndpoint, { params: { id }, body });
  await reloadGroups();
}

export async function joinGroup(id: string, inviteCode?: string): Promise<void> {
  const { api } = getSession();
  if (inviteCode)
    await api.callEndpoint(endpoints.acceptGroupInviteEndpoint, { params: { code: inviteCode } });
  else await api.callEndpoint(endpoints.joinGroupEndpoint, { params: { id } });
  await reloadGroups();
}

/** Without `userId` the user leaves the group. */
export async function removeGroupMember(id: string, userId = getSession().userId): Promise<void> {
  await getSession().api.callEndpoint(endpoints.removeGroupMemberEndpoint, {
    params: { id, userId },
  });
  void reloadGroups();
}

export async function shareInviteLink(id: string): Promise<void> {
  const { url } = await getSession().api.callEndpoint(endpoints.getInviteLinkEndpoint, {
    params: { id },
  });
  await shareText(url);
}

export async function resetInviteLink(id: string): Promise<void> {
  await getSession().api.callEndpoint(endpoints.resetInviteLinkEndpoint, { params: { id } });
}
