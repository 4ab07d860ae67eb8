import type { ReactElement } from 'react';
import { PantryScreen } from '../components/cooking/pantry/PantryScreen';

export default function PantryRoute(): ReactElement {
  return <PantryScreen />;
}
