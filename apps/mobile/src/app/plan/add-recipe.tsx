import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddToPlanScreen } from '../../components/cooking/planning/AddToPlanScreen';
import { QueryScreen } from '../../components/ui/QueryView';
import { useRecipeParams } from '../../hooks/cooking/planning/useRecipeParams';

export default function AddToPlanRoute(): ReactElement {
  const { t } = useTranslation('planning');
  const { query, servings } = useRecipeParams();
  return (
    <QueryScreen title={t('add.title')} query={query}>
      {(recipe) => <AddToPlanScreen recipe={recipe} initialServings={servings} />}
    </QueryScreen>
  );
}
