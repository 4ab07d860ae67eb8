import { expect, test } from 'vitest';
import { listHomeCards, moveCard, setCardVisibility } from './homeLayout';

test('a stored layout gains missing cards and keeps unknown ones through edits', () => {
  const stored = ['water', 'laterVersion', 'coach'].map((name) => ({ name, isVisible: true }));
  const layout = setCardVisibility(moveCard(stored, 'water', 'coach'), 'coach', false);
  const cards = listHomeCards(layout);
  expect(layout).toContainEqual({ name: 'laterVersion', isVisible: true });
  expect(cards.slice(0, 3).map(({ name }) => name)).toEqual(['coach', 'water', 'week']);
  expect(cards.filter(({ isVisible }) => !isVisible).map(({ name }) => name)).toEqual([
    'coach',
    'fasting',
  ]);
});
