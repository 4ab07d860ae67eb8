import {
  getOverviewEndpoint,
  type CommunityOverview,
} from '@tarelka/core/community/feed/memberEndpoints';
import { readLocalValue, writeLocalValue } from '../../../repositories/platform/common/localValues';
import { useSessionStore, type Session } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

const OVERVIEW_KEY = 'communityOverview';
/** Batches the live events of a busy chat. */
const REFRESH_DELAY_MS = 300;

/** The last reply, which stays available offline; null before the first one. */
export const useCommunityOverview = defineLocalQuery({
  topics: [OVERVIEW_KEY],
  load: ({ database }) => readLocalValue<CommunityOverview>(database, OVERVIEW_KEY),
});

export function registerOverviewJob({ api, jobs, records }: Session): Promise<void> {
  return jobs.registerJob(OVERVIEW_KEY, async () => {
    const overview = await api.callEndpoint(getOverviewEndpoint, {});
    await records.database.runTransaction((transaction) =>
      writeLocalValue(transaction, OVERVIEW_KEY, overview),
    );
  });
}

export function refreshOverview(): void {
  useSessionStore.getState().session?.jobs.scheduleJob(OVERVIEW_KEY, REFRESH_DELAY_MS);
}
