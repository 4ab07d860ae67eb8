import { convertWeightToKg } from '@tarelka/core/account/profile/bodyUnits';
import {
  listLinkedSetIds,
  setFieldValue,
  updateDraft,
  type DraftsTransform,
  type ExerciseDraft,
  type SetDraft,
  type SetField,
} from '@tarelka/core/health/workouts/exerciseDrafts';
import {
  convertSetWeightFromKg,
  SET_AMOUNT_RANGES,
  SET_WEIGHT_RANGE_KG,
} from '@tarelka/core/health/workouts/loggedExercise';
import { parseDecimal } from '@tarelka/core/platform/common/numbers';
import { useState } from 'react';
import { useUnitSystem } from '../../../stores/account/profile/profileStore';
import { getNumberError } from '../../platform/common/formSchemas';
import { useFormatters } from '../../platform/common/useFormatters';

/** Stored for text that is not a valid number, so that `isSetValid` rejects the set. */
const INVALID_VALUE = -1;

export interface SetFieldInput {
  error: string | null;
  inputProps: {
    value: string;
    inputMode: 'decimal' | 'numeric';
    onChangeText: (text: string) => void;
    onBlur: () => void;
  };
}

/** Binds a number of `set` to a text input. Each keystroke is stored, in the linked sets too. */
export function useSetField(
  draft: ExerciseDraft,
  set: SetDraft,
  field: SetField,
  onChange: (transform: DraftsTransform) => void,
): SetFieldInput {
  const { formatInputNumber } = useFormatters();
  const unitSystem = useUnitSystem();
  // `setIds` is fixed at the first keystroke, so that an intermediate value links no further set.
  const [edit, setEdit] = useState<{ text: string; setIds: number[] } | null>(null);
  const isWeight = field === 'weightKg';
  const rule = isWeight
    ? { min: 0, max: Math.floor(convertSetWeightFromKg(SET_WEIGHT_RANGE_KG.max, unitSystem)) }
    : { ...SET_AMOUNT_RANGES[field], isInteger: true };

  function formatValue(value: number | null): string {
    if (value === null || value === INVALID_VALUE) return '';
    return formatInputNumber(isWeight ? convertSetWeightFromKg(value, unitSystem) : value);
  }

  function parseValue(text: string): number | null {
    if (text.trim() === '') return null;
    const value = parseDecimal(text);
    if (value === null || getNumberError(text, rule)) return INVALID_VALUE;
    return isWeight ? convertWeightToKg(value, unitSystem) : value;
  }

  function handleChangeText(text: string): void {
    const setIds = edit?.setIds ?? listLinkedSetIds(draft, set.id, field);
    const value = parseValue(text);
    setEdit({ text, setIds });
    onChange((drafts) =>
      updateDraft(drafts, draft.id, (current) => {
        const pendingIds = current.sets
          .filter(({ id, isDone }) => !isDone && setIds.includes(id))
          .map(({ id }) => id);
        return setFieldValue(
          current,
          value === INVALID_VALUE ? [set.id] : [set.id, ...pendingIds],
          field,
          value,
        );
      }),
    );
  }

  const text = edit?.text ?? formatValue(set[field]);
  const isInvalid = (edit ? parseValue(edit.text) : set[field]) === INVALID_VALUE;
  return {
    error: isInvalid ? getNumberError(text, rule) : null,
    inputProps: {
      value: text,
      inputMode: isWeight ? 'decimal' : 'numeric',
      onChangeText: handleChangeText,
      onBlur: () => setEdit(isInvalid ? edit : null),
    },
  };
}
