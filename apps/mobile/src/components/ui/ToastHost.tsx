import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { radii, spacing, themes } from '../../constants/theme';
import { ThemeContext, useTheme } from '../../hooks/platform/common/useTheme';
import { dismissToast, useToastStore } from '../../stores/platform/common/toastStore';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

/** Shows the current toast in the opposite theme. Undo leads, so that it lies over a header's title. */
export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const inverseTheme = useTheme().name === 'dark' ? themes.light : themes.dark;
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;

  async function undoAction(): Promise<void> {
    dismissToast();
    await toast?.onUndo?.();
  }

  return (
    <ThemeContext value={inverseTheme}>
      <Row
        role="alert"
        testID="toast"
        gap="xs"
        style={[styles.toast, { backgroundColor: inverseTheme.colors.card }]}
      >
        <Row isFlexible style={styles.message}>
          {toast.isError && <Icon name="alert-circle" color="error" />}
          <AppText variant="small" numberOfLines={toast.onUndo ? 2 : 8} isFlexible>
            {toast.message}
          </AppText>
        </Row>
        {toast.onUndo && (
          <Touchable
            isRepeatable={false}
            onPress={undoAction}
            style={[styles.undo, { borderColor: inverseTheme.colors.border }]}
          >
            <AppText variant="smallStrong" color="accent" maxFontSizeMultiplier={1.3}>
              {t('actions.undo')}
            </AppText>
          </Touchable>
        )}
      </Row>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row-reverse',
    minHeight: 48,
    borderRadius: radii.card,
    pointerEvents: 'box-none',
  },
  message: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, pointerEvents: 'none' },
  undo: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRightWidth: StyleSheet.hairlineWidth,
  },
});
