import {
  ACTIVITY_TYPES,
  estimateNetKcal,
  type Activity,
  type ActivityType,
  type ActivityValues,
} from '@tarelka/core/health/workouts/activity';
import { resolveActivityTiming } from '@tarelka/core/health/workouts/activityTiming';
import {
  convertDistanceFromMeters,
  SPORT_BY_ACTIVITY_TYPE,
} from '@tarelka/core/health/workouts/endurance';
import { convertFromDrafts, convertToDrafts } from '@tarelka/core/health/workouts/exerciseDrafts';
import { isSetValid } from '@tarelka/core/health/workouts/loggedExercise';
import { formatInstant, getLocalDate } from '@tarelka/core/platform/common/dates';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createActivityFormSchema,
  minutesFieldSchema,
  type ActivityFormInput,
  type ActivityFormOutput,
} from '../../../hooks/health/workouts/activityForm';
import { useWorkoutStart } from '../../../hooks/health/workouts/useWorkoutStart';
import { createFormResolver } from '../../../hooks/platform/common/formResolver';
import { useEditorExit } from '../../../hooks/platform/common/useEditorExit';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useProfile, useUnitSystem } from '../../../stores/account/profile/profileStore';
import {
  deleteActivity,
  logActivity,
  useBodyWeightKg,
} from '../../../stores/health/workouts/activityStore';
import { createAdHocWorkout } from '../../../stores/health/workouts/playerStore';
import { getDateAtTime, useClockStore } from '../../../stores/platform/common/clockStore';
import { saveRecordEdit } from '../../../stores/platform/sync/recordActions';
import { Button, IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ChipGroup } from '../../ui/Chip';
import { DateTimeField } from '../../ui/DateTimeField';
import { FormField } from '../../ui/FormField';
import { Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { EnduranceFields } from './EnduranceFields';
import { FeelingRating } from './FeelingRating';
import { ExerciseListEditor } from './setLog/ExerciseListEditor';

const DEFAULT_MINUTES_TEXT = '30';
const MARK_DIRTY = { shouldDirty: true, shouldValidate: true };

interface ActivityFormProps {
  /** Without it the form logs a new activity. */
  activity?: Activity;
  initialType?: ActivityType;
  initialMinutesText?: string;
}

export function ActivityForm({
  activity,
  initialType = 'walking',
  initialMinutesText = DEFAULT_MINUTES_TEXT,
}: ActivityFormProps): ReactElement {
  const { t } = useTranslation(['workouts', 'common']);
  const { language, formatKcal, formatNumber, formatInputNumber } = useFormatters();
  const unitSystem = useUnitSystem();
  const originalSport = activity && SPORT_BY_ACTIVITY_TYPE[activity.type];
  const originalDistanceText = formatInputNumber(
    originalSport &&
      activity.distanceMeters &&
      convertDistanceFromMeters(activity.distanceMeters, originalSport, unitSystem),
  );
  const [originalDrafts] = useState(() => convertToDrafts(activity?.exercises ?? []));
  const [drafts, setDrafts] = useState(originalDrafts);
  const invalidDraft = drafts.find(({ sets }) => !sets.every(isSetValid));
  const startRepeat = useWorkoutStart('replace');
  const { control, handleSubmit, setValue, getValues, formState } = useForm<
    ActivityFormInput,
    unknown,
    ActivityFormOutput
  >({
    resolver: (values, context, options) =>
      createFormResolver(createActivityFormSchema(values.type, unitSystem))(
        values,
        context,
        options,
      ),
    defaultValues: {
      type: activity?.type ?? initialType,
      feeling: activity?.feeling ?? null,
      minutes: activity ? formatInputNumber(activity.minutes) : initialMinutesText,
      extraSeconds: formatInputNumber(activity?.extraSeconds),
      kcal: formatInputNumber(activity?.kcal),
      distanceMeters: originalDistanceText,
      averageHeartRate: formatInputNumber(activity?.averageHeartRate),
      startMs: null,
    },
  });
  const [type, feeling, minutesText, pickedStartMs] = useWatch({
    control,
    name: ['type', 'feeling', 'minutes', 'startMs'],
  });
  const minutes = minutesFieldSchema.safeParse(minutesText).data ?? 0;
  const sport = SPORT_BY_ACTIVITY_TYPE[type];
  const nowMs = useClockStore((state) => state.minuteTimeMs);
  const { startMs, endsInFuture } = resolveActivityTiming({
    original: activity,
    pickedStartMs,
    minutes,
    nowMs,
  });
  // A stored date stays as it is, even if the device has changed its time zone since.
  const date =
    activity && startMs === Date.parse(activity.start) ? activity.date : getDateAtTime(startMs);
  // Differs from `date` between midnight and the user's start of day.
  const calendarDate = getLocalDate(startMs);
  const time = moment(startMs).format('HH:mm');
  const datedWeightKg = useBodyWeightKg(date).data;
  const bodyWeightKg = activity?.bodyWeightKg ?? null;
  const profileWeightKg = useProfile().data?.weightKg ?? 0;
  const estimatedKcal = estimateNetKcal(
    type,
    minutes,
    bodyWeightKg ?? datedWeightKg ?? profileWeightKg,
  );
  // The title and the workout describe the original type only.
  const { title = null, workoutId = null } = type === activity?.type ? activity : {};
  const isDirty = formState.isDirty || drafts !== originalDrafts;
  const exitEditor = useEditorExit(isDirty);

  const submitForm = handleSubmit(({ startMs: _startMs, ...fields }) => {
    if (endsInFuture || invalidDraft) return;
    // The field shows a rounded distance, which must not replace the stored one.
    const keepsDistance =
      activity && sport === originalSport && getValues('distanceMeters') === originalDistanceText;
    const values: ActivityValues = {
      ...fields,
      date,
      title,
      workoutId,
      bodyWeightKg,
      start: formatInstant(startMs),
      distanceMeters: keepsDistance ? activity.distanceMeters : fields.distanceMeters,
      exercises: convertFromDrafts(drafts, () => true),
    };
    exitEditor.run(() =>
      activity ? saveRecordEdit('activities', activity, values) : logActivity(values),
    );
  });

  function setStart(nextDate: string, nextTime: string): void {
    setValue('startMs', moment(`${nextDate}T${nextTime}`).valueOf(), MARK_DIRTY);
  }

  const hasStoredSets = originalDrafts.length > 0;
  const exerciseSection = (
    <Section title={t('exercises')}>
      <ExerciseListEditor drafts={drafts} onChange={setDrafts} />
    </Section>
  );

  return (
    <Screen
      title={title?.[language] ?? t(activity ? 'activity.title' : 'activity.log')}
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
          {endsInFuture && <Notice tone="error" message={t('activity.futureEnd')} />}
          {formState.isSubmitted && invalidDraft && (
            <Notice
              tone="error"
              message={t('log.invalidSet', { name: invalidDraft.name[language] })}
            />
          )}
          <Button
            label={t('common:actions.save')}
            isBusy={exitEditor.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      {hasStoredSets && (
        <Button
          variant="secondary"
          icon="repeat"
          label={t('activity.repeat')}
          isDisabled={isDirty}
          onPress={() => startRepeat.run(createAdHocWorkout(activity), 'setLog')}
        />
      )}
      {hasStoredSets && exerciseSection}
      <ChipGroup
        label={t('activity.title')}
        value={type}
        options={ACTIVITY_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
        onChange={(value) => setValue('type', value, MARK_DIRTY)}
      />
      <Row gap="md" align="flex-start">
        <FormField
          control={control}
          name="minutes"
          label={t('activity.duration')}
          suffix={t('common:units.min')}
          inputMode="numeric"
          selectTextOnFocus
          isFlexible
        />
        {sport && (
          <FormField
            control={control}
            name="extraSeconds"
            label={t('log.fields.seconds')}
            placeholder={formatNumber(0)}
            inputMode="numeric"
            selectTextOnFocus
            isFlexible
          />
        )}
      </Row>
      {sport && <EnduranceFields control={control} sport={sport} minutes={minutes} />}
      {!hasStoredSets && (type === 'strength' || drafts.length > 0) && exerciseSection}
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
          value={calendarDate}
          onChange={(value) => setStart(value, time)}
        />
        <DateTimeField
          mode="time"
          label={t('activity.time')}
          value={time}
          onChange={(value) => setStart(calendarDate, value)}
        />
      </Section>
    </Screen>
  );
}
