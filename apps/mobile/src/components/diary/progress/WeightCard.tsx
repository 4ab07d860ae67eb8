import type { TrendPoint } from '@tarelka/core/diary/progress/weights';
import { getActiveWeightGoal } from '@tarelka/core/diary/targets/targets';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useWeightUnit } from '../../../hooks/diary/progress/useWeightUnit';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import type { PeriodSummary } from '../../../stores/diary/progress/progressStore';
import { useTargets } from '../../../stores/diary/targets/targetStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { WeightChart } from './charts/WeightChart';
import { FigureRow } from './FigureRow';

export function WeightCard({ summary }: { summary: PeriodSummary }): ReactElement {
  const { t } = useTranslation(['progress', 'targets']);
  const { formatDay } = useFormatters();
  const { formatWeight, formatWeightChange } = useWeightUnit();
  const today = useToday();
  const { weightTrend, weightChangeKg } = summary;
  const inputs = useTargets(summary.endDate).data?.inputs;
  const goalWeightKg = inputs ? getActiveWeightGoal(inputs)?.weightKg : undefined;
  const [pressedPoint, setPressedPoint] = useState<TrendPoint>();
  const selectedIndex = weightTrend.findIndex((candidate) => candidate === pressedPoint);
  const point = weightTrend[selectedIndex] ?? weightTrend.at(-1);
  return (
    <Card testID="weight-card">
      <Row style={styles.header}>
        <AppText role="heading" variant="title" isFlexible>
          {t('weight.title')}
        </AppText>
        <Button
          variant="text"
          label={t('weight.history')}
          onPress={() => router.push('/progress/weights')}
        />
      </Row>
      {point ? (
        <>
          <FigureRow
            figures={[
              {
                testID: 'weight-reading',
                label: formatDay(point.date, today),
                value: formatWeight(point.weightKg),
              },
              { label: t('weight.trend'), value: formatWeight(point.trendKg) },
              {
                testID: 'weight-change',
                label: t('weight.change'),
                value: weightChangeKg === null ? '—' : formatWeightChange(weightChangeKg),
              },
            ]}
          />
          <WeightChart
            range={summary}
            points={weightTrend}
            goalWeightKg={goalWeightKg}
            selection={{
              label: t('weight.title'),
              valueText: `${formatDay(point.date, today)}: ${formatWeight(point.weightKg)}`,
              index: selectedIndex,
              onChange: (index) => setPressedPoint(weightTrend[index]),
            }}
          />
          <AppText variant="caption" color="tertiary">
            {t('weight.legend')}
            {goalWeightKg !== undefined &&
              ` ${t('targets:goal.legend', { weight: formatWeight(goalWeightKg) })}`}
          </AppText>
        </>
      ) : (
        <AppText variant="small" color="secondary">
          {t('weight.emptyPeriod')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { marginVertical: -spacing.sm } });
