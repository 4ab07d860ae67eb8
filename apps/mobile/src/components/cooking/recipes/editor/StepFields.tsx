import { RECIPE_LIMITS } from '@tarelka/core/cooking/recipes/recipe';
import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RecipeForm } from '../../../../hooks/cooking/recipes/recipeFormSchema';
import { showToast } from '../../../../stores/platform/common/toastStore';
import { Button, IconButton } from '../../../ui/Button';
import { Section } from '../../../ui/Card';
import { FormField } from '../../../ui/FormField';
import { MenuSheet, type MenuItem } from '../../../ui/MenuSheet';

export function StepFields({ form }: { form: RecipeForm }): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const steps = useFieldArray({ control: form.control, name: 'steps' });
  const [menuIndex, setMenuIndex] = useState<number | null>(null);

  function removeStep(index: number): void {
    const step = form.getValues(`steps.${index}`);
    steps.remove(index);
    showToast({ message: t('editor.stepRemoved'), onUndo: async () => steps.insert(index, step) });
  }

  function listMenuItems(index: number): MenuItem[] {
    const items: (MenuItem | false)[] = [
      index > 0 && {
        title: t('editor.moveUp'),
        icon: 'arrow-up',
        onPress: () => steps.swap(index, index - 1),
      },
      index < steps.fields.length - 1 && {
        title: t('editor.moveDown'),
        icon: 'arrow-down',
        onPress: () => steps.swap(index, index + 1),
      },
      {
        title: t('common:actions.remove'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => removeStep(index),
      },
    ];
    return items.filter((item) => item !== false);
  }

  return (
    <Section title={t('steps')}>
      {steps.fields.map(({ id }, index) => (
        <FormField
          key={id}
          control={form.control}
          name={`steps.${index}.text`}
          label={t('stepNumber', { number: index + 1 })}
          multiline
          trailing={
            <IconButton
              icon="ellipsis-vertical"
              color="secondary"
              label={t('editor.stepActions', { number: index + 1 })}
              onPress={() => setMenuIndex(index)}
            />
          }
        />
      ))}
      {steps.fields.length < RECIPE_LIMITS.stepCount && (
        <Button
          variant="secondary"
          icon="add"
          label={t('editor.addStep')}
          onPress={() => steps.append({ text: '' })}
        />
      )}
      {menuIndex !== null && (
        <MenuSheet
          title={t('stepNumber', { number: menuIndex + 1 })}
          items={listMenuItems(menuIndex)}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </Section>
  );
}
