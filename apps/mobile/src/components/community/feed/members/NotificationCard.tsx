import type { CommunityNotification } from '@tarelka/core/community/feed/memberEndpoints';
import { POINTS_BY_REASON } from '@tarelka/core/community/points/rules';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunityFormatters } from '../../../../hooks/community/feed/useCommunityFormatters';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { Tag } from '../../../ui/Chip';
import { IconTile } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { MemberAvatar } from '../shared/MemberLink';

/** The other kinds show the avatar of their actor. */
const KIND_ICONS: Partial<Record<CommunityNotification['kind'], ComponentProps<typeof IconTile>>> =
  {
    prize: { name: 'trophy', color: 'premium' },
    challenge: { name: 'ribbon-outline', color: 'success' },
    hidden: { name: 'eye-off-outline', color: 'warning' },
    removed: { name: 'trash-outline', color: 'warning' },
    restored: { name: 'shield-checkmark-outline', color: 'success' },
    suspended: { name: 'ban', color: 'warning' },
    reinstated: { name: 'shield-checkmark-outline', color: 'success' },
  };

/** A notice opens its post or group while that is accessible, and otherwise the terms behind its reason. */
function getTargetPath({
  kind,
  postId,
  groupId,
  challenge,
  notice,
}: CommunityNotification): string | null {
  if (challenge) return `/community/challenges/${challenge.id}`;
  if (!notice) return groupId ? `/community/groups/${groupId}` : `/community/posts/${postId}`;
  const { targetType, targetId, reason } = notice;
  if (kind !== 'removed' && (targetType === 'post' || targetType === 'group'))
    return `/community/${targetType}s/${targetId}`;
  return reason && '/legal/terms';
}

export function NotificationCard({
  notification,
}: {
  notification: CommunityNotification;
}): ReactElement {
  const { t } = useTranslation(['community', 'challenges']);
  const { language } = useFormatters();
  const { formatName, formatTimestamp } = useCommunityFormatters();
  const { kind, actor, challenge, notice, isUnread } = notification;
  const excerpt = challenge?.title[language] ?? notification.excerpt;
  const icon = KIND_ICONS[kind];
  const path = getTargetPath(notification);
  const reward = t('challenges:reward', { count: POINTS_BY_REASON.challenge });
  return (
    <Card testID="notification" onPress={path ? () => router.push(path) : undefined}>
      <Row gap="md" align="flex-start">
        {icon ? <IconTile {...icon} /> : <MemberAvatar member={actor} />}
        <Column gap="xs" isFlexible>
          <AppText variant="label">
            {t(`notifications.kinds.${kind}`, {
              context: notice?.targetType,
              name: formatName(actor),
              reward,
            })}
          </AppText>
          {notice?.reason && (
            <AppText variant="small">
              {t('notifications.reason', { reason: t(`report.reasons.${notice.reason}`) })}
            </AppText>
          )}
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
