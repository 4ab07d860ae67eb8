import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/platform/common/useTheme';
import { translateErrorCode } from '../../i18n/translateError';
import { useIsOffline } from '../../stores/platform/api/networkStore';
import { useSyncBlockingCode } from '../../stores/platform/sync/syncStore';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

/** Says why records stay on this device: there is no connection, or the server refuses to sync. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const blockingCode = useSyncBlockingCode();
  if (!useIsOffline() && !blockingCode) return null;
  return (
    <Row
      role="status"
      aria-live="polite"
      testID="offline-banner"
      style={[styles.banner, { backgroundColor: tints.warning }]}
    >
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <AppText variant="small" color="warning" style={styles.message}>
        {blockingCode ? translateErrorCode(blockingCode) : t('offlineBanner')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
  message: { flex: 1 },
});
