import { zodResolver } from '@hookform/resolvers/zod';
import {
  ACTIVITY_KCAL_RANGE,
  ACTIVITY_MINUTES_RANGE,
  ACTIVITY_TYPES,
  activitySchema,
  estimateNetKcal,
  type Activity,
  type ActivityValues,
} from '@tarelka/core/health/workouts/activity';
import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { formatInstant } from '@tarelka/core/platform/common/dates';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  createNumberFieldSchema,
  createOptionalNumberFieldSchema,
} from '../../../hooks/platform/common/formSchemas';
import { useEditorExit } from '../../../hooks/platform/common/useEditorExit';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useProfile } from '../../../stores/account/profile/profileStore';
import { deleteActivity, logActivity } from '../../../stores/health/workouts/activityStore';
import {
  getCurrentTime,
  getDateAtTime,
  useClockStore,
} from '../../../stores/platform/common/clockStore';
import { saveRecordEdit } from '../../../stores/platform/sync/recordActions';
import { Button, IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ChipGroup } from '../../ui/Chip';
import { DateTimeField } from '../../ui/DateTimeField';
import { FormField } from '../../ui/FormField';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { FeelingRating } from './FeelingRating';

const DEFAULT_MINUTES_TEXT = '30';
const MARK_DIRTY = { shouldDirty: true, shouldValidate: true };

const formSchema = activitySchema.pick({ type: true, feeling: true }).extend({
  minutes: createNumberFieldSchema({ ...ACTIVITY_MINUTES_RANGE, isInteger: true }),
  kcal: createOptionalNumberFieldSchema({ ...ACTIVITY_KCAL_RANGE, isInteger: true }),
  /** Null until the user picks a start: the activity then ends now. */
  startMs: z
    .number()
    .refine((startMs) => startMs <= getCurrentTime())
    .nullable(),
});

interface ActivityFormProps {
  /** Without it the form logs a new activity. */
  activity?: Activity;
  initialMinutesText?: string;
}

export function ActivityForm({
  activity,
  initialMinutesText = DEFAULT_MINUTES_TEXT,
}: ActivityFormProps): ReactElement {
  const { t } = useTranslation(['workouts', 'common']);
  const { language, formatKcal, formatNumber, formatInputNumber } = useFormatters();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      type: activity?.type ?? 'walking',
      feeling: activity?.feeling ?? null,
      minutes: activity ? formatInputNumber(activity.minutes) : initialMinutesText,
      kcal: formatInputNumber(activity?.kcal),
      startMs: activity ? Date.parse(activity.start) : null,
    },
  });
  const [type, feeling, minutesText, pickedStartMs] = useWatch({
    control,
    name: ['type', 'feeling', 'minutes', 'startMs'],
  });
  const minutes = formSchema.shape.minutes.safeParse(minutesText).data ?? 0;
  const nowMs = useClockStore((state) => state.minuteTimeMs);
  const startMs = pickedStartMs ?? nowMs - minutes * MINUTE_MS;
  // A stored date stays as it is, even if the device has changed its time zone since.
  const date =
    activity && startMs === Date.parse(activity.start) ? activity.date : getDateAtTime(startMs);
  const time = moment(startMs).format('HH:mm');
  const estimatedKcal = estimateNetKcal(type, minutes, useProfile().data?.weightKg ?? 0);
  const exitEditor = useEditorExit(formState.isDirty);

  const submitForm = handleSubmit(({ startMs: _startMs, ...fields }) => {
    const values: ActivityValues = {
      ...fields,
      date,
      start: formatInstant(startMs),
      title: activity?.title ?? null,
      workoutId: activity?.workoutId ?? null,
    };
    exitEditor.run(() =>
      activity ? saveRecordEdit('activities', activity, values) : logActivity(values),
    );
  });

  function setStart(nextDate: string, nextTime: string): void {
    setValue('startMs', moment(`${nextDate}T${nextTime}`).valueOf(), MARK_DIRTY);
  }

  return (
    <Screen
      title={activity?.title?.[language] ?? t(activity ? 'activity.title' : 'activity.log')}
      actions={
        activity && (
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('common:actions.delete')}
            onPress={() => exitEditor.run(() => deleteActivity(activity.id))}
          />
        )
      }
      footer={
        <>
          {formState.errors.startMs && <Notice tone="error" message={t('activity.futureStart')} />}
          <Button
            label={t('common:actions.save')}
            isBusy={exitEditor.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ChipGroup
        label={t('activity.title')}
        value={type}
        options={ACTIVITY_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
        onChange={(value) => setValue('type', value, MARK_DIRTY)}
      />
      <FormField
        control={control}
        name="minutes"
        label={t('activity.duration')}
        suffix={t('common:units.min')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormField
        control={control}
        name="kcal"
        label={t('activity.kcal')}
        suffix={t('common:units.kcal')}
        placeholder={formatNumber(estimatedKcal)}
        hint={t('activity.kcalHint', { kcal: formatKcal(estimatedKcal) })}
        inputMode="numeric"
      />
      <FeelingRating value={feeling} onChange={(value) => setValue('feeling', value, MARK_DIRTY)} />
      <Section title={t('activity.start')}>
        <DateTimeField
          mode="date"
          label={t('activity.date')}
          value={date}
          onChange={(value) => setStart(value, time)}
        />
        <DateTimeField
          mode="time"
          label={t('activity.time')}
          value={time}
          onChange={(value) => setStart(date, value)}
        />
      </Section>
    </Screen>
  );
}
