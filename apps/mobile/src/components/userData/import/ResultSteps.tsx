import { getErrorCode } from '@tarelka/core/platform/api/errors';
import type { ImportPlan } from '@tarelka/core/userData/import/importPlan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useImportUndo } from '../../../hooks/userData/import/useImportUndo';
import { translateError } from '../../../i18n/translateError';
import type { PastImport } from '../../../repositories/userData/import/importRepository';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { ScreenBody } from '../../ui/Screen';
import { RecordCounts } from './RecordCounts';
import { SkippedItems } from './SkippedItems';

interface DoneStepProps {
  plan: ImportPlan;
  pastImport: PastImport;
  onUndone: () => void;
}

export function DoneStep({ plan, pastImport, onUndone }: DoneStepProps): ReactElement {
  const { t } = useTranslation(['userData', 'common']);
  const undo = useImportUndo(pastImport, onUndone);
  return (
    <ScreenBody
      footer={
        <>
          <Button label={t('common:actions.done')} onPress={navigateBack} />
          <Button
            variant="text"
            label={t('undo.action')}
            isBusy={undo.isPending}
            onPress={undo.run}
          />
        </>
      }
    >
      <Column gap="sm" align="center" style={styles.summary}>
        <IconTile name="checkmark" size={64} color="success" />
        <AppText role="heading" variant="heading" align="center">
          {t('done.title')}
        </AppText>
        <AppText color="secondary" align="center">
          {t('done.message')}
        </AppText>
      </Column>
      <RecordCounts plan={plan} />
      <SkippedItems items={plan.skippedItems} />
    </ScreenBody>
  );
}

export function InterruptedStep({
  error,
  onContinue,
}: {
  error: unknown;
  onContinue: () => Promise<void>;
}): ReactElement {
  const { t } = useTranslation('userData');
  return (
    <ScreenBody footer={<Button label={t('interrupted.action')} onPress={onContinue} />}>
      {getErrorCode(error) !== 'cancelled' && (
        <Notice tone="error" message={translateError(error)} />
      )}
      <EmptyState
        icon="pause-circle-outline"
        title={t('interrupted.title')}
        message={t('interrupted.message')}
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: spacing.lg } });
