import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanRequestScreen } from '../components/health/coach/PlanRequestScreen';
import { QueryScreen } from '../components/ui/QueryView';
import { useCoachPlan } from '../hooks/health/coach/useCoachPlan';

export default function CoachRoute(): ReactElement {
  const { t } = useTranslation('coach');
  return (
    <QueryScreen title={t('request.title')} query={useCoachPlan()}>
      {(plan) => <PlanRequestScreen plan={plan} />}
    </QueryScreen>
  );
}
