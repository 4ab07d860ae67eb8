import { convertHeightFromCm, convertWeightFromKg } from '@tarelka/core/account/profile/bodyUnits';
import type { Profile, UnitSystem } from '@tarelka/core/account/profile/profile';
import { pickChangedFields } from '@tarelka/core/platform/common/changedFields';
import { getYear } from '@tarelka/core/platform/common/dates';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { getLanguage } from '../../../i18n';
import { formattersByLanguage } from '../../../i18n/formatters';
import { useToday } from '../../../stores/platform/common/clockStore';
import { createFormResolver } from '../../platform/common/formResolver';
import {
  createHeightSchema,
  createProfileFormSchema,
  createWeightSchema,
  type BodyTexts,
  type ProfileFormInput,
  type ProfileFormOutput,
} from './profileFormSchema';

export type ProfileForm = UseFormReturn<ProfileFormInput, unknown, ProfileFormOutput>;

interface ProfileFormState {
  form: ProfileForm;
  /** Keeps the edited fields only, so that display rounding never rewrites a stored value. */
  getChanges: (values: ProfileFormOutput) => Partial<Profile>;
}

function formatBodyTexts(unitSystem: UnitSystem, heightCm?: number, weightKg?: number): BodyTexts {
  const { formatInputNumber } = formattersByLanguage[getLanguage()];
  const imperialHeight = heightCm ? convertHeightFromCm(heightCm) : null;
  return {
    height: {
      centimeters: formatInputNumber(heightCm && roundTo(heightCm, 1)),
      feet: formatInputNumber(imperialHeight?.feet),
      inches: formatInputNumber(imperialHeight?.inches),
    },
    weight: formatInputNumber(weightKg && convertWeightFromKg(weightKg, unitSystem)),
  };
}

/** Switches the form to `unitSystem` and converts the measurements typed so far. */
export function changeUnitSystem(form: ProfileForm, unitSystem: UnitSystem): void {
  const values = form.getValues();
  if (unitSystem === values.unitSystem) return;
  const bodyTexts = formatBodyTexts(
    unitSystem,
    createHeightSchema(values.unitSystem).safeParse(values.height).data,
    createWeightSchema(values.unitSystem).safeParse(values.weight).data,
  );
  form.reset({ ...values, ...bodyTexts, unitSystem }, { keepDefaultValues: true });
}

export function useProfileForm(
  initialValues: Partial<Profile> & Pick<Profile, 'unitSystem'>,
): ProfileFormState {
  const currentYear = getYear(useToday());
  const [defaultValues] = useState(() => {
    const { sex, activity, goal, unitSystem, birthYear, heightCm, weightKg } = initialValues;
    return {
      sex,
      activity,
      goal,
      unitSystem,
      birthYear: String(birthYear ?? ''),
      ...formatBodyTexts(unitSystem, heightCm, weightKg),
    };
  });
  const form = useForm<ProfileFormInput, unknown, ProfileFormOutput>({
    defaultValues,
    resolver: (values, context, options) =>
      createFormResolver(createProfileFormSchema(values.unitSystem, currentYear))(
        values,
        context,
        options,
      ),
  });
  return {
    form,
    getChanges: (values) =>
      pickChangedFields(
        createProfileFormSchema(defaultValues.unitSystem, currentYear).safeParse(defaultValues)
          .data ?? {},
        values,
      ),
  };
}
