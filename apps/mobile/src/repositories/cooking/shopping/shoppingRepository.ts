import { createEmptyMark, isSourceCurrent } from '@tarelka/core/cooking/shopping/listLines';
import type { ShoppingRecords } from '@tarelka/core/cooking/shopping/shoppingList';
import type {
  Product,
  ProductSettings,
  ShoppingMark,
  SourceContent,
} from '@tarelka/core/cooking/shopping/shoppingRecords';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { RecordReader } from '../../platform/sync/RecordReader';
import type { RecordWriter } from '../../platform/sync/RecordWriter';

function listMarks(reader: RecordReader, sourceIds: readonly string[]): Promise<ShoppingMark[]> {
  return reader.listRecords('shoppingMarks', {
    where: 'sourceId IN (SELECT value FROM json_each(?))',
    parameters: [JSON.stringify(sourceIds)],
  });
}

export async function findShoppingRecords(
  reader: RecordReader,
  today: LocalDate,
): Promise<ShoppingRecords> {
  const storedSources = await reader.listRecords('shoppingSources', { orderBy: 'id' });
  const sources = storedSources.filter((source) => isSourceCurrent(source, today));
  return {
    sources,
    marks: await listMarks(
      reader,
      sources.map(({ id }) => id),
    ),
    productSettings: await reader.listRecords('shoppingProducts'),
  };
}

/** Writes only the changed fields, so that one member's check and another's edit both survive. */
export async function patchMarks(
  writer: RecordWriter,
  marks: readonly ShoppingMark[],
): Promise<void> {
  for (const mark of marks)
    await writer.upsertFields('shoppingMarks', createEmptyMark(mark.sourceId, mark), mark);
}

/** Replaces whole marks in one batch. */
export async function saveMarks(
  writer: RecordWriter,
  marks: readonly ShoppingMark[],
): Promise<void> {
  await writer.saveRecords('shoppingMarks', marks);
}

/**
 * Creates or replaces the source of a week or a recipe. A source that had left the list starts
 * without marks, and a recipe that is sent again gets its cleared and deleted items back.
 * Returns the source's id.
 */
export async function saveSource(
  writer: RecordWriter,
  content: SourceContent,
  today: LocalDate,
): Promise<string> {
  const sources = await writer.listRecords('shoppingSources');
  const [id = ''] = await writer.saveRecords('shoppingSources', [{ content }]);
  const isNew = !sources.some((source) => source.id === id);
  const staleMarks = (await listMarks(writer, [id])).filter(
    (mark) => isNew || (content.kind === 'recipe' && mark.dismissedQuantity > 0),
  );
  await saveMarks(
    writer,
    staleMarks.map((mark) => createEmptyMark(id, mark)),
  );
  const expiredSources = sources.filter((source) => !isSourceCurrent(source, today));
  await writer.deleteRecords(
    'shoppingSources',
    expiredSources.map((source) => source.id),
  );
  return id;
}

export async function patchProductSettings(
  writer: RecordWriter,
  product: Product,
  patch: Partial<ProductSettings>,
): Promise<void> {
  await writer.upsertFields('shoppingProducts', { product, isStaple: null, aisle: null }, patch);
}
