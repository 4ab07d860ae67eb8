import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Platform,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { radii, spacing, typography } from '../../constants/theme';
import { useTheme } from '../../hooks/platform/common/useTheme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { SheetContext } from './Sheet';

const MAX_FONT_SCALE = 2;
const MAX_GROWING_LINE_COUNT = 3;

/** react-native-web suppresses the line break only with `blurOnSubmit` and a submit handler. */
const GROWING_PROPS: TextInputProps = {
  multiline: true,
  scrollEnabled: true,
  blurOnSubmit: true,
  onSubmitEditing: () => Keyboard.dismiss(),
};

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** Marks a value that is allowed but doubtful. */
  warning?: string;
  hint?: string;
  /** A unit symbol after the value. */
  suffix?: string;
  icon?: IconName;
  trailing?: ReactNode;
  isFlexible?: boolean;
  /** Starts as one line and grows to three as the text wraps. Enter adds no line break. */
  isGrowing?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** For numbers pass `inputMode="decimal"`, keep the text in state and parse it on use. */
export function TextField({
  label,
  isLabelHidden,
  error,
  warning,
  hint,
  suffix,
  icon,
  trailing,
  isFlexible,
  isGrowing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, name: themeName } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontScale } = useWindowDimensions();
  const lineHeight = typography.bodyLarge.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  // BottomSheetTextInput throws on the web, which has no keyboard to avoid.
  const Input =
    useContext(SheetContext) && Platform.OS !== 'web'
      ? (BottomSheetTextInput as unknown as typeof TextInput)
      : TextInput;
  const blurredBorderColor = warning ? colors.warning : colors.border;
  const restingBorderColor = isFocused ? colors.accent : blurredBorderColor;
  return (
    <Column gap="xs" isFlexible={isFlexible} style={style}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="smallStrong" color="secondary">
          {label}
        </AppText>
      )}
      <Row
        style={[
          styles.frame,
          !trailing && styles.frameWithoutTrailing,
          { backgroundColor: colors.card, borderColor: error ? colors.error : restingBorderColor },
        ]}
      >
        {icon && <Icon name={icon} />}
        <Input
          aria-label={label}
          accessibilityHint={warning}
          aria-invalid={Boolean(error)}
          keyboardAppearance={themeName}
          placeholderTextColor={colors.tertiary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // iOS keeps the caret above the keyboard only in a field that does not scroll itself.
          scrollEnabled={!inputProps.multiline || inputProps.numberOfLines !== undefined}
          selectTextOnFocus={inputProps.inputMode === 'decimal'}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isGrowing && [
              { maxHeight: MAX_GROWING_LINE_COUNT * lineHeight + 2 * spacing.md },
              styles.growing,
            ],
            { color: colors.text },
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(isGrowing && GROWING_PROPS)}
          {...inputProps}
        />
        {suffix ? (
          <AppText color="secondary" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
        {trailing}
      </Row>
      {error ? (
        <AppText role="alert" aria-live="polite" variant="small" color="error">
          {error}
        </AppText>
      ) : null}
      {(warning ?? hint) && !error ? (
        <AppText variant="small" color={warning ? 'warning' : 'tertiary'}>
          {warning ?? hint}
        </AppText>
      ) : null}
    </Column>
  );
}

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={200}
      trailing={
        props.value ? (
          <IconButton
            icon="close-circle"
            color="tertiary"
            label={t('actions.clear')}
            onPress={() => props.onChangeText('')}
          />
        ) : null
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: spacing.md, borderWidth: 1, borderRadius: radii.control },
  frameWithoutTrailing: { paddingRight: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, paddingVertical: spacing.md, verticalAlign: 'top' },
  growing: {
    paddingVertical: spacing.md,
    lineHeight: typography.bodyLarge.lineHeight,
    // `fontScale` is always 1 on the web, where the `lh` unit follows the rendered line height.
    ...Platform.select<object>({
      web: {
        fieldSizing: 'content',
        maxHeight: `calc(${MAX_GROWING_LINE_COUNT}lh + ${2 * spacing.md}px)`,
      },
    }),
  },
  suffix: { flexShrink: 0, maxWidth: '50%' },
});
