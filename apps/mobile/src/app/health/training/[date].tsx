import { localDateSchema } from '@tarelka/core/platform/common/dates';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlannedSessionForm } from '../../../components/health/coach/PlannedSessionForm';
import { QueryScreen } from '../../../components/ui/QueryView';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { usePlannedSessions } from '../../../stores/health/coach/trainingStore';
import { useToday } from '../../../stores/platform/common/clockStore';

export default function PlannedSessionRoute(): ReactElement {
  const today = useToday();
  const date = localDateSchema.safeParse(useLocalSearchParams().date).data ?? today;
  const title = useFormatters().formatDay(date, today);
  return (
    <QueryScreen title={title} query={usePlannedSessions(date, date)}>
      {([session]) => <PlannedSessionForm title={title} date={date} storedSession={session} />}
    </QueryScreen>
  );
}
