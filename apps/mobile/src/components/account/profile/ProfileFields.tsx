import {
  ACTIVITY_LEVELS,
  ACTIVITY_NAMES,
  GOALS,
  isWeightLossAllowed,
  SEXES,
} from '@tarelka/core/account/profile/profile';
import { getYear } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createProfileFormSchema } from '../../../hooks/account/profile/profileFormSchema';
import type { ProfileForm } from '../../../hooks/account/profile/useProfileForm';
import { useToday } from '../../../stores/platform/common/clockStore';
import { FormField } from '../../ui/FormField';
import { Notice } from '../../ui/Notice';
import { RadioCards } from '../../ui/RadioCards';

interface FieldProps {
  form: ProfileForm;
}

export function SexField({ form: { control } }: FieldProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { value, onChange } = useController({ control, name: 'sex' }).field;
  const options = SEXES.map((sex) => ({ value: sex, label: t(`sex.${sex}`) }));
  return <RadioCards label={t('sex.label')} options={options} value={value} onChange={onChange} />;
}

export function BirthYearField({ form: { control } }: FieldProps): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <FormField
      control={control}
      name="birthYear"
      label={t('birthYear.label')}
      inputMode="numeric"
      maxLength={4}
    />
  );
}

export function ActivityField({ form: { control } }: FieldProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { value, onChange } = useController({ control, name: 'activity' }).field;
  const options = ACTIVITY_LEVELS.map((level) => ({
    value: level,
    label: t(`activity.${ACTIVITY_NAMES[level]}.label`),
    description: t(`activity.${ACTIVITY_NAMES[level]}.description`),
  }));
  return (
    <RadioCards label={t('activity.label')} options={options} value={value} onChange={onChange} />
  );
}

export function GoalField({ form: { control } }: FieldProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const currentYear = getYear(useToday());
  const { value, onChange } = useController({ control, name: 'goal' }).field;
  const { unitSystem = 'metric', ...values } = useWatch({ control });
  const profile = createProfileFormSchema(unitSystem, currentYear).safeParse({
    ...values,
    unitSystem,
    goal: 'lose',
  }).data;
  const isLossOffered = !profile || isWeightLossAllowed(profile, currentYear);
  const options = GOALS.filter((goal) => isLossOffered || goal !== 'lose').map((goal) => ({
    value: goal,
    label: t(`goal.${goal}.label`),
    description: t(`goal.${goal}.description`),
  }));
  return (
    <>
      <RadioCards
        label={t('goal.label')}
        options={options}
        value={value === 'lose' && !isLossOffered ? 'maintain' : value}
        onChange={onChange}
      />
      {!isLossOffered && <Notice message={t('goal.lossUnavailable')} />}
    </>
  );
}
