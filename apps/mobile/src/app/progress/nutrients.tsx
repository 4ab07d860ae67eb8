import type { ReactElement } from 'react';
import { MicronutrientScreen } from '../../components/progress/MicronutrientScreen';

export default function MicronutrientRoute(): ReactElement {
  return <MicronutrientScreen />;
}
