import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import type { ReactElement } from 'react';
import { useAvoidanceFormatter } from '../../../hooks/cooking/household/useAvoidanceFormatter';
import { useRecipeAvoidance } from '../../../hooks/cooking/household/useRecipeAvoidance';
import { Notice } from '../../ui/Notice';

/** Warns when the household or any of its eaters avoids an ingredient of `recipe`. */
export function AvoidedRecipeNotice({ recipe }: { recipe: Recipe }): ReactElement | null {
  const avoidance = useRecipeAvoidance()(recipe);
  const formatAvoidance = useAvoidanceFormatter();
  return avoidance && <Notice tone="warning" message={formatAvoidance(avoidance)} />;
}
