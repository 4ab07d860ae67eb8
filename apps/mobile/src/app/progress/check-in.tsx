import type { ReactElement } from 'react';
import { CheckInScreen } from '../../components/diary/progress/checkIn/CheckInScreen';

export default function CheckInRoute(): ReactElement {
  return <CheckInScreen />;
}
