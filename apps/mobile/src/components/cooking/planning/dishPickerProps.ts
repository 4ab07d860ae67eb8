import type { SlotKey } from '@tarelka/core/cooking/planning/slots';
import type { LoadedPlan } from '../../../stores/cooking/planning/runPlanWrite';

/** Props of each page of the slot sheet that fills the slot. */
export interface DishPickerProps {
  plan: LoadedPlan;
  slotKey: SlotKey;
  onClose: () => void;
}
