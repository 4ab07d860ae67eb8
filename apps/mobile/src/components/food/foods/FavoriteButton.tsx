import type { Food } from '@tarelka/core/food/foods/food';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setFoodFavorite, useFavoriteFoods } from '../../../stores/food/foods/userFoodStore';
import { IconButton } from '../../ui/Button';

export function FavoriteButton({ food }: { food: Food }): ReactElement {
  const { t } = useTranslation('addFood');
  const isFavorite = useFavoriteFoods().data?.some(({ id }) => id === food.id);
  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'premium' : 'secondary'}
      label={t(isFavorite ? 'removeFavorite' : 'addFavorite')}
      onPress={() => setFoodFavorite(food, !isFavorite)}
    />
  );
}
