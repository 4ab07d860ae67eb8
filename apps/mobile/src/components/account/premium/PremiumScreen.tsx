import type { PlanStatus } from '@tarelka/core/account/billing/endpoints';
import type { StoreName } from '@tarelka/core/account/billing/plans';
import { REWARD_PRICES } from '@tarelka/core/account/billing/rewards';
import type { LimitUsage } from '@tarelka/core/account/premium/limits';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { usePointsFormatter } from '../../../hooks/account/billing/usePointsFormatter';
import { useRestoreAction } from '../../../hooks/account/billing/useRestoreAction';
import { useInstantDateFormatter } from '../../../hooks/account/premium/useInstantDateFormatter';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { refreshAccount, useAccount } from '../../../stores/account/auth/accountStore';
import { getBillingService, usePlanStatus } from '../../../stores/account/billing/billingStore';
import { useIsPremium } from '../../../stores/account/premium/paywallStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { ErrorState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { ListGroup, ListRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { BenefitCard } from './BenefitCard';
import { UsageCard } from './UsageCard';

const MANAGEMENT_URLS: Record<StoreName, string> = {
  google: 'https://play.google.com/store/account/subscriptions',
  apple: 'https://apps.apple.com/account/subscriptions',
};

/** App Review does not allow an iPhone app to name or link to another store. */
function isStoreHidden(store: StoreName): boolean {
  return Platform.OS === 'ios' && store !== 'apple';
}

function PlanCard({
  subscription,
}: {
  subscription: PlanStatus['subscription'] | undefined;
}): ReactElement {
  const { t } = useTranslation('premium');
  const formatDate = useInstantDateFormatter();
  const { colors } = useTheme();
  const premiumUntil = useAccount().data?.premiumUntil;
  const isPremium = useIsPremium();
  return (
    <Card testID="current-plan" style={isPremium && { borderColor: colors.premium }}>
      <Row gap="md">
        <IconTile
          name={isPremium ? 'star' : 'star-outline'}
          size={48}
          color={isPremium ? 'premium' : 'secondary'}
        />
        <Column isFlexible>
          <AppText variant="title">{t(isPremium ? 'status.premium' : 'status.free')}</AppText>
          <AppText variant="small" color="secondary">
            {isPremium && premiumUntil
              ? t('status.until', { date: formatDate(premiumUntil) })
              : t('status.freeMessage')}
          </AppText>
        </Column>
      </Row>
      {isPremium && subscription && (
        <AppText variant="small" color="secondary">
          {t(subscription.isRenewing ? 'status.renewing' : 'status.ending', {
            plan: t(`plans.${subscription.plan}`),
            store: t(`stores.${isStoreHidden(subscription.store) ? 'other' : subscription.store}`),
            date: formatDate(subscription.expiresAt),
          })}
        </AppText>
      )}
    </Card>
  );
}

export function PremiumScreen({ usage }: { usage: LimitUsage }): ReactElement {
  const { t } = useTranslation('premium');
  const formatPoints = usePointsFormatter();
  const isPremium = useIsPremium();
  const planStatus = usePlanStatus();
  const subscription = planStatus.data?.subscription;
  const restoration = useRestoreAction();
  const account = useAccount();
  const error = account.error ?? planStatus.error;
  if (!account.data)
    return (
      <Screen title={t('title')}>
        {error ? (
          <ErrorState
            error={error}
            onRetry={() => Promise.all([planStatus.refetch(), refreshAccount()])}
          />
        ) : (
          <Skeleton heights={[80, 220]} />
        )}
      </Screen>
    );
  const deviceStore = getBillingService().store;
  const managedStore = subscription?.store ?? deviceStore;
  const footer = (!isPremium || subscription === null) && (
    <Button
      variant="premium"
      label={t(isPremium ? 'extend' : 'upgrade')}
      onPress={() => router.push('/paywall')}
    />
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <PlanCard subscription={subscription} />
      <Section title={t(isPremium ? 'usage.premiumTitle' : 'usage.title')}>
        {isPremium ? <BenefitCard /> : <UsageCard usage={usage} />}
      </Section>
      <ListGroup>
        <ListRow
          icon="gift-outline"
          iconColor="premium"
          title={t('links.gifts')}
          subtitle={t('links.giftsMessage')}
          onPress={() => router.push('/gifts')}
        />
        <ListRow
          icon="trophy-outline"
          iconColor="premium"
          title={t('links.rewards')}
          subtitle={t('links.rewardsMessage', { points: formatPoints(REWARD_PRICES.premiumMonth) })}
          onPress={() => router.push('/rewards')}
        />
        {managedStore && !isStoreHidden(managedStore) && (
          <ListRow
            icon="card-outline"
            title={t('links.manage')}
            subtitle={t(`stores.${managedStore}`)}
            onPress={() => openURL(MANAGEMENT_URLS[managedStore])}
          />
        )}
        {deviceStore && (
          <ListRow
            icon="refresh-outline"
            title={t('restore.title')}
            subtitle={t(restoration.isPending ? 'restore.running' : 'restore.message')}
            trailing={null}
            onPress={restoration.run}
          />
        )}
      </ListGroup>
    </Screen>
  );
}
