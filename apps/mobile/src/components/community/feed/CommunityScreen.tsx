import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOwnUserId } from '../../../stores/community/feed/memberStore';
import { useCommunityOverview } from '../../../stores/community/feed/overviewStore';
import { refreshActiveQueries } from '../../../stores/platform/api/serverQueries';
import { IconButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ScreenFrame } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ChallengesView } from '../challenges/ChallengesView';
import { ContestsView } from '../contests/ContestsView';
import { GroupsView } from '../groups/GroupsView';
import { FeedView } from './feed/FeedView';
import { UnreadBadge } from './shared/UnreadBadge';

const VIEWS = {
  feed: FeedView,
  groups: GroupsView,
  challenges: ChallengesView,
  contests: ContestsView,
};
const VIEW_NAMES = Object.keys(VIEWS) as (keyof typeof VIEWS)[];

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const parameters = useLocalSearchParams<{ view?: string }>();
  const overview = useCommunityOverview().data;
  const userId = useOwnUserId();
  const viewName = VIEW_NAMES.find((name) => name === parameters.view) ?? 'feed';
  const SelectedView = VIEWS[viewName];
  useFocusEffect(refreshActiveQueries);
  return (
    <ScreenFrame
      title={t('common:tabs.community')}
      actions={
        <>
          <View>
            <IconButton
              icon="notifications-outline"
              label={t('notifications.title')}
              onPress={() => router.push('/community/notifications')}
            />
            <UnreadBadge count={overview?.unreadNotificationCount} style={styles.badge} />
          </View>
          <IconButton
            icon="person-circle-outline"
            label={t('member.ownPosts')}
            onPress={() => router.push(`/community/members/${userId}`)}
          />
        </>
      }
      toolbar={
        <>
          <SegmentedControl
            label={t('common:tabs.community')}
            options={VIEW_NAMES.map((value) => ({ value, label: t(`views.${value}`) }))}
            value={viewName}
            onChange={(view) => router.setParams({ view })}
          />
          {overview?.isSuspended && (
            <Notice tone="warning" message={t('errors.account_suspended')} />
          )}
        </>
      }
    >
      <SelectedView />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: 0, right: 0 } });
