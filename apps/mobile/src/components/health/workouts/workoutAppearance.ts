import type { ActivityType } from '@tarelka/core/health/workouts/activity';
import type { SetType } from '@tarelka/core/health/workouts/loggedExercise';
import type { WorkoutCategory } from '@tarelka/core/health/workouts/workout';
import type { ColorName } from '../../../constants/theme';
import type { IconName } from '../../ui/Icon';

export const CATEGORY_COLORS: Record<WorkoutCategory, ColorName> = {
  strength: 'accent',
  cardio: 'fat',
  mobility: 'carbs',
  recovery: 'fiber',
};

export const ACTIVITY_ICONS: Record<ActivityType, IconName> = {
  walking: 'walk-outline',
  briskWalking: 'footsteps-outline',
  jogging: 'stopwatch-outline',
  running: 'speedometer-outline',
  cycling: 'bicycle-outline',
  swimming: 'water-outline',
  strength: 'barbell-outline',
  cardio: 'fitness-outline',
  yoga: 'flower-outline',
  stretching: 'body-outline',
  other: 'tennisball-outline',
};

export const SET_TYPE_COLORS: Record<SetType, ColorName> = {
  normal: 'text',
  warmup: 'fat',
  drop: 'fiber',
  failure: 'sugar',
};

export const SET_TYPE_ICONS: Record<SetType, IconName> = {
  normal: 'barbell-outline',
  warmup: 'flame-outline',
  drop: 'trending-down-outline',
  failure: 'battery-dead-outline',
};
