import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { createNameSearch } from '@tarelka/core/food/catalog/nameSearch';
import { MUSCLE_GROUPS, type MuscleGroup } from '@tarelka/core/health/workouts/exercise';
import type { ExerciseChoice } from '@tarelka/core/health/workouts/exerciseDrafts';
import { createUntranslatedText, MAX_NAME_LENGTH } from '@tarelka/core/platform/common/language';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useExerciseUsages } from '../../../stores/health/workouts/exerciseLogStore';
import { useWorkoutBundle } from '../../../stores/health/workouts/workoutBundleStore';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { ListRow } from '../../ui/List';
import { Sheet } from '../../ui/Sheet';
import { SearchField } from '../../ui/TextField';
import { ExerciseThumbnail } from './ExerciseIllustration';

interface ExercisePickerSheetProps {
  title: string;
  initialMuscleGroup?: MuscleGroup;
  onSelect: (choice: ExerciseChoice) => unknown;
  onClose: () => void;
}

export function ExercisePickerSheet({
  title,
  initialMuscleGroup,
  onSelect,
  onClose,
}: ExercisePickerSheetProps): ReactElement {
  const { t } = useTranslation('workouts');
  const { language } = useFormatters();
  const [query, setQuery] = useState('');
  const [muscleGroup, setMuscleGroup] = useState(initialMuscleGroup);
  const typedName = query.trim();
  const exercisesById = useWorkoutBundle().data?.exercisesById;
  const usages = useExerciseUsages().data;
  const searchChoices = useMemo(() => {
    // Recently trained exercises come first, including those that the user named.
    const namesByKey = new Map<string | null, ExerciseChoice['name']>(
      usages?.map(({ exerciseKey, name }) => [exerciseKey, name]),
    );
    exercisesById?.forEach(({ name }, id) => namesByKey.set(id, name));
    return createNameSearch(
      [...namesByKey].map(([key, name]) => ({ key, name, exercise: exercisesById?.get(key) })),
      ({ name, exercise }) => [
        name.en,
        // The stemmer does not reduce a plural as short as the one in "push ups".
        `${name.en}s`,
        name.ru,
        ...(exercise?.synonyms.en ?? []),
        ...(exercise?.synonyms.ru ?? []),
      ],
    );
  }, [exercisesById, usages]);
  const matches = searchChoices(query).filter(
    ({ exercise }) => typedName || !muscleGroup || exercise?.muscleGroup === muscleGroup,
  );
  const muscleGroups = new Set([initialMuscleGroup ?? MUSCLE_GROUPS[0], ...MUSCLE_GROUPS]);
  return (
    <Sheet title={title} isScrollable={false} onClose={onClose}>
      <SearchField
        label={t('builder.search')}
        value={query}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setQuery}
      />
      {typedName === '' && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.filters}
          contentContainerStyle={styles.filterContent}
        >
          {[...muscleGroups].map((value) => (
            <Chip
              key={value}
              label={t(`muscleGroups.${value}`)}
              isSelected={value === muscleGroup}
              onPress={() => setMuscleGroup(value === muscleGroup ? undefined : value)}
            />
          ))}
        </ScrollView>
      )}
      <BottomSheetFlatList<(typeof matches)[number]>
        data={matches}
        keyExtractor={({ key }) => String(key)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        windowSize={5}
        style={styles.list}
        renderItem={({ item: { key, name, exercise } }) => (
          <ListRow
            testID="exercise-choice"
            leading={<ExerciseThumbnail exerciseId={key} />}
            title={name[language]}
            subtitle={
              exercise &&
              `${t(`muscleGroups.${exercise.muscleGroup}`)} · ${t(`equipment.${exercise.equipment}`)}`
            }
            trailing={null}
            onPress={() =>
              onSelect({
                exerciseId: exercise ? key : null,
                name,
                unit: exercise?.measurement === 'seconds' ? 'seconds' : 'reps',
              })
            }
          />
        )}
        ListFooterComponent={
          typedName ? (
            <ListRow
              leading={<ExerciseThumbnail exerciseId={null} />}
              title={t('builder.addNamed', { name: typedName })}
              trailing={null}
              onPress={() =>
                onSelect({
                  exerciseId: null,
                  name: createUntranslatedText(typedName),
                  unit: 'reps',
                })
              }
            />
          ) : (
            <AppText variant="small" color="secondary" align="center" style={styles.hint}>
              {t('builder.typeOwnName')}
            </AppText>
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filters: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  filterContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  list: { flex: 1, marginHorizontal: -spacing.lg },
  hint: { padding: spacing.lg },
});
