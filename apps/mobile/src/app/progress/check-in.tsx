import type { ReactElement } from 'react';
import { CheckInScreen } from '../../components/progress/checkIn/CheckInScreen';

export default function CheckInRoute(): ReactElement {
  return <CheckInScreen />;
}
