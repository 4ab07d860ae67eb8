import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { useDialogStore } from '../../stores/dialogStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';

export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={dialog.title}
      onRequestClose={() => dialog.close(false)}
    >
      <ScrollView style={{ backgroundColor: colors.scrim }} contentContainerStyle={styles.scrim}>
        <Column
          gap="md"
          testID="dialog"
          style={[styles.dialog, { backgroundColor: colors.raised }]}
        >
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
    </Modal>
  );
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
