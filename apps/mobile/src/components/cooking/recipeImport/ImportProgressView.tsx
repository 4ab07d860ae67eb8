import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ImportKind } from '../../../hooks/cooking/recipeImport/useImportForm';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import type { ImportProgress } from '../../../stores/cooking/recipeImport/importActions';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { ProgressBar } from '../../ui/Progress';
import { IMPORT_KIND_ICONS } from './importKinds';

export function ImportProgressView({
  kind,
  progress,
}: {
  kind: ImportKind;
  progress: ImportProgress;
}): ReactElement {
  const { t } = useTranslation('recipeImport');
  const { colors } = useTheme();
  const title = t(`progress.${progress.stage}`);
  return (
    <EmptyState icon={IMPORT_KIND_ICONS[kind]} title={title} message={t('progress.message')}>
      {progress.stage === 'uploading' ? (
        <>
          <ProgressBar value={progress.fraction} max={1} />
          <AppText variant="small" color="secondary" align="center" isNumeric>
            {t('progress.percent', { percent: Math.round(progress.fraction * 100) })}
          </AppText>
        </>
      ) : (
        <ActivityIndicator aria-label={title} size="large" color={colors.accent} />
      )}
    </EmptyState>
  );
}
