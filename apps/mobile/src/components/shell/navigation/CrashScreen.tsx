import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { ErrorState } from '../../ui/EmptyState';
import { Column } from '../../ui/Layout';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Column isFlexible testID="crash-screen" style={{ backgroundColor: useTheme().colors.page }}>
      <ErrorState error={error} onRetry={retry} />
    </Column>
  );
}
