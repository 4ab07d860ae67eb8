import type { Meal } from '@tarelka/core/diary/entries/meals';
import {
  REMINDER_KINDS,
  reminderSchema,
  reminderTextSchema,
  WEEKDAYS,
  type Reminder,
  type ReminderKind,
  type ReminderValues,
} from '@tarelka/core/health/reminders/reminder';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createFormResolver } from '../../../hooks/platform/common/formResolver';
import { createTextFieldSchema } from '../../../hooks/platform/common/formSchemas';
import { useEditorExit } from '../../../hooks/platform/common/useEditorExit';
import { i18n } from '../../../i18n';
import {
  createReminder,
  deleteReminder,
  updateReminder,
} from '../../../stores/health/reminders/reminderStore';
import { MealChips } from '../../diary/entries/MealChips';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ChipGroup } from '../../ui/Chip';
import { DateTimeField } from '../../ui/DateTimeField';
import { FormField } from '../../ui/FormField';
import { Screen } from '../../ui/Screen';
import { REMINDER_ICONS } from './reminderIcons';
import { WeekdayPicker } from './WeekdayPicker';

const SUGGESTED_TIMES: Record<Meal | Exclude<ReminderKind, 'meal'>, string> = {
  breakfast: '08:30',
  lunch: '13:00',
  dinner: '19:00',
  snack: '16:00',
  water: '11:00',
  workout: '18:00',
  weighIn: '07:30',
  custom: '12:00',
};

const NEW_REMINDER: ReminderValues = {
  kind: 'meal',
  meal: 'breakfast',
  text: '',
  time: SUGGESTED_TIMES.breakfast,
  days: [...WEEKDAYS],
  enabled: true,
};

const visibleFieldsSchema = reminderSchema
  .extend({ text: createTextFieldSchema(reminderTextSchema) })
  .refine(({ kind, text }) => kind !== 'custom' || text !== '', {
    path: ['text'],
    error: () => i18n.t('validation.required'),
  });

/** The text field is hidden for the other kinds, so its content must not block a save. */
const formSchema = z
  .custom<ReminderValues>()
  .transform((values) => (values.kind === 'custom' ? values : { ...values, text: '' }))
  .pipe(visibleFieldsSchema);

/** Edits `reminder`, or creates one without it. */
export function ReminderForm({ reminder }: { reminder?: Reminder }): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: reminder ?? NEW_REMINDER,
  });
  const [kind, meal, time] = useWatch({ control, name: ['kind', 'meal', 'time'] });
  const { field: daysField, fieldState: daysState } = useController({ control, name: 'days' });
  const exitEditor = useEditorExit(formState.isDirty);
  const submitForm = handleSubmit((values) =>
    exitEditor.run(() => (reminder ? updateReminder(reminder, values) : createReminder(values))),
  );

  /** A new reminder's time follows its subject until the user picks another. */
  function selectSubject(nextKind: ReminderKind, nextMeal: Meal): void {
    if (!reminder && time === SUGGESTED_TIMES[kind === 'meal' ? meal : kind])
      setValue('time', SUGGESTED_TIMES[nextKind === 'meal' ? nextMeal : nextKind]);
    setValue('kind', nextKind, { shouldDirty: true });
    setValue('meal', nextMeal, { shouldDirty: true });
  }

  return (
    <Screen
      title={t(reminder ? 'editTitle' : 'newTitle')}
      actions={
        reminder && (
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('common:actions.delete')}
            onPress={() => exitEditor.run(() => deleteReminder(reminder.id))}
          />
        )
      }
      footer={
        <Button
          label={t('common:actions.save')}
          isBusy={exitEditor.isPending}
          onPress={submitForm}
        />
      }
    >
      <Section title={t('kind')}>
        <ChipGroup
          label={t('kind')}
          value={kind}
          options={REMINDER_KINDS.map((value) => ({
            value,
            label: t(`kinds.${value}`),
            icon: REMINDER_ICONS[value],
          }))}
          onChange={(value) => selectSubject(value, meal)}
        />
      </Section>
      {kind === 'meal' && (
        <Section title={t('meal')}>
          <MealChips value={meal} onChange={(value) => selectSubject(kind, value)} />
        </Section>
      )}
      {kind === 'custom' && (
        <FormField control={control} name="text" label={t('text')} placeholder={t('textExample')} />
      )}
      <Section title={t('when')}>
        <DateTimeField
          mode="time"
          label={t('time')}
          value={time}
          onChange={(value) => setValue('time', value, { shouldDirty: true })}
        />
        <WeekdayPicker days={daysField.value} onChange={daysField.onChange} />
        {daysState.error && (
          <AppText role="alert" variant="small" color="error">
            {t('daysRequired')}
          </AppText>
        )}
      </Section>
    </Screen>
  );
}
