import { normalizeBarcode } from '@tarelka/core/barcode/barcode';
import { getCustomRecordId } from '@tarelka/core/foods/customFood';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewCustomFood } from '../components/addFood/NewCustomFood';
import { StoredCustomFood } from '../components/addFood/StoredCustomFood';
import { QueryScreen } from '../components/ui/QueryView';
import { useSectionParameters } from '../hooks/diary/useSectionParameters';
import { useFirstResult } from '../hooks/useFirstResult';
import { useKnownProduct } from '../stores/barcode/knownProductStore';

export default function CustomFoodRoute(): ReactElement {
  const { t } = useTranslation('addFood');
  const parameters = useLocalSearchParams<{ id?: string; name?: string; barcode?: string }>();
  const section = useSectionParameters();
  const barcode = normalizeBarcode(parameters.barcode ?? '');
  const { data: knownProduct, ...queryState } = useKnownProduct(barcode ?? '');
  const query = useFirstResult({
    ...queryState,
    data: knownProduct === undefined ? undefined : { product: knownProduct },
  });
  return (
    <QueryScreen title={t('customFood.title')} query={query}>
      {({ product }) => {
        const id = parameters.id ?? getCustomRecordId(product?.id);
        return id ? (
          <StoredCustomFood id={id} />
        ) : (
          <NewCustomFood
            section={section}
            name={parameters.name ?? ''}
            barcode={barcode}
            product={product}
          />
        );
      }}
    </QueryScreen>
  );
}
