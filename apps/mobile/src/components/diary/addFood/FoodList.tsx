import type { EntryDraft } from '@tarelka/core/diary/entries/entry';
import { getFoodKey } from '@tarelka/core/diary/entries/recentFoods';
import { getCustomRecordId } from '@tarelka/core/food/foods/customFood';
import { createPortionContent, resizePortion } from '@tarelka/core/food/foods/entryContent';
import type { Food } from '@tarelka/core/food/foods/food';
import { hasTypicalValues } from '@tarelka/core/food/foods/typicalValues';
import type { Product } from '@tarelka/core/food/products/product';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AmountSheet } from '../../food/foods/AmountSheet';
import { FavoriteButton } from '../../food/foods/FavoriteButton';
import { FoodIcon } from '../../food/foods/FoodIcon';
import { Button, IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';

const PAGE_SIZE = 20;

export interface FoodOption {
  /** What the row's add button logs. */
  draft: EntryDraft;
  food: (Food & Pick<Product, 'warning'>) | null | undefined;
}

export type LogDraft = (draft: EntryDraft) => Promise<void>;

interface FoodListProps {
  title: string;
  options: readonly FoodOption[];
  /** Rows shown before "Show more". */
  initialRowCount: number;
  onLog: LogDraft;
}

/** Foods that log with one tap; a tap on the name asks for the amount first. */
export function FoodList({
  title,
  options,
  initialRowCount,
  onLog,
}: FoodListProps): ReactElement | null {
  const { t } = useTranslation(['addFood', 'common', 'products']);
  const { language, formatAmount, formatKcal } = useFormatters();
  const [rowCount, setRowCount] = useState(initialRowCount);
  const [selected, setSelected] = useState<FoodOption | null>(null);
  const selectedPortion = selected?.draft.content.portion;
  const customRecordId = getCustomRecordId(selected?.draft.foodId);
  if (options.length === 0 && !selected) return null;

  function editCustomFood(): void {
    setSelected(null);
    router.push({ pathname: '/custom-food', params: { id: customRecordId } });
  }

  return (
    <Section title={title}>
      <ListGroup>
        {options.slice(0, rowCount).map((option) => {
          const { portion, nutrients } = option.draft.content;
          const name = option.draft.name[language];
          return (
            <ListRow
              key={getFoodKey(option.draft)}
              testID="food-option"
              leading={<FoodIcon name={option.draft.name} />}
              title={name}
              subtitle={[
                portion && formatAmount(portion.amount),
                formatKcal(nutrients.kcal),
                option.food && hasTypicalValues(option.food) && t('typicalValues'),
                option.food?.warning && t('products:unconfirmed'),
              ]
                .filter(Boolean)
                .join(' · ')}
              onPress={portion ? () => setSelected(option) : undefined}
              trailing={
                <IconButton
                  variant="secondary"
                  color="accent"
                  icon="add"
                  isRepeatable={false}
                  label={t('addItem', { name })}
                  onPress={() => onLog(option.draft)}
                />
              }
            />
          );
        })}
      </ListGroup>
      {options.length > rowCount && (
        <Button
          variant="text"
          label={t('showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      {selected && selectedPortion && (
        <AmountSheet
          title={selected.draft.name[language]}
          food={selected.food}
          per100g={selectedPortion.per100g}
          initialAmount={selectedPortion.amount}
          confirmLabel={t('common:actions.add')}
          onConfirm={(amount) =>
            onLog({
              ...selected.draft,
              content: createPortionContent(resizePortion(selectedPortion, amount)),
            })
          }
          onClose={() => setSelected(null)}
        >
          {selected.food && <FavoriteButton food={selected.food} />}
          {customRecordId && (
            <IconButton
              icon="create-outline"
              color="secondary"
              label={t('customFood.editTitle')}
              onPress={editCustomFood}
            />
          )}
        </AmountSheet>
      )}
    </Section>
  );
}
