import { sumEntryNutrients } from '@tarelka/core/diary/entries/entryTotals';
import type { Meal } from '@tarelka/core/diary/entries/meals';
import { findGaps, isGapTimeReached } from '@tarelka/core/diary/review/gaps';
import { computeMealTargets } from '@tarelka/core/diary/review/nutrientReview';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayProgress } from '../../../hooks/diary/entries/useDayProgress';
import { useWaterDay } from '../../../stores/diary/entries/waterStore';
import { useClockStore } from '../../../stores/platform/common/clockStore';
import { Button } from '../../ui/Button';
import { GapList } from './GapList';
import { NutrientReportSection } from './NutrientReportSection';
import { PlateCard } from './PlateCard';
import { SourceSection } from './SourceSection';

interface ReviewSelection {
  date: LocalDate;
  /** Undefined reviews the whole day. */
  meal: Meal | undefined;
  day: DayProgress;
}

export interface SuggestionSlot {
  /** Proposes what to add to the next meal. */
  Suggestions: ComponentType<ReviewSelection>;
}

function selectMeal(day: DayProgress, meal: Meal | undefined): DayProgress {
  if (!meal) return day;
  const entries = day.entries.filter((entry) => entry.meal === meal);
  const totals = sumEntryNutrients(entries);
  return { entries, totals, targets: computeMealTargets(day.targets, meal) };
}

export function DayReview({
  date,
  meal,
  day,
  Suggestions,
}: ReviewSelection & SuggestionSlot): ReactElement {
  const { t } = useTranslation('review');
  const { today, minuteTimeMs } = useClockStore();
  const waterMl = useWaterDay(date).data?.totalMl;
  const { entries, totals, targets } = day;
  const selection = useMemo(
    () => selectMeal({ entries, totals, targets }, meal),
    [entries, totals, targets, meal],
  );
  const deferredSelection = useDeferredValue(selection);
  const isDayAssessed = !meal && isGapTimeReached(date, minuteTimeMs);
  return (
    <>
      <PlateCard meal={meal} selection={selection} hasBandColors={isDayAssessed} />
      {!meal && waterMl !== undefined && (
        <GapList
          date={date}
          isDayAssessed={isDayAssessed}
          entries={entries}
          gaps={findGaps({ date, nutrients: totals, waterMl }, targets, minuteTimeMs)}
        />
      )}
      {!meal && <NutrientReportSection date={date} />}
      {date < today ? (
        <Button
          variant="text"
          label={t('suggestions.showToday')}
          onPress={() => router.setParams({ date: today })}
        />
      ) : (
        <Suggestions key={date} date={date} meal={meal} day={day} />
      )}
      <SourceSection selection={deferredSelection} waterMl={meal ? undefined : waterMl} />
    </>
  );
}
