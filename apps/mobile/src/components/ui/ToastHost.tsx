import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { radii, spacing, themes } from '../../constants/theme';
import { ThemeContext, useTheme } from '../../hooks/platform/common/useTheme';
import { dismissToast, useToastStore } from '../../stores/platform/common/toastStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';

/** Shows the current toast in the opposite theme, above the screen's footer. */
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
        style={[styles.toast, { backgroundColor: inverseTheme.colors.card }]}
      >
        {toast.isError && <Icon name="alert-circle" color="error" />}
        <AppText
          variant="label"
          numberOfLines={toast.onUndo ? 2 : 5}
          isFlexible
          style={styles.message}
        >
          {toast.message}
        </AppText>
        {toast.onUndo && <Button variant="text" label={t('actions.undo')} onPress={undoAction} />}
      </Row>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.sm,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    pointerEvents: 'box-none',
  },
  message: { marginVertical: spacing.sm },
});
