import { convertWeightFromKg, WEIGHT_UNITS } from '@tarelka/core/account/profile/bodyUnits';
import {
  SUMMARY_METRICS,
  type SummaryCard,
  type SummaryMetric,
} from '@tarelka/core/community/feed/summaryCard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useVolumeUnit } from '../../../../hooks/diary/entries/useVolumeUnit';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { useUnitSystem } from '../../../../stores/account/profile/profileStore';
import { AppText } from '../../../ui/AppText';
import { IconTile } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { InsetCard } from './InsetCard';

export function SummaryCardView({
  card: { dayCount, values },
}: {
  card: SummaryCard;
}): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { formatNumber, formatKcal, formatGrams } = useFormatters();
  const { formatVolume } = useVolumeUnit();
  const unitSystem = useUnitSystem();
  const formatters: Record<SummaryMetric, (value: number) => string> = {
    loggedDays: (value) => `${formatNumber(value)} / ${dayCount}`,
    streakDays: formatNumber,
    averageKcal: formatKcal,
    averageProtein: (value) => formatGrams(Math.round(value)),
    averageWaterMl: formatVolume,
    activeMinutes: (value) => `${formatNumber(value)}\u00a0${t('common:units.min')}`,
    weightChangeKg(value) {
      const magnitude = formatNumber(convertWeightFromKg(Math.abs(value), unitSystem), 1);
      return `${value < 0 ? '−' : '+'}${magnitude}\u00a0${t(`common:units.${WEIGHT_UNITS[unitSystem]}`)}`;
    },
  };
  return (
    <InsetCard testID="summary-card">
      <Row gap="md">
        <IconTile name="stats-chart-outline" color="success" />
        <AppText variant="subtitle" isFlexible>
          {t('cards.period', { count: dayCount })}
        </AppText>
      </Row>
      <Row gap="md" align="flex-start" isWrapping>
        {SUMMARY_METRICS.map(
          (metric) =>
            values[metric] !== undefined && (
              <Column key={metric} style={styles.metric}>
                <AppText variant="title" isNumeric>
                  {formatters[metric](values[metric])}
                </AppText>
                <AppText variant="small" color="secondary">
                  {t(`cards.metrics.${metric}`)}
                </AppText>
              </Column>
            ),
        )}
      </Row>
    </InsetCard>
  );
}

const styles = StyleSheet.create({ metric: { flexBasis: '40%', flexGrow: 1 } });
