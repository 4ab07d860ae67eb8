import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useModalPresentation } from '../../hooks/platform/common/useModalPresentation';
import { useTheme } from '../../hooks/platform/common/useTheme';
import { useDialogStore, type OpenDialog } from '../../stores/platform/common/dialogStore';
import { useSheetStore } from '../../stores/platform/common/sheetStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';

/** iOS cannot present a second modal from the root, so there the topmost sheet draws the dialog. */
export const IS_DIALOG_INSIDE_SHEET = Platform.OS === 'ios';

/** A dialog on a scrim that covers the enclosing modal. */
export function DialogOverlay({ dialog }: { dialog: OpenDialog }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
  return (
    <ScrollView
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      contentContainerStyle={styles.scrim}
    >
      <Column gap="md" testID="dialog" style={[styles.dialog, { backgroundColor: colors.raised }]}>
        <AppText role="heading" variant="title">
          {dialog.title}
        </AppText>
        <AppText color="secondary">{dialog.message}</AppText>
        <Button
          variant={dialog.isDestructive ? 'destructive' : 'primary'}
          label={dialog.confirmLabel}
          onPress={() => dialog.close(true)}
        />
        <Button
          variant="text"
          label={dialog.cancelLabel ?? t('actions.cancel')}
          onPress={() => dialog.close(false)}
        />
      </Column>
    </ScrollView>
  );
}

function DialogModal({ dialog }: { dialog: OpenDialog }): ReactElement | null {
  if (!useModalPresentation(true)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={dialog.title}
      onRequestClose={() => dialog.close(false)}
    >
      <DialogOverlay dialog={dialog} />
    </Modal>
  );
}

export function DialogHost(): ReactElement | null {
  const dialog = useDialogStore((state) => state.dialog);
  const isInsideSheet = useSheetStore(
    ({ sheetIds }) => IS_DIALOG_INSIDE_SHEET && sheetIds.length > 0,
  );
  return dialog && !isInsideSheet ? <DialogModal dialog={dialog} /> : null;
}

const styles = StyleSheet.create({
  scrim: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 64 },
  dialog: {
    width: '88%',
    maxWidth: 340,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radii.panel,
  },
});
