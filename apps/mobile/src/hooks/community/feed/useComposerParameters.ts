import { SUMMARY_DAY_COUNTS } from '@tarelka/core/community/feed/summaryCard';
import { useLocalSearchParams } from 'expo-router';
import type { CardSource } from '../../../stores/community/feed/publishPost';
import { useSectionParameters } from '../../diary/entries/useSectionParameters';
import { useLatestMealSource } from './useLatestMealSource';

type RouteParameters = Partial<
  Record<'recipeId' | 'challengeId' | 'contestId' | 'meal' | 'type' | 'dayCount', string>
>;

interface ComposerParameters {
  /** The card that the opening screen asked for. */
  initialSource: CardSource | null;
  /** What each kind of card starts from when the user adds it. */
  defaultSources: Record<'recipe' | 'meal' | 'summary', CardSource>;
  contestId: string | undefined;
}

export function useComposerParameters(): ComposerParameters {
  const {
    recipeId = '',
    challengeId,
    contestId,
    meal,
    type,
    dayCount,
  } = useLocalSearchParams<RouteParameters>();
  const section = useSectionParameters();
  const defaultSources: ComposerParameters['defaultSources'] = {
    recipe: { kind: 'recipe', recipeId },
    meal: useLatestMealSource(),
    summary: {
      kind: 'summary',
      dayCount:
        SUMMARY_DAY_COUNTS.find((count) => count === Number(dayCount)) ?? SUMMARY_DAY_COUNTS[0],
      // Calories and weight are shared only when the user selects them.
      metrics: ['loggedDays', 'streakDays', 'averageWaterMl', 'activeMinutes'],
    },
  };

  function getInitialSource(): CardSource | null {
    if (challengeId) return { kind: 'challenge', challengeId };
    if (recipeId || contestId) return defaultSources.recipe;
    if (meal) return { kind: 'meal', ...section };
    return type === 'progress' ? defaultSources.summary : null;
  }

  return { initialSource: getInitialSource(), defaultSources, contestId };
}
