import { getSlot, MAX_NOTE_LENGTH } from '@tarelka/core/cooking/planning/slots';
import { createTextSchema } from '@tarelka/core/platform/common/text';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createFormResolver } from '../../../hooks/platform/common/formResolver';
import { createTextFieldSchema } from '../../../hooks/platform/common/formSchemas';
import { useAction } from '../../../hooks/platform/common/useAction';
import { clearMeal, planDish } from '../../../stores/cooking/planning/slotActions';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import type { DishPickerProps } from './dishPickerProps';

const formSchema = z.object({ text: createTextFieldSchema(createTextSchema(MAX_NOTE_LENGTH)) });

export function NoteForm({ plan, slotKey, onClose }: DishPickerProps): ReactElement {
  const { t } = useTranslation(['planning', 'common']);
  const { dish } = getSlot(plan.slots, slotKey);
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: { text: dish.kind === 'note' ? dish.text : '' },
  });
  const saving = useAction(() =>
    handleSubmit(({ text }) => planDish(slotKey, { kind: 'note', text }, text).then(onClose))(),
  );
  return (
    <>
      <FormField
        control={control}
        name="text"
        label={t('swap.note')}
        placeholder={t('swap.notePlaceholder')}
        enterKeyHint="done"
        onSubmitEditing={() => saving.run()}
      />
      <Button label={t('common:actions.save')} isBusy={saving.isPending} onPress={saving.run} />
      {dish.kind === 'note' && (
        <Button
          variant="text"
          label={t('common:actions.remove')}
          onPress={() => clearMeal(slotKey).then(onClose)}
        />
      )}
    </>
  );
}
