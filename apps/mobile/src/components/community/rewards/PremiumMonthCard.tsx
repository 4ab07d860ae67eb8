import { REWARD_PRICES } from '@tarelka/core/account/billing/rewards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePointsFormatter } from '../../../hooks/account/billing/usePointsFormatter';
import { useAction } from '../../../hooks/platform/common/useAction';
import { redeemReward } from '../../../stores/community/rewards/rewardStore';
import { requestConfirmation } from '../../../stores/platform/common/dialogStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/Progress';

const PRICE = REWARD_PRICES.premiumMonth;

export function PremiumMonthCard({ points }: { points: number }): ReactElement {
  const { t } = useTranslation('rewards');
  const formatPoints = usePointsFormatter();
  const redemption = useAction(async () => {
    await redeemReward('premiumMonth');
    showToast({ message: t('premiumMonth.done') });
  });

  async function confirmRedemption(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('premiumMonth.question'),
      message: t('premiumMonth.confirmation', { points: formatPoints(PRICE) }),
      confirmLabel: t('premiumMonth.confirm'),
    });
    if (isConfirmed) redemption.run();
  }

  return (
    <Card>
      <Row gap="md">
        <IconTile name="star" size={48} color="premium" />
        <Column isFlexible>
          <AppText variant="title">{t('premiumMonth.title')}</AppText>
          <AppText variant="small" color="secondary">
            {points < PRICE ? formatPoints(PRICE) : t('premiumMonth.message')}
          </AppText>
        </Column>
      </Row>
      {points < PRICE ? (
        <Column gap="sm">
          <ProgressBar value={Math.max(0, points)} max={PRICE} color="premium" />
          <AppText variant="small" color="secondary">
            {t('missing', { points: formatPoints(PRICE - points) })}
          </AppText>
        </Column>
      ) : (
        <Button
          variant="premium"
          label={t('redeemFor', { points: formatPoints(PRICE) })}
          isBusy={redemption.isPending}
          onPress={confirmRedemption}
        />
      )}
    </Card>
  );
}
