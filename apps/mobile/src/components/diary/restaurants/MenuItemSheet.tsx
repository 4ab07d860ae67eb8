import type { EntryDraft } from '@tarelka/core/diary/entries/entry';
import { createMenuDraft } from '@tarelka/core/diary/entries/menuDraft';
import type { MenuItem } from '@tarelka/core/food/products/menuItem';
import { clampNumber } from '@tarelka/core/platform/common/numbers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/platform/common/useAction';
import { FoodWarnings } from '../../food/products/FoodWarnings';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Stepper } from '../../ui/Stepper';
import { EntryNutrientSummary } from '../entries/EntryNutrientSummary';

const SERVING_STEP = 0.5;
const MAX_SERVING_COUNT = 20;
const MAX_TOTAL_KCAL = 10_000;

interface MenuItemSheetProps {
  item: MenuItem;
  onLog: (draft: EntryDraft) => Promise<void>;
  onClose: () => void;
}

export function MenuItemSheet({ item, onLog, onClose }: MenuItemSheetProps): ReactElement {
  const { t } = useTranslation(['products', 'common']);
  const [servingCount, setServingCount] = useState(1);
  const draft = createMenuDraft(item, servingCount);
  const logItem = useAction(async () => {
    await onLog(draft);
    onClose();
  });
  return (
    <Sheet title={item.name} onClose={onClose}>
      <FoodWarnings food={{ id: item.id, name: { en: item.name, ru: item.name } }} />
      <Stepper
        label={t('restaurants.servings')}
        value={servingCount}
        min={SERVING_STEP}
        max={clampNumber(Math.floor(MAX_TOTAL_KCAL / item.perServing.kcal), 1, MAX_SERVING_COUNT)}
        step={SERVING_STEP}
        onChange={setServingCount}
      />
      <EntryNutrientSummary entry={draft} />
      <AppText variant="small" color="secondary">
        {t('restaurants.source', { restaurant: item.restaurantName, year: String(item.year) })}
      </AppText>
      <Button label={t('common:actions.add')} isBusy={logItem.isPending} onPress={logItem.run} />
    </Sheet>
  );
}
