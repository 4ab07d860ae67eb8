import { FREE_LIMITS, type LimitName } from '@tarelka/core/premium/limits';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../hooks/navigation';
import { usePaywallStore } from '../../stores/premium/paywallStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconTile, type IconName } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { ListGroup, ListRow } from '../ui/List';
import { Screen } from '../ui/Screen';

const BENEFITS: readonly { limit: LimitName; icon: IconName }[] = [
  { limit: 'aiCallsPerDay', icon: 'sparkles-outline' },
  { limit: 'planGenerationsPerWeek', icon: 'calendar-outline' },
  { limit: 'savedRecipes', icon: 'book-outline' },
];

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation('premium');
  const reachedLimit = usePaywallStore((state) => state.request?.limit);
  useEffect(() => () => usePaywallStore.getState().request?.close(false), []);
  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          variant="secondary"
          label={t(reachedLimit === 'aiCallsPerDay' ? 'enterManually' : 'notNow')}
          onPress={navigateBack}
        />
      }
    >
      <Column testID="paywall" gap="md" align="center">
        <IconTile name="star" size={72} color="premium" />
        <AppText variant="bodyLarge" align="center">
          {reachedLimit
            ? t(`limits.${reachedLimit}.reached`, { limit: FREE_LIMITS[reachedLimit] })
            : t('headline')}
        </AppText>
      </Column>
      <ListGroup>
        {BENEFITS.map(({ limit, icon }) => (
          <ListRow
            key={limit}
            icon={icon}
            iconColor="premium"
            title={t(`limits.${limit}.benefit`)}
            subtitle={t(`limits.${limit}.free`, { limit: FREE_LIMITS[limit] })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
