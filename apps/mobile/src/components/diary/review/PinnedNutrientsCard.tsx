import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLimitFormatters } from '../../../hooks/diary/review/useLimitFormatters';
import { useNutrientReports } from '../../../hooks/diary/review/useNutrientReports';
import { useTrackedNutrients } from '../../../stores/diary/targets/trackedNutrientStore';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/Progress';
import { getReportColor } from './nutrientAppearance';

function PinnedNutrientBars({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation();
  const { formatLimit, formatReportAmount } = useLimitFormatters();
  const reports = useNutrientReports(date)?.filter(({ isPinned }) => isPinned);
  if (!reports) return null;
  return (
    <Card
      testID="pinned-nutrients"
      onPress={() => router.push({ pathname: '/review', params: { date } })}
    >
      {reports.map((report) => (
        <Column key={report.nutrient} gap="xs">
          <Row justify="space-between" gap="xs" isWrapping>
            <AppText variant="smallStrong">{t(`nutrients.${report.nutrient}`)}</AppText>
            <AppText variant="small" color={report.isExceeded ? 'warning' : 'secondary'} isNumeric>
              {`${formatReportAmount(report)} · ${formatLimit(report)}`}
            </AppText>
          </Row>
          <ProgressBar
            value={report.amount ?? 0}
            max={report.limit}
            color={getReportColor(report)}
            thickness={4}
          />
        </Column>
      ))}
    </Card>
  );
}

/** The pinned nutrients of `date`. Without any it renders nothing and does not load the catalog. */
export function PinnedNutrientsCard({ date }: { date: LocalDate }): ReactElement | null {
  return useTrackedNutrients().data?.some(({ isPinned }) => isPinned) ? (
    <PinnedNutrientBars date={date} />
  ) : null;
}
