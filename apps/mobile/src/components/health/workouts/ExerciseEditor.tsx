import { EXERCISE_UNITS, SET_COUNT_RANGE } from '@tarelka/core/health/workouts/workout';
import { parseDecimal } from '@tarelka/core/platform/common/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useWorkoutText } from '../../../hooks/health/workouts/useWorkoutText';
import type { ExerciseFormValues, WorkoutForm } from '../../../hooks/health/workouts/workoutForm';
import { useAction } from '../../../hooks/platform/common/useAction';
import { pickExerciseVideo } from '../../../stores/health/workouts/workoutStore';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Stepper } from '../../ui/Stepper';
import { Touchable } from '../../ui/Touchable';
import { ExerciseThumbnail } from './ExerciseIllustration';

interface ExerciseFieldsProps {
  form: WorkoutForm;
  index: number;
  exercise: ExerciseFormValues;
}

function VideoFields({ form, index, exercise }: ExerciseFieldsProps): ReactElement {
  const { t } = useTranslation('workouts');

  function setVideoMediaId(mediaId: string | null): void {
    form.setValue(`exercises.${index}.videoUrl`, '', { shouldValidate: true });
    form.setValue(`exercises.${index}.videoMediaId`, mediaId, { shouldDirty: true });
  }

  const pickVideo = useAction(async () => {
    const mediaId = await pickExerciseVideo();
    if (mediaId) setVideoMediaId(mediaId);
  });

  if (exercise.videoMediaId)
    return (
      <Row>
        <Icon name="videocam-outline" color="success" />
        <AppText variant="label" isFlexible>
          {t('video.attached')}
        </AppText>
        <IconButton
          icon="close"
          color="secondary"
          label={t('video.remove')}
          onPress={() => setVideoMediaId(null)}
        />
      </Row>
    );
  return (
    <>
      <FormField
        control={form.control}
        name={`exercises.${index}.videoUrl`}
        label={t('video.link')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        variant="secondary"
        icon="videocam-outline"
        label={t('video.choose')}
        isBusy={pickVideo.isPending}
        onPress={pickVideo.run}
      />
    </>
  );
}

interface ExerciseEditorProps extends ExerciseFieldsProps {
  isExpanded: boolean;
  isLast: boolean;
  onToggle: () => void;
  onMove: (offset: -1 | 1) => void;
  onRemove: () => void;
}

export function ExerciseEditor({
  isExpanded,
  isLast,
  onToggle,
  onMove,
  onRemove,
  ...fieldProps
}: ExerciseEditorProps): ReactElement {
  const { t } = useTranslation('workouts');
  const { formatSets } = useWorkoutText();
  const { form, index, exercise } = fieldProps;
  return (
    <Card testID="exercise-editor">
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.header}>
        <ExerciseThumbnail exerciseId={exercise.exerciseId} />
        <Column isFlexible>
          <AppText variant="label" numberOfLines={3}>
            {exercise.name.trim() || t('builder.ownExercise')}
          </AppText>
          <AppText variant="small" color="secondary">
            {formatSets({ ...exercise, amount: parseDecimal(exercise.amount) ?? 0 })}
          </AppText>
        </Column>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="tertiary" />
      </Touchable>
      {isExpanded && (
        <>
          {exercise.exerciseId === null && (
            <FormField
              control={form.control}
              name={`exercises.${index}.name`}
              label={t('builder.exerciseName')}
            />
          )}
          <Stepper
            label={t('builder.sets')}
            value={exercise.sets}
            {...SET_COUNT_RANGE}
            onChange={(sets) =>
              form.setValue(`exercises.${index}.sets`, sets, { shouldDirty: true })
            }
          />
          <SegmentedControl
            label={t('builder.unit')}
            options={EXERCISE_UNITS.map((value) => ({ value, label: t(`builder.units.${value}`) }))}
            value={exercise.unit}
            onChange={(unit) =>
              form.setValue(`exercises.${index}.unit`, unit, { shouldDirty: true })
            }
          />
          <FormField
            control={form.control}
            name={`exercises.${index}.amount`}
            label={t(`builder.amounts.${exercise.unit}`)}
            inputMode="numeric"
            selectTextOnFocus
          />
          <VideoFields {...fieldProps} />
          <Row>
            <IconButton
              icon="arrow-up"
              label={t('builder.moveUp')}
              isDisabled={index === 0}
              onPress={() => onMove(-1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('builder.moveDown')}
              isDisabled={isLast}
              onPress={() => onMove(1)}
            />
            <Column isFlexible />
            <IconButton
              icon="trash-outline"
              color="error"
              label={t('builder.removeExercise')}
              onPress={onRemove}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
