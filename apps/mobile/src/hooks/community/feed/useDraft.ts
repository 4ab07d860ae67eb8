import { isTextRevision } from '@tarelka/core/community/feed/revisions';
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
  /** Empties `draft`. If the user has edited it since this render, only its id is replaced. */
  clearDraft: () => void;
}

function getBody(values: object): string {
  return 'body' in values ? String(values.body) : '';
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
    updateDraft(patch) {
      const newDraft = { ...latestDraft.current, ...patch };
      const isRevision = isTextRevision(getBody(latestDraft.current), getBody(newDraft));
      replaceDraft(isRevision ? newDraft : createDraft(newDraft));
    },
    clearDraft() {
      replaceDraft(latestDraft.current === draft ? null : createDraft(latestDraft.current));
    },
  };
}
