import { readJson } from '@tarelka/core/userData/import/files/readJson';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ignoreProgress } from './readSample';

const CHUNK_BYTES = 32 * 1024;

const readText = (text: string) =>
  readJson({ name: 'a.json', bytes: Buffer.from(text) }, ignoreProgress);

test('the result equals that of JSON.parse wherever a chunk ends', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.jsonValue()),
      fc.jsonValue(),
      fc.nat(80),
      fc.nat(2),
      async (list, other, offset, indent) => {
        const text = JSON.stringify(
          { records: { list: ['\\",]', ...list], empty: [] }, other },
          null,
          indent,
        );
        expect(await readText(' '.repeat(CHUNK_BYTES - offset) + text)).toEqual(JSON.parse(text));
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test.each(['[1,]', '[,1]', '[1 2]', '[1}', '[1', '["a]'])(
  'the list %s is damaged',
  async (list) => {
    await expect(readText(`{"records":{"list":${list}}}`)).rejects.toMatchObject({
      code: 'data_file_damaged',
    });
  },
);
