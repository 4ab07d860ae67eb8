import {
  COLLECTION_SCOPES,
  convertRecordToRecipe,
  listRecipeMediaIds,
  type Recipe,
  type RecipeContent,
  type SavedCollection,
} from '@tarelka/core/cooking/recipes/recipe';
import { pickChangedFields } from '@tarelka/core/platform/common/changedFields';
import { formatInstant } from '@tarelka/core/platform/common/dates';
import { queueMediaUploads } from '../../platform/media/mediaRepository';
import { writeRecordEdit } from '../../platform/sync/recordEdits';
import type { RecordReader } from '../../platform/sync/RecordReader';
import type { RecordWriter } from '../../platform/sync/RecordWriter';

/** Lists the personal and family recipes, newest first. */
export async function listSavedRecipes(reader: RecordReader): Promise<Recipe[]> {
  const records = await reader.listRecords('recipes', { orderBy: 'createdAt DESC, id' });
  return records.map(convertRecordToRecipe);
}

export async function findSavedRecipe(reader: RecordReader, id: string): Promise<Recipe | null> {
  const record = await reader.findRecord('recipes', id);
  return record && convertRecordToRecipe(record);
}

export async function countOwnRecipes(reader: RecordReader): Promise<number> {
  return (await reader.listRecords('recipes')).filter(({ isOwn }) => isOwn).length;
}

export async function insertRecipe(
  writer: RecordWriter,
  recipe: RecipeContent & { id: string },
  collection: SavedCollection,
  timeMs: number,
): Promise<void> {
  await writer.saveRecords(
    'recipes',
    [{ ...recipe, visibility: 'private', createdAt: formatInstant(timeMs) }],
    COLLECTION_SCOPES[collection],
  );
  await queueMediaUploads(writer.transaction, listRecipeMediaIds(recipe));
}

export async function patchRecipe(
  writer: RecordWriter,
  id: string,
  patch: Partial<RecipeContent>,
  collection?: SavedCollection,
): Promise<void> {
  await writer.updateRecord('recipes', id, patch);
  if (collection) await writer.moveRecord('recipes', id, COLLECTION_SCOPES[collection]);
  await queueMediaUploads(writer.transaction, patch.photoMediaIds ?? []);
}

/**
 * Writes what an editor changed in `original`, keeping the lines that others changed meanwhile.
 * Returns false and writes nothing when another member has deleted it or made it personal.
 */
export async function writeRecipeEdit(
  writer: RecordWriter,
  original: Recipe,
  content: RecipeContent,
  collection?: SavedCollection,
): Promise<boolean> {
  const { id } = original;
  if (!original.isOwn && !(await writer.findRecord('recipes', id))) return false;
  const patch = pickChangedFields(original, content);
  // The weighed mass of the dish belongs to the previous ingredients.
  if (patch.ingredients) patch.cookedGrams = null;
  await writeRecordEdit(writer, 'recipes', original, patch);
  if (collection) await writer.moveRecord('recipes', id, COLLECTION_SCOPES[collection]);
  await queueMediaUploads(writer.transaction, patch.photoMediaIds ?? []);
  return true;
}
