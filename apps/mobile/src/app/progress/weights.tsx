import type { ReactElement } from 'react';
import { WeightLogScreen } from '../../components/diary/progress/WeightLogScreen';

export default function WeightLogRoute(): ReactElement {
  return <WeightLogScreen />;
}
