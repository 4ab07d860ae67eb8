import type { ImportPlan } from '@tarelka/core/userData/import/importPlan';
import type { ImportOptions } from '@tarelka/core/userData/import/records/buildImportRecords';
import {
  listRelevantColumns,
  type TableColumns,
} from '@tarelka/core/userData/import/tables/layouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SwitchRow } from '../../ui/List';

export const MAX_TABLE_COUNT = 20;
const CHOICES = [
  { choice: 'conflict', option: 'replacesConflicts' },
  { choice: 'deleted', option: 'restoresDeleted' },
] as const;

export interface PlanSettingsProps {
  plan: ImportPlan;
  onChangeOptions: (options: ImportOptions) => Promise<void>;
  onEditColumns: (table: TableColumns) => void;
}

/** The columns of each table, and the options that affect at least one record. */
export function PlanSettings({
  plan,
  onChangeOptions,
  onEditColumns,
}: PlanSettingsProps): ReactElement | null {
  const { t } = useTranslation('userData');
  const { tableColumns, choiceCounts, options } = plan;
  const choices = CHOICES.filter(({ choice }) => choiceCounts[choice] > 0);
  if (tableColumns.length + choices.length === 0) return null;
  return (
    <ListGroup>
      {choices.map(({ choice, option }) => (
        <SwitchRow
          key={choice}
          title={t(`choices.${choice}.title`)}
          subtitle={t(`choices.${choice}.subtitle`, { count: choiceCounts[choice] })}
          isOn={options[option]}
          onChange={(isOn) => onChangeOptions({ ...options, [option]: isOn })}
        />
      ))}
      {tableColumns.slice(0, MAX_TABLE_COUNT).map((table, index) => (
        <ListRow
          key={index}
          icon="grid-outline"
          title={
            tableColumns.length > 1
              ? t('columns.titleOfFile', { name: table.fileName.split('/').at(-1) })
              : t('columns.title')
          }
          subtitle={listRelevantColumns(table.columnIndexes)
            .filter((column) => column in table.columnIndexes)
            .map((column) => t(`columns.names.${column}`))
            .join('\u00a0· ')}
          onPress={() => onEditColumns(table)}
        />
      ))}
    </ListGroup>
  );
}
