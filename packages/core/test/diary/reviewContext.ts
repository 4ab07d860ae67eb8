import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { parseReview, type ReviewContext } from '../../src/diary/capture/parseReview';
import type { FoodRow } from '../../src/diary/capture/reviewRows';

export const context: ReviewContext = {
  catalog: loadCatalog(),
  language: 'en',
  today: '2026-06-12',
  section: { date: '2026-06-12', meal: 'lunch' },
  entries: [],
};

export function parseRows(text: string, overrides: Partial<ReviewContext> = {}) {
  return parseReview(text, { ...context, ...overrides }).rows;
}

export function parseFoodRow(text: string, overrides: Partial<ReviewContext> = {}) {
  return parseRows(text, overrides)[0] as FoodRow;
}
