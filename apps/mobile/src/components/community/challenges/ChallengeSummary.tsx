import type { Challenge, GoalType } from '@tarelka/core/community/challenges/challenge';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../../constants/theme';
import { useGoalFormatters } from '../../../hooks/community/challenges/useGoalFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AppText } from '../../ui/AppText';
import { Tag } from '../../ui/Chip';
import { IconTile, type IconName } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/Progress';

const GOAL_ICONS: Record<GoalType, { name: IconName; color: ColorName }> = {
  loggedDays: { name: 'calendar-outline', color: 'fiber' },
  water: { name: 'water-outline', color: 'water' },
  protein: { name: 'egg-outline', color: 'protein' },
  steps: { name: 'footsteps-outline', color: 'carbs' },
  workouts: { name: 'barbell-outline', color: 'fat' },
  activeMinutes: { name: 'stopwatch-outline', color: 'sugar' },
};

interface ChallengeSummaryProps {
  challenge: Pick<Challenge, 'title' | 'goalType' | 'goalValue' | 'progress'>;
  caption?: string;
  /** Shown between the title and the goal. */
  children?: ReactNode;
}

/** The rows of a card: the title, then the progress or, before joining, the goal. */
export function ChallengeSummary({
  challenge,
  caption,
  children,
}: ChallengeSummaryProps): ReactElement {
  const { t } = useTranslation('challenges');
  const { title, goalType, goalValue, progress } = challenge;
  const { language } = useFormatters();
  const { formatGoal, formatProgress } = useGoalFormatters(goalType);
  const icon = GOAL_ICONS[goalType];
  return (
    <>
      <Row gap="md">
        <IconTile {...icon} size={42} />
        <Column isFlexible>
          <AppText variant="subtitle">{title[language]}</AppText>
          <AppText variant="small" color="secondary">
            {caption ?? t('title')}
          </AppText>
        </Column>
      </Row>
      {children}
      {progress === null ? (
        <AppText variant="label">{t('goal', { amount: formatGoal(goalValue) })}</AppText>
      ) : (
        <Column gap="sm" testID="challenge-progress">
          <ProgressBar value={progress} max={goalValue} color={icon.color} />
          <Row justify="space-between" isWrapping>
            <AppText variant="label" isNumeric>
              {formatProgress(progress, goalValue)}
            </AppText>
            {progress >= goalValue && (
              <Tag icon="checkmark" color="success" label={t('completed')} />
            )}
          </Row>
        </Column>
      )}
    </>
  );
}
