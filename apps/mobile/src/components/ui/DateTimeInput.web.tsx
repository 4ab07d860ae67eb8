import { localDateSchema } from '@tarelka/core/platform/common/dates';
import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useTheme } from '../../hooks/platform/common/useTheme';
import type { DateTimeInputProps } from './dateTimeInputProps';

const OVERLAY_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own input lies invisibly over `children`. */
export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  children,
}: DateTimeInputProps): ReactElement {
  return (
    <View style={styles.trigger}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        style={{ ...OVERLAY_STYLE, colorScheme: useTheme().name }}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) => {
          if (mode === 'date' ? localDateSchema.safeParse(target.value).success : target.value)
            onChange(target.value);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  trigger: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
