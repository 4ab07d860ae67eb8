import { findFuelGuideline, type PlannedSession } from '@tarelka/core/health/coach/plannedSession';
import { estimateNetKcal } from '@tarelka/core/health/workouts/activity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVolumeUnit } from '../../../hooks/diary/entries/useVolumeUnit';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { ListGroup, ListRow } from '../../ui/List';

interface FuelCardProps {
  session: PlannedSession;
  weightKg: number;
}

export function FuelCard({ session, weightKg }: FuelCardProps): ReactElement {
  const { t } = useTranslation('coach');
  const { formatNumber, formatGrams, formatKcal } = useFormatters();
  const { formatVolume, mlPerUnit } = useVolumeUnit();
  const guideline = findFuelGuideline(session, weightKg);
  const kcal = formatKcal(estimateNetKcal(session.type, session.minutes, weightKg));
  return (
    <ListGroup testID="fuel-card">
      <ListRow
        icon="flame-outline"
        iconColor="fat"
        title={t('training.energy', { kcal })}
        subtitle={guideline ? undefined : t('training.noFuel')}
      />
      {guideline && (
        <ListRow
          icon="nutrition-outline"
          iconColor="carbs"
          title={`${formatNumber(guideline.dayCarbsG[0])}–${formatGrams(guideline.dayCarbsG[1])}`}
          subtitle={t('training.dayCarbsG')}
        />
      )}
      {guideline &&
        (['fluidBeforeMl', 'fluidDuringMl'] as const).map((key) => (
          <ListRow
            key={key}
            icon="water-outline"
            iconColor="water"
            title={`${formatNumber(guideline[key][0] / mlPerUnit)}–${formatVolume(guideline[key][1])}`}
            subtitle={t(`training.${key}`)}
          />
        ))}
    </ListGroup>
  );
}
