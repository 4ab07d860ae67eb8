import { parseMeal } from '@tarelka/core/food/parsing/parseMeal';
import type { ParsedMeal, ParserOptions } from '@tarelka/core/food/parsing/parserTypes';
import { expect, test } from 'vitest';
import { loadCatalog } from '../../src/loadCatalog';

export function parseText(text: string, options: Partial<ParserOptions> = {}): ParsedMeal {
  return parseMeal(text, { catalog: loadCatalog(), language: 'en', ...options });
}

/** Formats items as `id`, or `id quantity unit` for a stated amount, and other text as `?text`. */
export function summarizeMeal(text: string, options?: Partial<ParserOptions>): string {
  const { items, unrecognized } = parseText(text, options);
  return [
    ...items.map(({ food, amount, isAmountStated }) =>
      isAmountStated ? `${food.id} ${amount.quantity} ${amount.unit.key}` : food.id,
    ),
    ...unrecognized.map((part) => `?${part}`),
  ].join(', ');
}

export function testSummaries(title: string, cases: [text: string, expected: string][]): void {
  test.each(cases)(`${title}: "%s"`, (text, expected) => {
    expect(summarizeMeal(text)).toBe(expected);
  });
}
