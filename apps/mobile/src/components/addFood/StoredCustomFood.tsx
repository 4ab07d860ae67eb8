import { pickChangedFields } from '@tarelka/core/common/changedFields';
import { convertNutritionToLabel } from '@tarelka/core/foods/customFood';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstResult } from '../../hooks/useFirstResult';
import { useFormatters } from '../../hooks/useFormatters';
import { updateCustomFood, useCustomFoodRecord } from '../../stores/foods/userFoodStore';
import { deleteRecordsWithUndo } from '../../stores/recordActions';
import { QueryScreen } from '../ui/QueryView';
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
          onSubmit={(values) => updateCustomFood(id, pickChangedFields(record, values))}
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
