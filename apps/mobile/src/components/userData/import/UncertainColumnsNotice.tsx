import {
  listRelevantColumns,
  type TableColumns,
} from '@tarelka/core/userData/import/tables/layouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { formatColumnName } from './ColumnsStep';

const MAX_LISTED_COLUMN_COUNT = 8;

interface UncertainColumnsNoticeProps {
  table: TableColumns;
  isFileNameShown: boolean;
  onCheck: () => void;
}

export function UncertainColumnsNotice({
  table,
  isFileNameShown,
  onCheck,
}: UncertainColumnsNoticeProps): ReactElement {
  const { t } = useTranslation('userData');
  const { fileName, columnIndexes, unexplainedIndexes } = table;
  const unreadNames = unexplainedIndexes
    .slice(0, MAX_LISTED_COLUMN_COUNT)
    .map((index) => formatColumnName(table, index));
  if (unexplainedIndexes.length > MAX_LISTED_COLUMN_COUNT) unreadNames.push('…');
  const lines = [
    t('columns.uncertain'),
    ...(isFileNameShown ? fileName.split('/').slice(-1) : []),
    ...listRelevantColumns(columnIndexes).flatMap((column) => {
      const index = columnIndexes[column];
      return index === undefined
        ? []
        : `${t(`columns.names.${column}`)}: ${formatColumnName(table, index)}`;
    }),
  ];
  if (unreadNames.length > 0) lines.push(`${t('columns.none')}: ${unreadNames.join('\u00a0· ')}`);
  return (
    <Notice tone="warning" message={lines.join('\n')}>
      <Button variant="secondary" label={t('columns.check')} onPress={onCheck} />
    </Notice>
  );
}
