import { indexCorrections } from '@tarelka/core/diary/capture/learnedCorrections';
import {
  addEdit,
  addRefinements,
  addSlotOverrides,
  applyChanges,
  hasStatedSlot,
  NO_CHANGES,
  type ReviewChanges,
} from '@tarelka/core/diary/capture/mealReview';
import {
  parseReview,
  type ParsedReview,
  type ReviewContext,
} from '@tarelka/core/diary/capture/parseReview';
import type { ReviewRow } from '@tarelka/core/diary/capture/reviewRows';
import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { useMemo, useState } from 'react';
import { useFoodHistory } from '../../../stores/diary/addFood/foodHistoryStore';
import { useCorrections } from '../../../stores/diary/capture/correctionStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import type { QueryResult } from '../../../stores/platform/sync/defineLocalQuery';
import { useFoodLookup, type FoodLookup } from '../addFood/useFoodLookup';

const EMPTY_REVIEW: ParsedReview = { rows: [], skipped: [] };

export type DeviceReviewContext = ReviewContext & FoodLookup;

export interface EditableReview extends ParsedReview {
  updateRow: (row: ReviewRow) => void;
}

export interface TextReview extends EditableReview {
  changes: ReviewChanges;
  /** True when the text names a meal or a date, even an overridden one. */
  hasStatedSection: boolean;
  /** Makes the rows follow the destination instead of the meal and date in the text. */
  overrideSection: () => void;
  setChanges: (changes: ReviewChanges) => void;
  onRefinements: (refinements: ReviewChanges['refinements']) => void;
}

/** What the parser needs to know about the user and the device. */
export function useReviewContext(section: DiarySection): QueryResult<DeviceReviewContext> {
  const lookupQuery = useFoodLookup();
  const records = useCorrections().data;
  const entries = useFoodHistory().data?.entries;
  const today = useToday();
  return useMemo(() => {
    const lookup = lookupQuery.data;
    const corrections = indexCorrections(records ?? [], lookup?.userFoods ?? []);
    return {
      ...lookupQuery,
      data: lookup && { ...lookup, corrections, entries: entries ?? [], today, section },
    };
  }, [lookupQuery, records, entries, today, section]);
}

/** The device's parse of `text`. Edits and refinements stay with their rows when `text` changes. */
export function useParsedReview(text: string, context: ReviewContext | undefined): TextReview {
  const [changes, setChanges] = useState(NO_CHANGES);
  const parsedReview = useMemo(
    () => (context && text ? parseReview(text, context) : EMPTY_REVIEW),
    [text, context],
  );
  return useMemo(
    () => ({
      rows: applyChanges(parsedReview.rows, changes),
      skipped: parsedReview.skipped,
      changes,
      hasStatedSection: parsedReview.rows.some(hasStatedSlot),
      overrideSection: () =>
        setChanges((previous) =>
          addSlotOverrides(previous, applyChanges(parsedReview.rows, previous)),
        ),
      setChanges,
      updateRow: (row) => setChanges((previous) => addEdit(previous, row)),
      onRefinements: (refinements) =>
        setChanges((previous) => addRefinements(previous, refinements)),
    }),
    [parsedReview, changes],
  );
}
