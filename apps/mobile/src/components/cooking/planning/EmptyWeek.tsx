import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

interface EmptyWeekProps {
  plan: WeekPlan;
  isArchived: boolean;
  onPlanManually: () => void;
}

export function EmptyWeek({
  plan: { isSetUp, settings, eaters },
  isArchived,
  onPlanManually,
}: EmptyWeekProps): ReactElement {
  const { t } = useTranslation('planning');
  if (isArchived)
    return (
      <EmptyState
        icon="archive-outline"
        title={t('empty.pastTitle')}
        message={t('empty.pastMessage')}
      />
    );
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('empty.title')}
      message={
        isSetUp
          ? t('empty.message', { count: Math.max(settings.people, eaters.length) })
          : t('empty.firstMessage')
      }
    >
      <Button variant="text" label={t('empty.planManually')} onPress={onPlanManually} />
    </EmptyState>
  );
}
