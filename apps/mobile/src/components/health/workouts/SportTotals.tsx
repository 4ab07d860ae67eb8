import { sumEffortsBySport } from '@tarelka/core/health/workouts/endurance';
import type { TrainingSession } from '@tarelka/core/health/workouts/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrainingFormatters } from '../../../hooks/health/workouts/useTrainingFormatters';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/Layout';

/** Distance and pace per sport, and the logged sets. Renders nothing without either. */
export function SportTotals({
  sessions,
}: {
  sessions: readonly TrainingSession[];
}): ReactElement | null {
  const { t } = useTranslation('workouts');
  const { formatEffort, formatSetTotals } = useTrainingFormatters();
  const exercises = sessions.flatMap((session) => session.exercises ?? []);
  const totals = [
    ...sumEffortsBySport(sessions).map((effort) => ({
      type: effort.sport,
      text: formatEffort(effort),
    })),
    ...(exercises.length > 0
      ? [{ type: 'strength' as const, text: formatSetTotals(exercises) }]
      : []),
  ];
  if (totals.length === 0) return null;
  return (
    <Column gap="xs">
      {totals.map(({ type, text }) => (
        <Row key={type} justify="space-between" isWrapping>
          <AppText variant="small" color="secondary">
            {t(`types.${type}`)}
          </AppText>
          <AppText variant="smallStrong" isNumeric>
            {text}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}
