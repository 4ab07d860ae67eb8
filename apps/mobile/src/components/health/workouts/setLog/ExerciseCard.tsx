import {
  appendSet,
  updateDraft,
  type ExerciseDraft,
} from '@tarelka/core/health/workouts/exerciseDrafts';
import { MAX_LOGGED_SET_COUNT } from '@tarelka/core/health/workouts/loggedExercise';
import { findNextTimedSet, startTimedSet } from '@tarelka/core/health/workouts/setLog';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../../constants/theme';
import { useTrainingFormatters } from '../../../../hooks/health/workouts/useTrainingFormatters';
import { useWorkoutText } from '../../../../hooks/health/workouts/useWorkoutText';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { updateSetLog } from '../../../../stores/health/workouts/playerStore';
import { AppText } from '../../../ui/AppText';
import { Button, IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Column, Row } from '../../../ui/Layout';
import { Touchable } from '../../../ui/Touchable';
import { ExerciseThumbnail } from '../ExerciseIllustration';
import { SetRow, SetTableHeader, type SetEditorHandlers } from './SetRow';

/** Selects the menu of a set, or without `setId` that of the exercise. */
export interface MenuTarget {
  draftId: string;
  setId?: number;
}

interface ExerciseCardProps extends SetEditorHandlers {
  draft: ExerciseDraft;
  onOpenMenu: (target: MenuTarget) => void;
}

export const ExerciseCard = memo(function ExerciseCard({
  draft,
  onOpenMenu,
  onChange,
  onMarkSet,
}: ExerciseCardProps): ReactElement {
  const { t } = useTranslation('workouts');
  const { language } = useFormatters();
  const { formatSets } = useWorkoutText();
  const { formatWeight } = useTrainingFormatters();
  const { id: draftId, exerciseKey, plan, proposal, sets } = draft;
  const name = draft.name[language];
  return (
    <Card testID="exercise-card" style={styles.card}>
      <Row>
        <Touchable
          aria-label={`${t('records.title')}: ${name}`}
          style={styles.title}
          onPress={() => router.push({ pathname: '/workouts/exercise', params: { exerciseKey } })}
        >
          <ExerciseThumbnail exerciseId={exerciseKey} />
          <Column isFlexible>
            <AppText variant="subtitle">{name}</AppText>
            {plan && (
              <AppText variant="small" color="secondary">
                {formatSets(plan)}
              </AppText>
            )}
          </Column>
        </Touchable>
        {onMarkSet && findNextTimedSet(draft) && (
          <IconButton
            variant="secondary"
            icon="play"
            label={t('log.startTimer', { name })}
            onPress={() => updateSetLog((state, timeMs) => startTimedSet(state, draftId, timeMs))}
          />
        )}
        <IconButton
          icon="ellipsis-horizontal"
          label={t('log.exerciseActions', { name })}
          onPress={() => onOpenMenu({ draftId })}
        />
      </Row>
      {proposal && (
        <AppText variant="small" color="accent">
          {t(`programs.reasons.${proposal.reason}`, {
            weight: formatWeight(proposal.weightKg ?? 0),
          })}
        </AppText>
      )}
      <Column gap="xs">
        <SetTableHeader draft={draft} isChecklist={Boolean(onMarkSet)} />
        {sets.map((set) => (
          <SetRow
            key={set.id}
            draft={draft}
            set={set}
            onChange={onChange}
            onMarkSet={onMarkSet}
            onOpenMenu={() => onOpenMenu({ draftId, setId: set.id })}
          />
        ))}
        <Button
          variant="text"
          icon="add"
          label={t('log.addSet')}
          isDisabled={sets.length >= MAX_LOGGED_SET_COUNT}
          onPress={() => onChange((drafts) => updateDraft(drafts, draftId, appendSet))}
        />
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingBottom: spacing.xs },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
