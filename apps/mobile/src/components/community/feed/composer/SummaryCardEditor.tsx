import {
  createSummaryCard,
  SUMMARY_DAY_COUNTS,
  SUMMARY_METRICS,
  type SummaryMetric,
} from '@tarelka/core/community/feed/summaryCard';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSummaryValues } from '../../../../hooks/community/feed/useSummaryValues';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/Layout';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { CardPreview, type CardEditorProps } from './CardPreview';

export function SummaryCardEditor({
  source,
  onSourceChange,
  onCardChange,
}: CardEditorProps<'summary'>): ReactElement {
  const { t } = useTranslation('community');
  const { dayCount, metrics } = source;
  const query = useSummaryValues(dayCount);
  const values = query.data;
  const card = useMemo(
    () => values && createSummaryCard(dayCount, values, metrics),
    [dayCount, values, metrics],
  );

  function toggleMetric(metric: SummaryMetric): void {
    const others = metrics.filter((name) => name !== metric);
    onSourceChange({ ...source, metrics: metrics.includes(metric) ? others : [...others, metric] });
  }

  return (
    <>
      <CardPreview
        query={query}
        card={card}
        emptyMessage={t('composer.emptySummary')}
        onCardChange={onCardChange}
      />
      <SegmentedControl
        label={t('composer.period')}
        options={SUMMARY_DAY_COUNTS.map((value) => ({
          value,
          label: t('composer.dayCount', { count: value }),
        }))}
        value={dayCount}
        onChange={(value) => onSourceChange({ ...source, dayCount: value })}
      />
      <Row isWrapping>
        {SUMMARY_METRICS.filter((metric) => values?.[metric]).map((metric) => (
          <Chip
            key={metric}
            label={t(`cards.metrics.${metric}`)}
            isSelected={metrics.includes(metric)}
            onPress={() => toggleMetric(metric)}
          />
        ))}
      </Row>
    </>
  );
}
