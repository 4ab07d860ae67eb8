import { getTestTime } from '@tarelka/dev-fakes/testTime';
import fc from 'fast-check';

function nestValue(depth, wrapValue) {
  return Array.from({ length: depth }).reduce(wrapValue, 0);
}

const MALFORMED_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  '\\',
  "'; select 1 --",
  '<b>',
  '&|!:*(',
  'я'.repeat(70_000),
  '0000-00-00',
  '0000-01-01',
  '0000-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59.999Z',
  '99999999999999999999',
  '__proto__',
  'constructor',
];
const MALFORMED_VALUES = [
  ...MALFORMED_TEXTS,
  ...[
    null,
    true,
    -1,
    0.5,
    2 ** 31,
    Number.MAX_SAFE_INTEGER,
    1e308,
    [],
    {},
    Array(20_000).fill(0),
    { '\0': 1 },
  ],
  nestValue(2000, (value) => [value]),
  nestValue(2000, (value) => ({ value })),
];

const TEXT_BY_FORMAT = {
  date: () => new Date(getTestTime()).toISOString().slice(0, 10),
  'date-time': () => new Date(getTestTime()).toISOString(),
  email: () => 'someone@tarelka.test',
};

function createConformingArbitrary(schema, knownIds) {
  const createChild = (child) => createRequestArbitrary(child, knownIds);
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return fc.oneof(...variants.map(createChild));
  if ('const' in schema || schema.enum) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  switch ([schema.type].flat()[0]) {
    case 'object': {
      const entries = Object.entries(schema.properties ?? {}).map(([key, child]) => [
        key,
        createChild(child),
      ]);
      return fc.record(Object.fromEntries(entries), {
        requiredKeys: (schema.required ?? []).filter((key) => schema.properties?.[key]),
      });
    }
    case 'array':
      return fc.array(createChild(schema.items ?? {}), {
        minLength: schema.minItems ?? 0,
        maxLength: (schema.minItems ?? 0) + 2,
      });
    case 'integer':
    case 'number':
      return fc.constantFrom(1, schema.minimum ?? 1, schema.maximum ?? 1);
    case 'boolean':
      return fc.boolean();
    case 'string':
      if (schema.format === 'uuid') return fc.constantFrom(...knownIds);
      return fc.constantFrom(
        TEXT_BY_FORMAT[schema.format]?.() ?? 'text'.padEnd(schema.minLength ?? 0, 'x'),
        '1',
      );
    default:
      return fc.constant(null);
  }
}

/** Values that follow the JSON `schema` except for a malformed value at about one node in eight. */
export function createRequestArbitrary(schema, knownIds) {
  return fc.oneof(
    { weight: 7, arbitrary: createConformingArbitrary(schema, knownIds) },
    { weight: 1, arbitrary: fc.constantFrom(...MALFORMED_VALUES) },
  );
}
