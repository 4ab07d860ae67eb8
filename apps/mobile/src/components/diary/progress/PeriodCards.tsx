import { orderMacros } from '@tarelka/core/food/nutrition/macroOrder';
import { MACRO_KEYS } from '@tarelka/core/food/nutrition/nutrients';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import type { PeriodSummary } from '../../../stores/diary/progress/progressStore';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup, ListRow } from '../../ui/List';
import { GoalCard } from '../targets/GoalCard';
import { IntakeCard } from './IntakeCard';
import { StreakCard } from './StreakCard';
import { WeightCard } from './WeightCard';

/** Memoized, so that the charts render once per period and not again while the next one loads. */
export const PeriodCards = memo(function PeriodCards({
  summary,
}: {
  summary: PeriodSummary;
}): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const { language } = useFormatters();
  return (
    <>
      <WeightCard summary={summary} />
      <GoalCard isDetailed />
      {summary.loggedDayCount === 0 ? (
        <Card>
          <EmptyState
            icon="bar-chart-outline"
            title={t('intake.emptyTitle')}
            message={t('intake.emptyMessage')}
          />
        </Card>
      ) : (
        <>
          <IntakeCard title={t('common:nutrients.kcal')} metrics={['kcal']} summary={summary} />
          <IntakeCard
            title={t('intake.macros')}
            metrics={orderMacros(MACRO_KEYS, language)}
            summary={summary}
          />
        </>
      )}
      <IntakeCard title={t('common:nutrients.water')} metrics={['waterMl']} summary={summary} />
      <StreakCard summary={summary} />
      <ListGroup>
        <ListRow
          icon="leaf-outline"
          title={t('micronutrients.title')}
          subtitle={t('micronutrients.subtitle')}
          onPress={() => router.push('/progress/nutrients')}
        />
        <ListRow
          icon="speedometer-outline"
          title={t('checkIn.title')}
          subtitle={t('checkIn.subtitle')}
          onPress={() => router.push('/progress/check-in')}
        />
      </ListGroup>
      <AppText variant="caption" color="tertiary" align="center">
        {t('intake.averageNote')}
      </AppText>
    </>
  );
});
