import { expect, test } from 'vitest';
import { z } from 'zod';
import { createFormResolver } from './formResolver';

const resolver = createFormResolver(
  z.object({
    name: z.string().trim().min(1, 'required').regex(/\w/, 'no letter'),
    sets: z.array(z.object({ count: z.string().regex(/^\d+$/, 'not a number').transform(Number) })),
  }),
);
const options = { fields: {}, shouldUseNativeValidation: false };

test('valid values are returned as the schema transforms them', async () => {
  expect(await resolver({ name: ' Squat ', sets: [{ count: '5' }] }, null, options)).toEqual({
    values: { name: 'Squat', sets: [{ count: 5 }] },
    errors: {},
  });
});

test('each invalid field gets its first issue, at its own path', async () => {
  const values = { name: '', sets: [{ count: '5' }, { count: 'x' }] };
  const { errors } = await resolver(values, null, options);
  expect(errors.name.message).toBe('required');
  expect(Array.from(errors.sets, (set) => set?.count.message)).toEqual([undefined, 'not a number']);
});
