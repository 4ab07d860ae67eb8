import type { TargetSettings } from '@tarelka/core/diary/targets/targetHistory';
import {
  ACTIVITY_SHARES,
  type TargetEdit,
  type TargetInputs,
} from '@tarelka/core/diary/targets/targetInputs';
import { OVERRIDE_RANGES, TARGET_KEYS, type TargetKey } from '@tarelka/core/diary/targets/targets';
import { weekdayPlanSchema } from '@tarelka/core/diary/targets/weekdayPlan';
import { pickChangedFields } from '@tarelka/core/platform/common/changedFields';
import { buildRecord } from '@tarelka/core/platform/common/collections';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { createFormResolver } from '../../platform/common/formResolver';
import { createOptionalNumberFieldSchema } from '../../platform/common/formSchemas';

type TargetOptions = Pick<TargetInputs, 'weekdayPlan' | 'activityShare'>;
type OverrideValues = Record<TargetKey, number | null>;
type FormInput = TargetOptions & { overrides: Record<TargetKey, string> };
type FormOutput = TargetOptions & { overrides: OverrideValues };

interface TargetsForm {
  form: UseFormReturn<FormInput, unknown, FormOutput>;
  /** The settings as typed so far; an invalid field counts as empty. */
  draft: TargetSettings;
  /** Keeps the edited values only, so that display rounding never rewrites a stored value. */
  getEdit: (values: FormOutput) => Required<TargetEdit>;
}

/** Converts text to the stored unit of `key`; water is typed in units of `mlPerUnit`. */
function createOverrideSchema(key: TargetKey, mlPerUnit: number): z.ZodType<number | null, string> {
  const factor = key === 'waterMl' ? mlPerUnit : 1;
  const { min, max } = OVERRIDE_RANGES[key];
  return createOptionalNumberFieldSchema({
    min: Math.ceil(min / factor),
    max: Math.floor(max / factor),
    isInteger: true,
  }).transform((value) => (value === null ? null : Math.round(value * factor)));
}

export function formatTargetText(
  key: TargetKey,
  value: number | undefined,
  mlPerUnit: number,
): string {
  return value === undefined
    ? ''
    : String(Math.round(key === 'waterMl' ? value / mlPerUnit : value));
}

export function useTargetsForm(
  { inputs, overrides }: TargetSettings,
  mlPerUnit: number,
): TargetsForm {
  const overridesSchema = z.object(
    buildRecord(TARGET_KEYS, (key) => createOverrideSchema(key, mlPerUnit)),
  );
  const storedValues: FormInput = {
    weekdayPlan: inputs.weekdayPlan,
    activityShare: inputs.activityShare,
    overrides: buildRecord(TARGET_KEYS, (key) => formatTargetText(key, overrides[key], mlPerUnit)),
  };
  const form = useForm<FormInput, unknown, FormOutput>({
    // Untouched fields follow the store, which the goal screen changes while this form is open.
    values: storedValues,
    resetOptions: { keepDirtyValues: true },
    resolver: createFormResolver(
      z.object({
        weekdayPlan: weekdayPlanSchema,
        activityShare: z.literal(ACTIVITY_SHARES),
        overrides: overridesSchema,
      }),
    ),
  });
  const [weekdayPlan, activityShare, texts] = useWatch({
    control: form.control,
    name: ['weekdayPlan', 'activityShare', 'overrides'],
  });
  return {
    form,
    draft: {
      inputs: { ...inputs, weekdayPlan, activityShare },
      overrides: buildRecord(
        TARGET_KEYS,
        (key) => overridesSchema.shape[key].safeParse(texts[key]).data ?? undefined,
      ),
    },
    getEdit: ({ overrides: editedOverrides, ...options }) => ({
      inputs: pickChangedFields(storedValues, options),
      overrides: pickChangedFields(
        overridesSchema.safeParse(storedValues.overrides).data ?? {},
        editedOverrides,
      ),
    }),
  };
}
