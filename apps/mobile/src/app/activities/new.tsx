import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityForm } from '../../components/health/workouts/ActivityForm';

export default function NewActivityRoute(): ReactElement {
  const { minutes } = useLocalSearchParams<{ minutes?: string }>();
  return <ActivityForm initialMinutesText={minutes} />;
}
