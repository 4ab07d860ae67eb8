import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { expect, test } from 'vitest';
import { context, parseFoodRow, parseRows } from '../../../test/diary/reviewContext';
import { createUntranslatedText } from '../../platform/common/language';
import { createFoodDraft } from '../entries/entry';
import { createReviewEntries } from './mealReview';
import { parseReview } from './parseReview';

const entries = (
  [
    ['Steak', '2026-06-11', 'dinner'],
    ['Bread', '2026-06-11', 'lunch'],
    ['Soup', '2026-06-11', 'lunch'],
    ['Salad', '2026-06-10', 'lunch'],
  ] as const
).map(([name, date, meal]) =>
  createSampleEntry({ name: createUntranslatedText(name), date, meal, photoMediaId: 'photo' }),
);

function listLoggedEntries(text: string, section = context.section) {
  return createReviewEntries(
    parseRows(text, { entries, section }),
    { ...context, section },
    'text',
  );
}

test('stated figures give a quick entry', () => {
  expect(listLoggedEntries('protein bar 200 cal 20g protein')).toMatchObject([
    {
      name: { en: 'Protein bar' },
      isEstimate: false,
      content: { portion: null, nutrients: { kcal: 200, protein: 20 } },
    },
  ]);
});

test('rows keep the order, meal and date of the text, unrecognized ones included', () => {
  expect(parseRows('breakfast: 2 eggs. lunch: zorb. dinner: pasta')).toMatchObject([
    { kind: 'food', meal: 'breakfast' },
    { kind: 'unresolved', meal: 'lunch' },
    { kind: 'food', meal: 'dinner' },
  ]);
  expect(listLoggedEntries('вчера на ужин борщ')).toMatchObject([
    { date: '2026-06-11', meal: 'dinner' },
  ]);
});

test.each(['same as yesterday', 'как вчера'])(
  '"%s" copies the meal in order, without its photo',
  (text) => {
    expect(listLoggedEntries(text)).toMatchObject(
      ['Soup', 'Bread'].map((en) => ({
        name: { en },
        date: '2026-06-12',
        meal: 'lunch',
        photoMediaId: null,
      })),
    );
  },
);

test.each([
  ['same as yesterday but no banana', ['kept', 'removed', 'kept']],
  ['как вчера, только без банана', ['kept', 'removed', 'kept']],
  ['same as yesterday but no bread', ['marked', 'kept', 'kept']],
  ['same as yesterday but no coffee', ['marked', 'marked', 'marked']],
])('"%s" excludes or marks the copied food', (text, expected) => {
  const copiedEntries = ['latte', 'banana', 'rye bread'].map((name) =>
    createSampleEntry({
      ...createFoodDraft(parseFoodRow(name).food),
      date: '2026-06-11',
      meal: 'lunch',
    }),
  );
  const states = parseRows(text, { entries: copiedEntries }).map(({ isRemoved, needsReview }) => {
    if (isRemoved) return 'removed';
    return needsReview ? 'marked' : 'kept';
  });
  expect(states).toEqual(expected);
});

test('stated macros that exceed the stated energy are marked', () => {
  expect(parseRows('10 kcal 300g protein')).toMatchObject([{ kind: 'draft', needsReview: true }]);
});

test.each(['same dinner as yesterday plus a banana', 'ужин как вчера и банан'])(
  '"%s" is one meal',
  (text) => {
    expect(listLoggedEntries(text)).toMatchObject([{ meal: 'dinner' }, { meal: 'dinner' }]);
  },
);

test('a meal is never copied onto itself', () => {
  expect(
    listLoggedEntries('same as yesterday', { date: '2026-06-11', meal: 'lunch' }),
  ).toMatchObject([{ name: { en: 'Salad' }, date: '2026-06-11' }]);
});

test('an empty source and uneaten food stay visible', () => {
  expect(parseRows('same as yesterday')).toMatchObject([
    { kind: 'unresolved', copiedSection: { date: '2026-06-11', meal: 'lunch' } },
  ]);
  expect(parseReview('wanted pizza but had a salad', context).skipped).toEqual([
    expect.stringContaining('pizza'),
  ]);
});

test('repeated phrases get distinct ids', () => {
  const rows = parseRows('lunch: tea, zorb. dinner: tea, zorb');
  expect(new Set(rows.map(({ id }) => id)).size).toBe(4);
  expect(rows.filter(({ meal }) => meal === 'dinner')).toHaveLength(2);
});

test('the region decides what "chips" are', () => {
  expect(parseFoodRow('chips', { region: 'GB' }).food.per100g.kcal).toBeLessThan(400);
  expect(parseFoodRow('chips', { region: 'US' }).food.per100g.kcal).toBeGreaterThan(400);
});
