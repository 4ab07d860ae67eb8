import type {
  IntakeAverages,
  IntakeMetric,
  IntakeSummary,
} from '@tarelka/core/diary/progress/intakeSummary';
import type { GapNutrient } from '@tarelka/core/diary/review/gaps';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVolumeUnit } from '../../../hooks/diary/entries/useVolumeUnit';
import { useRangeFormatter } from '../../../hooks/diary/progress/useRangeFormatter';
import { useNutrientFormatter } from '../../../hooks/diary/review/useNutrientFormatter';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { NUTRIENT_APPEARANCES } from '../review/nutrientAppearance';
import { BarChart } from './charts/BarChart';
import { FigureRow } from './FigureRow';

interface IntakeCardProps {
  title: string;
  /** Several metrics get a control that switches between them. */
  metrics: readonly IntakeMetric[];
  summary: IntakeSummary;
}

function getMetricNutrient(metric: IntakeMetric): GapNutrient {
  return metric === 'waterMl' ? 'water' : metric;
}

export function IntakeCard({ title, metrics, summary }: IntakeCardProps): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const formatAmount = useNutrientFormatter();
  const formatRange = useRangeFormatter();
  const { mlPerUnit } = useVolumeUnit();
  const [metric, setMetric] = useState(metrics[0] ?? 'kcal');
  const [pressedBucket, setPressedBucket] = useState<IntakeAverages>();
  const selectedIndex = summary.buckets.findIndex((bucket) => bucket === pressedBucket);
  const selection = summary.buckets[selectedIndex] ?? summary;
  const nutrient = getMetricNutrient(metric);
  const unitSize = metric === 'waterMl' ? mlPerUnit : 1;
  const amountFigure = {
    testID: `average-${metric}`,
    label: selection === summary ? t('intake.average') : formatRange(selection),
    value: formatAmount(nutrient, selection.averages[metric]),
  };
  return (
    <Card testID={`intake-${metrics[0]}`}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {metrics.length > 1 && (
        <SegmentedControl
          label={title}
          options={metrics.map((value) => ({
            value,
            label: t(`common:nutrients.${getMetricNutrient(value)}`),
          }))}
          value={metric}
          onChange={setMetric}
        />
      )}
      {summary.averages[metric] === null ? (
        <AppText variant="small" color="secondary">
          {t(metric === 'waterMl' ? 'intake.noWater' : 'intake.noFood')}
        </AppText>
      ) : (
        <>
          <FigureRow
            figures={[
              amountFigure,
              {
                label: t('intake.target'),
                value: formatAmount(nutrient, selection.targets[metric]),
              },
            ]}
          />
          <BarChart
            range={summary}
            color={NUTRIENT_APPEARANCES[nutrient].iconColor}
            bars={summary.buckets.map(({ averages, targets }) => ({
              value: (averages[metric] ?? 0) / unitSize,
              target: targets[metric] / unitSize,
            }))}
            selection={{
              label: t(`common:nutrients.${nutrient}`),
              valueText: `${amountFigure.label}: ${amountFigure.value}`,
              index: selectedIndex,
              onChange: (index) => setPressedBucket(summary.buckets[index]),
            }}
          />
        </>
      )}
    </Card>
  );
}
