import { useQuery } from '@tanstack/react-query';
import {
  createInviteEndpoint,
  getInviteEndpoint,
  HOUSEHOLD_TOPIC,
  joinHouseholdEndpoint,
  listMembersEndpoint,
  removeMemberEndpoint,
  type HouseholdMember,
  type InvitePreview,
} from '@tarelka/core/cooking/household/endpoints';
import { useEffect } from 'react';
import { refreshAccount } from '../../account/auth/accountStore';
import { queryClient } from '../../platform/api/queryClient';
import { subscribeToLiveTopic } from '../../platform/live/liveStore';
import { getSession } from '../../platform/sessions/sessionStore';
import type { QueryResult } from '../../platform/sync/defineLocalQuery';
import { syncNow } from '../../platform/sync/syncStore';

const MEMBERS_QUERY = {
  queryKey: ['household', 'members'],
  queryFn: async (): Promise<HouseholdMember[]> =>
    (await getSession().api.callEndpoint(listMembersEndpoint, {})).members,
};

function refreshMembers(): void {
  void queryClient.invalidateQueries(MEMBERS_QUERY);
}

export function useMembers(): QueryResult<HouseholdMember[]> {
  useEffect(() => subscribeToLiveTopic(HOUSEHOLD_TOPIC, refreshMembers), []);
  return useQuery({ ...MEMBERS_QUERY, staleTime: 0 });
}

/** True when the server cannot be asked, because someone may have joined meanwhile. */
export function readHasOtherMembers(): Promise<boolean> {
  return MEMBERS_QUERY.queryFn().then(
    (members) => members.length > 1,
    () => true,
  );
}

export function useInvitePreview(code: string): QueryResult<InvitePreview> {
  return useQuery({
    queryKey: ['household', 'invite', code],
    queryFn: () => getSession().api.callEndpoint(getInviteEndpoint, { params: { code } }),
    gcTime: 0,
  });
}

export async function createInviteLink(): Promise<string> {
  return (await getSession().api.callEndpoint(createInviteEndpoint, {})).url;
}

/** Pushes first, because unsent records of a household are rejected once the user has left it. */
async function changeMembership(sendRequest: () => Promise<unknown>): Promise<void> {
  await syncNow();
  await sendRequest();
  refreshMembers();
  // The change is committed; a failed refresh is retried by the job queue.
  await Promise.allSettled([syncNow(), refreshAccount()]);
}

/** The family recipes `personalRecipeIds` become personal first, so the new household never sees them. */
export async function joinHousehold(
  code: string,
  personalRecipeIds: readonly string[],
): Promise<void> {
  await getSession().records.runWrite(async (writer) => {
    for (const id of personalRecipeIds) await writer.moveRecord('recipes', id, 'user');
  });
  await changeMembership(() =>
    getSession().api.callEndpoint(joinHouseholdEndpoint, { body: { code } }),
  );
}

/** Removes another member or, given the user's own `id`, leaves. */
export function removeMember(id: string): Promise<void> {
  return changeMembership(() =>
    getSession().api.callEndpoint(removeMemberEndpoint, { params: { id } }),
  );
}
