import {
  appendDraft,
  type ExerciseChoice,
  type ExerciseDraft,
} from '@tarelka/core/health/workouts/exerciseDrafts';
import { MAX_LOGGED_EXERCISE_COUNT } from '@tarelka/core/health/workouts/loggedExercise';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { loadUnplannedDraft } from '../../../../stores/health/workouts/exerciseLogStore';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { ExercisePickerSheet } from '../ExercisePickerSheet';
import { DraftMenu } from './DraftMenu';
import { ExerciseCard, type MenuTarget } from './ExerciseCard';
import type { SetEditorHandlers } from './SetRow';

interface ExerciseListEditorProps extends SetEditorHandlers {
  drafts: readonly ExerciseDraft[];
}

/** Pass handlers with a stable identity, so that an edit renders only its own card. */
export function ExerciseListEditor({
  drafts,
  onChange,
  onMarkSet,
}: ExerciseListEditorProps): ReactElement {
  const { t } = useTranslation('workouts');
  const [menuTarget, setMenuTarget] = useState<MenuTarget | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const menuDraft = drafts.find(({ id }) => id === menuTarget?.draftId);

  async function addExercise(choice: ExerciseChoice): Promise<void> {
    setIsPickerOpen(false);
    const draft = await loadUnplannedDraft(choice);
    onChange((current) => appendDraft(current, draft));
  }

  return (
    <>
      {drafts.map((draft) => (
        <ExerciseCard
          key={draft.id}
          draft={draft}
          onChange={onChange}
          onMarkSet={onMarkSet}
          onOpenMenu={setMenuTarget}
        />
      ))}
      {drafts.length < MAX_LOGGED_EXERCISE_COUNT ? (
        <Button
          variant={onMarkSet && drafts.length === 0 ? 'primary' : 'secondary'}
          icon="add"
          label={t('builder.addExercise')}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <Notice message={t('builder.exerciseLimit', { max: MAX_LOGGED_EXERCISE_COUNT })} />
      )}
      {isPickerOpen && (
        <ExercisePickerSheet
          title={t('builder.addExercise')}
          onSelect={addExercise}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {menuDraft && (
        <DraftMenu
          draft={menuDraft}
          draftIndex={drafts.indexOf(menuDraft)}
          setId={menuTarget?.setId}
          isChecklist={Boolean(onMarkSet)}
          onChange={onChange}
          onClose={() => setMenuTarget(null)}
        />
      )}
    </>
  );
}
