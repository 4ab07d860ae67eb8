import { InteractionManager } from 'react-native';

const TASK_DEADLINE_MS = 16;

/**
 * Makes lists render their next batch on a timer. By default they wait for an idle callback, which
 * Chromium can withhold after a scroll, and the list then ends at its last rendered row.
 */
export function configureListScheduling(): void {
  InteractionManager.setDeadline(TASK_DEADLINE_MS);
}
