import { normalizeBarcode } from '@tarelka/core/barcode/barcode';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewCustomFood } from '../components/addFood/NewCustomFood';
import { StoredCustomFood } from '../components/addFood/StoredCustomFood';
import { useSectionParameters } from '../hooks/diary/useSectionParameters';

export default function CustomFoodRoute(): ReactElement {
  const {
    id,
    name = '',
    barcode = '',
  } = useLocalSearchParams<{ id?: string; name?: string; barcode?: string }>();
  const section = useSectionParameters();
  return id ? (
    <StoredCustomFood id={id} />
  ) : (
    <NewCustomFood section={section} name={name} barcode={normalizeBarcode(barcode)} />
  );
}
