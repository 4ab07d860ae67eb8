import { SOURCE_NAMES } from '@tarelka/core/userData/import/importTypes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useImportUndo } from '../../../hooks/userData/import/useImportUndo';
import type { PastImport } from '../../../repositories/userData/import/importRepository';
import { IconButton } from '../../ui/Button';
import { ListRow } from '../../ui/List';
import { RowSpinner } from './RowSpinner';

export function PastImportRow({ pastImport }: { pastImport: PastImport }): ReactElement {
  const { t } = useTranslation('userData');
  const { formatTime } = useFormatters();
  const undo = useImportUndo(pastImport);
  const source = SOURCE_NAMES[pastImport.source];
  return (
    <ListRow
      title={source}
      subtitle={`${t('undo.recordCount', { count: pastImport.recordCount })} · ${formatTime(pastImport.createdAtMs, 'lll')}`}
      trailing={
        undo.isPending ? (
          <RowSpinner />
        ) : (
          <IconButton
            icon="arrow-undo-outline"
            label={t('undo.label', { source })}
            onPress={undo.run}
          />
        )
      }
    />
  );
}
