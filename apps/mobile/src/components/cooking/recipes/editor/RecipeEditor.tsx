import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../../constants/theme';
import {
  useRecipeForm,
  type RecipeFormOptions,
} from '../../../../hooks/cooking/recipes/useRecipeForm';
import { Button } from '../../../ui/Button';
import { FormField } from '../../../ui/FormField';
import { Row } from '../../../ui/Layout';
import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { ClassificationFields } from './ClassificationFields';
import { IngredientFields } from './IngredientFields';
import { MediaFields } from './MediaFields';
import { StepFields } from './StepFields';
import { TagFields } from './TagFields';

interface RecipeEditorProps extends RecipeFormOptions {
  title: string;
  /** What the draft was made from; a segmented control switches between the two. */
  source?: ReactNode;
  /** Shown above the fields. */
  notice?: ReactNode;
  onBack?: () => void;
}

/** The screen that creates or edits a recipe. It needs no connection. */
export function RecipeEditor({
  title,
  source,
  notice,
  onBack,
  ...options
}: RecipeEditorProps): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const [pane, setPane] = useState<'draft' | 'source'>('draft');
  const { form, addIngredients, save } = useRecipeForm(options, () => setPane('draft'));
  const { control } = form;
  return (
    <Screen
      title={title}
      onBack={onBack}
      isScrollable={false}
      toolbar={
        source ? (
          <SegmentedControl
            label={t('editor.view')}
            options={[
              { value: 'draft', label: t('editor.draft') },
              { value: 'source', label: t('detail.source') },
            ]}
            value={pane}
            onChange={setPane}
          />
        ) : null
      }
      footer={<Button label={t('editor.save')} isBusy={save.isPending} onPress={save.run} />}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={pane !== 'draft' && styles.hidden}
        contentContainerStyle={styles.pane}
      >
        {notice}
        <FormField control={control} name="title" label={t('editor.name')} />
        <Row align="flex-start" gap="md">
          <FormField
            control={control}
            name="servings"
            label={t('servings')}
            inputMode="numeric"
            isFlexible
          />
          <FormField
            control={control}
            name="minutes"
            label={t('editor.minutes')}
            suffix={t('common:units.min')}
            inputMode="numeric"
            isFlexible
          />
        </Row>
        <MediaFields form={form} />
        <IngredientFields form={form} addIngredients={addIngredients} />
        <StepFields form={form} />
        <TagFields form={form} />
        <ClassificationFields form={form} isMovable={options.recipe?.isOwn ?? true} />
        <FormField
          control={control}
          name="sourceUrl"
          label={t('editor.sourceUrl')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </ScrollView>
      {pane === 'source' && <ScrollView contentContainerStyle={styles.pane}>{source}</ScrollView>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  pane: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs, paddingBottom: 72 },
});
