import { CHALLENGES_TOPIC } from '@tarelka/core/community/challenges/endpoints';
import {
  COMMUNITY_TOPIC,
  listNotificationsEndpoint,
} from '@tarelka/core/community/feed/memberEndpoints';
import {
  GROUP_TOPIC,
  MEMBERS_TOPIC,
  MESSAGES_TOPIC,
} from '@tarelka/core/community/groups/endpoints';
import { refreshActiveQueries, reloadQueries } from '../../platform/api/serverQueries';
import { subscribeToLiveTopic } from '../../platform/live/liveStore';
import type { Session } from '../../platform/sessions/sessionStore';
import { reloadChallenges } from '../challenges/challengeStore';
import { announceCompletion } from '../challenges/completionMessage';
import { reloadGroups, reloadMembers } from '../groups/groupStore';
import { startMessageDelivery } from '../groups/outboxStore';
import { applyMessageEvent } from '../groups/unreadMessages';
import { refreshOverview, registerOverviewJob } from './overviewStore';
import { reloadPost } from './postStore';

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
    subscribeToLiveTopic(MESSAGES_TOPIC, applyMessageEvent),
    subscribeToLiveTopic(MEMBERS_TOPIC, () => void reloadMembers()),
    subscribeToLiveTopic(GROUP_TOPIC, () => void reloadGroups()),
    subscribeToLiveTopic(CHALLENGES_TOPIC, ({ id: completedId }) => {
      void reloadChallenges();
      if (completedId) void announceCompletion(session, completedId);
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
