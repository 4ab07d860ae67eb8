import { getErrorCode } from '@tarelka/core/platform/api/errors';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { translateError } from '../../i18n/translateError';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import type { PressHandler } from './Touchable';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Up to two buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Column gap="md" align="center" justify="center" style={styles.container}>
      <Icon name={icon} size={48} color="tertiary" />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="secondary" align="center">
        {message}
      </AppText>
      {children ? (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: PressHandler;
}): ReactElement {
  const { t } = useTranslation();
  const isOffline = getErrorCode(error) === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'offlineTitle' : 'errorTitle')}
      message={translateError(error)}
    >
      <Button variant="secondary" label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xl, paddingHorizontal: spacing.lg },
  actions: { width: '100%', maxWidth: 320 },
});
