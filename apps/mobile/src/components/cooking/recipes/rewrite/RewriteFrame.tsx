import { inheritRecipeSource } from '@tarelka/core/cooking/recipes/derivedRecipe';
import type { Recipe, RecipeContent } from '@tarelka/core/cooking/recipes/recipe';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopySaving } from '../../../../hooks/cooking/recipes/useCopySaving';
import { createRecipe } from '../../../../stores/cooking/recipes/recipeActions';
import type { QueryResult } from '../../../../stores/platform/sync/defineLocalQuery';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { QueryView } from '../../../ui/QueryView';
import { ScreenBody, ScreenFrame } from '../../../ui/Screen';

interface RewriteFrameProps<Result> {
  title: string;
  recipeId: string;
  /** Its `data` is null after the user declined the paywall. */
  query: QueryResult<Result | null>;
  /** Renders a `ScreenBody`. */
  children: (result: Result) => ReactNode;
}

/** The loading, failure and over-the-limit states of an AI rewrite, each with the editor as a fallback. */
export function RewriteFrame<Result>({
  title,
  recipeId,
  query,
  children,
}: RewriteFrameProps<Result>): ReactElement {
  const { t } = useTranslation('recipes');
  const hasFailed = query.data === null || query.error !== null;
  return (
    <ScreenFrame title={title}>
      {query.data ? (
        children(query.data)
      ) : (
        <ScreenBody
          footer={
            hasFailed && (
              <Button
                variant="secondary"
                label={t('rewrite.editManually')}
                onPress={() => router.replace(`/recipes/${recipeId}/edit`)}
              />
            )
          }
        >
          <QueryView query={query} skeletonHeights={[160, 72, 72]}>
            {() => (
              <EmptyState
                icon="sparkles-outline"
                title={t('rewrite.limitTitle')}
                message={t('rewrite.limitMessage')}
              >
                <Button variant="premium" label={t('rewrite.upgrade')} onPress={query.refetch} />
              </EmptyState>
            )}
          </QueryView>
        </ScreenBody>
      )}
    </ScreenFrame>
  );
}

export function SaveCopyButton({
  original,
  content,
  isDisabled,
}: {
  original: Recipe;
  content: RecipeContent;
  isDisabled?: boolean;
}): ReactElement {
  const { t } = useTranslation('recipes');
  const save = useCopySaving(() => createRecipe(inheritRecipeSource(content, original)));
  return (
    <Button
      label={t('saveCopy')}
      isBusy={save.isPending}
      isDisabled={isDisabled}
      onPress={save.run}
    />
  );
}
