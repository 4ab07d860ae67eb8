import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing, typography } from '../../../../constants/theme';
import { useTheme } from '../../../../hooks/platform/common/useTheme';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/Layout';

const MAX_LINE_COUNT = 5;
/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = '\u200b';

interface ComposeBarProps {
  label: string;
  value: string;
  maxLength: number;
  onChangeText: (text: string) => void;
  /** The buttons after the field. */
  children: ReactNode;
  ref?: Ref<TextInput>;
}

/** A footer field that grows with its text: an invisible copy of the text sets its height. */
export function ComposeBar({ label, children, ...inputProps }: ComposeBarProps): ReactElement {
  const { colors, name: themeName } = useTheme();
  return (
    <Row gap="xs" align="flex-end">
      <View style={[styles.frame, { backgroundColor: colors.card, borderColor: colors.border }]}>
        <View aria-hidden style={[styles.padding, styles.sizer]}>
          <AppText numberOfLines={MAX_LINE_COUNT}>
            {(inputProps.value || label) + ZERO_WIDTH_SPACE}
          </AppText>
        </View>
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.tertiary}
          keyboardAppearance={themeName}
          maxFontSizeMultiplier={2}
          style={[StyleSheet.absoluteFill, styles.padding, styles.input, { color: colors.text }]}
          {...inputProps}
        />
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderWidth: 1, borderRadius: MIN_TOUCH_SIZE / 2 },
  padding: {
    paddingHorizontal: spacing.lg,
    paddingVertical: (MIN_TOUCH_SIZE - typography.body.lineHeight) / 2,
  },
  sizer: { opacity: 0 },
  input: { ...typography.body, outlineWidth: 0, outlineStyle: 'solid' },
});
