import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import {
  computeTypedMacroEnergy,
  findQuickEntryWarning,
} from '@tarelka/core/diary/entries/quickEntryChecks';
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
import { createFormResolver } from '../../../hooks/platform/common/formResolver';
import { createTextFieldSchema } from '../../../hooks/platform/common/formSchemas';
import { useEditorExit } from '../../../hooks/platform/common/useEditorExit';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { requestConfirmation } from '../../../stores/platform/common/dialogStore';
import { NutrientFields } from '../../food/foods/NutrientFields';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { Screen } from '../../ui/Screen';
import { SectionFields, type TimedSection } from './SectionFields';

const formSchema = nutrientsFormSchema.extend({
  name: createTextFieldSchema(createTextSchema(MAX_NAME_LENGTH, 0)),
});

export interface QuickEntry extends TimedSection {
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
  const { formatKcal } = useFormatters();
  const [editedSection, setEditedSection] = useState<TimedSection | null>(null);
  const { name: initialName = '', nutrients: initialNutrients, ...initialSection } = initialValues;
  const section = editedSection ?? initialSection;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: initialName, ...formatNutrientTexts(initialNutrients) },
    resolver: createFormResolver(formSchema),
  });
  const exitAfter = useEditorExit(formState.isDirty || editedSection !== null);

  async function confirmNutrients(nutrients: Nutrients): Promise<boolean> {
    const warning = formState.isDirty && findQuickEntryWarning(nutrients);
    if (!warning) return true;
    return requestConfirmation({
      title: t('quickAdd.check.title'),
      message: t(`quickAdd.check.${warning}`, {
        kcal: formatKcal(nutrients.kcal),
        macroKcal: formatKcal(computeTypedMacroEnergy(nutrients)),
      }),
      confirmLabel: t('quickAdd.check.confirm'),
      cancelLabel: t('common:actions.edit'),
    });
  }

  const submit = handleSubmit(async ({ name, ...amounts }) => {
    const nutrients = buildNutrients((key) => amounts[key]);
    if (await confirmNutrients(nutrients))
      exitAfter.run(() => onSubmit({ ...section, name, nutrients }));
  });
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
        autoFocus={!initialNutrients}
        onSubmitEditing={() => void submit()}
      />
      <SectionFields value={section} onChange={setEditedSection} />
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
