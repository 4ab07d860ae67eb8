import { buildRecord } from '@tarelka/core/platform/common/collections';
import {
  applyColumnOverrides,
  EDITABLE_COLUMNS,
  listRelevantColumns,
  type ColumnOverrides,
  type EditableColumn,
  type TableColumns,
} from '@tarelka/core/userData/import/tables/layouts';
import { hasRequiredColumns } from '@tarelka/core/userData/import/tables/sampledColumns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../../../i18n';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { ListGroup, ListRow } from '../../ui/List';
import { RadioCards } from '../../ui/RadioCards';
import { ScreenBody } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';

const NO_COLUMN = 'none';
const MAX_TEXT_LENGTH = 60;

export function formatColumnName({ headers }: TableColumns, index: number): string {
  const header = (headers[index] ?? '').slice(0, MAX_TEXT_LENGTH);
  return header || i18n.t('userData:columns.unnamed', { number: index + 1 });
}

interface ColumnsStepProps {
  table: TableColumns;
  /** True when the file has other tables, so that this one can be left out. */
  isOptional: boolean;
  onApply: (overrides: ColumnOverrides) => Promise<void>;
}

export function ColumnsStep({ table, isOptional, onApply }: ColumnsStepProps): ReactElement {
  const { t } = useTranslation(['userData', 'common']);
  const [indexes, setIndexes] = useState(table.columnIndexes);
  const [openColumn, setOpenColumn] = useState<EditableColumn | null>(null);
  const options = table.headers.map((_, index) => ({
    value: String(index),
    label: formatColumnName(table, index),
    description: table.samples[index]?.slice(0, MAX_TEXT_LENGTH) || undefined,
  }));

  function describeColumn(column: EditableColumn): string {
    const option = options[indexes[column] ?? -1];
    return option
      ? [option.label, option.description].filter(Boolean).join(' · ')
      : t('columns.none');
  }

  function assignColumn(column: EditableColumn, value: string): void {
    setIndexes(
      applyColumnOverrides(indexes, { [column]: value === NO_COLUMN ? null : Number(value) }),
    );
    setOpenColumn(null);
  }

  return (
    <ScreenBody
      footer={
        <Button
          label={t('common:actions.continue')}
          isDisabled={!isOptional && !hasRequiredColumns(indexes)}
          onPress={() =>
            onApply(buildRecord(EDITABLE_COLUMNS, (column) => indexes[column] ?? null))
          }
        />
      }
    >
      <Column gap="xs">
        <AppText role="heading" variant="heading">
          {t('columns.question')}
        </AppText>
        <AppText color="secondary">{t('columns.hint')}</AppText>
      </Column>
      <ListGroup>
        {listRelevantColumns(indexes).map((column) => (
          <ListRow
            key={column}
            title={t(`columns.names.${column}`)}
            subtitle={describeColumn(column)}
            onPress={() => setOpenColumn(column)}
          />
        ))}
      </ListGroup>
      {openColumn && (
        <Sheet title={t(`columns.names.${openColumn}`)} onClose={() => setOpenColumn(null)}>
          <RadioCards
            label={t(`columns.names.${openColumn}`)}
            options={[{ value: NO_COLUMN, label: t('columns.none') }, ...options]}
            value={String(indexes[openColumn] ?? NO_COLUMN)}
            onChange={(value) => assignColumn(openColumn, value)}
          />
        </Sheet>
      )}
    </ScreenBody>
  );
}
