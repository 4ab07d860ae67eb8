import { createFoodDraft, type DiarySection } from '@tarelka/core/diary/entries/entry';
import { convertNutritionToLabel } from '@tarelka/core/food/foods/customFood';
import type { Food } from '@tarelka/core/food/foods/food';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { logEntries } from '../../../stores/diary/entries/diaryStore';
import { insertCustomFood } from '../../../stores/food/foods/userFoodStore';
import { AmountSheet } from '../../food/foods/AmountSheet';
import { CustomFoodEditor } from './CustomFoodEditor';

interface NewCustomFoodProps {
  section: DiarySection;
  name: string;
  barcode: string | null;
  /** The product whose figures the user is correcting. */
  product: Food | null;
}

/** Saves a food from its label, then offers to log it. */
export function NewCustomFood({
  section,
  name,
  barcode,
  product,
}: NewCustomFoodProps): ReactElement {
  const { t } = useTranslation(['addFood', 'diary']);
  const { language } = useFormatters();
  const [food, setFood] = useState<Food | null>(null);

  function closeScreen(): void {
    setFood(null);
    navigateBack();
  }

  return (
    <>
      <CustomFoodEditor
        title={t('customFood.title')}
        initialName={product?.name[language] ?? name}
        initialLabel={product ? convertNutritionToLabel(product) : undefined}
        barcode={barcode}
        onSubmit={async (values) => setFood(await insertCustomFood({ ...values, barcode }))}
      />
      {food && (
        <AmountSheet
          title={t('customFood.savedQuestion')}
          food={food}
          per100g={food.per100g}
          initialAmount={food.defaultAmount}
          confirmLabel={t(`diary:addTo.${section.meal}`)}
          onConfirm={(amount) =>
            logEntries([
              { ...createFoodDraft(food, amount, barcode ? 'barcode' : 'search'), ...section },
            ])
          }
          onClose={closeScreen}
        />
      )}
    </>
  );
}
