import {
  findCachedProduct,
  findCustomProduct,
} from '../../../repositories/diary/scanning/knownFoodRepository';
import { createQueryStore } from '../../platform/sync/createQueryStore';

/** The figures that this device has for the normalized `barcode`, as the start of a correction. */
export const useKnownProduct = createQueryStore({
  topics: ['customFoods'],
  load: async (records, barcode: string) =>
    (await findCustomProduct(records, barcode)) ?? findCachedProduct(records.database, barcode),
});
