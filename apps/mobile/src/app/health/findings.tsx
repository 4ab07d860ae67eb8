import type { ReactElement } from 'react';
import { FindingsScreen } from '../../components/health/findings/FindingsScreen';

export default function FindingsRoute(): ReactElement {
  return <FindingsScreen />;
}
