import type { ShoppingItem } from '@tarelka/core/cooking/shopping/shoppingList';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmountFormatter } from '../../../hooks/cooking/shopping/useAmountFormatter';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { restockStaple } from '../../../stores/cooking/shopping/sendActions';
import { IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';

interface PantrySectionProps {
  items: readonly ShoppingItem[];
  onEdit: (key: string) => void;
}

export function PantrySection({ items, onEdit }: PantrySectionProps): ReactElement | null {
  const { t } = useTranslation('shopping');
  const { language } = useFormatters();
  const formatAmounts = useAmountFormatter();
  if (items.length === 0) return null;
  return (
    <Section title={t('pantry.title')}>
      <ListGroup testID="pantry">
        {items.map(({ key, product, amounts }) => (
          <ListRow
            key={key}
            title={product.name[language]}
            value={formatAmounts(amounts)}
            onPress={() => onEdit(key)}
            trailing={
              <IconButton
                icon="cart-outline"
                label={t('pantry.restock', { name: product.name[language] })}
                onPress={() => restockStaple(product)}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
