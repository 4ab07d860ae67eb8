import type { LocalDate } from '@tarelka/core/common/dates';
import type { Meal } from '@tarelka/core/diary/meals';
import { NUTRIENT_KEYS, sumNutrients } from '@tarelka/core/nutrition/nutrients';
import { findGaps, isGapTimeReached } from '@tarelka/core/review/gaps';
import { computeMealTargets } from '@tarelka/core/review/nutrientReview';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayProgress } from '../../hooks/diary/useDayProgress';
import { useFormatters } from '../../hooks/useFormatters';
import { useVolumeUnit } from '../../hooks/useVolumeUnit';
import { useClockStore } from '../../stores/clockStore';
import { useWaterDay } from '../../stores/waterStore';
import { MeterRow } from '../progress/MeterRow';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { ListGroup } from '../ui/List';
import { GapList } from './GapList';
import { NutrientSourcesRow } from './NutrientSourcesRow';
import { PlateCard } from './PlateCard';
import { SuggestionSection } from './SuggestionSection';

interface DayReviewProps {
  date: LocalDate;
  /** Undefined reviews the whole day. */
  meal: Meal | undefined;
  day: DayProgress;
}

function selectMeal(day: DayProgress, meal: Meal): DayProgress {
  const entries = day.entries.filter((entry) => entry.meal === meal);
  const totals = sumNutrients(entries.map(({ content }) => content.nutrients));
  return { entries, totals, targets: computeMealTargets(day.targets, meal) };
}

export function DayReview({ date, meal, day }: DayReviewProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { formatNumber } = useFormatters();
  const { mlPerUnit, formatVolume } = useVolumeUnit();
  const { today, minuteTimeMs } = useClockStore();
  const waterMl = useWaterDay(date).data?.totalMl;
  const selection = meal ? selectMeal(day, meal) : day;
  const isDayAssessed = !meal && isGapTimeReached(date, minuteTimeMs);
  const isWholeDayLoaded = !meal && waterMl !== undefined;
  return (
    <>
      <PlateCard meal={meal} selection={selection} hasBandColors={isDayAssessed} />
      {isWholeDayLoaded && (
        <GapList
          date={date}
          isDayAssessed={isDayAssessed}
          entries={day.entries}
          gaps={findGaps({ date, nutrients: day.totals, waterMl }, day.targets, minuteTimeMs)}
        />
      )}
      {date < today ? (
        <Button
          variant="text"
          label={t('suggestions.showToday')}
          onPress={() => router.setParams({ date: today })}
        />
      ) : (
        <SuggestionSection key={date} date={date} meal={meal} day={day} />
      )}
      <Section title={t('sources.title')}>
        <ListGroup>
          {NUTRIENT_KEYS.map((nutrient) => (
            <NutrientSourcesRow key={nutrient} nutrient={nutrient} selection={selection} />
          ))}
          {isWholeDayLoaded && (
            <MeterRow
              title={t('common:nutrients.water')}
              valueText={`${formatNumber(waterMl / mlPerUnit)} / ${formatVolume(day.targets.waterMl)}`}
              value={waterMl}
              max={day.targets.waterMl}
              color="water"
            />
          )}
        </ListGroup>
      </Section>
    </>
  );
}
