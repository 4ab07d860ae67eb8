import { findSlotTitle } from '@tarelka/core/cooking/planning/planContext';
import { getSlot, WEEK_DAY_COUNT, type SlotKey } from '@tarelka/core/cooking/planning/slots';
import { listDates, type LocalDate } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../../constants/theme';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import { MealChips } from '../../diary/entries/MealChips';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/List';
import { Touchable } from '../../ui/Touchable';
import { DayLabel } from './DayLabel';

interface SlotPickerProps {
  plan: WeekPlan;
  value: SlotKey;
  onChange: (key: SlotKey) => void;
}

/** Chooses a meal and a day, with the dish that each day has for that meal. */
export function SlotPicker({
  plan,
  value: { date: selectedDate, meal },
  onChange,
}: SlotPickerProps): ReactElement {
  const { t } = useTranslation('planning');
  const { formatWeekday } = usePlanFormatters();

  function renderDay(date: LocalDate): ReactElement {
    const title = findSlotTitle(getSlot(plan.slots, { date, meal }), plan);
    const isSelected = date === selectedDate;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${formatWeekday(date)}, ${title ?? t('slot.empty')}`}
        onPress={() => onChange({ date, meal })}
        style={styles.row}
      >
        <DayLabel date={date} />
        <AppText color={title ? 'text' : 'tertiary'} numberOfLines={1} isFlexible>
          {title ?? t('slot.empty')}
        </AppText>
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={22}
          color={isSelected ? 'accent' : 'tertiary'}
        />
      </Touchable>
    );
  }

  return (
    <>
      <MealChips
        value={meal}
        onChange={(newMeal) => onChange({ date: selectedDate, meal: newMeal })}
      />
      <View role="radiogroup" aria-label={t('add.day')}>
        <ListGroup>{listDates(plan.weekStart, WEEK_DAY_COUNT).map(renderDay)}</ListGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
  },
});
