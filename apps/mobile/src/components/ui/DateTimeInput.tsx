import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/platform/common/useTheme';
import { Button } from './Button';
import type { DateTimeInputProps } from './dateTimeInputProps';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  children,
}: DateTimeInputProps): ReactElement {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickerProps = {
    mode,
    value: moment(value, VALUE_FORMATS[mode]).toDate(),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(moment(date).format(VALUE_FORMATS[mode])),
  };

  function openPicker(): void {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsSheetOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={value}
        onPress={openPicker}
        style={styles.trigger}
      >
        {children}
      </Touchable>
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <DateTimePicker
            {...pickerProps}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={i18n.language}
            themeVariant={theme.name}
            accentColor={theme.colors.accent}
            style={styles.picker}
          />
          <Button label={t('actions.done')} onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trigger: { justifyContent: 'center' },
  picker: { alignSelf: 'center' },
});
