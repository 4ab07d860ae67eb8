import type { ExerciseChoice } from '@tarelka/core/health/workouts/exerciseDrafts';
import {
  MAX_EXERCISE_COUNT,
  REST_SECONDS_RANGE,
  WORKOUT_CATEGORIES,
  WORKOUT_LEVELS,
  type Workout,
  type WorkoutValues,
} from '@tarelka/core/health/workouts/workout';
import { MAX_NAME_LENGTH } from '@tarelka/core/platform/common/language';
import { truncateText } from '@tarelka/core/platform/common/text';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createFormValues,
  workoutFormSchema,
  type ExerciseFormValues,
  createExerciseFormValues,
} from '../../../hooks/health/workouts/workoutForm';
import { createFormResolver } from '../../../hooks/platform/common/formResolver';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useDiscardGuard } from '../../../hooks/platform/common/useDiscardGuard';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { saveCustomWorkout } from '../../../stores/health/workouts/workoutStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ChipGroup } from '../../ui/Chip';
import { FormField } from '../../ui/FormField';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Stepper } from '../../ui/Stepper';
import { ExerciseEditor } from './ExerciseEditor';
import { ExercisePickerSheet } from './ExercisePickerSheet';

const REST_STEP_SECONDS = 5;

interface WorkoutBuilderProps {
  /** The initial content; without it the form is empty. */
  template?: Workout;
  /** Saves over `template` instead of creating a workout. */
  isEditing?: boolean;
}

export function WorkoutBuilder({ template, isEditing }: WorkoutBuilderProps): ReactElement {
  const { t } = useTranslation(['workouts', 'common']);
  const { language } = useFormatters();
  const form = useForm({
    resolver: createFormResolver(workoutFormSchema),
    defaultValues: {
      ...createFormValues(template, language),
      ...(template &&
        !isEditing && {
          title: truncateText(
            t('builder.copyTitle', { title: template.title[language] }),
            MAX_NAME_LENGTH,
          ),
        }),
    },
  });
  const { control, formState, setValue } = form;
  const { fields, append, insert, move, remove } = useFieldArray({ control, name: 'exercises' });
  const { category, level, restSeconds, exercises } = form.watch();
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const releaseGuard = useDiscardGuard(formState.isDirty);

  const save = useAction(async (values: WorkoutValues) => {
    await saveCustomWorkout(values, isEditing ? template : undefined);
    showToast({ message: t('builder.saved') });
    releaseGuard();
    if (isEditing) navigateBack();
    else router.dismissTo('/health?section=workouts');
  });
  const submitForm = form.handleSubmit(
    (values) => save.run(values),
    (errors) => {
      const invalidIndex = fields.findIndex((_, index) => errors.exercises?.[index]);
      if (invalidIndex >= 0) setExpandedIndex(invalidIndex);
    },
  );

  function addExercise(choice: ExerciseChoice): void {
    append(createExerciseFormValues(choice, language), { shouldFocus: false });
    setExpandedIndex(fields.length);
    setIsPickerOpen(false);
  }

  function moveExercise(index: number, offset: number): void {
    move(index, index + offset);
    setExpandedIndex(index + offset);
  }

  function removeExercise(index: number, exercise: ExerciseFormValues): void {
    remove(index);
    setExpandedIndex(null);
    showToast({
      message: t('builder.exerciseRemoved'),
      onUndo: async () => insert(index, exercise, { shouldFocus: false }),
    });
  }

  return (
    <Screen
      title={t(isEditing ? 'builder.editTitle' : 'builder.newTitle')}
      footer={
        <>
          {formState.errors.exercises && (
            <Notice
              tone="error"
              message={t(
                fields.length === 0 ? 'builder.exerciseRequired' : 'builder.exerciseInvalid',
              )}
            />
          )}
          <Button label={t('common:actions.save')} isBusy={save.isPending} onPress={submitForm} />
        </>
      }
    >
      <FormField control={control} name="title" label={t('builder.name')} />
      <ChipGroup
        label={t('builder.category')}
        value={category}
        options={WORKOUT_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
        onChange={(value) => setValue('category', value, { shouldDirty: true })}
      />
      <SegmentedControl
        label={t('builder.level')}
        value={level}
        options={WORKOUT_LEVELS.map((value) => ({ value, label: t(`levels.${value}`) }))}
        onChange={(value) => setValue('level', value, { shouldDirty: true })}
      />
      <Stepper
        label={t('builder.rest')}
        value={restSeconds}
        {...REST_SECONDS_RANGE}
        step={REST_STEP_SECONDS}
        onChange={(value) => setValue('restSeconds', value, { shouldDirty: true })}
      />
      <Section title={t('exercises')}>
        {fields.map((field, index) => {
          const exercise = exercises[index] ?? field;
          return (
            <ExerciseEditor
              key={field.id}
              form={form}
              index={index}
              exercise={exercise}
              isExpanded={index === expandedIndex}
              isLast={index === fields.length - 1}
              onToggle={() => setExpandedIndex(index === expandedIndex ? null : index)}
              onMove={(offset) => moveExercise(index, offset)}
              onRemove={() => removeExercise(index, { ...exercise })}
            />
          );
        })}
        {fields.length < MAX_EXERCISE_COUNT ? (
          <Button
            variant="secondary"
            icon="add"
            label={t('builder.addExercise')}
            onPress={() => setIsPickerOpen(true)}
          />
        ) : (
          <Notice message={t('builder.exerciseLimit', { max: MAX_EXERCISE_COUNT })} />
        )}
      </Section>
      {isPickerOpen && (
        <ExercisePickerSheet
          title={t('builder.addExercise')}
          onSelect={addExercise}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
