import { expect, test } from 'vitest';
import { z } from 'zod';
import { compileDefaults } from './schemaDefaults';
import { keepUnknownKeys } from './unknownKeys';

const lineSchema = z.object({ name: z.string(), grams: z.number(), note: z.string().optional() });
const dishSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('recipe'), id: z.string(), servings: z.int().default(2) }),
  z.object({ kind: z.literal('note'), text: z.string() }),
]);

test('unknown keys follow their array elements through an edit, an insertion and a reordering', () => {
  const stored = [
    { name: 'flour', grams: 200, share: 1 },
    { name: 'oil', grams: 900, share: 0.1 },
    { name: 'salt', grams: 5, share: 0.5 },
  ];
  const edited = [
    { name: 'egg', grams: 50 },
    { name: 'oil', grams: 500 },
    { name: 'flour', grams: 200 },
  ];
  expect(keepUnknownKeys(z.array(lineSchema), stored, edited)).toEqual([
    { name: 'egg', grams: 50 },
    { name: 'oil', grams: 500, share: 0.1 },
    { name: 'flour', grams: 200, share: 1 },
  ]);
});

test('a known key that the edit removed stays removed', () => {
  const edited = { name: 'oil', grams: 10 };
  expect(keepUnknownKeys(lineSchema, { ...edited, note: 'hot', share: 1 }, edited)).toEqual({
    ...edited,
    share: 1,
  });
});

test('unknown keys stay with their union member', () => {
  const stored = { kind: 'recipe', id: 'soup', servings: 2, sideId: 'rice' };
  const note = { kind: 'note', text: 'out' };
  expect(keepUnknownKeys(dishSchema, stored, { kind: 'recipe', id: 'soup', servings: 4 })).toEqual({
    ...stored,
    servings: 4,
  });
  expect(keepUnknownKeys(dishSchema, stored, note)).toEqual(note);
});

test('defaults are applied at every depth, and unknown keys and members are kept', () => {
  const schema = z.object({
    dishes: z.array(dishSchema.nullable()),
    tags: z.array(z.string()).default([]),
  });
  const dishes = [{ kind: 'recipe', id: 'soup', sideId: 'rice' }, null, { kind: 'food' }];
  expect(compileDefaults(schema)({ dishes })).toEqual({
    dishes: [{ kind: 'recipe', id: 'soup', sideId: 'rice', servings: 2 }, null, { kind: 'food' }],
    tags: [],
  });
  expect(compileDefaults(z.array(lineSchema))).toBeNull();
});
