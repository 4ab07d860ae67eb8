import { readFileSync } from 'node:fs';
import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { ImportError } from '@tarelka/core/userData/import/importTypes';
import { IMPORT_LIMITS } from '@tarelka/core/userData/import/limits';
import { buildImportRecords } from '@tarelka/core/userData/import/records/buildImportRecords';
import {
  createPaprikaArchive,
  createZipArchive,
  SAMPLE_TABLES,
} from '@tarelka/dev-fakes/sampleAppExports';
import fc from 'fast-check';
import { gzipSync, Zip, ZipPassThrough } from 'fflate';
import { expect, test } from 'vitest';
import { syncRegistry } from '../../src/shell/syncRegistry/syncRegistry';
import { ignoreProgress, readSample } from './readSample';

const ENVIRONMENT = {
  registry: syncRegistry,
  scopeIds: {
    user: '7f1f5f0e-6c0a-4c55-9a52-0d7a6c1b2e01',
    household: '7f1f5f0e-6c0a-4c55-9a52-0d7a6c1b2e02',
  },
  timeMs: Date.UTC(2025, 5, 1),
  getCatalog: async () => loadCatalog(),
  askUnitSystem: async () => 'imperial' as const,
};
const MEALIE_RECIPE = JSON.stringify({
  name: 'Carrot muffins',
  recipe_yield_quantity: 9,
  recipe_yield: 'muffins',
  prep_time: '10 minutes',
  perform_time: 'PT25M',
  tags: [{ name: 'Baking' }, 'Snack'],
  org_url: 'javascript:void(0)',
  recipe_ingredient: [
    { quantity: 250, unit: { name: 'gram', abbreviation: 'g' }, food: { name: 'flour' } },
    { quantity: 3, food: { name: 'carrot', plural_name: 'carrots' }, note: 'grated' },
    { title: 'Glaze', quantity: 1, note: '40 g honey' },
  ],
  recipe_instructions: [{ text: 'Mix and bake.' }],
  notes: [{ title: 'Storage', text: 'They freeze well.' }],
});
const VERSION_1_EXPORT = readFileSync(new URL('exportVersion1.json', import.meta.url), 'utf8');

async function convertSample(content: string | Uint8Array) {
  return buildImportRecords(await readSample(content, 'monthFirst'), ENVIRONMENT, ignoreProgress);
}

/** Rewrites the extracted size in the directory entry of the archive's only member. */
function declareSize(archive: Uint8Array, byteCount: number) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(byteCount, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

function createGzipDeclaring(byteCount: number) {
  const bytes = Buffer.from(gzipSync(new Uint8Array(1000)));
  bytes.writeUInt32LE(byteCount, bytes.length - 4);
  return bytes;
}

test('a Mealie recipe keeps its sections, yield, notes, tags and photo', async () => {
  const { records } = await convertSample(
    createZipArchive({
      'recipes/m/m.json': MEALIE_RECIPE,
      'recipes/m/images/original.webp': 'RIFF',
    }),
  );
  expect(records).toMatchObject([
    {
      photoUrl: 'data:image/webp;base64,UklGRg==',
      warnings: ['missingServings'],
      values: {
        minutes: 35,
        tags: ['Baking', 'Snack'],
        sourceUrl: null,
        ingredients: [
          { line: '250 g flour', grams: 250, section: null },
          { line: '3 carrots, grated', quantity: 3 },
          { line: '40 g honey', grams: 40, section: 'Glaze' },
        ],
        steps: ['Mix and bake.', 'Yield: 9 muffins', 'Storage: They freeze well.'],
      },
    },
  ]);
});

test.each([
  ['4', 4, [], false],
  ['Serves 4', 4, [], false],
  ['4 порции', 4, [], false],
  ['4-6', 4, ['servingsRange'], true],
  ['Serves 4 to 6', 4, ['servingsRange'], true],
  ['4–6 порций', 4, ['servingsRange'], true],
  ['4 to 6', 4, ['servingsRange'], true],
  ['12 muffins', 2, ['missingServings'], true],
  ['1 loaf', 2, ['missingServings'], true],
  ['500 g', 2, ['missingServings'], true],
  ['0', 2, ['missingServings'], false],
])(
  'a yield of %j gives %i servings and the warnings %j',
  async (text, servings, warnings, hasNote) => {
    for (const content of [
      createPaprikaArchive([{ servings: text }]),
      JSON.stringify({ name: 'Soup', recipeIngredient: ['1 egg'], recipeYield: text }),
    ]) {
      const { records } = await convertSample(content);
      expect(records).toMatchObject([{ warnings, values: { servings } }]);
      expect(JSON.stringify(records).includes(`Yield: ${text}`)).toBe(hasNote);
    }
  },
);

test('a Paprika export is read inside a ZIP with data descriptors, beside unrelated members', async () => {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((_error, chunk) => chunks.push(chunk));
  const members = {
    '__MACOSX/._a.paprikarecipes': Buffer.from('\0'),
    'notes.txt': Buffer.from('Buy milk'),
    'a.paprikarecipes': createPaprikaArchive([{}, { name: '' }]),
  };
  for (const [name, bytes] of Object.entries(members)) {
    const member = new ZipPassThrough(name);
    archive.add(member);
    member.push(bytes, true);
  }
  archive.end();
  expect(await convertSample(Buffer.concat(chunks))).toMatchObject({
    source: 'paprika',
    records: [
      {
        values: {
          servings: 3,
          minutes: 35,
          meals: ['dinner'],
          ingredients: [{}, {}, { section: 'To serve' }],
        },
      },
    ],
    skippedItems: [
      { reason: 'unknownFile', text: 'notes.txt' },
      { reason: 'missingValue', text: '1.paprikarecipe' },
    ],
  });
});

const tableArchive = createZipArchive({ 'foods.csv': SAMPLE_TABLES.loseItFoods });
test.each(
  [
    ['an empty file', '', 'data_file_empty'],
    ['a bank statement', 'Date,Payee,Amount\n2025-05-06,Shop,12', 'data_file_unrecognized'],
    [
      'Windows-1251 headers',
      Buffer.from('\xc4\xe0\xf2\xe0;\xc2\xe5\xf1\n06.05.2025;70', 'latin1'),
      'data_file_encoding',
    ],
    [
      'foods without energy',
      'Day,Food Name,Amount\n2025-05-06,Plum,1 each',
      'missing_nutrient_columns',
    ],
    [
      'Latin-1 text',
      Buffer.from('Date,Meal,Calories\n2025-05-06,Café,90', 'latin1'),
      'data_file_encoding',
    ],
    [
      'UTF-16 text',
      Buffer.from(`\uFEFF${SAMPLE_TABLES.loseItFoods}`, 'utf16le'),
      'data_file_encoding',
    ],
    ['a workbook', createZipArchive({ 'xl/workbook.xml': '' }), 'data_file_workbook'],
    ['a truncated archive', tableArchive.subarray(0, 150), 'data_file_damaged'],
    ['a truncated export', VERSION_1_EXPORT.slice(0, 500), 'data_file_damaged'],
    ['a later export version', '{"format":"tarelka-export","version":3}', 'data_file_too_new'],
    ['a member larger than it declares', declareSize(tableArchive, 100), 'data_file_damaged'],
    ['an oversized file', new Uint8Array(IMPORT_LIMITS.fileBytes + 1), 'data_file_too_large'],
    ['an oversized member', createGzipDeclaring(2 ** 31), 'data_file_too_large'],
    ['an extreme compression ratio', createGzipDeclaring(2 ** 26), 'data_file_too_large'],
    [
      'too many rows',
      `Date,Weight${'\n'.repeat(IMPORT_LIMITS.rowCount + 100)}`,
      'data_file_too_large',
    ],
    [
      'deep nesting',
      [1, 2, 3].reduce((bytes) => createZipArchive({ 'a.zip': bytes }), tableArchive),
      'data_file_too_large',
    ],
  ].map(([name, content, code]) => ({ name, content, code })),
)('$name is refused with $code', async ({ content, code }) => {
  await expect(readSample(content)).rejects.toMatchObject({ code });
});

test('a table with exactly the maximum number of rows is read', async () => {
  const content = `Date,Weight (kg)\n2025-01-31,70${'\n'.repeat(IMPORT_LIMITS.rowCount)}`;
  await expect(readSample(content)).resolves.toMatchObject({ weights: [{ date: '2025-01-31' }] });
});

test('a mutated file gives valid records or a coded error', async () => {
  const texts = [...Object.values(SAMPLE_TABLES), MEALIE_RECIPE, VERSION_1_EXPORT];
  const samples = [...texts, tableArchive, createPaprikaArchive([{}])].map((content) =>
    Buffer.from(content),
  );
  const token = fc.constantFrom(
    '"',
    ',',
    ';',
    '\n',
    '\r',
    '\0',
    ' ',
    '-',
    '9',
    '1,',
    '1e999',
    '0.0',
    ' x ',
    '[',
    '\\ud800',
    'null',
    '😀',
    '½',
  );
  const insertion = fc.oneof(
    fc.uint8Array({ maxLength: 4 }),
    fc
      .tuple(token, fc.constantFrom(1, 1, 2, 301, 20_000))
      .map(([text, count]) => Buffer.from(text.repeat(count))),
  );
  const edit = fc.record({ position: fc.noBias(fc.nat()), deleteCount: fc.nat(6), insertion });
  const byteMutation = fc
    .tuple(fc.constantFrom(...samples), fc.array(edit, { minLength: 1, maxLength: 3 }))
    .map(([sample, edits]) =>
      edits.reduce((bytes, { position, deleteCount, insertion: inserted }) => {
        const start = position % bytes.length;
        return Buffer.concat([
          bytes.subarray(0, start),
          inserted,
          bytes.subarray(start + deleteCount),
        ]);
      }, sample),
    );
  const valueMutation = fc
    .tuple(
      fc.constantFrom(MEALIE_RECIPE, VERSION_1_EXPORT),
      fc.integer({ min: 2, max: 40 }),
      fc.jsonValue(),
    )
    .map(([text, period, replacement]) => {
      let valueCount = 0;
      return JSON.stringify(
        JSON.parse(text, (_key, value) => (++valueCount % period === 0 ? replacement : value)),
      );
    });
  await fc.assert(
    fc.asyncProperty(fc.oneof(byteMutation, valueMutation), async (content) => {
      const result = await convertSample(content).catch(
        (error) => void expect(error).toBeInstanceOf(ImportError),
      );
      for (const { table, values } of result?.records ?? [])
        syncRegistry.tables[table].schema.parse(values);
    }),
    { seed: 20_270_107, numRuns: 1500 },
  );
});
