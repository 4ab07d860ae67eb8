import { createPortionDraft, type Suggestion } from '@tarelka/core/cooking/suggestions/suggestions';
import {
  createFoodDraft,
  type DiarySection,
  type EntryDraft,
} from '@tarelka/core/diary/entries/entry';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNutrientFormatter } from '../../../hooks/diary/review/useNutrientFormatter';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { logEntries } from '../../../stores/diary/entries/diaryStore';
import { AmountSheet } from '../../food/foods/AmountSheet';
import { FoodIcon } from '../../food/foods/FoodIcon';
import { IconButton } from '../../ui/Button';
import { ListRow } from '../../ui/List';
import { RecipeCover } from '../recipes/RecipeCover';

const PICTURE_SIZE = 32;
const SHOWN_NUTRIENT_COUNT = 2;

interface SuggestionRowProps {
  suggestion: Suggestion;
  section: DiarySection;
}

/** The button logs the portion at once; the row opens the amount sheet or the recipe. */
export function SuggestionRow({
  suggestion: { portion, suppliedNutrients, origin },
  section,
}: SuggestionRowProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { language, formatAmount, formatQuantity, formatKcal } = useFormatters();
  const formatNutrient = useNutrientFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const logDraft = (draft: EntryDraft): Promise<unknown> => logEntries([{ ...draft, ...section }]);
  const logPortion = useAction(() => logDraft(createPortionDraft(portion)));

  const isFood = portion.kind === 'food';
  const name = (isFood ? portion.food : portion.recipe).name[language];
  const amountText = isFood
    ? formatAmount(portion.amount)
    : formatQuantity({ quantity: portion.servingCount, unit: { key: 'serving', grams: 1 } });
  const nutrientTexts = suppliedNutrients
    .slice(0, SHOWN_NUTRIENT_COUNT)
    .map((nutrient) =>
      t(`suggestions.supplies.${nutrient}`, {
        amount: formatNutrient(nutrient, portion.nutrients[nutrient]),
      }),
    );
  const subtitleLines = [
    `${amountText} · ${formatKcal(portion.nutrients.kcal)}`,
    nutrientTexts.join(', '),
    ...(origin ? [t(`suggestions.origins.${origin}`)] : []),
  ];

  function openDetails(): void {
    if (portion.kind === 'food') return setIsSheetOpen(true);
    router.push({
      pathname: `/recipes/${portion.recipe.id}`,
      params: { ...section, servings: portion.servingCount },
    });
  }

  return (
    <>
      <ListRow
        testID={`suggestion-${portion.kind}`}
        title={name}
        subtitle={subtitleLines.join('\n')}
        leading={
          isFood ? (
            <FoodIcon name={portion.food.name} />
          ) : (
            <RecipeCover recipe={portion.recipe} size={PICTURE_SIZE} />
          )
        }
        onPress={openDetails}
        trailing={
          <IconButton
            icon="add"
            variant="secondary"
            color="accent"
            label={t('suggestions.log', { name })}
            onPress={logPortion.run}
          />
        }
      />
      {isFood && isSheetOpen && (
        <AmountSheet
          title={name}
          food={portion.food}
          per100g={portion.food.per100g}
          initialAmount={portion.amount}
          confirmLabel={t('common:actions.add')}
          onConfirm={(amount) => logDraft(createFoodDraft(portion.food, amount))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
