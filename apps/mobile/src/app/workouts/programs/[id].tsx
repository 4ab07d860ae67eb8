import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgramScreen } from '../../../components/health/workouts/programs/ProgramScreen';
import { QueryScreen } from '../../../components/ui/QueryView';
import { usePrograms } from '../../../stores/health/workouts/exerciseLogStore';

export default function ProgramRoute(): ReactElement {
  const { t } = useTranslation('workouts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const programs = usePrograms();
  const data = programs.data && (programs.data.find(({ program }) => program.id === id) ?? null);
  return (
    <QueryScreen title={t('programs.title')} query={{ ...programs, data }}>
      {(progress) => <ProgramScreen {...progress} />}
    </QueryScreen>
  );
}
