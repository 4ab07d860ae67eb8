import { createNameSearch } from '@tarelka/core/food/catalog/nameSearch';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createExerciseFormValues,
  type ExerciseFormValues,
} from '../../../hooks/health/workouts/workoutForm';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useWorkoutBundle } from '../../../stores/health/workouts/workoutBundleStore';
import { ListGroup, ListRow } from '../../ui/List';
import { Sheet } from '../../ui/Sheet';
import { SearchField } from '../../ui/TextField';
import { ExerciseThumbnail } from './ExerciseIllustration';

interface ExercisePickerSheetProps {
  onSelect: (exercise: ExerciseFormValues) => void;
  onClose: () => void;
}

export function ExercisePickerSheet({ onSelect, onClose }: ExercisePickerSheetProps): ReactElement {
  const { t } = useTranslation('workouts');
  const { language } = useFormatters();
  const [query, setQuery] = useState('');
  const typedName = query.trim();
  const exercisesById = useWorkoutBundle().data?.exercisesById;
  const searchExercises = useMemo(
    () =>
      createNameSearch([...(exercisesById ?? [])], ([, { name, synonyms }]) => [
        name.en,
        name.ru,
        ...synonyms.en,
        ...synonyms.ru,
      ]),
    [exercisesById],
  );
  const matches = searchExercises(query);
  const ownExerciseRow = (
    <ListRow
      leading={<ExerciseThumbnail exerciseId={null} />}
      title={typedName ? t('builder.addNamed', { name: typedName }) : t('builder.ownExercise')}
      trailing={null}
      onPress={() => onSelect(createExerciseFormValues(null, typedName))}
    />
  );
  return (
    <Sheet title={t('builder.addExercise')} onClose={onClose}>
      <SearchField label={t('builder.search')} value={query} onChangeText={setQuery} />
      <ListGroup>
        {typedName === '' && ownExerciseRow}
        {matches.map(([id, { name, poses }]) => (
          <ListRow
            key={id}
            leading={<ExerciseThumbnail exerciseId={id} />}
            title={name[language]}
            trailing={null}
            onPress={() =>
              onSelect(createExerciseFormValues(id, name[language], poses.length === 1))
            }
          />
        ))}
        {typedName !== '' && ownExerciseRow}
      </ListGroup>
    </Sheet>
  );
}
