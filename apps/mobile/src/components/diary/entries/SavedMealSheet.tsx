import type { DiaryEntry } from '@tarelka/core/diary/entries/entry';
import { sumEntryKcal } from '@tarelka/core/diary/entries/entryTotals';
import { formatPhotoTitle } from '@tarelka/core/diary/entries/photoGroups';
import {
  MAX_SAVED_MEAL_ITEM_COUNT,
  type SavedMeal,
  type SavedMealValues,
} from '@tarelka/core/diary/entries/savedMeal';
import { MAX_NAME_LENGTH, nameSchema } from '@tarelka/core/platform/common/language';
import { truncateText } from '@tarelka/core/platform/common/text';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEntryNameFormatter } from '../../../hooks/diary/entries/useEntryNameFormatter';
import { createFormResolver } from '../../../hooks/platform/common/formResolver';
import { createTextFieldSchema } from '../../../hooks/platform/common/formSchemas';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { createSavedMeal, deleteSavedMeal } from '../../../stores/diary/entries/savedMealStore';
import { saveRecordEdit } from '../../../stores/platform/sync/recordActions';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { ListGroup, ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { MealChips } from './MealChips';

const formSchema = z.object({ name: createTextFieldSchema(nameSchema) });

type EditedValues = Omit<SavedMealValues, 'createdAt'>;

interface SavedMealSheetProps {
  title: string;
  initialValues: EditedValues;
  onSubmit: (values: EditedValues) => Promise<unknown>;
  /** Adds a Delete button. */
  onDelete?: () => Promise<void>;
  onClose: () => void;
}

function SavedMealSheet({
  title,
  initialValues,
  onSubmit,
  onDelete,
  onClose,
}: SavedMealSheetProps): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const { formatAmount, formatKcal } = useFormatters();
  const formatEntryName = useEntryNameFormatter();
  const [meal, setMeal] = useState(initialValues.meal);
  const [items, setItems] = useState(initialValues.items);
  const { control, handleSubmit } = useForm({
    defaultValues: { name: initialValues.name },
    resolver: createFormResolver(formSchema),
  });
  const save = useAction(() =>
    handleSubmit(({ name }) => onSubmit({ name, meal, items }).then(onClose))(),
  );
  const hasTooManyItems = items.length > MAX_SAVED_MEAL_ITEM_COUNT;
  return (
    <Sheet title={title} onClose={onClose}>
      <FormField control={control} name="name" label={t('savedMeal.name')} selectTextOnFocus />
      <AppText variant="small" color="secondary">
        {t('savedMeal.offeredFor')}
      </AppText>
      <MealChips value={meal} onChange={setMeal} />
      <ListGroup>
        {items.map((item, index) => {
          const { portion, nutrients } = item.content;
          const name = formatEntryName(item);
          return (
            <ListRow
              key={index}
              title={name}
              subtitle={[portion && formatAmount(portion.amount), formatKcal(nutrients.kcal)]
                .filter(Boolean)
                .join(' · ')}
              trailing={
                items.length > 1 && (
                  <IconButton
                    icon="close"
                    color="secondary"
                    label={t('removeItem', { name })}
                    onPress={() => setItems(items.filter((other) => other !== item))}
                  />
                )
              }
            />
          );
        })}
      </ListGroup>
      {hasTooManyItems && (
        <Notice
          tone="warning"
          message={t('savedMeal.tooManyItems', { max: MAX_SAVED_MEAL_ITEM_COUNT })}
        />
      )}
      <Button
        label={`${t('common:actions.save')} · ${formatKcal(sumEntryKcal(items))}`}
        isDisabled={hasTooManyItems}
        isBusy={save.isPending}
        onPress={save.run}
      />
      {onDelete && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('common:actions.delete')}
          onPress={() => onDelete().then(onClose)}
        />
      )}
    </Sheet>
  );
}

export function NewSavedMealSheet({
  entries,
  onSaved,
  onClose,
}: {
  entries: readonly DiaryEntry[];
  onSaved?: () => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('diary');
  const name = truncateText(formatPhotoTitle(entries, useFormatters().language), MAX_NAME_LENGTH);
  return (
    <SavedMealSheet
      title={t('savedMeal.create')}
      initialValues={{ name, meal: entries[0]?.meal ?? 'snack', items: [...entries] }}
      onSubmit={(values) => createSavedMeal(values).then(onSaved)}
      onClose={onClose}
    />
  );
}

export function EditSavedMealSheet({
  savedMeal,
  onClose,
}: {
  savedMeal: SavedMeal;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('diary');
  return (
    <SavedMealSheet
      title={t('savedMeal.edit')}
      initialValues={savedMeal}
      onSubmit={(values) => saveRecordEdit('savedMeals', savedMeal, values)}
      onDelete={() => deleteSavedMeal(savedMeal)}
      onClose={onClose}
    />
  );
}
