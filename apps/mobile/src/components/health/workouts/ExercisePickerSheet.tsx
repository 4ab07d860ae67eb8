import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { MUSCLE_GROUPS, type MuscleGroup } from '@tarelka/core/health/workouts/exercise';
import type { ExerciseChoice } from '@tarelka/core/health/workouts/exerciseDrafts';
import { createUntranslatedText, MAX_NAME_LENGTH } from '@tarelka/core/platform/common/language';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { spacing } from '../../../constants/theme';
import { useExerciseSearch } from '../../../hooks/health/workouts/useExerciseSearch';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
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
  const matches = useExerciseSearch(typedName).filter(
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
