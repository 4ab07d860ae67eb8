import {
  convertEditedCount,
  findScaledUnit,
  getDisplayedAmount,
  listEditableUnits,
} from '@tarelka/core/cooking/shopping/purchaseAmounts';
import type { ShoppingItem } from '@tarelka/core/cooking/shopping/shoppingList';
import { AISLES } from '@tarelka/core/food/catalog/catalogTypes';
import { nameSchema } from '@tarelka/core/platform/common/language';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAmountFormatter } from '../../../hooks/cooking/shopping/useAmountFormatter';
import { createFormResolver } from '../../../hooks/platform/common/formResolver';
import {
  createNumberFieldSchema,
  createOptionalNumberFieldSchema,
  createTextFieldSchema,
} from '../../../hooks/platform/common/formSchemas';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useUnitSystem } from '../../../stores/account/profile/profileStore';
import { deleteItem, editItem } from '../../../stores/cooking/shopping/itemActions';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ChipGroup } from '../../ui/Chip';
import { FormField } from '../../ui/FormField';
import { Row } from '../../ui/Layout';
import { ListGroup, ListRow, SwitchRow } from '../../ui/List';
import { Sheet } from '../../ui/Sheet';
import { ItemOrigins } from './ItemOrigins';

const COUNT_RULE = { min: 0.01, max: 100_000 };

const formSchema = z.object({
  name: createTextFieldSchema(nameSchema),
  count: createOptionalNumberFieldSchema(COUNT_RULE),
  unitIndex: z.int(),
  aisle: z.enum(AISLES),
  isStaple: z.boolean(),
});
const quantifiedFormSchema: typeof formSchema = formSchema.extend({
  count: createNumberFieldSchema(COUNT_RULE),
});

export function ItemSheet({
  item,
  onClose,
}: {
  item: ShoppingItem;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['shopping', 'common']);
  const { language, formatInputNumber, formatUnit } = useFormatters();
  const formatAmounts = useAmountFormatter();
  const [amount] = item.amounts;
  const unitSystem = useUnitSystem();
  const [scaledUnit] = useState(amount ? findScaledUnit(amount, unitSystem) : null);
  const [units] = useState(() => listEditableUnits(amount, scaledUnit));
  const { size = 1, fractionDigitCount = 2 } = scaledUnit ?? {};
  const [isAisleOpen, setIsAisleOpen] = useState(false);
  /** The count that the latest unit change wrote; any other text was typed. */
  const [convertedText, setConvertedText] = useState<string | null>(null);
  const { control, handleSubmit, watch, setValue, formState } = useForm({
    resolver: createFormResolver(amount ? quantifiedFormSchema : formSchema),
    defaultValues: {
      name: item.product.name[language],
      count: formatInputNumber(
        amount && roundTo(getDisplayedAmount(amount).count / size, fractionDigitCount),
      ),
      unitIndex: 0,
      aisle: item.aisle,
      isStaple: item.isStaple,
    },
  });
  const { dirtyFields, defaultValues } = formState;
  const values = watch();

  const saveItem = handleSubmit(async ({ name, count, unitIndex, aisle, isStaple }) => {
    const unit = units[unitIndex];
    const isAmountEdited = Boolean(dirtyFields.count) || unitIndex !== 0;
    await editItem(item, {
      ...(dirtyFields.name && { name }),
      ...(isAmountEdited &&
        unit &&
        count !== null && { amount: { ...unit, quantity: count * unit.quantity } }),
      ...(aisle !== defaultValues?.aisle && { aisle }),
      ...(isStaple !== defaultValues?.isStaple && { isStaple }),
    });
    onClose();
  });

  function changeUnit(unitIndex: number): void {
    const [unit, newUnit] = [units[values.unitIndex], units[unitIndex]];
    const count = formSchema.shape.count.safeParse(values.count).data;
    setValue('unitIndex', unitIndex);
    if (!amount || !unit || !newUnit || !count) return;
    const isTyped = values.count !== (convertedText ?? defaultValues?.count);
    const newCount = convertEditedCount({ count, unit, isTyped }, newUnit, amount);
    if (isTyped && newCount === count) return;
    const text = formatInputNumber(newCount);
    setConvertedText(text);
    setValue('count', text, { shouldDirty: true });
  }

  return (
    <Sheet title={item.product.name[language]} onClose={onClose}>
      {item.isManual && <FormField control={control} name="name" label={t('edit.name')} />}
      <FormField
        control={control}
        name="count"
        label={t('edit.amount')}
        inputMode="decimal"
        hint={
          item.amounts.length > 1
            ? t('edit.mixedAmount', { amount: formatAmounts(item.amounts) })
            : undefined
        }
      />
      <ChipGroup
        label={t('edit.unit')}
        options={units.map((unit, value) => ({
          value,
          label:
            value === 0 && scaledUnit
              ? t(`common:units.${scaledUnit.name}`)
              : formatUnit(getDisplayedAmount(unit)),
        }))}
        value={values.unitIndex}
        onChange={changeUnit}
      />
      <ListGroup>
        <SwitchRow
          title={t('edit.staple')}
          subtitle={t('edit.stapleHint')}
          isOn={values.isStaple}
          onChange={(isOn) => setValue('isStaple', isOn)}
        />
        <ListRow
          title={t('edit.aisle')}
          subtitle={t(`aisles.${values.aisle}`)}
          onPress={() => setIsAisleOpen(!isAisleOpen)}
        />
      </ListGroup>
      {isAisleOpen && (
        <ChipGroup
          label={t('edit.aisle')}
          options={AISLES.map((value) => ({ value, label: t(`aisles.${value}`) }))}
          value={values.aisle}
          onChange={(aisle) => {
            setValue('aisle', aisle);
            setIsAisleOpen(false);
          }}
        />
      )}
      <Row>
        <Button
          variant="destructive"
          label={t('common:actions.delete')}
          isFlexible
          onPress={() => deleteItem(item).then(onClose)}
        />
        <Button label={t('common:actions.save')} isFlexible onPress={saveItem} />
      </Row>
      {item.origins.length > 0 && (
        <Section title={t('edit.origins')}>
          <ItemOrigins item={item} />
        </Section>
      )}
    </Sheet>
  );
}
