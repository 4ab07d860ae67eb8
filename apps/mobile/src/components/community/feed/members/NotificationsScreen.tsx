import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  markNotificationsRead,
  useNotifications,
} from '../../../../stores/community/feed/memberStore';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { PagedList } from '../shared/PagedList';
import { NotificationCard } from './NotificationCard';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('community');
  const query = useNotifications();
  const isFocused = useIsFocused();
  const latestUnreadId = query.data?.find(({ isUnread }) => isUnread)?.id;
  useEffect(() => {
    if (isFocused && latestUnreadId) markNotificationsRead(latestUnreadId);
  }, [isFocused, latestUnreadId]);
  return (
    <Screen title={t('notifications.title')} isScrollable={false}>
      <PagedList
        query={query}
        itemHeight={96}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            {...t('notifications.empty', { returnObjects: true })}
          />
        }
      >
        {(notification) => <NotificationCard notification={notification} />}
      </PagedList>
    </Screen>
  );
}
