import { normalizeBarcode } from '@tarelka/core/food/barcode/barcode';
import { getCustomRecordId } from '@tarelka/core/food/foods/customFood';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewCustomFood } from '../components/diary/addFood/NewCustomFood';
import { StoredCustomFood } from '../components/diary/addFood/StoredCustomFood';
import { QueryScreen } from '../components/ui/QueryView';
import { useSectionParameters } from '../hooks/diary/entries/useSectionParameters';
import { useFirstResult } from '../hooks/platform/common/useFirstResult';
import { useKnownProduct } from '../stores/diary/scanning/knownProductStore';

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
