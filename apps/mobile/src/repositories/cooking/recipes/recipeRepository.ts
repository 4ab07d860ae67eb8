import {
  COLLECTION_SCOPES,
  convertRecordToRecipe,
  listRecipeMediaIds,
  type Recipe,
  type RecipeContent,
  type SavedCollection,
} from '@tarelka/core/cooking/recipes/recipe';
import { formatInstant } from '@tarelka/core/platform/common/dates';
import { queueMediaUploads } from '../../platform/media/mediaRepository';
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
  // Another device may have deleted the recipe while its editor was open.
  await writer.restoreRecords('recipes', [id]);
  await writer.updateRecord('recipes', id, patch);
  if (collection) await writer.moveRecord('recipes', id, COLLECTION_SCOPES[collection]);
  await queueMediaUploads(writer.transaction, patch.photoMediaIds ?? []);
}
