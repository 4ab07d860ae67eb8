import { estimateNetKcal } from '@tarelka/core/health/workouts/activity';
import {
  ACTIVITY_TYPE_BY_CATEGORY,
  estimateWorkoutMinutes,
  type Workout,
  type WorkoutExercise,
} from '@tarelka/core/health/workouts/workout';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkoutText } from '../../../hooks/health/workouts/useWorkoutText';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useProfile } from '../../../stores/account/profile/profileStore';
import { useWorkoutBundle } from '../../../stores/health/workouts/workoutBundleStore';
import {
  deleteCustomWorkout,
  useCustomWorkouts,
} from '../../../stores/health/workouts/workoutStore';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Tag } from '../../ui/Chip';
import { Column, Row } from '../../ui/Layout';
import { ListGroup, ListRow } from '../../ui/List';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { ExerciseDemonstration } from './ExerciseDemonstration';
import { ExerciseIllustration, ExerciseThumbnail } from './ExerciseIllustration';
import { StartButtons } from './StartButtons';
import { CATEGORY_COLORS } from './workoutAppearance';
import { getCoverExerciseId } from './WorkoutList';

function WorkoutMenu({ workout: { id, title } }: { workout: Workout }): ReactElement {
  const { t } = useTranslation(['workouts', 'common']);
  const { language } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const isCustom = useCustomWorkouts().data?.some((workout) => workout.id === id);
  const copyItem: MenuItem = {
    title: t('details.copy'),
    icon: 'copy-outline',
    onPress: () => router.push(`/workouts/edit?templateId=${id}`),
  };
  const ownItems: MenuItem[] = [
    {
      title: t('common:actions.edit'),
      icon: 'create-outline',
      onPress: () => router.push(`/workouts/edit?id=${id}`),
    },
    copyItem,
    {
      title: t('common:actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteCustomWorkout(id).then(navigateBack),
    },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('details.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={title[language]}
          items={isCustom ? ownItems : [copyItem]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function WorkoutDetails({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation('workouts');
  const { language, formatKcal } = useFormatters();
  const { formatSets, formatWorkoutFacts } = useWorkoutText();
  const [openExercise, setOpenExercise] = useState<WorkoutExercise | null>(null);
  const color = CATEGORY_COLORS[workout.category];
  const kcal = estimateNetKcal(
    ACTIVITY_TYPE_BY_CATEGORY[workout.category],
    estimateWorkoutMinutes(workout),
    useProfile().data?.weightKg ?? 0,
  );
  const exercisesById = useWorkoutBundle().data?.exercisesById;
  const equipmentKinds = new Set(
    workout.exercises
      .flatMap(({ exerciseId }) => exercisesById?.get(exerciseId)?.equipment ?? [])
      .filter((equipment) => equipment !== 'bodyweight'),
  );
  const instructions = exercisesById?.get(openExercise?.exerciseId ?? null)?.instructions[language];

  return (
    <Screen
      title={workout.title[language]}
      actions={<WorkoutMenu workout={workout} />}
      footer={<StartButtons workout={workout} />}
    >
      <ExerciseIllustration exerciseId={getCoverExerciseId(workout)} color={color} />
      <Column gap="xs">
        <AppText variant="subtitle">{formatWorkoutFacts(workout)}</AppText>
        {workout.description && (
          <AppText color="secondary">{workout.description[language]}</AppText>
        )}
      </Column>
      <Row isWrapping>
        <Tag icon="flame-outline" label={t('aboutKcal', { kcal: formatKcal(kcal) })} />
        <Tag icon="timer-outline" label={t('details.rest', { seconds: workout.restSeconds })} />
        {[...equipmentKinds].map((kind) => (
          <Tag key={kind} label={t(`equipment.${kind}`)} />
        ))}
      </Row>
      <Section title={t('exercises')}>
        <ListGroup>
          {workout.exercises.map((exercise, index) => (
            <ListRow
              key={index}
              leading={<ExerciseThumbnail exerciseId={exercise.exerciseId} color={color} />}
              title={exercise.name[language]}
              subtitle={
                formatSets(exercise) +
                (exercise.videoUrl || exercise.videoMediaId ? ` · ${t('video.label')}` : '')
              }
              onPress={() => setOpenExercise(exercise)}
            />
          ))}
        </ListGroup>
      </Section>
      <AppText variant="caption" color="tertiary" align="center">
        {t('details.safety')}
      </AppText>
      {openExercise && (
        <Sheet title={openExercise.name[language]} onClose={() => setOpenExercise(null)}>
          <ExerciseDemonstration exercise={openExercise} color={color} />
          <AppText variant="subtitle">{formatSets(openExercise)}</AppText>
          {instructions ? <AppText color="secondary">{instructions}</AppText> : null}
        </Sheet>
      )}
    </Screen>
  );
}
