import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/platform/common/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface WeekdayTogglesProps<Day> {
  label: string;
  weekdays: readonly Day[];
  /** The selected elements of `weekdays`. */
  days: readonly Day[];
  getDayLabel: (day: Day) => string;
  onChange: (days: Day[]) => void;
}

export function WeekdayToggles<Day extends string | number>({
  label,
  weekdays,
  days,
  getDayLabel,
  onChange,
}: WeekdayTogglesProps<Day>): ReactElement {
  const { colors } = useTheme();
  // On a narrow phone the row extends into the screen's margins to keep full-size touch targets.
  const remainingWidth =
    useWindowDimensions().width - 2 * spacing.lg - weekdays.length * MIN_TOUCH_SIZE;
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.row, { marginHorizontal: Math.min(0, remainingWidth / 2) }]}
    >
      {weekdays.map((day) => (
        <Touchable
          key={day}
          role="checkbox"
          aria-checked={days.includes(day)}
          onPress={() =>
            onChange(weekdays.filter((other) => days.includes(other) !== (other === day)))
          }
          style={[
            styles.day,
            {
              borderColor: colors.page,
              backgroundColor: days.includes(day) ? colors.accent : colors.control,
            },
          ]}
        >
          <AppText
            variant="smallStrong"
            color={days.includes(day) ? 'onFill' : 'secondary'}
            maxFontSizeMultiplier={1.3}
          >
            {getDayLabel(day)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderRadius: radii.full },
});
