import {
  addReviewFood,
  updateReviewItem,
  type MealReview,
} from '@tarelka/core/diary/capture/mealReview';
import { parseIngredientLine } from '@tarelka/core/food/parsing/parseIngredientLine';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { ListGroup, ListRow } from '../../ui/List';
import { FoodPickerSheet } from '../addFood/FoodPickerSheet';
import { ReviewItemRow } from './ReviewItemRow';
import { ReviewItemSheet } from './ReviewItemSheet';

export interface ReviewItemsProps {
  review: MealReview;
  onChange: (review: MealReview) => void;
}

export function ReviewItems({ review, onChange }: ReviewItemsProps): ReactElement {
  const { t } = useTranslation('capture');
  const [editedIndex, setEditedIndex] = useState(-1);
  /** The phrase that the open food picker resolves; empty when it adds another food. */
  const [searchedPhrase, setSearchedPhrase] = useState<string | null>(null);
  const editedItem = review.items[editedIndex];

  return (
    <>
      <ListGroup>
        {review.unrecognized.map((phrase, index) => (
          <ListRow
            key={index}
            testID="unrecognized-phrase"
            icon="help"
            iconColor="warning"
            title={t('review.quote', { text: phrase })}
            subtitle={t('review.unrecognized')}
            onPress={() => setSearchedPhrase(phrase)}
          />
        ))}
        {review.items.map((item, index) => (
          <ReviewItemRow
            key={index}
            item={item}
            onEdit={() => setEditedIndex(index)}
            onRemovedChange={(isRemoved) =>
              onChange(updateReviewItem(review, index, { isRemoved }))
            }
          />
        ))}
        <Button
          variant="text"
          icon="add"
          label={t('review.addFood')}
          onPress={() => setSearchedPhrase('')}
        />
      </ListGroup>
      {editedItem && (
        <ReviewItemSheet
          item={editedItem}
          onChange={(item) => onChange(updateReviewItem(review, editedIndex, item))}
          onClose={() => setEditedIndex(-1)}
        />
      )}
      {searchedPhrase !== null && (
        <FoodPickerSheet
          title={t('review.addFood')}
          initialQuery={parseIngredientLine(searchedPhrase).name}
          onSelect={(food) => {
            onChange(addReviewFood(review, food, searchedPhrase));
            setSearchedPhrase(null);
            setEditedIndex(review.items.length);
          }}
          onClose={() => setSearchedPhrase(null)}
        />
      )}
    </>
  );
}
