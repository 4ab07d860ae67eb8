import { isInStoreBarcode, normalizeBarcode } from '@tarelka/core/food/barcode/barcode';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CustomFoodForm } from '../../../hooks/food/foods/customFoodFormSchema';
import { ListGroup, SwitchRow } from '../../ui/List';

interface OfferSwitchProps {
  barcode: string | null;
  control: CustomFoodForm['control'];
}

/** Renders nothing unless `barcode` identifies one product everywhere. */
export function OfferSwitch({ barcode, control }: OfferSwitchProps): ReactElement | null {
  const { t } = useTranslation('products');
  const { field } = useController({ control, name: 'isOffered' });
  const normalizedBarcode = normalizeBarcode(barcode ?? '');
  if (!normalizedBarcode || isInStoreBarcode(normalizedBarcode)) return null;
  return (
    <ListGroup>
      <SwitchRow
        title={t('offer.title')}
        subtitle={t('offer.hint')}
        isOn={field.value}
        onChange={field.onChange}
      />
    </ListGroup>
  );
}
