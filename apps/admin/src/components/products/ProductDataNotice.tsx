import { getProductStatusEndpoint } from '@tarelka/core/food/products/sharingEndpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries';

export function ProductDataNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { data } = useEndpointQuery(getProductStatusEndpoint, {});
  return data?.hasImportedProducts === false ? (
    <p className="notice warning">{t('products.noData')}</p>
  ) : null;
}
