import { listSides } from '@tarelka/core/cooking/planning/chooseSide';
import { createConstraints } from '@tarelka/core/cooking/planning/constraints';
import { findPot } from '@tarelka/core/cooking/planning/pots';
import { getSlotSideId } from '@tarelka/core/cooking/planning/slots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecipeFormatters } from '../../../hooks/cooking/recipes/useRecipeFormatters';
import { setMealSide } from '../../../stores/cooking/planning/slotActions';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/List';
import type { DishPickerProps } from './dishPickerProps';
import { PickableDishRow } from './PickableDishRow';

/** Chooses the side of a whole pot, so every eater of its meals must be able to eat it. */
export function SidePicker({ plan, slotKey, onClose }: DishPickerProps): ReactElement {
  const { t } = useTranslation('planning');
  const { formatRecipeSummary } = useRecipeFormatters();
  const pot = findPot(plan.slots, slotKey, plan);
  const { eaters } = createConstraints({ keys: pot, isPot: true }, plan);
  const selectSide = (id: string | null): Promise<void> => setMealSide(slotKey, id).then(onClose);
  return (
    <>
      {getSlotSideId(pot[0]) !== null && (
        <Button variant="secondary" label={t('edit.removeSide')} onPress={() => selectSide(null)} />
      )}
      <ListGroup>
        {listSides(plan).map((recipe) => (
          <PickableDishRow
            key={recipe.id}
            recipe={recipe}
            caption={formatRecipeSummary(recipe)}
            plan={plan}
            eaters={eaters}
            onPress={() => selectSide(recipe.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}
