import type { BadgeId } from '@tarelka/core/account/billing/badges';
import { REWARD_PRICES } from '@tarelka/core/account/billing/rewards';
import type { BadgeCollection } from '@tarelka/core/community/rewards/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePointsFormatter } from '../../../hooks/account/billing/usePointsFormatter';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useAccount } from '../../../stores/account/auth/accountStore';
import { redeemReward, showBadge } from '../../../stores/community/rewards/rewardStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';
import { OwnAvatar } from '../feed/members/OwnAvatar';
import { BadgeIcon } from './BadgeIcon';

interface BadgeSheetProps {
  badgeId: BadgeId;
  collection: BadgeCollection;
  onClose: () => void;
}

export function BadgeSheet({ badgeId, collection, onClose }: BadgeSheetProps): ReactElement {
  const { t } = useTranslation('rewards');
  const formatPoints = usePointsFormatter();
  const account = useAccount().data;
  const isOwned = collection.ownedBadgeIds.includes(badgeId);
  const isShown = collection.shownBadgeId === badgeId;
  const missingPoints = isOwned ? 0 : REWARD_PRICES[badgeId] - (account?.points ?? 0);
  const action = useAction(async () => {
    await (isOwned ? showBadge(isShown ? null : badgeId) : redeemReward(badgeId));
    onClose();
    if (!isShown) showToast({ message: t('badgeList.done') });
  });
  return (
    <Sheet title={t(`badges.${badgeId}.name`)} onClose={onClose}>
      <Column gap="md" align="center">
        <BadgeIcon badgeId={badgeId} size={112} />
        <AppText color="secondary" align="center">
          {t(`badges.${badgeId}.description`)}
        </AppText>
      </Column>
      <Card>
        <Row gap="md">
          <OwnAvatar />
          <Column isFlexible>
            <Row gap="xs">
              <AppText variant="subtitle" numberOfLines={1}>
                {account?.name || t('badgeList.you')}
              </AppText>
              <BadgeIcon badgeId={badgeId} />
            </Row>
            <AppText variant="small" color="secondary">
              {t('badgeList.preview')}
            </AppText>
          </Column>
        </Row>
      </Card>
      <Button
        variant={isShown ? 'secondary' : 'primary'}
        label={
          isOwned
            ? t(isShown ? 'badgeList.hide' : 'badgeList.show')
            : t('redeemFor', { points: formatPoints(REWARD_PRICES[badgeId]) })
        }
        isBusy={action.isPending}
        isDisabled={missingPoints > 0}
        onPress={action.run}
      />
      {missingPoints > 0 && (
        <AppText variant="small" color="secondary" align="center">
          {t('missing', { points: formatPoints(missingPoints) })}
        </AppText>
      )}
    </Sheet>
  );
}
