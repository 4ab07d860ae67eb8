import { ACTIVITY_NAMES, type BodyProfile } from '@tarelka/core/account/profile/profile';
import { computeEnergyBreakdown, MIN_TARGET_KCAL } from '@tarelka/core/diary/targets/targets';
import { getYear } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useToday } from '../../../stores/platform/common/clockStore';
import { ListGroup, ListRow } from '../../ui/List';

/** Shows each step from resting energy to the calorie target. */
export function EnergyBreakdownList({ profile }: { profile: BodyProfile }): ReactElement {
  const { t } = useTranslation('onboarding');
  const { formatKcal, formatNumber } = useFormatters();
  const { bmr, tdee, adjustmentKcal, isFloorApplied, kcal } = computeEnergyBreakdown(
    profile,
    getYear(useToday()),
  );
  const formatChange = (change: number): string =>
    (change < 0 ? '−' : '+') + formatKcal(Math.abs(change));
  return (
    <ListGroup testID="energy-breakdown">
      <ListRow
        title={t('summary.resting')}
        subtitle={t('summary.restingBasis')}
        value={formatKcal(bmr)}
      />
      <ListRow
        title={t(`activity.${ACTIVITY_NAMES[profile.activity]}.label`)}
        subtitle={t('summary.activityBasis', { factor: formatNumber(profile.activity, 3) })}
        value={formatChange(Math.round(tdee) - Math.round(bmr))}
      />
      {adjustmentKcal !== 0 && (
        <ListRow title={t(`goal.${profile.goal}.label`)} value={formatChange(adjustmentKcal)} />
      )}
      <ListRow
        title={t('summary.result')}
        subtitle={
          isFloorApplied ? t('summary.floor', { kcal: formatKcal(MIN_TARGET_KCAL) }) : undefined
        }
        value={formatKcal(kcal)}
      />
    </ListGroup>
  );
}
