import {
  convertWeightFromKg,
  convertWeightToKg,
  getWeightRange,
  WEIGHT_UNITS,
} from '@tarelka/core/account/profile/bodyUnits';
import {
  getMinGoalWeightKg,
  isWeightLossAllowed,
  type BodyProfile,
  type UnitSystem,
} from '@tarelka/core/account/profile/profile';
import {
  DEFAULT_TARGET_OPTIONS,
  type TargetInputs,
} from '@tarelka/core/diary/targets/targetInputs';
import { getActiveWeightGoal, type WeightGoal } from '@tarelka/core/diary/targets/targets';
import { pickChangedFields } from '@tarelka/core/platform/common/changedFields';
import { getYear } from '@tarelka/core/platform/common/dates';
import { parseDecimal } from '@tarelka/core/platform/common/numbers';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { getLanguage, i18n } from '../../../i18n';
import { formattersByLanguage } from '../../../i18n/formatters';
import type { GoalContext } from '../../../stores/diary/targets/goalStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { createProfileFormSchema } from '../../account/profile/profileFormSchema';
import type { ProfileForm } from '../../account/profile/useProfileForm';
import { getNumberError } from '../../platform/common/formSchemas';
import { useFormatters } from '../../platform/common/useFormatters';

type GoalOptions = Pick<TargetInputs, 'weightGoal' | 'paceKgPerWeek' | 'isProteinByGoalWeight'>;

interface GoalFields extends Omit<GoalOptions, 'weightGoal'> {
  weightText: string;
}

export interface GoalPlan {
  /** Null until the profile form is valid. */
  draft: GoalContext | null;
  unitSystem: UnitSystem;
  weightText: string;
  /** Null while the user types. */
  weightError: string | null;
  /** The options that differ from the stored ones. */
  changes: Partial<GoalOptions>;
  updateFields: (fields: Partial<GoalFields>) => void;
  showWeightError: () => void;
  /** Counts the failed calls of `validateWeight`, each of which moves the focus to the field. */
  failureCount: number;
  validateWeight: () => boolean;
}

function getGoalWeightError(
  text: string,
  { goal, heightCm }: BodyProfile,
  currentWeightKg: number,
  unitSystem: UnitSystem,
): string | null {
  const numberError = getNumberError(text, getWeightRange(unitSystem));
  if (numberError) return numberError;
  const { formatNumber } = formattersByLanguage[getLanguage()];
  const formatWeight = (value: number): string =>
    `${formatNumber(value, 1)}\u00a0${i18n.t(`units.${WEIGHT_UNITS[unitSystem]}`)}`;
  const [weight, currentWeight] = [
    parseDecimal(text) ?? 0,
    convertWeightFromKg(currentWeightKg, unitSystem),
  ];
  if (goal === 'gain')
    return weight > currentWeight
      ? null
      : i18n.t('targets:plan.mustBeHigher', { weight: formatWeight(currentWeight) });
  if (weight >= currentWeight)
    return i18n.t('targets:plan.mustBeLower', { weight: formatWeight(currentWeight) });
  const minWeight =
    Math.ceil((10 * getMinGoalWeightKg(heightCm)) / convertWeightToKg(1, unitSystem)) / 10;
  return weight < minWeight
    ? i18n.t('targets:plan.belowMinimum', { weight: formatWeight(minWeight) })
    : null;
}

/** The goal weight and pace that go with `form`. Each goal direction has its own typed values. */
export function useGoalPlan(form: ProfileForm, stored?: GoalContext): GoalPlan {
  const currentYear = getYear(useToday());
  const { formatInputNumber } = useFormatters();
  const { unitSystem = 'metric', ...values } = useWatch({ control: form.control });
  const [initialInputs] = useState(stored?.inputs);
  const [editsByKey, setEditsByKey] = useState<Record<string, Partial<GoalFields>>>({});
  const [isErrorShown, setIsErrorShown] = useState(false);
  const [failureCount, setFailureCount] = useState(0);

  const body = createProfileFormSchema(unitSystem, currentYear).safeParse({
    ...values,
    unitSystem,
  }).data;
  const isWeightEdited = values.weight !== form.formState.defaultValues?.weight;
  const currentWeightKg = (isWeightEdited ? body?.weightKg : stored?.currentWeightKg) ?? 0;
  const storedInputs = initialInputs?.goal === values.goal ? initialInputs : undefined;
  const storedGoal = storedInputs ? getActiveWeightGoal(storedInputs) : null;
  const storedText = formatInputNumber(
    storedGoal && convertWeightFromKg(storedGoal.weightKg, unitSystem),
  );
  const editKey = `${values.goal}:${unitSystem}`;
  const { weightText, paceKgPerWeek, isProteinByGoalWeight }: GoalFields = {
    ...(storedInputs ?? DEFAULT_TARGET_OPTIONS),
    weightText: storedText,
    ...editsByKey[editKey],
  };
  const isGoalAllowed = body && (body.goal !== 'lose' || isWeightLossAllowed(body, currentYear));
  const hasNewWeight = isGoalAllowed && weightText !== storedText && weightText.trim() !== '';
  const error = hasNewWeight
    ? getGoalWeightError(weightText, body, currentWeightKg, unitSystem)
    : null;

  function getWeightGoal(): WeightGoal | null {
    if (weightText === storedText) return storedGoal;
    if (!hasNewWeight || error) return null;
    // A revised goal keeps the progress made so far.
    const selectStart = body.goal === 'lose' ? Math.max : Math.min;
    return {
      weightKg: convertWeightToKg(parseDecimal(weightText) ?? 0, unitSystem),
      startWeightKg: selectStart(storedGoal?.startWeightKg ?? currentWeightKg, currentWeightKg),
    };
  }

  const options: GoalOptions = {
    weightGoal: getWeightGoal(),
    paceKgPerWeek,
    isProteinByGoalWeight,
  };
  return {
    draft: body
      ? {
          inputs: { ...DEFAULT_TARGET_OPTIONS, ...body, ...options },
          overrides: stored?.overrides ?? {},
          fixedKcal: stored?.fixedKcal,
          currentWeightKg,
        }
      : null,
    unitSystem,
    weightText,
    weightError: isErrorShown ? error : null,
    changes: pickChangedFields(initialInputs ?? DEFAULT_TARGET_OPTIONS, options),
    updateFields(fields) {
      setEditsByKey({ ...editsByKey, [editKey]: { ...editsByKey[editKey], ...fields } });
      if ('weightText' in fields) setIsErrorShown(false);
    },
    showWeightError: () => setIsErrorShown(true),
    failureCount,
    validateWeight() {
      setIsErrorShown(true);
      if (error) setFailureCount(failureCount + 1);
      return error === null;
    },
  };
}
