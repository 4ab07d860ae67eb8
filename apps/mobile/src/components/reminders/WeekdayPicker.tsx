import { WEEKDAYS, type Weekday } from '@tarelka/core/reminders/reminder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

/** The weekend wraps as one group where seven touch targets do not fit in a row. */
const DAY_GROUPS = [WEEKDAYS.slice(0, 5), WEEKDAYS.slice(5)];

interface WeekdayPickerProps {
  days: readonly Weekday[];
  onChange: (days: Weekday[]) => void;
}

export function WeekdayPicker({ days, onChange }: WeekdayPickerProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { colors } = useTheme();
  return (
    <Row role="group" aria-label={t('days')} gap="xs" justify="center" isWrapping>
      {DAY_GROUPS.map((groupDays) => (
        <Row key={groupDays[0]} gap="xs">
          {groupDays.map((day) => (
            <Touchable
              key={day}
              role="checkbox"
              aria-checked={days.includes(day)}
              onPress={() =>
                onChange(WEEKDAYS.filter((other) => days.includes(other) !== (other === day)))
              }
              style={[
                styles.day,
                { backgroundColor: days.includes(day) ? colors.accent : colors.control },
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
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
