import { getAmountGrams, type Amount } from '@tarelka/core/food/foods/amount';
import type { Food } from '@tarelka/core/food/foods/food';
import { computeNutrients, type Nutrients } from '@tarelka/core/food/nutrition/nutrients';
import { getProductBarcode } from '@tarelka/core/food/products/product';
import type { ReactElement, ReactNode } from 'react';
import { useAmountInput } from '../../../hooks/food/foods/useAmountInput';
import { useProductDetails } from '../../../hooks/food/products/useProductDetails';
import type { NumberRule } from '../../../hooks/platform/common/formSchemas';
import { useAction } from '../../../hooks/platform/common/useAction';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';
import { AllergenList } from '../products/AllergenList';
import { FoodWarnings } from '../products/FoodWarnings';
import { ProductReportForm } from '../products/ProductReportForm';
import { AmountFields } from './AmountFields';
import { NutrientSummary } from './NutrientSummary';

interface AmountSheetProps {
  title: string;
  /** Supplies household portions. */
  food: Food | null | undefined;
  per100g: Nutrients;
  initialAmount: Amount;
  rangeGrams?: NumberRule;
  confirmLabel: string;
  onConfirm: (amount: Amount) => unknown;
  onClose: () => void;
  /** Icon buttons beside the main one. */
  children?: ReactNode;
}

/** Asks for an amount, shows its nutrients, and closes once `onConfirm` succeeds. */
export function AmountSheet(props: AmountSheetProps): ReactElement {
  const input = useAmountInput(props.initialAmount, props.rangeGrams);
  const food = useProductDetails(props.food);
  const barcode = food && getProductBarcode(food.id);
  const confirm = useAction(async () => {
    if (!input.amount) return;
    await props.onConfirm(input.amount);
    props.onClose();
  });
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      {food && <FoodWarnings food={food} />}
      <AmountFields input={input} food={food} onSubmit={confirm.run} />
      <NutrientSummary
        hasDetails
        nutrients={input.amount && computeNutrients(props.per100g, getAmountGrams(input.amount))}
      />
      <Row>
        {props.children}
        <Button
          label={props.confirmLabel}
          isFlexible
          isBusy={confirm.isPending}
          onPress={confirm.run}
        />
      </Row>
      {food && <AllergenList food={food} />}
      {barcode ? <ProductReportForm barcode={barcode} /> : null}
    </Sheet>
  );
}
