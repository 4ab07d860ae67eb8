import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { expect, test } from 'vitest';
import { createUntranslatedText } from '../../platform/common/language';
import { formatPhotoTitle, groupEntriesByPhoto } from './photoGroups';

function createEntry(id: string, kcal: number, photoMediaId: string | null = null) {
  const entry = createSampleEntry({ name: createUntranslatedText(id), photoMediaId });
  const nutrients = { ...entry.content.nutrients, kcal };
  return { ...entry, id, content: { portion: null, nutrients } };
}

test('only the entries of one photo form a group', () => {
  const entries = [
    createEntry('Tea', 2),
    createEntry('Rice', 200, 'first'),
    createEntry('Apple', 90),
    createEntry('Fish', 300, 'first'),
    createEntry('Cake', 400, 'second'),
  ];
  expect(groupEntriesByPhoto(entries).map((group) => group.map(({ id }) => id))).toEqual([
    ['Tea'],
    ['Rice', 'Fish'],
    ['Apple'],
    ['Cake'],
  ]);
});

test('the title is the stored one, the only food, or the foods with the most energy', () => {
  const entries = [createEntry('Tea', 2), createEntry('Rice', 200), createEntry('Fish', 300)];
  const photoTitle = { en: 'Fish with rice', ru: 'Рыба с рисом' };
  const titledEntries = entries.map((entry) => ({ ...entry, photoTitle }));
  expect(formatPhotoTitle(titledEntries, 'ru')).toBe('Рыба с рисом');
  expect(formatPhotoTitle(titledEntries.slice(0, 1), 'en')).toBe('Tea');
  expect(formatPhotoTitle(entries, 'en')).toBe('Fish + Rice + 1');
});
