import { ACTIVITY_TYPES } from '@tarelka/core/health/workouts/activity';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityForm } from '../../components/health/workouts/ActivityForm';

export default function NewActivityRoute(): ReactElement {
  const { type, minutes } = useLocalSearchParams<{ type?: string; minutes?: string }>();
  return (
    <ActivityForm
      initialType={ACTIVITY_TYPES.find((value) => value === type)}
      initialMinutesText={minutes}
    />
  );
}
