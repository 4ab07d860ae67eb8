import {
  insertDraft,
  patchSet,
  removePendingSets,
  restoreDraft,
  swapDraft,
  toggleDraftUnit,
  updateDraft,
  type DraftsTransform,
  type ExerciseChoice,
  type ExerciseDraft,
} from '@tarelka/core/health/workouts/exerciseDrafts';
import { SET_TYPES } from '@tarelka/core/health/workouts/loggedExercise';
import { countPendingSets } from '@tarelka/core/health/workouts/setLog';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { loadUnplannedDraft } from '../../../../stores/health/workouts/exerciseLogStore';
import { useExercise } from '../../../../stores/health/workouts/workoutBundleStore';
import { showToast } from '../../../../stores/platform/common/toastStore';
import { AppText } from '../../../ui/AppText';
import { MenuSheet, type MenuItem } from '../../../ui/MenuSheet';
import { Sheet } from '../../../ui/Sheet';
import { ExerciseDemonstration } from '../ExerciseDemonstration';
import { ExercisePickerSheet } from '../ExercisePickerSheet';
import { SET_TYPE_ICONS } from '../workoutAppearance';

interface DraftMenuProps {
  draft: ExerciseDraft;
  draftIndex: number;
  /** Shows the actions of this set instead of those of the exercise. */
  setId?: number;
  isChecklist: boolean;
  onChange: (transform: DraftsTransform) => void;
  onClose: () => void;
}

export function DraftMenu({
  draft,
  draftIndex,
  setId,
  isChecklist,
  onChange,
  onClose,
}: DraftMenuProps): ReactElement {
  const { t } = useTranslation('workouts');
  const { language } = useFormatters();
  const exercise = useExercise(draft.exerciseKey);
  const [view, setView] = useState<'menu' | 'picker' | 'technique'>('menu');
  const title = draft.name[language];
  const { videoUrl = null, videoMediaId = null } = draft.plan ?? {};

  function changeDraft(transform: Parameters<typeof updateDraft>[2], undoMessage?: string): void {
    onChange((drafts) => updateDraft(drafts, draft.id, transform));
    if (undoMessage)
      showToast({
        message: undoMessage,
        onUndo: async () => onChange((drafts) => restoreDraft(drafts, draft, draftIndex)),
      });
  }

  /** In a saved activity the sets move to the chosen exercise. */
  async function swapExercise(choice: ExerciseChoice): Promise<void> {
    onClose();
    const replacement = await loadUnplannedDraft(choice);
    if (isChecklist) onChange((drafts) => swapDraft(drafts, draft.id, replacement));
    else
      changeDraft((current) => ({
        ...current,
        exerciseKey: replacement.exerciseKey,
        name: replacement.name,
      }));
  }

  function listSetItems(id: number): MenuItem[] {
    return [
      ...SET_TYPES.map((type) => ({
        title: t(`log.setTypes.${type}`),
        icon: SET_TYPE_ICONS[type],
        onPress: () => changeDraft((current) => patchSet(current, id, { type })),
      })),
      {
        title: t('log.removeSet'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () =>
          changeDraft(
            (current) => ({ ...current, sets: current.sets.filter((set) => set.id !== id) }),
            t('log.setRemoved'),
          ),
      },
    ];
  }

  function listExerciseItems(): MenuItem[] {
    const items: (MenuItem | false)[] = [
      Boolean(exercise ?? videoUrl ?? videoMediaId) && {
        title: t('log.technique'),
        icon: 'information-circle-outline',
        keepsMenuOpen: true,
        onPress: () => setView('technique'),
      },
      {
        title: t('log.swap'),
        icon: 'swap-horizontal',
        keepsMenuOpen: true,
        onPress: () => setView('picker'),
      },
      {
        title: t(`log.switchUnit.${draft.unit}`),
        icon: 'timer-outline',
        onPress: () => changeDraft(toggleDraftUnit),
      },
      draftIndex > 0 && {
        title: t('builder.moveUp'),
        icon: 'arrow-up',
        onPress: () => onChange((drafts) => insertDraft(drafts, draft, draftIndex - 1)),
      },
      isChecklist && countPendingSets([draft]) > 0
        ? {
            title: t('log.skip'),
            icon: 'play-skip-forward-outline',
            onPress: () => changeDraft(removePendingSets, t('log.skipped')),
          }
        : {
            title: t('builder.removeExercise'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => changeDraft(() => [], t('builder.exerciseRemoved')),
          },
    ];
    return items.filter((item) => item !== false);
  }

  if (view === 'picker')
    return (
      <ExercisePickerSheet
        title={t('log.swap')}
        initialMuscleGroup={exercise?.muscleGroup}
        onSelect={swapExercise}
        onClose={onClose}
      />
    );
  if (view === 'technique')
    return (
      <Sheet title={title} onClose={onClose}>
        <ExerciseDemonstration
          exercise={{ exerciseId: draft.exerciseKey, videoUrl, videoMediaId }}
          color="accent"
        />
        {exercise && <AppText color="secondary">{exercise.instructions[language]}</AppText>}
      </Sheet>
    );
  return (
    <MenuSheet
      title={title}
      items={setId === undefined ? listExerciseItems() : listSetItems(setId)}
      onClose={onClose}
    />
  );
}
