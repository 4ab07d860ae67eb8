import { useState, type ComponentProps, type ReactElement } from 'react';
import { Stepper } from '../../ui/Stepper';

/** A `Stepper` for a stored value. It shows each step at once, so that rapid taps all count. */
export function AutosaveStepper({
  value,
  onChange,
  ...stepperProps
}: ComponentProps<typeof Stepper>): ReactElement {
  const [pendingValue, setPendingValue] = useState<number | null>(null);
  if (pendingValue === value) setPendingValue(null);

  /** A step from a fractional value ends on the next whole number. */
  async function saveValue(steppedValue: number): Promise<void> {
    const newValue = steppedValue > value ? Math.floor(steppedValue) : Math.ceil(steppedValue);
    setPendingValue(newValue);
    try {
      await onChange(newValue);
    } catch (error) {
      setPendingValue(null);
      throw error;
    }
  }

  return <Stepper value={pendingValue ?? value} onChange={saveValue} {...stepperProps} />;
}
