import type { CommunityNotification } from '@tarelka/core/community/feed/memberEndpoints';
import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunityFormatters } from '../../../../hooks/community/feed/useCommunityFormatters';
import {
  markNotificationsRead,
  useNotifications,
} from '../../../../stores/community/feed/memberStore';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { Tag } from '../../../ui/Chip';
import { EmptyState } from '../../../ui/EmptyState';
import { IconTile } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { Screen } from '../../../ui/Screen';
import { MemberAvatar } from '../shared/MemberLink';
import { PagedList } from '../shared/PagedList';

function NotificationCard({ notification }: { notification: CommunityNotification }): ReactElement {
  const { t } = useTranslation('community');
  const { formatName, formatTimestamp } = useCommunityFormatters();
  const { kind, actor, postId, groupId, excerpt, isUnread } = notification;
  return (
    <Card
      testID="notification"
      onPress={() =>
        router.push(groupId ? `/community/groups/${groupId}` : `/community/posts/${postId}`)
      }
    >
      <Row gap="md" align="flex-start">
        {kind === 'prize' ? (
          <IconTile name="trophy" color="premium" />
        ) : (
          <MemberAvatar member={actor} />
        )}
        <Column gap="xs" isFlexible>
          <AppText variant="label">
            {t(`notifications.kinds.${kind}`, { name: formatName(actor) })}
          </AppText>
          {excerpt ? (
            <AppText variant="small" color="secondary" numberOfLines={2}>
              {excerpt}
            </AppText>
          ) : null}
          <Row isWrapping>
            <AppText variant="caption" color="tertiary">
              {formatTimestamp(notification)}
            </AppText>
            {isUnread && <Tag color="accent" label={t('notifications.new')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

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
