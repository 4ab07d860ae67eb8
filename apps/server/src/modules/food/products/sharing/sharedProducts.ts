import { MACRO_KEYS, type Nutrients } from '@tarelka/core/food/nutrition/nutrients';
import { getProductId } from '@tarelka/core/food/products/product';
import type { ProductLabel } from '@tarelka/core/food/products/sharingEndpoints';
import { NUTRIENT_KEYS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { buildRecord } from '@tarelka/core/platform/common/collections';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import type { Transaction } from '../../../../database/connection';
import { customFoods } from '../../foods/tables';
import { validateProduct } from '../import/productValidation';
import { deleteProduct, findProduct, isProductRemoved, replaceProduct } from '../repository';
import { productSubmissions, type ProductRow } from '../tables';

/** Covers the rounding of a label that one user entered per serving and another per 100 g. */
const TOLERANCE = { ratio: 0.05, kcal: 3, grams: 1 };

function isAmountClose(first: number | null, second: number | null, minTolerance: number): boolean {
  if (first === null || second === null) return first === second;
  return Math.abs(first - second) <= Math.max(minTolerance, TOLERANCE.ratio * first);
}

function haveSameFigures(first: Nutrients, second: Nutrients): boolean {
  return (
    isAmountClose(first.kcal, second.kcal, TOLERANCE.kcal) &&
    MACRO_KEYS.every((key) => isAmountClose(first[key], second[key], TOLERANCE.grams))
  );
}

/** Returns null for a label that an import would reject. */
export function convertLabelToProduct(barcode: string, label: ProductLabel): ProductRow | null {
  const result = validateProduct(
    {
      id: getProductId(barcode),
      barcode,
      dataset: null,
      revision: 0,
      name: label.name.en,
      nameEn: null,
      nameRu: label.name.ru,
      brand: null,
      nutrients: buildRecord(NUTRIENT_KEYS, (key) => label.per100g[key] ?? null),
      isLiquid: label.densityGPerMl !== null,
      // A unit's label is free text that no moderator sees.
      units: label.units.map(({ key, grams }) => ({ key, grams })),
      scanCount: 0,
      allergens: [],
      traces: [],
      countries: [],
    },
    barcode,
  );
  return 'reason' in result ? null : result;
}

/** Serializes the changes to the product with `barcode` until `transaction` ends. */
export async function lockBarcode(transaction: Transaction, barcode: string): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${getProductId(barcode)}, 0))`,
  );
}

/**
 * Derives the product with the locked `barcode` from its open offers. A dataset's row, a confirmed
 * one or a removal stays, and the offers that contradict it remain open for a moderator.
 */
export async function reconcileProduct(transaction: Transaction, barcode: string): Promise<void> {
  const submissions = await transaction
    .select()
    .from(productSubmissions)
    .where(and(eq(productSubmissions.barcode, barcode), eq(productSubmissions.status, 'open')))
    .orderBy(productSubmissions.position);
  const offers = submissions.flatMap(({ id, userId, label }) => {
    const row = label && convertLabelToProduct(barcode, label);
    return row ? [{ id, userId, row }] : [];
  });

  async function acceptMatchingOffers(product: ProductRow): Promise<void> {
    const ids = offers.filter(({ row }) => haveSameFigures(product, row)).map(({ id }) => id);
    if (ids.length === 0) return;
    await transaction
      .update(productSubmissions)
      .set({ status: 'accepted' })
      .where(inArray(productSubmissions.id, ids));
  }

  const product = await findProduct(transaction, getProductId(barcode));
  if (product && product.reviewStatus !== 'unconfirmed') return acceptMatchingOffers(product);
  if (!offers[0]) return product ? deleteProduct(transaction, product.id) : undefined;
  if (await isProductRemoved(transaction, getProductId(barcode))) return;

  const ownLabels = await transaction
    .select({
      userId: customFoods.scopeId,
      per100g: sql<Nutrients>`${customFoods.nutrition} -> 'per100g'`,
    })
    .from(customFoods)
    .where(and(eq(customFoods.barcode, barcode), not(customFoods.deleted)));
  const confirmedOffer = offers.find(({ userId, row }) =>
    ownLabels.some((label) => label.userId !== userId && haveSameFigures(row, label.per100g)),
  );
  if (!confirmedOffer)
    return replaceProduct(transaction, { ...offers[0].row, reviewStatus: 'unconfirmed' });
  await replaceProduct(transaction, { ...confirmedOffer.row, reviewStatus: 'confirmed' });
  await acceptMatchingOffers(confirmedOffer.row);
}
