import { RECIPE_LIMITS } from '@tarelka/core/cooking/recipes/recipe';
import { appendTags, hasTag, listTags } from '@tarelka/core/cooking/recipes/recipeTags';
import { useMemo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RecipeForm } from '../../../../hooks/cooking/recipes/recipeFormSchema';
import { useAction } from '../../../../hooks/platform/common/useAction';
import { useRecipes } from '../../../../stores/cooking/recipes/recipeStore';
import { IconButton } from '../../../ui/Button';
import { Section } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { FormField } from '../../../ui/FormField';
import { Row } from '../../../ui/Layout';

const SUGGESTION_COUNT = 6;

export function TagFields({ form }: { form: RecipeForm }): ReactElement {
  const { t } = useTranslation('recipes');
  const { value: tags, onChange } = useController({ control: form.control, name: 'tags' }).field;
  const { data: recipes } = useRecipes();
  const knownTags = useMemo(() => listTags(recipes ?? []).slice(0, SUGGESTION_COUNT), [recipes]);
  const suggestions =
    tags.length < RECIPE_LIMITS.tagCount ? knownTags.filter((tag) => !hasTag(tags, tag)) : [];
  const addTypedTags = useAction(async () => {
    if (!(await form.trigger('newTags'))) return;
    onChange(appendTags(tags, form.getValues('newTags')));
    form.setValue('newTags', '', { shouldDirty: true });
  });

  return (
    <Section title={t('editor.tags')}>
      <Row isWrapping>
        {[...new Set([...tags, ...suggestions])].map((tag) => (
          <Chip
            key={tag}
            label={tag}
            isSelected={tags.includes(tag)}
            onPress={() =>
              onChange(tags.includes(tag) ? tags.filter((item) => item !== tag) : [...tags, tag])
            }
          />
        ))}
      </Row>
      <FormField
        control={form.control}
        name="newTags"
        label={t('editor.newTag')}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => addTypedTags.run()}
        trailing={<IconButton icon="add" label={t('editor.addTag')} onPress={addTypedTags.run} />}
      />
    </Section>
  );
}
