import { listStockOffers, type StockOffer } from '@tarelka/core/cooking/pantry/stockOffers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStockFormatter } from '../../../hooks/cooking/pantry/useStockFormatter';
import { useAmountFormatter } from '../../../hooks/cooking/shopping/useAmountFormatter';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { resolveStockOffers, usePantry } from '../../../stores/cooking/pantry/pantryStore';
import type { ShoppingList } from '../../../stores/cooking/shopping/shoppingStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ListGroup, ListRow, SwitchRow } from '../../ui/List';
import { Sheet } from '../../ui/Sheet';

function StockOfferSheet({
  offers,
  onClose,
}: {
  offers: readonly StockOffer[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('pantry');
  const { language } = useFormatters();
  const formatAmounts = useAmountFormatter();
  const formatStock = useStockFormatter();
  const [missingKeys, setMissingKeys] = useState<string[]>([]);
  const isMissing = ({ item }: StockOffer): boolean => missingKeys.includes(item.key);
  const confirmation = useAction(() =>
    resolveStockOffers(
      offers.filter((offer) => !isMissing(offer)),
      offers.filter(isMissing),
    ).then(onClose),
  );

  function renderOffer(offer: StockOffer): ReactElement {
    const { key, product, amounts } = offer.item;
    const [stocked, required] = [
      formatStock(product, offer.stockGrams, amounts[0]?.unit),
      formatAmounts(amounts),
    ];
    return (
      <SwitchRow
        key={key}
        title={product.name[language]}
        subtitle={[
          required && t('offers.required', { amount: required }),
          stocked && t('offers.stocked', { amount: stocked }),
        ]
          .filter(Boolean)
          .join(' · ')}
        isOn={!isMissing(offer)}
        onChange={(isOn) =>
          setMissingKeys(
            isOn ? missingKeys.filter((other) => other !== key) : [...missingKeys, key],
          )
        }
      />
    );
  }

  return (
    <Sheet title={t('offers.title')} onClose={onClose}>
      <AppText variant="small" color="secondary">
        {t('offers.hint')}
      </AppText>
      <ListGroup>{offers.map(renderOffer)}</ListGroup>
      <Button
        label={t('offers.confirm')}
        isBusy={confirmation.isPending}
        onPress={confirmation.run}
      />
    </Sheet>
  );
}

/** Offers to skip the items that the pantry holds. The list stays whole until the user confirms. */
export function StockOfferRow({ items, sources }: ShoppingList): ReactElement | null {
  const { t } = useTranslation('pantry');
  const { data: pantry } = usePantry();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const offers = listStockOffers(items, sources, pantry ?? [], today);
  if (offers.length === 0) return null;
  return (
    <>
      <ListGroup>
        <ListRow
          icon="file-tray-outline"
          title={t('offers.row')}
          value={String(offers.length)}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && <StockOfferSheet offers={offers} onClose={() => setIsOpen(false)} />}
    </>
  );
}
