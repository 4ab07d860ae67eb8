import type { ReactElement } from 'react';
import { ProfileScreen } from '../../components/shell/settings/ProfileScreen';

export default function GoalRoute(): ReactElement {
  return <ProfileScreen isGoalOnly />;
}
