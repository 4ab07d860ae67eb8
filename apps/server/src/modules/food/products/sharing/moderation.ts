import { getProductId } from '@tarelka/core/food/products/product';
import type {
  ProductSubmission,
  SubmissionDecision,
} from '@tarelka/core/food/products/sharingEndpoints';
import { ApiError } from '@tarelka/core/platform/api/errors';
import type { Page } from '@tarelka/core/platform/api/paging';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { and, eq } from 'drizzle-orm';
import { runTransaction, type Database, type Transaction } from '../../../../database/connection';
import { preparePageQuery } from '../../../../database/pageQuery';
import type { ServerContext } from '../../../../serverModule';
import { enforceRateLimit } from '../../../platform/rateLimits/service';
import type { SessionUser } from '../../../platform/sessions/sessionRepository';
import { findProduct, replaceProduct } from '../repository';
import { findProductByBarcode, getProduct } from '../service';
import { productSubmissions, type ProductRow } from '../tables';
import { convertLabelToProduct, lockBarcode, reconcileProduct } from './sharedProducts';

declare module '../../../../serverModule' {
  interface ServerModule {
    /** Runs in the transaction of the decision. `description` has the product's name and barcode. */
    onProductDecided?(
      transaction: Transaction,
      context: ServerContext,
      moderator: SessionUser,
      event: {
        submissionId: string;
        decision: SubmissionDecision['decision'];
        description: string;
      },
    ): Promise<void>;
  }
}

const REPORT_RATE_LIMIT = { name: 'productReport', maxCount: 100, windowMs: DAY_MS };

const selectOpenSubmissions = preparePageQuery<
  Omit<ProductSubmission, 'product' | 'createdAt'> & { createdAt: Date }
>(
  `select id, position, barcode, label, note, photo_media_id as "photoMediaId", created_at as "createdAt"
   from product_submissions where status = 'open'`,
  0,
);

/** A user has one report per product; another replaces it. */
export async function reportProduct(
  { database, clock }: ServerContext,
  userId: string,
  code: string,
  note: string,
): Promise<void> {
  const barcode = (await getProduct(database, code)).barcode ?? code;
  await enforceRateLimit(database, REPORT_RATE_LIMIT, userId, clock.getTime());
  const values = { note, status: 'open' as const, createdAt: new Date(clock.getTime()) };
  await database
    .insert(productSubmissions)
    .values({ barcode, userId, kind: 'report', ...values })
    .onConflictDoUpdate({
      target: [productSubmissions.barcode, productSubmissions.userId, productSubmissions.kind],
      set: values,
    });
}

export async function listSubmissions(
  database: Database,
  cursor: string | undefined,
): Promise<Page<ProductSubmission>> {
  const page = await selectOpenSubmissions(database, [], cursor);
  const items: ProductSubmission[] = [];
  for (const row of page.items) {
    const product = await findProductByBarcode(database, row.barcode);
    items.push({ ...row, createdAt: row.createdAt.toISOString(), product });
  }
  return { ...page, items };
}

/** A label corrects the figures of a dataset's product, which keeps its name and allergens. */
function applyLabel(product: ProductRow | null, labelRow: ProductRow): ProductRow {
  if (!product?.dataset) return labelRow;
  const { kcal, protein, carbs, fat, sugar, fiber, detailNutrients, isLiquid } = labelRow;
  const units = labelRow.units.length > 0 ? labelRow.units : product.units;
  return { ...product, kcal, protein, carbs, fat, sugar, fiber, detailNutrients, isLiquid, units };
}

export function decideSubmission(
  context: ServerContext,
  moderator: SessionUser,
  id: string,
  body: SubmissionDecision,
): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    const isOpen = eq(productSubmissions.status, 'open');
    const [target] = await transaction
      .select()
      .from(productSubmissions)
      .where(eq(productSubmissions.id, id));
    if (target) await lockBarcode(transaction, target.barcode);
    const [submission] = await transaction
      .update(productSubmissions)
      .set({
        status: body.decision === 'accept' || body.decision === 'correct' ? 'accepted' : 'rejected',
      })
      .where(and(eq(productSubmissions.id, id), isOpen))
      .returning();
    if (!submission) throw new ApiError(404, 'not_found', `no open submission has id ${id}`);

    const { barcode, label } = submission;
    const product = await findProduct(transaction, getProductId(barcode));
    const labelRow = label && convertLabelToProduct(barcode, label);
    if (body.decision === 'accept' && labelRow)
      await replaceProduct(transaction, {
        ...applyLabel(product, labelRow),
        reviewStatus: 'approved',
      });
    if (body.decision === 'correct' && product)
      await replaceProduct(transaction, { ...product, ...body.per100g, reviewStatus: 'approved' });
    if (body.decision === 'remove' && product) {
      await replaceProduct(transaction, { ...product, reviewStatus: 'removed' });
      await transaction
        .update(productSubmissions)
        .set({ status: 'rejected' })
        .where(and(eq(productSubmissions.barcode, barcode), isOpen));
    }
    await reconcileProduct(transaction, barcode);
    const description = [(product ?? labelRow)?.name, barcode].filter(Boolean).join(' · ');
    const event = { submissionId: id, decision: body.decision, description };
    for (const serverModule of context.modules)
      await serverModule.onProductDecided?.(transaction, context, moderator, event);
  });
}
