import {
  getOverviewEndpoint,
  type CommunityOverview,
} from '@tarelka/core/community/feed/memberEndpoints';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { readLocalValue, writeLocalValue } from '../../../repositories/platform/common/localValues';
import { useSessionStore, type Session } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

const OVERVIEW_KEY = 'communityOverview';
/** Batches rapid live events. */
const REFRESH_DELAY_MS = 300;

type UnreadMessages = CommunityOverview['unreadMessages'][string];

let isDownloading = false;

/** The last reply, which stays available offline; null before the first one. */
export const useCommunityOverview = defineLocalQuery({
  topics: [OVERVIEW_KEY],
  load: ({ database }) => readLocalValue<CommunityOverview>(database, OVERVIEW_KEY),
});

export function useIsSuspended(): boolean {
  return useCommunityOverview().data?.isSuspended ?? false;
}

export function registerOverviewJob({ api, jobs, records }: Session): Promise<void> {
  return jobs.registerJob(OVERVIEW_KEY, async () => {
    isDownloading = true;
    const overview = await api
      .callEndpoint(getOverviewEndpoint, {})
      .finally(() => (isDownloading = false));
    await records.database.runTransaction((transaction) =>
      writeLocalValue(transaction, OVERVIEW_KEY, overview),
    );
  });
}

export function refreshOverview(): void {
  useSessionStore.getState().session?.jobs.scheduleJob(OVERVIEW_KEY, REFRESH_DELAY_MS);
}

/** Changes the stored unread count of one group; downloads the overview if that is not enough. */
export async function updateUnreadMessages(
  groupId: string,
  applyChange: (unread: UnreadMessages) => UnreadMessages,
): Promise<void> {
  // A download in progress may predate the change, and would overwrite it.
  if (isDownloading) refreshOverview();
  await useSessionStore.getState().session?.records.database.runTransaction(async (transaction) => {
    const overview = await readLocalValue<Partial<CommunityOverview>>(transaction, OVERVIEW_KEY);
    const unread = overview?.unreadMessages?.[groupId];
    if (!unread) return refreshOverview();
    const unreadMessages = { ...overview.unreadMessages, [groupId]: applyChange(unread) };
    const unreadMessageCount = sumBy(Object.values(unreadMessages), ({ count }) => count);
    await writeLocalValue(transaction, OVERVIEW_KEY, {
      ...overview,
      unreadMessages,
      unreadMessageCount,
    });
  });
}
