import {
  getDistanceUnit,
  isSpeedPlausible,
  type Sport,
} from '@tarelka/core/health/workouts/endurance';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createDistanceFieldSchema,
  extraSecondsFieldSchema,
  type ActivityFormInput,
  type ActivityFormOutput,
} from '../../../hooks/health/workouts/activityForm';
import { useTrainingFormatters } from '../../../hooks/health/workouts/useTrainingFormatters';
import { useUnitSystem } from '../../../stores/account/profile/profileStore';
import { FormField } from '../../ui/FormField';

interface EnduranceFieldsProps {
  control: Control<ActivityFormInput, unknown, ActivityFormOutput>;
  sport: Sport;
  minutes: number;
}

export function EnduranceFields({ control, sport, minutes }: EnduranceFieldsProps): ReactElement {
  const { t } = useTranslation('workouts');
  const { formatPace } = useTrainingFormatters();
  const unitSystem = useUnitSystem();
  const [distanceText, secondsText] = useWatch({
    control,
    name: ['distanceMeters', 'extraSeconds'],
  });
  const seconds = minutes * 60 + (extraSecondsFieldSchema.safeParse(secondsText).data ?? 0);
  const distanceMeters = createDistanceFieldSchema(sport, unitSystem).safeParse(distanceText).data;
  const effort = distanceMeters && minutes ? { sport, distanceMeters, seconds } : undefined;
  const pace = effort && formatPace(effort);
  return (
    <>
      <FormField
        control={control}
        name="distanceMeters"
        label={t('endurance.distance')}
        suffix={t(`endurance.units.${getDistanceUnit(sport, unitSystem)}`)}
        hint={pace}
        warning={
          effort && !isSpeedPlausible(effort) ? t('endurance.implausible', { pace }) : undefined
        }
        inputMode="decimal"
      />
      <FormField
        control={control}
        name="averageHeartRate"
        label={t('endurance.heartRate')}
        suffix={t('endurance.bpm')}
        inputMode="numeric"
      />
    </>
  );
}
