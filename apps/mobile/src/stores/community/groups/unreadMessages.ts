import {
  listJoinedGroupsEndpoint,
  markMessagesReadEndpoint,
  type MessageEventData,
} from '@tarelka/core/community/groups/endpoints';
import {
  MAX_UNREAD_COUNT,
  type JoinedGroup,
  type MessagePreview,
} from '@tarelka/core/community/groups/group';
import type { LiveEvent } from '@tarelka/core/platform/api/live';
import { queryClient } from '../../platform/api/queryClient';
import { matchEndpoints, reloadQueries } from '../../platform/api/serverQueries';
import { getSession } from '../../platform/sessions/sessionStore';
import { updateUnreadMessages } from '../feed/overviewStore';
import { reloadUnreadCounts } from './groupStore';

function updateJoinedGroups(applyChange: (groups: JoinedGroup[]) => JoinedGroup[]): void {
  const filters = matchEndpoints(listJoinedGroupsEndpoint);
  if (queryClient.isFetching(filters) > 0) void reloadQueries(listJoinedGroupsEndpoint);
  queryClient.setQueriesData<{ items: JoinedGroup[] }>(
    filters,
    (data) => data && { items: applyChange(data.items) },
  );
}

async function addMessage(groupId: string, lastMessage: MessagePreview): Promise<void> {
  const { position, author } = lastMessage;
  const increment = author?.id === getSession().userId ? 0 : 1;
  const incrementCount = (count: number): number => Math.min(count + increment, MAX_UNREAD_COUNT);
  updateJoinedGroups((groups) => {
    const group = groups.find(({ id }) => id === groupId);
    if (!group || (group.lastMessage?.position ?? 0) >= position) return groups;
    const otherGroups = groups.filter((other) => other !== group);
    return [
      { ...group, lastMessage, unreadCount: incrementCount(group.unreadCount) },
      ...otherGroups,
    ];
  });
  await updateUnreadMessages(groupId, (unread) =>
    unread.position < position ? { count: incrementCount(unread.count), position } : unread,
  );
}

/** Updates the unread counts and previews; only a removed message or a reconnection needs a request. */
export function applyMessageEvent(event: LiveEvent): void {
  const data = event.data as MessageEventData | undefined;
  if (!event.id || !data) reloadUnreadCounts();
  else if (data.kind === 'message') addMessage(event.id, data.preview).catch(reloadUnreadCounts);
}

function clearUnreadCount(groupId: string, position: number): Promise<void> {
  let isPreviewOutdated = false;
  updateJoinedGroups((groups) =>
    groups.map((group) => {
      const latestPosition = group.lastMessage?.position ?? 0;
      if (group.id !== groupId || latestPosition > position) return group;
      isPreviewOutdated = latestPosition < position;
      return { ...group, unreadCount: 0 };
    }),
  );
  // The message's event is still to come, and must not count it as unread.
  if (isPreviewOutdated) void reloadQueries(listJoinedGroupsEndpoint);
  return updateUnreadMessages(groupId, (unread) =>
    unread.position <= position ? { count: 0, position } : unread,
  );
}

/** After a failure the messages stay unread until the next message or visit. */
export function markMessagesRead(id: string, position: number): void {
  getSession()
    .api.callEndpoint(markMessagesReadEndpoint, { params: { id }, body: { position } })
    .then(() => clearUnreadCount(id, position))
    .catch(() => undefined);
}
