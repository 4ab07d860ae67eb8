import { computePortionFactor } from '@tarelka/core/cooking/household/eaters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { sharePortionFactor } from '../../../stores/cooking/household/eaterActions';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** Asks before a changed target reaches the household as a new portion factor. */
export function PortionFactorNotice({ plan }: { plan: WeekPlan }): ReactElement | null {
  const { t } = useTranslation('household');
  const { formatNumber } = useFormatters();
  const eater = plan.eaters.find(({ isSelf }) => isSelf);
  const factor = computePortionFactor(plan.targets.kcal);
  if (eater?.appetite.kind !== 'target' || eater.appetite.factor === factor) return null;
  return (
    <Notice message={t('eater.factorChanged', { factor: formatNumber(factor, 1) })}>
      <Button
        variant="text"
        label={t('eater.share.confirm')}
        onPress={() => sharePortionFactor(eater.id, factor)}
      />
    </Notice>
  );
}
