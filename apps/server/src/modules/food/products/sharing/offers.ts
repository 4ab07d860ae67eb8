import { isInStoreBarcode, normalizeBarcode } from '@tarelka/core/food/barcode/barcode';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import type { RecordValues } from '@tarelka/core/platform/sync/registry';
import { and, eq, gt, ne, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../../../database/connection';
import type { RecordChange, ServerContext } from '../../../../serverModule';
import { setMediaReferences } from '../../../platform/media/references';
import type { SessionUser } from '../../../platform/sessions/sessionRepository';
import { productSubmissions } from '../tables';
import { convertLabelToProduct, lockBarcode, reconcileProduct } from './sharedProducts';

declare module '../../../../serverModule' {
  interface ServerModule {
    /** True while `userId` may not show content to other users. */
    isPublishingDenied?(transaction: Transaction, userId: string): Promise<boolean>;
  }
}

export const OFFER_SUBJECT_TYPE = 'productOffer';
const MAX_DAILY_SUBMISSION_COUNT = 200;

type CustomFoodValues = RecordValues<'customFoods'> & { deleted: boolean };

function getShareableBarcode(values: CustomFoodValues | null): string | null {
  const barcode = values?.barcode && !values.deleted ? normalizeBarcode(values.barcode) : null;
  return barcode && !isInStoreBarcode(barcode) ? barcode : null;
}

function matchOffers(userId: string): SQL | undefined {
  return and(eq(productSubmissions.userId, userId), eq(productSubmissions.kind, 'offer'));
}

/** A rejected offer stays rejected, so that repeating it cannot publish it again. */
const NOT_REJECTED = ne(productSubmissions.status, 'rejected');

async function saveOffer(
  transaction: Transaction,
  context: ServerContext,
  user: SessionUser,
  barcode: string,
  { name, nutrition: { per100g, units, densityGPerMl }, photoMediaId }: CustomFoodValues,
): Promise<void> {
  const label = { name, per100g, units, densityGPerMl };
  const timeMs = context.clock.getTime();
  const recentCount = await transaction.$count(
    productSubmissions,
    and(
      matchOffers(user.id),
      ne(productSubmissions.barcode, barcode),
      gt(productSubmissions.createdAt, new Date(timeMs - DAY_MS)),
    ),
  );
  // An error here would block the user's sync, so such a label only stays private.
  if (recentCount >= MAX_DAILY_SUBMISSION_COUNT || !convertLabelToProduct(barcode, label))
    return withdrawOffer(transaction, context, user, barcode);
  for (const serverModule of context.modules)
    if (await serverModule.isPublishingDenied?.(transaction, user.id)) return;
  const offers = await transaction
    .insert(productSubmissions)
    .values({
      barcode,
      userId: user.id,
      kind: 'offer',
      createdAt: new Date(timeMs),
      label,
      photoMediaId,
    })
    .onConflictDoUpdate({
      target: [productSubmissions.barcode, productSubmissions.userId, productSubmissions.kind],
      set: { label, photoMediaId, status: 'open' },
      setWhere: NOT_REJECTED,
    })
    .returning({ id: productSubmissions.id });
  for (const { id } of offers)
    await setMediaReferences(
      transaction,
      context,
      user,
      { type: OFFER_SUBJECT_TYPE, id },
      photoMediaId ? [photoMediaId] : [],
    );
}

async function withdrawOffer(
  transaction: Transaction,
  context: ServerContext,
  user: SessionUser,
  barcode: string,
): Promise<void> {
  const offers = await transaction
    .delete(productSubmissions)
    .where(and(matchOffers(user.id), eq(productSubmissions.barcode, barcode), NOT_REJECTED))
    .returning({ id: productSubmissions.id });
  for (const { id } of offers)
    await setMediaReferences(transaction, context, user, { type: OFFER_SUBJECT_TYPE, id }, []);
}

/** Publishes, withdraws and confirms labels as the user's custom foods arrive through sync. */
export async function applyCustomFoodChanges(
  transaction: Transaction,
  context: ServerContext,
  user: SessionUser,
  changes: readonly RecordChange[],
): Promise<void> {
  const effectsByBarcode = new Map<
    string,
    { offeredFood?: CustomFoodValues; wasOffered?: boolean }
  >();
  for (const { table, previous, current } of changes) {
    if (table !== 'customFoods') continue;
    const previousBarcode = getShareableBarcode(previous);
    if (previousBarcode && previous?.isOffered)
      effectsByBarcode.set(previousBarcode, {
        ...effectsByBarcode.get(previousBarcode),
        wasOffered: true,
      });
    const barcode = getShareableBarcode(current);
    if (barcode)
      effectsByBarcode.set(barcode, {
        ...effectsByBarcode.get(barcode),
        ...(current.isOffered && { offeredFood: current }),
      });
  }
  // A common lock order keeps concurrent pushes from deadlocking.
  for (const barcode of [...effectsByBarcode.keys()].sort()) {
    const { offeredFood, wasOffered } = effectsByBarcode.get(barcode) ?? {};
    await lockBarcode(transaction, barcode);
    if (offeredFood) await saveOffer(transaction, context, user, barcode, offeredFood);
    else if (wasOffered) await withdrawOffer(transaction, context, user, barcode);
    await reconcileProduct(transaction, barcode);
  }
}

/** Confirmed products hold nothing about `user` and stay. */
export async function withdrawAllOffers(
  transaction: Transaction,
  context: ServerContext,
  user: SessionUser,
): Promise<void> {
  const offers = await transaction
    .select({ barcode: productSubmissions.barcode })
    .from(productSubmissions)
    .where(and(matchOffers(user.id), eq(productSubmissions.status, 'open')))
    .orderBy(productSubmissions.barcode);
  for (const { barcode } of offers) {
    await lockBarcode(transaction, barcode);
    await withdrawOffer(transaction, context, user, barcode);
    await reconcileProduct(transaction, barcode);
  }
}
