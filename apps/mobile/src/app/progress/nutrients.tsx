import type { ReactElement } from 'react';
import { MicronutrientScreen } from '../../components/diary/progress/MicronutrientScreen';

export default function MicronutrientRoute(): ReactElement {
  return <MicronutrientScreen />;
}
