import type { ReactElement } from 'react';
import { TrainingWeekScreen } from '../../../components/health/coach/TrainingWeekScreen';

export default function TrainingWeekRoute(): ReactElement {
  return <TrainingWeekScreen />;
}
