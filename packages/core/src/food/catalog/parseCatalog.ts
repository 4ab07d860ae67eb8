import { decodeFood, type CatalogHeader, type FoodRow } from './catalogFile';
import type { Catalog, CatalogFood } from './catalogTypes';
import { rankFoods } from './rankFoods';

const DEFAULT_RESULT_LIMIT = 30;

/** Opens the output of `serializeCatalog`. Throws when `text` is truncated or in another format. */
export function parseCatalog(text: string): Catalog {
  const lines = text.split('\n');
  const header = JSON.parse(lines[0] ?? '') as CatalogHeader;
  if (lines.length - 1 !== header.foodIds.length)
    throw new Error(`catalog has ${lines.length - 1} rows, expected ${header.foodIds.length}`);

  const indexesById = new Map<string, number>();
  header.foodIds.forEach((id, foodIndex) => indexesById.set(id, foodIndex));
  const decodedFoods = new Map<number, CatalogFood>();
  let curatedFoods: CatalogFood[] | undefined;

  function getFoodByIndex(foodIndex: number): CatalogFood {
    let food = decodedFoods.get(foodIndex);
    if (!food) {
      const row = JSON.parse(lines[foodIndex + 1] ?? '') as FoodRow;
      food = decodeFood(header.foodIds[foodIndex] ?? '', row, getFood);
      decodedFoods.set(foodIndex, food);
    }
    return food;
  }

  function getFood(id: string): CatalogFood | undefined {
    const foodIndex = indexesById.get(id);
    return foodIndex === undefined ? undefined : getFoodByIndex(foodIndex);
  }

  return {
    getFood,
    listCuratedFoods() {
      curatedFoods ??= Array.from({ length: header.curatedCount }, (_, foodIndex) =>
        getFoodByIndex(foodIndex),
      );
      return curatedFoods;
    },
    searchFoods(query, { language, limit = DEFAULT_RESULT_LIMIT, usageCounts }) {
      const usageCountsByFoodIndex = new Map<number, number>();
      usageCounts?.forEach((usageCount, id) => {
        const foodIndex = indexesById.get(id);
        if (foodIndex !== undefined) usageCountsByFoodIndex.set(foodIndex, usageCount);
      });
      return rankFoods(header, query, { language, limit, usageCountsByFoodIndex }).map(
        getFoodByIndex,
      );
    },
  };
}
