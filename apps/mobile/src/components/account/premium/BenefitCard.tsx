import { FREE_LIMITS, LIMIT_NAMES, type LimitName } from '@tarelka/core/account/premium/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconTile, type IconName } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';

const ICON_BY_LIMIT: Record<LimitName, IconName> = {
  aiCallsPerDay: 'sparkles-outline',
  planGenerationsPerWeek: 'calendar-outline',
  savedRecipes: 'book-outline',
};

export function BenefitCard(): ReactElement {
  const { t } = useTranslation('premium');
  return (
    <Card>
      {LIMIT_NAMES.map((limit) => (
        <Row key={limit} gap="md">
          <IconTile name={ICON_BY_LIMIT[limit]} color="premium" />
          <Column isFlexible>
            <AppText variant="label">{t(`limits.${limit}.benefit`)}</AppText>
            <AppText variant="small" color="secondary">
              {t(`limits.${limit}.free`, { limit: FREE_LIMITS[limit] })}
            </AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
