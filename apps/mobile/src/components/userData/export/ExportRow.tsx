import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/platform/common/useAction';
import { exportDiary } from '../../../stores/userData/export/diaryExport';
import { exportAllData } from '../../../stores/userData/export/exportActions';
import { ListRow } from '../../ui/List';
import { RowSpinner } from '../import/RowSpinner';

const FORMATS = {
  zip: { icon: 'archive-outline', exportFile: exportAllData },
  csv: { icon: 'grid-outline', exportFile: exportDiary },
} as const;

export function ExportRow({ format }: { format: keyof typeof FORMATS }): ReactElement {
  const { t } = useTranslation('userData');
  const { icon, exportFile } = FORMATS[format];
  const action = useAction(exportFile);
  return (
    <ListRow
      icon={icon}
      title={t(`export.${format}.title`)}
      subtitle={t(`export.${format}.subtitle`)}
      trailing={action.isPending ? <RowSpinner /> : null}
      onPress={action.run}
    />
  );
}
