import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStreak, type PeriodSummary } from '../../../stores/diary/progress/progressStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { ListGroup, ListRow } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';

export function StreakCard({ summary }: { summary: PeriodSummary }): ReactElement {
  const { t } = useTranslation('progress');
  return (
    <QueryView query={useStreak(useToday())} skeletonHeights={[124]}>
      {({ currentDayCount, longestDayCount }) => (
        <ListGroup testID="streak">
          <ListRow
            icon="flame"
            iconColor="fat"
            title={
              currentDayCount > 0
                ? t('streak.current', { count: currentDayCount })
                : t('streak.none')
            }
            subtitle={
              longestDayCount > 0
                ? `${t('streak.longest', { count: longestDayCount })}. ${t('streak.rule')}`
                : undefined
            }
          />
          <ListRow
            icon="calendar-outline"
            title={t('streak.loggedDays')}
            value={t('countOfTotal', { value: summary.loggedDayCount, total: summary.dayCount })}
          />
        </ListGroup>
      )}
    </QueryView>
  );
}
