import { convertNutritionToLabel } from '@tarelka/core/food/foods/customFood';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstResult } from '../../../hooks/platform/common/useFirstResult';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useCustomFoodRecord } from '../../../stores/food/foods/userFoodStore';
import { deleteRecordsWithUndo, saveRecordEdit } from '../../../stores/platform/sync/recordActions';
import { QueryScreen } from '../../ui/QueryView';
import { CustomFoodEditor } from './CustomFoodEditor';

export function StoredCustomFood({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['addFood', 'diary']);
  const { language } = useFormatters();
  const title = t('customFood.editTitle');
  return (
    <QueryScreen title={title} query={useFirstResult(useCustomFoodRecord(id))}>
      {(record) => (
        <CustomFoodEditor
          title={title}
          initialName={record.name[language]}
          initialLabel={convertNutritionToLabel(record.nutrition)}
          barcode={record.barcode}
          onSubmit={(values) => saveRecordEdit('customFoods', record, values)}
          onDelete={() =>
            deleteRecordsWithUndo(
              'customFoods',
              [id],
              t('diary:deleted', { name: record.name[language] }),
            )
          }
        />
      )}
    </QueryScreen>
  );
}
