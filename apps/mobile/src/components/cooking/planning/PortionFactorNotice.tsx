import { createTargetAppetite } from '@tarelka/core/cooking/household/eaters';
import isDeepEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFactorFormatter } from '../../../hooks/cooking/household/useFactorFormatter';
import { sharePortionFactor } from '../../../stores/cooking/household/eaterActions';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** Asks before a changed target reaches the household as a new portion factor. */
export function PortionFactorNotice({ plan }: { plan: WeekPlan }): ReactElement | null {
  const { t } = useTranslation('household');
  const formatFactor = useFactorFormatter();
  const eater = plan.eaters.find(({ isSelf }) => isSelf);
  const appetite = createTargetAppetite(plan.targets);
  if (eater?.appetite.kind !== 'target' || isDeepEqual(eater.appetite, appetite)) return null;
  return (
    <Notice message={t('eater.factorChanged', { factor: formatFactor(appetite) })}>
      <Button
        variant="text"
        label={t('eater.share.confirm')}
        onPress={() => sharePortionFactor(eater.id, appetite)}
      />
    </Notice>
  );
}
