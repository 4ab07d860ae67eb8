import { listCompletedExercises } from '@tarelka/core/health/workouts/activeWorkout';
import { countPendingSets, type SetLogState } from '@tarelka/core/health/workouts/setLog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrainingFormatters } from '../../../hooks/health/workouts/useTrainingFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useNewRecords } from '../../../stores/health/workouts/exerciseLogStore';
import { updateSetLog } from '../../../stores/health/workouts/playerStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { SetLogTotals } from './setLog/SetLogTotals';

/** The totals and new records of an ended set log, with a way back to its sets. */
export function SetLogResults({ state }: { state: SetLogState }): ReactElement {
  const { t } = useTranslation('workouts');
  const { language } = useFormatters();
  const { formatRecord } = useTrainingFormatters();
  const exercises = listCompletedExercises(state);
  const newRecords = useNewRecords(exercises, useToday()).data ?? [];
  const pendingCount = countPendingSets(state.drafts);
  return (
    <>
      <Card>
        <SetLogTotals state={state} />
        {pendingCount > 0 && (
          <Notice tone="warning" message={t('summary.pendingSets', { count: pendingCount })} />
        )}
        <Button
          variant="secondary"
          label={t('summary.back')}
          onPress={() => updateSetLog((current) => ({ ...current, hasEnded: false }))}
        />
      </Card>
      {newRecords.length > 0 && (
        <Section title={t('summary.newRecords')}>
          <ListGroup testID="new-records">
            {newRecords.map(({ exerciseKey, name, kind, value }) => (
              <ListRow
                key={exerciseKey}
                icon="trophy-outline"
                iconColor="success"
                title={name[language]}
                subtitle={`${t(`records.kinds.${kind}`)}: ${formatRecord(kind, value)}`}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
