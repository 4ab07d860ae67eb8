import type { PlannedDay } from '@tarelka/core/cooking/planning/plannedMeals';
import { WEEK_DAY_COUNT } from '@tarelka/core/cooking/planning/slots';
import type { Meal } from '@tarelka/core/diary/entries/meals';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/theme';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { ProgressBar } from '../../ui/Progress';
import { Touchable } from '../../ui/Touchable';
import { RecipeCover } from '../recipes/RecipeCover';

const CELL_SIZE = 38;

interface WeekGridProps {
  days: readonly PlannedDay[];
  meals: readonly Meal[];
  targetKcal: number;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** Seven selectable columns, each with a cell per meal and the day's energy against the target. */
export function WeekGrid({
  days,
  meals,
  targetKcal,
  selectedDate,
  onSelect,
}: WeekGridProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate, formatKcal } = useFormatters();
  const { formatWeekday, formatShortWeekday, formatShortDate } = usePlanFormatters();
  const today = useToday();
  // On a narrow phone the grid extends into the screen's margins to keep full-size touch targets.
  const remainingWidth =
    useWindowDimensions().width - 2 * spacing.lg - WEEK_DAY_COUNT * MIN_TOUCH_SIZE;
  return (
    <View
      role="radiogroup"
      testID="week-grid"
      style={[styles.grid, { marginHorizontal: Math.min(0, remainingWidth / 2) }]}
    >
      {days.map(({ date, meals: plannedMeals, totals }) => (
        <Touchable
          key={date}
          role="radio"
          aria-checked={date === selectedDate}
          aria-label={[formatWeekday(date), formatShortDate(date), formatKcal(totals.kcal)].join(
            ', ',
          )}
          onPress={() => onSelect(date)}
          style={[
            styles.column,
            date === selectedDate && { backgroundColor: colors.card, borderColor: colors.accent },
          ]}
        >
          <View>
            <AppText
              variant="caption"
              color={date === today ? 'accent' : 'secondary'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {formatShortWeekday(date)}
            </AppText>
            <AppText
              variant="subtitle"
              color={date === today ? 'accent' : 'text'}
              align="center"
              maxFontSizeMultiplier={1.3}
              isNumeric
            >
              {formatDate(date, 'D')}
            </AppText>
          </View>
          {meals.map((meal) => {
            const recipe = plannedMeals.find((plannedMeal) => plannedMeal.meal === meal)?.recipe;
            return recipe ? (
              <RecipeCover key={meal} recipe={recipe} size={CELL_SIZE} />
            ) : (
              <View key={meal} style={[styles.emptyCell, { borderColor: colors.border }]} />
            );
          })}
          <View style={styles.bar}>
            <ProgressBar value={totals.kcal} max={targetKcal} thickness={4} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row' },
  column: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.panel,
  },
  emptyCell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.card,
  },
  bar: { width: CELL_SIZE - spacing.sm, marginTop: 2 },
});
