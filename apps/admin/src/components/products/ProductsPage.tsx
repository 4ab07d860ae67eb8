import { MAIN_NUTRIENT_KEYS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import {
  listSubmissionsEndpoint,
  type ProductSubmission,
} from '@tarelka/core/food/products/sharingEndpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callEndpoint } from '../../api/client';
import { useFormatters } from '../../i18n/useFormatters';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { PageHeading } from '../ui/PageHeading';
import { Photos } from '../ui/Photos';
import { SubmissionActions } from './SubmissionActions';

function FigureTable({
  submission: { label, product },
}: {
  submission: ProductSubmission;
}): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const columns = Object.entries({ published: product, offered: label }).flatMap(([key, food]) =>
    food ? [{ key, per100g: food.per100g }] : [],
  );
  if (columns.length === 0) return <p className="secondary">{t('products.deleted')}</p>;
  return (
    <table className="figures">
      <thead>
        <tr>
          <th scope="col">
            {t((label ?? product)?.densityGPerMl ? 'products.per100ml' : 'products.per100g')}
          </th>
          {columns.map(({ key }) => (
            <th key={key} scope="col">
              {t(`products.${key}`)}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {MAIN_NUTRIENT_KEYS.map((nutrientKey) => (
          <tr key={nutrientKey}>
            <th scope="row">{t(`products.nutrients.${nutrientKey}`)}</th>
            {columns.map(({ key, per100g }) => (
              <td key={key}>
                {per100g[nutrientKey]?.toLocaleString(language, { maximumFractionDigits: 1 }) ??
                  '–'}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

function SubmissionCard({ submission }: { submission: ProductSubmission }): ReactElement {
  const { t } = useTranslation();
  const { language, formatInstant } = useFormatters();
  const { barcode, label, product, photoMediaId, note, createdAt } = submission;
  return (
    <article className="card">
      <div className="row">
        <h2 className="flexible">{(label?.name ?? product?.displayName)?.[language] ?? barcode}</h2>
        <span className={label ? 'tag accent' : 'tag warning'}>
          {t(label ? 'products.offer' : 'products.report')}
        </span>
      </div>
      <p className="secondary small">{`${barcode} · ${formatInstant(createdAt)}`}</p>
      {note && <p className="user-text">{note}</p>}
      <div className="columns">
        <FigureTable submission={submission} />
        <Photos mediaIds={photoMediaId ? [photoMediaId] : []} />
      </div>
      <SubmissionActions submission={submission} />
    </article>
  );
}

export function ProductsPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PageHeading title={t('pages.products')} />
      <PagedList
        cacheKey="productSubmissions"
        fetchPage={(query) => callEndpoint(listSubmissionsEndpoint, { query })}
        emptyState={
          <EmptyState title={t('products.emptyTitle')} message={t('products.emptyMessage')} />
        }
      >
        {(submission) => <SubmissionCard key={submission.id} submission={submission} />}
      </PagedList>
    </>
  );
}
