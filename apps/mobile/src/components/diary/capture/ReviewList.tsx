import { computeItemNutrients, listIncludedItems } from '@tarelka/core/diary/capture/mealReview';
import type { Meal } from '@tarelka/core/diary/entries/meals';
import { sumNutrients } from '@tarelka/core/food/nutrition/nutrients';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AiQuotaCounter } from '../../account/ai/AiQuotaCounter';
import { NutrientSummary } from '../../food/foods/NutrientSummary';
import { Button } from '../../ui/Button';
import { ScreenBody } from '../../ui/Screen';
import { MealChips } from '../entries/MealChips';
import { ReviewItems, type ReviewItemsProps } from './ReviewItems';

interface ReviewListProps extends ReviewItemsProps {
  header: ReactNode;
  defaultMeal: Meal;
  onSave: (meal: Meal) => Promise<void>;
}

export function ReviewList({
  header,
  review,
  defaultMeal,
  onChange,
  onSave,
}: ReviewListProps): ReactElement {
  const { t } = useTranslation('capture');
  const { formatKcal } = useFormatters();
  const [meal, setMeal] = useState(defaultMeal);
  const save = useAction(onSave);
  const includedItems = listIncludedItems(review);
  const count = includedItems.length;
  const totals = sumNutrients(includedItems.map(computeItemNutrients));

  return (
    <ScreenBody
      footer={
        <Button
          label={
            count > 0
              ? t('review.save', { count, kcal: formatKcal(totals.kcal) })
              : t('review.nothingToSave')
          }
          isDisabled={count === 0}
          isBusy={save.isPending}
          onPress={() => save.run(meal)}
        />
      }
    >
      {header}
      <ReviewItems review={review} onChange={onChange} />
      <MealChips value={meal} onChange={setMeal} />
      {count > 0 && <NutrientSummary nutrients={totals} caption={t('review.total')} />}
      <AiQuotaCounter />
    </ScreenBody>
  );
}
