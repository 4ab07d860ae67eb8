import { useEffect, useRef, useState } from 'react';
import {
  createDraft,
  readDraft,
  writeDraft,
  type Draft,
} from '../../../stores/community/feed/draftStore';
import { showErrorToast } from '../../../stores/platform/common/toastStore';

interface DraftState<Values> {
  draft: Draft<Values>;
  updateDraft: (patch: Partial<Values>) => void;
  /** Empties `draft`, unless the user has edited it since this render. */
  clearDraft: () => void;
}

/** Input that survives leaving the screen and restarting the app. `key` must not change. */
export function useDraft<Values>(key: string, emptyValues: Values): DraftState<Values> {
  const [draft, setDraft] = useState(() => createDraft(emptyValues));
  const latestDraft = useRef(draft);

  useEffect(() => {
    const initialDraft = latestDraft.current;
    readDraft<Values>(key).then((storedDraft) => {
      if (storedDraft && latestDraft.current === initialDraft)
        setDraft((latestDraft.current = storedDraft));
    }, showErrorToast);
  }, [key]);

  function replaceDraft(newDraft: Draft<Values> | null): void {
    latestDraft.current = newDraft ?? createDraft(emptyValues);
    setDraft(latestDraft.current);
    writeDraft(key, newDraft).catch(showErrorToast);
  }

  return {
    draft,
    updateDraft: (patch) => replaceDraft(createDraft({ ...latestDraft.current, ...patch })),
    clearDraft() {
      if (latestDraft.current === draft) replaceDraft(null);
    },
  };
}
