import { groupBy } from '@tarelka/core/platform/common/collections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmountFormatter } from '../../../hooks/cooking/shopping/useAmountFormatter';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useShoppingList } from '../../../stores/cooking/shopping/shoppingStore';
import { shareText } from '../../../stores/platform/device/sharingActions';
import { IconButton } from '../../ui/Button';

/** Shares what is left to buy as plain text, by aisle. */
export function ShareListButton(): ReactElement | null {
  const { t } = useTranslation('shopping');
  const { language } = useFormatters();
  const formatAmounts = useAmountFormatter();
  const items = useShoppingList(language).data?.items ?? [];
  const openItems = items.filter(({ isChecked, isInPantry }) => !isChecked && !isInPantry);

  function shareList(): Promise<void> {
    const sections = [...groupBy(openItems, ({ aisle }) => aisle)].map(([aisle, aisleItems]) => {
      const lines = aisleItems.map(({ product, amounts, hasUnmeasuredExtra }) =>
        [`• ${product.name[language]}`, formatAmounts(amounts, hasUnmeasuredExtra)]
          .filter(Boolean)
          .join(' — '),
      );
      return [t(`aisles.${aisle}`), ...lines].join('\n');
    });
    return shareText([t('title'), ...sections].join('\n\n'));
  }

  return openItems.length > 0 ? (
    <IconButton icon="share-outline" label={t('share')} onPress={shareList} />
  ) : null;
}
