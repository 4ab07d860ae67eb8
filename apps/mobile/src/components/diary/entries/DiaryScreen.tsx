import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { MEALS } from '@tarelka/core/diary/entries/meals';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayProgress, type DayProgress } from '../../../hooks/diary/entries/useDayProgress';
import { useEntrySelection } from '../../../hooks/diary/entries/useEntrySelection';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useToday } from '../../../stores/platform/common/clockStore';
import { usePullProgress } from '../../../stores/platform/sync/syncStore';
import { IconButton } from '../../ui/Button';
import { AfterFirstRender, DeferredWhileHidden } from '../../ui/DeferredRendering';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { DateStepper } from './DateStepper';
import { DayTotalsCard } from './DayTotalsCard';
import { DiaryMenu } from './DiaryMenu';
import { LinkedWaterSheet } from './LinkedWaterSheet';
import { MealSection } from './MealSection';
import { SelectionBar } from './SelectionBar';
import { WaterCard } from './WaterCard';

const IMMEDIATE_SECTION_COUNT = 2;

interface DiaryScreenProps {
  initialDate: LocalDate | null;
  /** Renders what a meal holds besides its entries, such as its planned dish. */
  renderExtraRows: (section: DiarySection) => ReactNode;
}

export function DiaryScreen({ initialDate, renderExtraRows }: DiaryScreenProps): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const { formatDay } = useFormatters();
  const today = useToday();
  // Null follows today across midnight.
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const date = selectedDate ?? today;
  const query = useDayProgress(date);
  const isHistoryLoading = usePullProgress().data?.isHistoryComplete === false;
  const selection = useEntrySelection();
  const selectedEntries = query.data?.entries.filter(({ id }) => selection.ids?.includes(id)) ?? [];

  function changeDate(newDate: LocalDate): void {
    selection.endSelection();
    setSelectedDate(newDate === today ? null : newDate);
  }

  function renderDay({ entries, totals, targets }: DayProgress): ReactElement {
    const sections = MEALS.map((meal) => (
      <MealSection
        key={meal}
        section={{ date, meal }}
        entries={entries.filter((entry) => entry.meal === meal)}
        dailyTargetKcal={targets.kcal}
        selection={selection}
      >
        {renderExtraRows({ date, meal })}
      </MealSection>
    ));
    return (
      <>
        <DayTotalsCard date={date} totals={totals} targets={targets} />
        {sections.slice(0, IMMEDIATE_SECTION_COUNT)}
        <AfterFirstRender>
          {sections.slice(IMMEDIATE_SECTION_COUNT)}
          <WaterCard date={date} />
        </AfterFirstRender>
        {isMenuOpen && (
          <DiaryMenu
            title={formatDay(date, today)}
            date={date}
            entries={entries}
            onSelect={() => selection.selectEntries([])}
            onClose={() => setIsMenuOpen(false)}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('common:tabs.diary')}
      actions={
        <>
          {date !== today && (
            <IconButton
              icon="today-outline"
              label={t('goToToday')}
              onPress={() => changeDate(today)}
            />
          )}
          <IconButton
            icon="pie-chart-outline"
            label={t('dailyReview')}
            onPress={() => router.push({ pathname: '/review', params: { date } })}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('dayMenu')}
            onPress={() => setIsMenuOpen(true)}
          />
        </>
      }
      toolbar={<DateStepper date={date} onChange={changeDate} />}
      footer={
        selection.ids && (
          <SelectionBar date={date} entries={selectedEntries} onClose={selection.endSelection} />
        )
      }
    >
      {isHistoryLoading && date < today && <Notice message={t('historyLoading')} />}
      <DeferredWhileHidden>
        <QueryView query={query} skeletonHeights={[170, 68, 68, 68, 68]}>
          {renderDay}
        </QueryView>
      </DeferredWhileHidden>
      <LinkedWaterSheet />
    </Screen>
  );
}
