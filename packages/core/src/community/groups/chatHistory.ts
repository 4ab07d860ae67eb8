import type { Page } from '../../platform/api/paging';
import type { Message, MessageChanges } from './group';

/** The newest messages of a group without gaps, newest first, as of `version`. */
export type ChatHistory = Page<Message> & { version: number };

/** Changes to messages older than the loaded pages are skipped; they arrive with their page. */
export function applyMessageChanges(history: ChatHistory, changes: MessageChanges): ChatHistory {
  const oldestPosition = Number(history.nextCursor ?? 0);
  const replacedIds = new Set([...changes.removedIds, ...changes.messages.map(({ id }) => id)]);
  const items = [
    ...changes.messages.filter(({ position }) => position >= oldestPosition),
    ...history.items.filter(({ id }) => !replacedIds.has(id)),
  ].sort((first, second) => second.position - first.position);
  return { ...history, items, version: changes.version };
}
