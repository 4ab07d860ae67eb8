import { REWARD_PRICES } from '@tarelka/core/account/billing/rewards';
import { FREE_LIMITS } from '@tarelka/core/account/premium/limits';
import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckout } from '../../../hooks/account/billing/useCheckout';
import { useRestoreAction } from '../../../hooks/account/billing/useRestoreAction';
import { usePaywallExit } from '../../../hooks/account/premium/usePaywallExit';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useAccount } from '../../../stores/account/auth/accountStore';
import { usePaywallStore } from '../../../stores/account/premium/paywallStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { BenefitCard } from './BenefitCard';
import { OfferPicker } from './OfferPicker';
import { PremiumHero } from './PremiumHero';

interface PaywallScreenProps {
  /** Offers a month of Premium for points. */
  PointsOffer: ComponentType<{ points: number }>;
}

export function PaywallScreen({ PointsOffer }: PaywallScreenProps): ReactElement {
  const { t } = useTranslation('premium');
  const limit = usePaywallStore((state) => state.request?.limit);
  const points = useAccount().data?.points ?? 0;
  const checkout = useCheckout('subscription');
  const restoration = useRestoreAction();
  usePaywallExit();

  const { selectedOffer, purchase, notice } = checkout;
  const footer = (
    <>
      {notice && <Notice {...notice} />}
      {selectedOffer && (
        <Button
          variant="premium"
          label={t('paywall.subscribe', {
            price: selectedOffer.displayPrice,
            period: t(selectedOffer.plan === 'yearly' ? 'checkout.perYear' : 'checkout.perMonth'),
          })}
          isBusy={purchase.isPending}
          onPress={purchase.run}
        />
      )}
      <Button
        variant={selectedOffer ? 'text' : 'secondary'}
        label={t(limit === 'aiCallsPerDay' ? 'enterManually' : 'notNow')}
        onPress={navigateBack}
      />
    </>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <PremiumHero
        testID="paywall"
        icon="star"
        title={t(limit ? 'paywall.limitHeadline' : 'paywall.headline')}
        message={
          limit ? t(`limits.${limit}.reached`, { limit: FREE_LIMITS[limit] }) : t('paywall.message')
        }
      />
      <BenefitCard />
      <OfferPicker checkout={checkout} />
      {selectedOffer && (
        <AppText variant="caption" color="tertiary" align="center">
          {t('paywall.terms')}
        </AppText>
      )}
      {(points >= REWARD_PRICES.premiumMonth || checkout.offers.data?.length === 0) && (
        <PointsOffer points={points} />
      )}
      {selectedOffer && (
        <Row justify="center" isWrapping>
          <Button
            variant="text"
            label={t('restore.title')}
            isBusy={restoration.isPending}
            onPress={restoration.run}
          />
          <Button variant="text" label={t('paywall.legal')} onPress={() => router.push('/about')} />
        </Row>
      )}
    </Screen>
  );
}
