import { findSlotTitle } from '@tarelka/core/cooking/planning/planContext';
import type { PlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import { formatSlotKey, getSlot, type SlotKey } from '@tarelka/core/cooking/planning/slots';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import { useAction } from '../../../hooks/platform/common/useAction';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import { moveMeal } from '../../../stores/cooking/planning/slotActions';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { SlotPicker } from './SlotPicker';

interface MoveMealFormProps {
  plan: WeekPlan;
  source: PlannedMeal;
  onClose: () => void;
}

export function MoveMealForm({ plan, source, onClose }: MoveMealFormProps): ReactElement {
  const { t } = useTranslation('planning');
  const { formatSlot } = usePlanFormatters();
  const [target, setTarget] = useState<SlotKey>(source);
  const isUnchanged = formatSlotKey(target) === formatSlotKey(source);
  const title = findSlotTitle(getSlot(plan.slots, target), plan);
  const move = useAction(() => moveMeal(source, target).then(onClose));
  return (
    <>
      <SlotPicker plan={plan} value={target} onChange={setTarget} />
      <AppText aria-live="polite" variant="small" color="secondary">
        {isUnchanged
          ? t('move.prompt', { title: source.recipe.title })
          : t(title ? 'move.exchange' : 'add.free', { slot: formatSlot(target), title })}
      </AppText>
      <Button label={t('move.confirm')} isDisabled={isUnchanged} onPress={move.run} />
    </>
  );
}
