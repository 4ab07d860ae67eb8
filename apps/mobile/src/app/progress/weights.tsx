import type { ReactElement } from 'react';
import { WeightLogScreen } from '../../components/progress/WeightLogScreen';

export default function WeightLogRoute(): ReactElement {
  return <WeightLogScreen />;
}
