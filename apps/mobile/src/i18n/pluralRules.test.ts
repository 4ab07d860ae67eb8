import { LANGUAGES } from '@tarelka/core/platform/common/language';
import { expect, test } from 'vitest';
import { PluralRules } from './pluralRules';

const COUNTS = [...Array.from({ length: 5000 }, (_, index) => index / 4 - 25), 1.0001, 1_000_011];

test.each(LANGUAGES)("the categories of %s equal those of Node's Intl", (language) => {
  const [rules, expectedRules] = [new PluralRules(language), new Intl.PluralRules(language)];
  expect(expectedRules).not.toBeInstanceOf(PluralRules);
  expect(COUNTS.filter((count) => rules.select(count) !== expectedRules.select(count))).toEqual([]);
  expect(rules.resolvedOptions().pluralCategories.sort()).toEqual(
    expectedRules.resolvedOptions().pluralCategories.sort(),
  );
});
