import type { HealthDataType, SleepStage } from '@tarelka/core/health/metrics/samples';
import type { ColorName } from '../../../constants/theme';
import type { IconName } from '../../ui/Icon';

export interface Appearance {
  icon: IconName;
  color: ColorName;
}

export const SCORE_APPEARANCES = {
  sleep: { icon: 'moon-outline', color: 'fiber' },
  recovery: { icon: 'leaf-outline', color: 'carbs' },
  load: { icon: 'barbell-outline', color: 'fat' },
  fatigue: { icon: 'trending-up-outline', color: 'sugar' },
  energy: { icon: 'flame-outline', color: 'accent' },
} satisfies Record<string, Appearance>;
export type ScoreName = keyof typeof SCORE_APPEARANCES;

export const TYPE_APPEARANCES: Record<HealthDataType, Appearance> = {
  sleep: SCORE_APPEARANCES.sleep,
  steps: { icon: 'footsteps-outline', color: 'carbs' },
  restingHr: { icon: 'heart-outline', color: 'sugar' },
  hrv: { icon: 'pulse-outline', color: 'sugar' },
  activeKcal: { icon: 'flame-outline', color: 'fat' },
  respRate: { icon: 'cloud-outline', color: 'water' },
  spo2: { icon: 'water-outline', color: 'water' },
  temp: { icon: 'thermometer-outline', color: 'fat' },
  skinTemp: { icon: 'hand-left-outline', color: 'fat' },
  weight: { icon: 'scale-outline', color: 'accent' },
  bodyFat: { icon: 'pie-chart-outline', color: 'accent' },
  leanMass: { icon: 'body-outline', color: 'accent' },
  vo2max: { icon: 'speedometer-outline', color: 'carbs' },
  exercise: SCORE_APPEARANCES.load,
};

export const SLEEP_STAGE_COLORS: Record<SleepStage, ColorName> = {
  awake: 'fat',
  rem: 'sugar',
  light: 'water',
  deep: 'fiber',
  asleep: 'accent',
};
