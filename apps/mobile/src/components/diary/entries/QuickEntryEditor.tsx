import { zodResolver } from '@hookform/resolvers/zod';
import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { buildNutrients, type Nutrients } from '@tarelka/core/food/nutrition/nutrients';
import { MAX_NAME_LENGTH } from '@tarelka/core/platform/common/language';
import { createTextSchema } from '@tarelka/core/platform/common/text';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  formatNutrientTexts,
  nutrientsFormSchema,
} from '../../../hooks/food/foods/nutrientsFormSchema';
import { createTextFieldSchema } from '../../../hooks/platform/common/formSchemas';
import { useEditorExit } from '../../../hooks/platform/common/useEditorExit';
import { NutrientFields } from '../../food/foods/NutrientFields';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { Screen } from '../../ui/Screen';
import { SectionFields } from './SectionFields';

const formSchema = nutrientsFormSchema.extend({
  name: createTextFieldSchema(createTextSchema(MAX_NAME_LENGTH, 0)),
});

export interface QuickEntry extends DiarySection {
  /** Empty when the user gave none. */
  name: string;
  nutrients: Nutrients;
}

interface QuickEntryEditorProps {
  title: string;
  initialValues: DiarySection & Partial<QuickEntry>;
  submitLabel: string;
  onSubmit: (entry: QuickEntry) => Promise<unknown>;
  /** Adds a Delete button. */
  onDelete?: () => Promise<unknown>;
}

/** Edits an entry that has nutrient totals and no mass. */
export function QuickEntryEditor({
  title,
  initialValues,
  submitLabel,
  onSubmit,
  onDelete,
}: QuickEntryEditorProps): ReactElement {
  const { t } = useTranslation(['addFood', 'diary', 'common']);
  const [editedSection, setEditedSection] = useState<DiarySection | null>(null);
  const { date, meal } = editedSection ?? initialValues;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      name: initialValues.name ?? '',
      ...formatNutrientTexts(initialValues.nutrients),
    },
    resolver: zodResolver(formSchema),
  });
  const exitAfter = useEditorExit(formState.isDirty || editedSection !== null);
  const submit = handleSubmit(({ name, ...amounts }) =>
    exitAfter.run(() =>
      onSubmit({ date, meal, name, nutrients: buildNutrients((key) => amounts[key]) }),
    ),
  );
  return (
    <Screen
      title={title}
      footer={<Button label={submitLabel} isBusy={exitAfter.isPending} onPress={submit} />}
    >
      <FormField
        control={control}
        name="kcal"
        label={t('common:nutrients.kcal')}
        inputMode="decimal"
        suffix={t('common:units.kcal')}
        autoFocus={!initialValues.nutrients}
        onSubmitEditing={() => void submit()}
      />
      <SectionFields value={{ date, meal }} onChange={setEditedSection} />
      <Section title={t('quickAdd.optional')}>
        <FormField control={control} name="name" label={t('customFood.name')} />
        <NutrientFields control={control} />
      </Section>
      {onDelete && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('diary:entry.delete')}
          onPress={() => exitAfter.run(onDelete)}
        />
      )}
    </Screen>
  );
}
