import { createSerialQueue } from '@tarelka/core/platform/common/serialQueue';
import { i18n } from '../i18n';
import { DAY_TARGET_TOPICS } from '../repositories/diary/targets/dayTargetRepository';
import { useClockStore } from '../stores/platform/common/clockStore';
import { observeSessions, useSessionStore } from '../stores/platform/sessions/sessionStore';

const DISPLAYED_TABLES = [
  'diaryEntries',
  'waterLogs',
  ...DAY_TARGET_TOPICS,
  'profiles',
  'diarySettings',
];

/**
 * Calls `refreshWidgets` whenever the running app changes something that a widget shows. Calls
 * never overlap, and requests during one are merged. Returns the function that requests a call.
 */
export function observeWidgetInputs(refreshWidgets: () => Promise<void>): () => void {
  const enqueueRefresh = createSerialQueue();
  let isQueued = false;

  function requestRefresh(): void {
    // During startup a second connection would run the migrations concurrently with the app's.
    if (isQueued || useSessionStore.getState().status === 'starting') return;
    isQueued = true;
    enqueueRefresh(() => {
      isQueued = false;
      return refreshWidgets();
    })
      // After a failure the widgets keep their content until the next change.
      .catch(() => undefined);
  }

  observeSessions(({ records }) =>
    records.database.subscribeToChanges((topics) => {
      if (DISPLAYED_TABLES.some((table) => topics.has(table))) requestRefresh();
    }),
  );
  useSessionStore.subscribe(requestRefresh);
  useClockStore.subscribe(({ today }, previous) => {
    if (today !== previous.today) requestRefresh();
  });
  i18n.on('languageChanged', requestRefresh);
  return requestRefresh;
}
