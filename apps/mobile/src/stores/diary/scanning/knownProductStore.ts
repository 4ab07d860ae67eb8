import {
  findCachedProduct,
  findCustomProduct,
} from '../../../repositories/diary/scanning/knownFoodRepository';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

/** The figures that this device has for the normalized `barcode`, as the start of a correction. */
export const useKnownProduct = defineLocalQuery({
  topics: ['customFoods'],
  load: async (records, barcode: string) =>
    (await findCustomProduct(records, barcode)) ?? findCachedProduct(records.database, barcode),
});
