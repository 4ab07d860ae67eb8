import isDeepEqual from 'fast-deep-equal';
import { useEffect, useMemo } from 'react';
import { refineWithProducts } from '../../../stores/diary/capture/captureActions';
import { useIsOffline } from '../../../stores/platform/api/networkStore';
import {
  useParsedReview,
  type DeviceReviewContext,
  type TextReview,
} from '../capture/useParsedReview';

const LOOKUP_DELAY_MS = 500;

interface TypedMeal {
  review: TextReview;
  /** False when the query only names one food, which search handles better. */
  isMeal: boolean;
}

function isMealDescription(
  query: string,
  { rows, skipped, hasStatedSection }: TextReview,
  context: DeviceReviewContext,
): boolean {
  const [row, ...otherRows] = rows.filter(
    (item) => item.kind !== 'unresolved' || item.copiedSection,
  );
  if (!row) return rows.length > 1;
  if (row.kind !== 'food' || otherRows.length + skipped.length > 0) return true;
  const storedFood = context.findFood(row.food.id) ?? row.food;
  const hasDetails =
    row.text !== row.phrase ||
    row.statedAmount !== null ||
    row.origin !== 'parser' ||
    hasStatedSection ||
    !isDeepEqual(row.food.per100g, storedFood.per100g);
  if (hasDetails) return true;
  const [firstResult] = context.searchFoods(query, 1);
  if (row.text !== query || row.needsReview) return !firstResult;
  // Search ranks names by their words, so its first result can differ from what a phrase means.
  return /\s/.test(query) && firstResult?.id !== row.food.id;
}

/** The meal that the search field describes. Its doubtful rows are looked up once typing pauses. */
export function useTypedMeal(query: string, context: DeviceReviewContext | undefined): TypedMeal {
  const review = useParsedReview(query, context);
  const isOffline = useIsOffline();
  const region = context?.region ?? null;
  const isMeal = useMemo(
    () => query !== '' && context !== undefined && isMealDescription(query, review, context),
    [query, review, context],
  );

  useEffect(() => {
    if (!isMeal || isOffline) return;
    const abortController = new AbortController();
    const timer = setTimeout(() => {
      // After a failure the rows stay marked, which is all that the user needs to know.
      refineWithProducts({ ...review, region, signal: abortController.signal }).catch(() => null);
    }, LOOKUP_DELAY_MS);
    return () => {
      clearTimeout(timer);
      abortController.abort();
    };
  }, [review, isMeal, isOffline, region]);

  return { review, isMeal };
}
