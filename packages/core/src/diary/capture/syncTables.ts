import { z } from 'zod';
import { amountSchema } from '../../food/foods/amount';
import { isValidEntryAmount } from '../../food/foods/entryContent';
import { foodSchema } from '../../food/foods/food';
import { nameSchema } from '../../platform/common/language';
import { normalizeText } from '../../platform/common/text';
import { defineSyncTable } from '../../platform/sync/tableDefinition';

const phraseCorrectionSchema = z.object({
  phrase: nameSchema,
  /** One sync field, because an amount is only valid for its food. */
  result: z.object({
    /** A snapshot, so that a product stays available offline. */
    food: foodSchema,
    /** Null when only the food was corrected. */
    amount: amountSchema.refine(isValidEntryAmount, 'amount must be 1-3000 g').nullable(),
  }),
});

export const captureSyncTables = {
  phraseCorrections: defineSyncTable({
    scopes: ['user'],
    schema: phraseCorrectionSchema,
    getKey: ({ phrase }) => normalizeText(phrase),
  }),
};
