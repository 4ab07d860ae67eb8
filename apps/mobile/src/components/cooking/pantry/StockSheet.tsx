import { measureStock, type StockGroup } from '@tarelka/core/cooking/pantry/stock';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createFormResolver } from '../../../hooks/platform/common/formResolver';
import { createOptionalNumberFieldSchema } from '../../../hooks/platform/common/formSchemas';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { updateStock } from '../../../stores/cooking/pantry/pantryStore';
import { useCatalog } from '../../../stores/food/catalog/catalogStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { Button } from '../../ui/Button';
import { DateTimeField } from '../../ui/DateTimeField';
import { FormField } from '../../ui/FormField';
import { ListGroup, SwitchRow } from '../../ui/List';
import { Sheet } from '../../ui/Sheet';

const formSchema = z.object({
  count: createOptionalNumberFieldSchema({ min: 0.1, max: 1_000_000 }),
});

/** Edits the amount and the use-by date of a pantry row. Closing discards the changes. */
export function StockSheet({
  group,
  onClose,
}: {
  group: StockGroup;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['pantry', 'common']);
  const { language, formatInputNumber, formatUnit } = useFormatters();
  const today = useToday();
  const [useByDate, setUseByDate] = useState(group.useByDate);
  const catalog = useCatalog();
  const [{ unit, count: initialCount }] = useState(() =>
    measureStock(catalog?.getFood(group.product.foodId ?? ''), group.grams ?? 0),
  );
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: { count: formatInputNumber(initialCount || undefined) },
  });
  const saving = useAction(() =>
    handleSubmit(({ count }) =>
      updateStock(group.items, {
        useByDate,
        ...((count ?? 0) !== initialCount && { grams: count && count * unit.grams }),
      }).then(onClose),
    )(),
  );
  return (
    <Sheet title={group.product.name[language]} onClose={onClose}>
      {!group.leftover && (
        <FormField
          control={control}
          name="count"
          label={t('amount')}
          suffix={formatUnit(unit, initialCount)}
          inputMode="decimal"
        />
      )}
      <ListGroup>
        <SwitchRow
          title={t('isPerishable')}
          subtitle={t('isPerishableHint')}
          isOn={useByDate !== null}
          onChange={(isOn) => setUseByDate(isOn ? (group.useByDate ?? today) : null)}
        />
      </ListGroup>
      {useByDate !== null && (
        <DateTimeField
          mode="date"
          label={t('useByField')}
          value={useByDate}
          onChange={setUseByDate}
        />
      )}
      <Button label={t('common:actions.save')} isBusy={saving.isPending} onPress={saving.run} />
    </Sheet>
  );
}
