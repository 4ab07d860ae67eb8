import type { ReactElement } from 'react';
import { HouseholdScreen } from '../components/cooking/household/HouseholdScreen';

export default function HouseholdRoute(): ReactElement {
  return <HouseholdScreen />;
}
