import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';

export function RestaurantsButton({ section }: { section: DiarySection }): ReactElement {
  const { t } = useTranslation('products');
  return (
    <Button
      variant="text"
      icon="restaurant-outline"
      label={t('restaurants.title')}
      onPress={() => router.push({ pathname: '/restaurants', params: section })}
    />
  );
}
