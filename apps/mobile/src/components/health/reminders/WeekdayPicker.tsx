import { WEEKDAYS, type Weekday } from '@tarelka/core/health/reminders/reminder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/theme';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';

interface WeekdayPickerProps {
  days: readonly Weekday[];
  onChange: (days: Weekday[]) => void;
}

export function WeekdayPicker({ days, onChange }: WeekdayPickerProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { colors } = useTheme();
  // On a narrow phone the row extends into the screen's margins to keep full-size touch targets.
  const remainingWidth =
    useWindowDimensions().width - 2 * spacing.lg - WEEKDAYS.length * MIN_TOUCH_SIZE;
  return (
    <View
      role="group"
      aria-label={t('days')}
      style={[styles.row, { marginHorizontal: Math.min(0, remainingWidth / 2) }]}
    >
      {WEEKDAYS.map((day) => (
        <Touchable
          key={day}
          role="checkbox"
          aria-checked={days.includes(day)}
          onPress={() =>
            onChange(WEEKDAYS.filter((other) => days.includes(other) !== (other === day)))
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
            {t(`weekdays.${day}`)}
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
