import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProgramText } from '../../../../hooks/health/workouts/useProgramText';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { usePrograms } from '../../../../stores/health/workouts/exerciseLogStore';
import { Section } from '../../../ui/Card';
import { ListGroup, ListRow } from '../../../ui/List';
import { QueryView } from '../../../ui/QueryView';
import { ExerciseThumbnail } from '../ExerciseIllustration';

export function ProgramList(): ReactElement {
  const { t } = useTranslation('workouts');
  const { language } = useFormatters();
  const { formatProgramFacts, formatPosition } = useProgramText();
  return (
    <Section title={t('programs.title')}>
      <QueryView query={usePrograms()} skeletonHeights={[242]}>
        {(programs) => (
          <ListGroup>
            {programs.map(({ program, completedCount }) => (
              <ListRow
                key={program.id}
                testID="program"
                leading={
                  <ExerciseThumbnail
                    exerciseId={program.days[0]?.exercises[1]?.exerciseId ?? null}
                  />
                }
                title={program.title[language]}
                subtitle={
                  completedCount > 0
                    ? formatPosition(program, completedCount)
                    : formatProgramFacts(program)
                }
                onPress={() => router.push(`/workouts/programs/${program.id}`)}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </Section>
  );
}
