import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { CookScreen } from '../../../components/recipes/cook/CookScreen';
import { RecipeRoute } from '../../../components/recipes/RecipeRoute';
import { useCookTimerStore } from '../../../stores/recipes/cookTimerStore';

export default function CookRoute(): ReactElement {
  // The screen opens at the step of the latest timer, so it remounts once the timers are restored.
  const isRestored = useCookTimerStore((state) => state.isRestored);
  return (
    <RecipeRoute>
      {(recipe) =>
        recipe.steps.length > 0 ? (
          <CookScreen key={String(isRestored)} recipe={recipe} />
        ) : (
          <Redirect href={`/recipes/${recipe.id}`} />
        )
      }
    </RecipeRoute>
  );
}
