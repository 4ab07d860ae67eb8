import {
  listFoodCandidates,
  listRecipeCandidates,
  type Candidate,
} from '@tarelka/core/cooking/suggestions/candidates';
import {
  composeSuggestions,
  rateCandidate,
  type Suggestion,
} from '@tarelka/core/cooking/suggestions/suggestions';
import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { imputeTotals } from '@tarelka/core/diary/review/nutrientReview';
import { useDeferredValue, useMemo } from 'react';
import { useAvoidMatcher } from '../../../stores/cooking/household/householdStore';
import { usePlannedMeals } from '../../../stores/cooking/planning/planStore';
import { useRecipes } from '../../../stores/cooking/recipes/recipeStore';
import type { QueryResult } from '../../../stores/platform/sync/defineLocalQuery';
import { useFoodLookup } from '../../diary/addFood/useFoodLookup';
import type { DayProgress } from '../../diary/entries/useDayProgress';

export interface SuggestionList {
  ruleSuggestions: Suggestion[];
  aiSuggestions: Suggestion[];
}

/** Rates the candidates against the current totals and omits those already logged in `section`. */
export function useSuggestions(
  { date, meal }: DiarySection,
  day: DayProgress,
  aiCandidates: readonly Candidate[],
): QueryResult<SuggestionList> {
  const [lookupQuery, recipeQuery] = [useFoodLookup(), useRecipes()];
  const avoidMatcher = useAvoidMatcher();
  const plannedMeals = usePlannedMeals(date);
  // Deferred, so that a saved entry reaches the plate before the candidates are rated again.
  const [entries, lookup] = [useDeferredValue(day.entries), useDeferredValue(lookupQuery.data)];
  const [recipes, targets] = [recipeQuery.data, day.targets];

  const recipeCandidates = useMemo(
    () =>
      recipes &&
      avoidMatcher &&
      listRecipeCandidates(recipes, plannedMeals ?? [], meal, avoidMatcher),
    [recipes, plannedMeals, meal, avoidMatcher],
  );

  const data = useMemo(() => {
    if (!lookup || !avoidMatcher || !recipeCandidates) return undefined;
    const context = {
      meal,
      targets,
      totals: imputeTotals(entries, targets),
      usageCounts: lookup.usageCounts,
    };
    const foodCandidates = listFoodCandidates(lookup, lookup.catalog, avoidMatcher);
    const isUnlogged = ({ id }: Candidate): boolean =>
      entries.every((entry) => entry.meal !== meal || entry.foodId !== id);
    const ruleSuggestions = composeSuggestions(
      foodCandidates.filter(isUnlogged),
      recipeCandidates.filter(isUnlogged),
      context,
    );
    const aiSuggestions = aiCandidates
      .filter(
        (candidate) =>
          isUnlogged(candidate) && ruleSuggestions.every(({ id }) => id !== candidate.id),
      )
      .flatMap((candidate) => rateCandidate(candidate, context) ?? [])
      .filter(
        ({ portion }) => portion.kind === 'food' && !avoidMatcher.isFoodAvoided(portion.food),
      );
    return { ruleSuggestions, aiSuggestions };
  }, [lookup, avoidMatcher, recipeCandidates, aiCandidates, entries, targets, meal]);

  return {
    data,
    error: lookupQuery.error ?? recipeQuery.error,
    refetch: () => Promise.all([lookupQuery.refetch(), recipeQuery.refetch()]),
  };
}
