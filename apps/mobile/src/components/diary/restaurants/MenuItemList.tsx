import type { EntryDraft } from '@tarelka/core/diary/entries/entry';
import { createMenuDraft } from '@tarelka/core/diary/entries/menuDraft';
import { createLabelAmount, LABEL_DENSITY_G_PER_ML } from '@tarelka/core/food/products/labelAmount';
import type { MenuItem } from '@tarelka/core/food/products/menuItem';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { ListGroup, ListRow } from '../../ui/List';
import { MenuItemSheet } from './MenuItemSheet';

export interface MenuItemListProps {
  /** Not empty. */
  items: readonly MenuItem[];
  showsRestaurant: boolean;
  onLog: (draft: EntryDraft) => Promise<void>;
  /** Absent when `items` is the whole list. */
  onShowMore?: () => unknown;
}

/** Menu items that log one serving with one tap; a tap on the name asks for the servings first. */
export function MenuItemList({
  items,
  showsRestaurant,
  onLog,
  onShowMore,
}: MenuItemListProps): ReactElement {
  const { t } = useTranslation(['products', 'addFood']);
  const { formatAmount, formatKcal } = useFormatters();
  const [selectedItem, setSelectedItem] = useState<MenuItem | null>(null);

  function formatSubtitle({ restaurantName, servingSize, isLiquid, perServing }: MenuItem): string {
    const size =
      servingSize &&
      createLabelAmount(Math.round(servingSize), isLiquid ? LABEL_DENSITY_G_PER_ML : null);
    return [
      showsRestaurant && restaurantName,
      size && formatAmount(size),
      formatKcal(perServing.kcal),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <>
      <ListGroup>
        {items.map((item) => (
          <ListRow
            key={item.id}
            title={item.name}
            subtitle={formatSubtitle(item)}
            onPress={() => setSelectedItem(item)}
            trailing={
              <IconButton
                variant="secondary"
                color="accent"
                icon="add"
                label={t('addFood:addItem', { name: item.name })}
                onPress={() => onLog(createMenuDraft(item, 1))}
              />
            }
          />
        ))}
      </ListGroup>
      {onShowMore && <Button variant="text" label={t('addFood:showMore')} onPress={onShowMore} />}
      <AppText variant="caption" color="tertiary">
        {t('restaurants.attribution', {
          year: [...new Set(items.map(({ year }) => year))].sort().join(', '),
        })}
      </AppText>
      {selectedItem && (
        <MenuItemSheet item={selectedItem} onLog={onLog} onClose={() => setSelectedItem(null)} />
      )}
    </>
  );
}
