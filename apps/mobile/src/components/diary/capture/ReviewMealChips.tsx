import { findCommonSection, type ReviewDestination } from '@tarelka/core/diary/capture/mealReview';
import type { ReviewRow } from '@tarelka/core/diary/capture/reviewRows';
import type { Meal } from '@tarelka/core/diary/entries/meals';
import type { ReactElement } from 'react';
import { MealChips } from '../entries/MealChips';

interface ReviewMealChipsProps {
  rows: readonly ReviewRow[];
  destination: ReviewDestination;
  onChange: (meal: Meal) => void;
}

/** Hidden when `rows` have several sections and each row has a stated meal. */
export function ReviewMealChips({
  rows,
  destination,
  onChange,
}: ReviewMealChipsProps): ReactElement | null {
  const commonSection = findCommonSection(rows, destination);
  if (!commonSection && rows.every(({ meal }) => meal)) return null;
  return <MealChips value={(commonSection ?? destination.section).meal} onChange={onChange} />;
}
