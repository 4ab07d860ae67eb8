import {
  DAY_OFF_MINUTES,
  DINNER_MINUTES_RANGE,
  type HouseholdSettings,
} from '@tarelka/core/cooking/household/settings';
import { WEEK_DAY_COUNT } from '@tarelka/core/cooking/planning/slots';
import { getWeekStart, listDates, type LocalDate } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import {
  enableCookingDays,
  setDayMinutes,
  updateHouseholdSettings,
  updateMealSchedule,
} from '../../../stores/cooking/household/householdActions';
import { useToday } from '../../../stores/platform/common/clockStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { AppText } from '../../ui/AppText';
import { Card, Section } from '../../ui/Card';
import { Column } from '../../ui/Layout';
import { ListGroup, SwitchRow } from '../../ui/List';
import { WeekdayToggles } from '../../ui/WeekdayToggles';
import { AutosaveStepper } from '../planning/AutosaveStepper';
import { MealSchedule } from './MealSchedule';

const MINUTES_STEP = 5;

function CookingDays({
  dayMinutes,
  defaultMinutes,
}: {
  dayMinutes: readonly number[];
  defaultMinutes: number;
}): ReactElement {
  const { t } = useTranslation('household');
  const { formatShortWeekday, formatWeekday } = usePlanFormatters();
  const days = listDates(getWeekStart(useToday()), WEEK_DAY_COUNT).map((date, dayIndex) => ({
    date,
    dayIndex,
    minutes: dayMinutes[dayIndex] ?? 0,
  }));
  const cookingDays = days.filter(({ minutes }) => minutes > 0);

  async function selectDates(dates: readonly LocalDate[]): Promise<void> {
    const day = days.find(({ date, minutes }) => dates.includes(date) !== minutes > 0);
    if (day) await setDayMinutes(day.dayIndex, day.minutes > 0 ? 0 : defaultMinutes);
  }

  return (
    <Column testID="cooking-days" gap="md">
      <WeekdayToggles
        label={t('cookingDays')}
        weekdays={days.map(({ date }) => date)}
        days={cookingDays.map(({ date }) => date)}
        getDayLabel={formatShortWeekday}
        onChange={selectDates}
      />
      <Card>
        <AppText variant="small" color="secondary">
          {t('daysOffHint', { minutes: DAY_OFF_MINUTES })}
        </AppText>
        <AppText variant="smallStrong" color="secondary">
          {t('minutesPerDish')}
        </AppText>
        {cookingDays.map(({ date, dayIndex, minutes }) => (
          <AutosaveStepper
            key={date}
            label={formatWeekday(date)}
            value={minutes}
            {...DINNER_MINUTES_RANGE}
            step={MINUTES_STEP}
            onChange={(newMinutes) => setDayMinutes(dayIndex, newMinutes)}
          />
        ))}
      </Card>
    </Column>
  );
}

export function CookingSettings({ settings }: { settings: HouseholdSettings }): ReactElement {
  const { t } = useTranslation('household');
  const { meals, maxMinutes, dayMinutes } = settings;
  return (
    <>
      <Section title={t('meals')}>
        <Card>
          <MealSchedule
            value={{ weekdayMeals: meals, weekendMeals: settings.weekendMeals ?? meals }}
            onChange={({ weekdayMeals, weekendMeals }) =>
              weekdayMeals.length > 0
                ? updateMealSchedule({ meals: weekdayMeals, weekendMeals })
                : showToast({ message: t('lastMeal') })
            }
          />
        </Card>
      </Section>
      <Section title={t('cooking')}>
        <ListGroup>
          <SwitchRow
            title={t('batch')}
            subtitle={t('batchHint')}
            isOn={settings.isBatchCooking}
            onChange={(isBatchCooking) => updateHouseholdSettings({ isBatchCooking })}
          />
          {!settings.isBatchCooking && meals.includes('lunch') && meals.includes('dinner') && (
            <SwitchRow
              title={t('leftovers')}
              subtitle={t('leftoversHint')}
              isOn={settings.hasLeftovers}
              onChange={(hasLeftovers) => updateHouseholdSettings({ hasLeftovers })}
            />
          )}
          <SwitchRow
            title={t('budget')}
            subtitle={t('budgetHint')}
            isOn={settings.isBudgetPreferred}
            onChange={(isBudgetPreferred) => updateHouseholdSettings({ isBudgetPreferred })}
          />
          <SwitchRow
            title={t('cookingDays')}
            subtitle={t('cookingDaysHint')}
            isOn={dayMinutes !== null}
            onChange={(isOn) =>
              isOn ? enableCookingDays() : updateHouseholdSettings({ dayMinutes: null })
            }
          />
        </ListGroup>
        {dayMinutes ? (
          <CookingDays dayMinutes={dayMinutes} defaultMinutes={maxMinutes} />
        ) : (
          <Card>
            <AutosaveStepper
              label={t('minutes')}
              value={maxMinutes}
              {...DINNER_MINUTES_RANGE}
              step={MINUTES_STEP}
              onChange={(minutes) => updateHouseholdSettings({ maxMinutes: minutes })}
            />
          </Card>
        )}
      </Section>
    </>
  );
}
