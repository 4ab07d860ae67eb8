import {
  computeGoalProgress,
  type GoalProgress,
  type Milestone,
} from '@tarelka/core/diary/targets/goalPlan';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWeightUnit } from '../../../hooks/diary/progress/useWeightUnit';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useUnitSystem } from '../../../stores/account/profile/profileStore';
import { switchToMaintenance, useGoalContext } from '../../../stores/diary/targets/goalStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon, IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { ListGroup, ListRow } from '../../ui/List';
import { ProgressBar } from '../../ui/Progress';

function MilestoneRow({ weightKg, isReached, expectedDate }: Milestone): ReactElement {
  const { t } = useTranslation('targets');
  const { formatDate } = useFormatters();
  const { formatWeight } = useWeightUnit();
  const dateText = expectedDate ? formatDate(expectedDate) : '—';
  return (
    <Row accessible testID="milestone">
      <Icon
        name={isReached ? 'checkmark-circle' : 'ellipse-outline'}
        size={20}
        color={isReached ? 'success' : 'tertiary'}
      />
      <AppText isNumeric isFlexible>
        {formatWeight(weightKg)}
      </AppText>
      <AppText variant="small" color="secondary" isNumeric>
        {isReached ? t('goal.milestoneReached') : dateText}
      </AppText>
    </Row>
  );
}

function GoalSummary({ progress }: { progress: GoalProgress }): ReactElement {
  const { t } = useTranslation('targets');
  const { formatDate } = useFormatters();
  const { formatWeight, kgPerUnit } = useWeightUnit();
  const { weightKg, currentWeightKg, isReached, expectedDate, milestones } = progress;
  const remainingKg =
    Math.abs(roundTo(weightKg / kgPerUnit, 1) - roundTo(currentWeightKg / kgPerUnit, 1)) *
    kgPerUnit;
  const nextMilestone = milestones.slice(0, -1).find((milestone) => !milestone.isReached);
  const forecast = expectedDate
    ? t('goal.expected', { date: formatDate(expectedDate) })
    : t('goal.unreachable');
  return (
    <>
      <Row gap="md">
        <IconTile name={isReached ? 'checkmark-circle-outline' : 'flag-outline'} />
        <Column isFlexible>
          <AppText variant="subtitle" isNumeric>
            {t(isReached ? 'goal.reached' : 'goal.remaining', {
              weight: formatWeight(weightKg),
              remaining: formatWeight(remainingKg),
            })}
          </AppText>
          <AppText variant="small" color="secondary">
            {isReached ? t('goal.maintenanceOffer') : forecast}
          </AppText>
        </Column>
      </Row>
      <ProgressBar value={progress.completedFraction} max={1} />
      <Row justify="space-between" isWrapping>
        <AppText variant="caption" color="secondary" isNumeric>
          {t('goal.current', { weight: formatWeight(currentWeightKg) })}
        </AppText>
        {nextMilestone && (
          <AppText variant="caption" color="secondary" isNumeric>
            {t('goal.nextMilestone', { weight: formatWeight(nextMilestone.weightKg) })}
          </AppText>
        )}
      </Row>
    </>
  );
}

/**
 * Progress towards the goal weight. Without a goal weight it renders nothing, or with `isDetailed`
 * a link to set one. `isDetailed` also lists the milestones.
 */
export function GoalCard({ isDetailed = false }: { isDetailed?: boolean }): ReactElement | null {
  const { t } = useTranslation(['targets', 'settings']);
  const [today, unitSystem] = [useToday(), useUnitSystem()];
  const context = useGoalContext(today).data;
  const progress = useMemo(
    () =>
      context &&
      computeGoalProgress(
        { ...context.inputs, weightKg: context.currentWeightKg },
        today,
        unitSystem,
        context.fixedKcal,
      ),
    [context, today, unitSystem],
  );
  const openEditor = (): void => router.push('/settings/goal');

  if (!context || (!progress && !isDetailed)) return null;
  if (!progress)
    return (
      <ListGroup>
        <ListRow
          icon="flag-outline"
          title={t('goal.set')}
          subtitle={t('goal.setHint')}
          onPress={openEditor}
        />
      </ListGroup>
    );
  const hasControls = isDetailed || progress.isReached;
  return (
    <Card testID="goal-card" onPress={hasControls ? undefined : () => router.push('/progress')}>
      <GoalSummary progress={progress} />
      {isDetailed &&
        progress.milestones.map((milestone) => (
          <MilestoneRow key={milestone.weightKg} {...milestone} />
        ))}
      {progress.isReached && (
        <Button
          label={t('goal.maintain')}
          onPress={() => switchToMaintenance(progress.currentWeightKg)}
        />
      )}
      {hasControls && (
        <Button variant="secondary" label={t('settings:targets.changeGoal')} onPress={openEditor} />
      )}
    </Card>
  );
}
