import type { GapNutrient, NutrientGap } from '../../diary/review/gaps';
import type { CoachContext } from './coachContext';
import type { CoachSuggestion } from './coachItem';
import { rotateByDate } from './rotation';

/** In order of priority. Tasks name no food, so they cannot conflict with an avoid list. */
const GAP_TASKS = [
  { nutrient: 'protein', code: 'addProtein' },
  { nutrient: 'kcal', code: 'fullMeal' },
  { nutrient: 'fiber', code: 'addFiber' },
  { nutrient: 'sugar', code: 'swapSweets' },
] as const;

export function findRecentGap(
  { recentGaps }: CoachContext,
  nutrient: GapNutrient,
): NutrientGap | undefined {
  return recentGaps.find((gap) => gap.nutrient === nutrient);
}

/** The next meal comes first; with a protein gap, the one richest in protein. */
export function listPlannedMealCandidates(context: CoachContext): CoachSuggestion[] {
  const hasProteinGap = findRecentGap(context, 'protein') !== undefined;
  return context.plannedMeals
    .filter(({ isLogged }) => !isLogged)
    .sort((first, second) => (hasProteinGap ? second.protein - first.protein : 0))
    .map(({ meal, title, kcal, protein, isEnlarged }) => ({
      kind: 'food',
      task: { code: 'plannedMeal', meal, text: title },
      reason:
        hasProteinGap && protein > 0
          ? { code: 'plannedProtein', value: protein }
          : { code: isEnlarged ? 'largerPortion' : 'planned', value: kcal },
      // The diary shows each planned meal with a button that logs it.
      action: { type: 'diary' },
    }));
}

export function listFoodCandidates(context: CoachContext): CoachSuggestion[] {
  const common = { kind: 'food', action: { type: 'addFood' } } as const;
  const gapCandidates = GAP_TASKS.flatMap(({ nutrient, code }): CoachSuggestion[] => {
    const gap = findRecentGap(context, nutrient);
    return gap
      ? [
          {
            ...common,
            task: { code },
            reason: { code: `${nutrient}Gap`, value: gap.consumed, target: gap.target },
          },
        ]
      : [];
  });
  const diaryCandidate: CoachSuggestion = {
    ...common,
    task: { code: 'logMeals' },
    reason: { code: 'noDiary' },
  };
  const produceCandidates: CoachSuggestion[] = [
    { ...common, task: { code: 'addVegetables' }, reason: { code: 'produceBenefit' } },
    {
      kind: 'food',
      task: { code: 'addFruit' },
      reason: { code: 'produceBenefit' },
      action: { type: 'addFood', meal: 'snack' },
    },
  ];
  return [
    ...(context.hasRecentDiary ? gapCandidates : [diaryCandidate]),
    ...rotateByDate(produceCandidates, context.date),
  ];
}
