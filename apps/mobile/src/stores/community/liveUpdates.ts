import { CHALLENGES_TOPIC } from '@tarelka/core/challenges/endpoints';
import {
  COMMUNITY_TOPIC,
  listNotificationsEndpoint,
} from '@tarelka/core/community/memberEndpoints';
import { GROUP_TOPIC, MESSAGES_TOPIC } from '@tarelka/core/groups/endpoints';
import { reloadChallenges } from '../challenges/challengeStore';
import { reloadGroups, reloadUnreadCounts } from '../groups/groupStore';
import { startMessageDelivery } from '../groups/outboxStore';
import { subscribeToLiveTopic } from '../liveStore';
import type { Session } from '../sessionStore';
import { refreshOverview, registerOverviewJob } from './overviewStore';
import { reloadPost } from './postStore';
import { refreshActiveQueries, reloadQueries } from './serverQueries';

/** Sends queued messages and keeps unread counts and open screens current. Returns the stop function. */
export function startCommunityUpdates(session: Session): () => void {
  void registerOverviewJob(session);
  const stopFunctions = [
    startMessageDelivery(session),
    subscribeToLiveTopic(COMMUNITY_TOPIC, ({ id: postId }) => {
      refreshOverview();
      void reloadQueries(listNotificationsEndpoint);
      if (postId) void reloadPost(postId);
      else refreshActiveQueries();
    }),
    subscribeToLiveTopic(MESSAGES_TOPIC, reloadUnreadCounts),
    subscribeToLiveTopic(GROUP_TOPIC, () => void reloadGroups()),
    subscribeToLiveTopic(CHALLENGES_TOPIC, () => void reloadChallenges()),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
