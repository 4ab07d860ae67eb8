import { LEGAL_DOCUMENTS } from '@tarelka/core/account/legal/documents';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { english } from './en';
import { russian } from './ru';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenMessages(value, prefix = '') {
  if (typeof value === 'string') return [[prefix, value]];
  return Object.entries(value).flatMap(([key, child]) =>
    flattenMessages(child, `${prefix}.${key}`),
  );
}

/** Maps each key without its plural suffix to the placeholders of all its forms. */
function collectPlaceholders(messages) {
  const placeholders = {};
  for (const [key, text] of flattenMessages(messages)) {
    const names = (placeholders[key.replace(PLURAL_SUFFIX, '')] ??= new Set());
    for (const [, name] of text.matchAll(/{{(\w+)/g)) names.add(name);
  }
  return placeholders;
}

describe.each(Object.keys(english))('namespace %s', (namespace) => {
  test('has the same keys and placeholders in both languages', () => {
    expect(collectPlaceholders(russian[namespace])).toEqual(
      collectPlaceholders(english[namespace]),
    );
  });

  test.each([
    ['en', english],
    ['ru', russian],
  ])('has every plural form of %s', (language, resources) => {
    const keys = flattenMessages(resources[namespace]).map(([key]) => key);
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = keys
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
      );
    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });
});

test.each([
  ['en', english],
  ['ru', russian],
])('%s/index.ts lists every translation file under its base name', (language, resources) => {
  const namespaces = readdirSync(path.join(import.meta.dirname, language), { recursive: true })
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => path.basename(fileName, '.json'));
  expect(Object.keys(resources).sort()).toEqual(namespaces.sort());
});

test('each error code is translated in one namespace', () => {
  const codes = Object.values(english).flatMap((messages) => Object.keys(messages.errors ?? {}));
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test.each([english, russian])(
  'only the store label, which iOS hides, names Android or Google Play',
  (resources) => {
    const messages = flattenMessages({ resources, LEGAL_DOCUMENTS }).filter(([, text]) =>
      /Android|Google Play/.test(text),
    );
    expect(messages.map(([key]) => key)).toEqual(['.resources.premium.stores.google']);
  },
);
