import type { NutrientReport } from '@tarelka/core/diary/review/nutrientLimits';
import { computeTargetPercent } from '@tarelka/core/diary/review/nutrientReview';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLimitFormatters } from '../../../hooks/diary/review/useLimitFormatters';
import { useNutrientReports } from '../../../hooks/diary/review/useNutrientReports';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { ListGroup } from '../../ui/List';
import { ProgressBar } from '../../ui/Progress';
import { getReportColor } from './nutrientAppearance';
import { NutrientSourcesRow } from './NutrientSourcesRow';

function NutrientReportRow({ report }: { report: NutrientReport }): ReactElement {
  const { t } = useTranslation(['targets', 'common']);
  const { formatLimit, formatLimitAmount, formatReportAmount } = useLimitFormatters();
  const { nutrient, kind, amount, limit, coverage, difference, isExceeded } = report;

  function describeStatus(): string {
    if (difference === null) return t('nutrients.noData');
    const distance = { amount: formatLimitAmount(report, Math.abs(difference)) };
    const coverageText = t('nutrients.coverage', { percent: computeTargetPercent(coverage, 1) });
    if (isExceeded) return `${t('nutrients.over', distance)} · ${coverageText}`;
    if (kind === 'minimum' && difference >= 0) return `${t('nutrients.reached')} · ${coverageText}`;
    return `${t(coverage < 1 ? 'nutrients.possiblyLeft' : 'nutrients.left', distance)} · ${coverageText}`;
  }

  return (
    <NutrientSourcesRow
      testID={`limit-${nutrient}`}
      sources={report}
      formatAmount={(value) => formatLimitAmount(report, value)}
    >
      <Column accessible gap="xs">
        <Row justify="space-between" isWrapping>
          <AppText variant="label">{t(`common:nutrients.${nutrient}`)}</AppText>
          <AppText
            variant="small"
            color="secondary"
            isNumeric
          >{`${formatReportAmount(report)} · ${formatLimit(report)}`}</AppText>
        </Row>
        <ProgressBar value={amount ?? 0} max={limit} color={getReportColor(report)} />
        <AppText variant="small" color={isExceeded ? 'warning' : 'text'} isNumeric>
          {describeStatus()}
        </AppText>
      </Column>
    </NutrientSourcesRow>
  );
}

/** The tracked nutrients of `date`, and any other that is over its reference maximum. */
export function NutrientReportSection({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation('targets');
  const reports = useNutrientReports(date);
  if (!reports?.length) return null;
  return (
    <Section
      title={t('nutrients.reviewTitle')}
      action={
        <Button
          variant="text"
          label={t('nutrients.choose')}
          onPress={() => router.push('/settings/nutrients')}
        />
      }
    >
      <ListGroup>
        {reports.map((report) => (
          <NutrientReportRow key={report.nutrient} report={report} />
        ))}
      </ListGroup>
    </Section>
  );
}
