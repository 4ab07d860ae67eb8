import {
  createRowDraft,
  selectRowFood,
  setRowAmount,
  type FoodRow,
} from '@tarelka/core/diary/capture/reviewRows';
import type { Food } from '@tarelka/core/food/foods/food';
import isDeepEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmountInput } from '../../../hooks/food/foods/useAmountInput';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { deleteCorrection } from '../../../stores/diary/capture/correctionStore';
import { AmountFields } from '../../food/foods/AmountFields';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';
import { FoodPickerSheet } from '../addFood/FoodPickerSheet';
import { EntryNutrientSummary } from '../entries/EntryNutrientSummary';

interface ReviewItemSheetProps {
  initialRow: FoodRow;
  onChange: (row: FoodRow) => void;
  onClose: () => void;
}

/** Edits the amount or replaces the food. Closing it by any gesture keeps a valid amount. */
export function ReviewItemSheet({
  initialRow,
  onChange,
  onClose,
}: ReviewItemSheetProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { language } = useFormatters();
  const [row, setRow] = useState(initialRow);
  const input = useAmountInput(row.amount);
  const [isReplacing, setIsReplacing] = useState(false);
  const { amount } = input;
  const editedRow = amount && !isDeepEqual(amount, row.amount) ? setRowAmount(row, amount) : row;

  function closeSheet(): void {
    if (editedRow !== row) onChange(editedRow);
    onClose();
  }

  function replaceFood(food: Food): void {
    const replacement = selectRowFood(editedRow, { food });
    setRow(replacement);
    onChange(replacement);
    input.setAmount(replacement.amount);
    setIsReplacing(false);
  }

  async function forgetCorrection(): Promise<void> {
    await deleteCorrection(row.phrase);
    onClose();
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
    <Sheet title={row.food.name[language]} onClose={closeSheet}>
      {row.text ? (
        <AppText variant="small" color="secondary">
          {t('review.quote', { text: row.text })}
        </AppText>
      ) : null}
      <AmountFields input={input} food={row.food} onSubmit={amount ? closeSheet : undefined} />
      <EntryNutrientSummary
        entry={amount && createRowDraft(editedRow)}
        caption={row.food.source === 'ai' ? t('review.modelNutrients') : undefined}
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
      {row.origin === 'correction' && (
        <Button variant="text" label={t('review.forget')} onPress={forgetCorrection} />
      )}
    </Sheet>
  );
}
