import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SendRecipeScreen } from '../../components/cooking/shopping/SendRecipeScreen';
import { QueryScreen } from '../../components/ui/QueryView';
import { useRecipeParams } from '../../hooks/cooking/planning/useRecipeParams';

export default function SendRecipeRoute(): ReactElement {
  const { t } = useTranslation('shopping');
  const { query, servings } = useRecipeParams();
  return (
    <QueryScreen title={t('send.title')} query={query}>
      {(recipe) => (
        <SendRecipeScreen recipe={recipe} initialServings={servings ?? recipe.servings} />
      )}
    </QueryScreen>
  );
}
