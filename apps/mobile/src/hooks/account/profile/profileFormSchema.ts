import {
  convertHeightToCm,
  convertWeightToKg,
  getWeightRange,
} from '@tarelka/core/account/profile/bodyUnits';
import {
  AGE_RANGE,
  HEIGHT_RANGE_CM,
  profileSchema,
  type Profile,
  type UnitSystem,
} from '@tarelka/core/account/profile/profile';
import { z } from 'zod';
import { i18n } from '../../../i18n';
import {
  createNumberFieldSchema,
  createOptionalNumberFieldSchema,
} from '../../platform/common/formSchemas';

/** The typed text of each measurement; the unit system decides which height fields apply. */
export interface BodyTexts {
  height: { centimeters: string; feet: string; inches: string };
  weight: string;
}

export type ProfileFormInput = Pick<Profile, 'sex' | 'activity' | 'goal' | 'unitSystem'> &
  BodyTexts & { birthYear: string };
export type ProfileFormOutput = Omit<Profile, 'language'>;

/** Converts the height fields of `unitSystem` to centimeters. */
export function createHeightSchema(unitSystem: UnitSystem): z.ZodType<number, BodyTexts['height']> {
  const texts = z.object({ centimeters: z.string(), feet: z.string(), inches: z.string() });
  if (unitSystem === 'metric')
    return texts
      .extend({ centimeters: createNumberFieldSchema(HEIGHT_RANGE_CM) })
      .transform(({ centimeters }) => centimeters);
  return texts
    .extend({
      feet: createNumberFieldSchema({ min: 3, max: 8, isInteger: true }),
      inches: createOptionalNumberFieldSchema({ min: 0, max: 11.9 }),
    })
    .transform(({ feet, inches }) => convertHeightToCm(feet, inches ?? 0))
    .refine((heightCm) => profileSchema.shape.heightCm.safeParse(heightCm).success, {
      path: ['inches'],
      error: () => i18n.t('onboarding:body.heightRange'),
      when: ({ issues }) => issues.length === 0,
    });
}

/** Converts a weight typed in `unitSystem` to kilograms. */
export function createWeightSchema(unitSystem: UnitSystem): z.ZodType<number, string> {
  return createNumberFieldSchema(getWeightRange(unitSystem)).transform((weight) =>
    convertWeightToKg(weight, unitSystem),
  );
}

export function createProfileFormSchema(
  unitSystem: UnitSystem,
  currentYear: number,
): z.ZodType<ProfileFormOutput, ProfileFormInput> {
  return profileSchema
    .pick({ sex: true, activity: true, goal: true, unitSystem: true })
    .extend({
      birthYear: createNumberFieldSchema({
        min: currentYear - AGE_RANGE.max,
        max: currentYear - AGE_RANGE.min,
        isInteger: true,
      }),
      height: createHeightSchema(unitSystem),
      weight: createWeightSchema(unitSystem),
    })
    .transform(({ height, weight, ...values }) => ({
      ...values,
      heightCm: height,
      weightKg: weight,
    }));
}
