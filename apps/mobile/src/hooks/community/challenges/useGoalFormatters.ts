import type { GoalType } from '@tarelka/core/community/challenges/challenge';
import { useTranslation } from 'react-i18next';
import { useVolumeUnit } from '../../diary/entries/useVolumeUnit';
import { useFormatters } from '../../platform/common/useFormatters';

interface GoalFormatters {
  /** For example "45,000 steps". */
  formatGoal: (value: number) => string;
  /** For example "12,000 / 45,000 steps". */
  formatProgress: (progress: number, goalValue: number) => string;
}

export function useGoalFormatters(goalType: GoalType): GoalFormatters {
  const { t } = useTranslation('challenges');
  const { formatNumber } = useFormatters();
  const { formatVolume, mlPerUnit } = useVolumeUnit();
  const formatGoal = (count: number): string =>
    goalType === 'water'
      ? formatVolume(count)
      : t(`amounts.${goalType}`, { count, value: formatNumber(count) });
  return {
    formatGoal,
    formatProgress: (progress, goalValue) =>
      `${formatNumber(progress / (goalType === 'water' ? mlPerUnit : 1), 1)} / ${formatGoal(goalValue)}`,
  };
}
