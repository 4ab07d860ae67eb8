import { getErrorCode } from '@tarelka/core/platform/api/errors';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstantDateFormatter } from '../../../hooks/account/premium/useInstantDateFormatter';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useAccount } from '../../../stores/account/auth/accountStore';
import { redeemGift, useGiftPreview } from '../../../stores/account/gifts/giftStore';
import { showErrorToast } from '../../../stores/platform/common/toastStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { BenefitCard } from '../premium/BenefitCard';
import { PremiumHero } from '../premium/PremiumHero';

const REFUSAL_CODES = [
  'gift_not_found',
  'gift_expired',
  'gift_redeemed',
  'gift_redeemed_by_user',
  'gift_refunded',
  'gift_sent_by_user',
] as const;

function findRefusal(error: unknown): (typeof REFUSAL_CODES)[number] | undefined {
  return REFUSAL_CODES.find((code) => code === getErrorCode(error));
}

export function ReceivedGiftScreen({ code }: { code: string }): ReactElement {
  const { t } = useTranslation(['gifts', 'premium', 'common']);
  const formatDate = useInstantDateFormatter();
  const premiumUntil = useAccount().data?.premiumUntil;
  const preview = useGiftPreview(code);
  const [isRedeemed, setIsRedeemed] = useState(false);
  const redemption = useAction(
    async () => {
      await redeemGift(code);
      setIsRedeemed(true);
    },
    (error) => (findRefusal(error) ? preview.refetch() : showErrorToast(error)),
  );
  const refusal = findRefusal(preview.error);
  const title = t('received.title');

  if (isRedeemed)
    return (
      <Screen
        title={title}
        footer={<Button label={t('common:actions.continue')} onPress={navigateBack} />}
      >
        <PremiumHero
          icon="star"
          title={t('received.done')}
          message={
            premiumUntil
              ? t('premium:status.until', { date: formatDate(premiumUntil) })
              : t('premium:activated')
          }
        />
        <BenefitCard />
      </Screen>
    );
  if (refusal)
    return (
      <Screen
        title={title}
        footer={
          <Button variant="secondary" label={t('common:actions.close')} onPress={navigateBack} />
        }
      >
        <EmptyState
          icon="gift-outline"
          title={t(`refusals.${refusal}`)}
          message={t(`errors.${refusal}`)}
        />
      </Screen>
    );
  const footer = preview.data && (
    <Button
      variant="premium"
      label={t('received.accept')}
      isBusy={redemption.isPending}
      onPress={redemption.run}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      <QueryView query={preview} skeletonHeights={[140, 180]}>
        {({ senderName, months }) => (
          <>
            <PremiumHero
              icon="gift"
              title={t('name', { count: months })}
              message={
                senderName ? t('received.sender', { name: senderName }) : t('received.anonymous')
              }
            />
            <BenefitCard />
            <AppText variant="small" color="secondary" align="center">
              {t('received.terms')}
            </AppText>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
