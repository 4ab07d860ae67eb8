import { createMealContent } from '@tarelka/core/cooking/recipes/mealRecipe';
import { createEmptyContent, type RecipeContent } from '@tarelka/core/cooking/recipes/recipe';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSectionParameters } from '../../../../hooks/diary/entries/useSectionParameters';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { useDiaryDay } from '../../../../stores/diary/entries/diaryStore';
import { QueryScreen } from '../../../ui/QueryView';
import { RecipeEditor } from './RecipeEditor';

export function NewRecipeEditor({ draft }: { draft: RecipeContent }): ReactElement {
  const { t } = useTranslation('recipes');
  return (
    <RecipeEditor
      title={t('editor.newTitle')}
      draft={draft}
      collection={useLocalSearchParams().collection === 'family' ? 'family' : 'personal'}
      onSaved={(id) => router.replace(`/recipes/${id}`)}
    />
  );
}

function MealRecipeEditor(): ReactElement {
  const { t } = useTranslation('recipes');
  const { language } = useFormatters();
  const { date, meal } = useSectionParameters();
  return (
    <QueryScreen title={t('editor.newTitle')} query={useDiaryDay(date)}>
      {({ entries }) => <NewRecipeEditor draft={createMealContent(entries, meal, language)} />}
    </QueryScreen>
  );
}

/** Starts empty, or from the diary meal that the route's `date` and `meal` name. */
export function NewRecipeScreen(): ReactElement {
  const { language } = useFormatters();
  return useLocalSearchParams().meal ? (
    <MealRecipeEditor />
  ) : (
    <NewRecipeEditor draft={createEmptyContent(language)} />
  );
}
