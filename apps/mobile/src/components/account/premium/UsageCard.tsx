import {
  FREE_LIMITS,
  isLimitReached,
  LIMIT_NAMES,
  type LimitName,
  type LimitUsage,
} from '@tarelka/core/account/premium/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/Progress';

function UsageMeter({
  limit,
  usedCount,
}: {
  limit: LimitName;
  usedCount: number | undefined;
}): ReactElement {
  const { t } = useTranslation('premium');
  const isReached = isLimitReached(limit, usedCount ?? 0, false);
  return (
    <Column gap="xs" testID={`usage-${limit}`}>
      <Row>
        <AppText variant="label" isFlexible>
          {t(`limits.${limit}.name`)}
        </AppText>
        {isReached && <Icon name="lock-closed" size={14} color="premium" />}
        <AppText variant="label" color={isReached ? 'premium' : 'secondary'} isNumeric>
          {t('usage.count', { used: usedCount ?? '—', limit: FREE_LIMITS[limit] })}
        </AppText>
      </Row>
      <ProgressBar
        value={usedCount ?? 0}
        max={FREE_LIMITS[limit]}
        color={isReached ? 'premium' : 'accent'}
      />
      <AppText variant="caption" color="tertiary">
        {t(`limits.${limit}.reset`)}
      </AppText>
    </Column>
  );
}

export function UsageCard({ usage }: { usage: LimitUsage }): ReactElement {
  return (
    <Card>
      {LIMIT_NAMES.map((limit) => (
        <UsageMeter key={limit} limit={limit} usedCount={usage[limit]} />
      ))}
    </Card>
  );
}
