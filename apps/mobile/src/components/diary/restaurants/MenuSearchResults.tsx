import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/Card';
import { MenuItemList, type MenuItemListProps } from './MenuItemList';

const INITIAL_ROW_COUNT = 3;

/** The restaurant section of the food search. */
export function MenuSearchResults({
  items,
  onLog,
}: Pick<MenuItemListProps, 'items' | 'onLog'>): ReactElement | null {
  const { t } = useTranslation('products');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  return (
    <Section title={t('restaurants.title')}>
      <MenuItemList
        items={items.slice(0, rowCount)}
        showsRestaurant
        onLog={onLog}
        onShowMore={items.length > rowCount ? () => setRowCount(Infinity) : undefined}
      />
    </Section>
  );
}
