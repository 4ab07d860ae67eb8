import {
  computeItemNutrients,
  replaceItemFood,
  type ReviewItem,
} from '@tarelka/core/diary/capture/mealReview';
import type { Food } from '@tarelka/core/food/foods/food';
import isDeepEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmountInput } from '../../../hooks/food/foods/useAmountInput';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AmountFields } from '../../food/foods/AmountFields';
import { NutrientSummary } from '../../food/foods/NutrientSummary';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';
import { FoodPickerSheet } from '../addFood/FoodPickerSheet';

interface ReviewItemSheetProps {
  item: ReviewItem;
  onChange: (item: ReviewItem) => void;
  onClose: () => void;
}

/** Edits the amount or replaces the food. Closing it by any gesture keeps a valid amount. */
export function ReviewItemSheet({ item, onChange, onClose }: ReviewItemSheetProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { language } = useFormatters();
  const input = useAmountInput(item.amount);
  const [isReplacing, setIsReplacing] = useState(false);
  const { amount } = input;
  const editedItem =
    amount && !isDeepEqual(amount, item.amount) ? { ...item, amount, isAmountStated: true } : item;

  function closeSheet(): void {
    onChange(editedItem);
    onClose();
  }

  function replaceFood(food: Food): void {
    const replacement = replaceItemFood(editedItem, food);
    onChange(replacement);
    input.setAmount(replacement.amount);
    setIsReplacing(false);
  }

  if (isReplacing)
    return (
      <FoodPickerSheet
        title={t('review.replaceTitle')}
        onSelect={replaceFood}
        onClose={() => setIsReplacing(false)}
      />
    );

  return (
    <Sheet title={item.food.name[language]} onClose={closeSheet}>
      {item.text ? (
        <AppText variant="small" color="secondary">
          {t('review.quote', { text: item.text })}
        </AppText>
      ) : null}
      <AmountFields input={input} food={item.food} onSubmit={amount ? closeSheet : undefined} />
      <NutrientSummary
        nutrients={amount && computeItemNutrients(editedItem)}
        caption={item.food.source === 'ai' ? t('review.modelNutrients') : undefined}
      />
      <Row>
        <Button
          variant="secondary"
          label={t('review.replace')}
          isFlexible
          onPress={() => setIsReplacing(true)}
        />
        <Button
          label={t('common:actions.done')}
          isFlexible
          isDisabled={!amount}
          onPress={closeSheet}
        />
      </Row>
    </Sheet>
  );
}
