import { CONNECTED_TOPIC, type LiveEvent } from '@tarelka/core/platform/api/live';
import type { LiveListener } from '../../../services/platform/live/liveConnection';

const listeners = new Set<LiveListener>();

export function dispatchLiveEvent(event: LiveEvent): void {
  listeners.forEach((listener) => listener(event));
}

/** Calls `listener` for each event of `topic`, and after each reconnection (without an `id`). */
export function subscribeToLiveTopic(topic: string, listener: LiveListener): () => void {
  const filterEvent: LiveListener = (event) => {
    if (event.topic === topic || event.topic === CONNECTED_TOPIC) listener(event);
  };
  listeners.add(filterEvent);
  return () => listeners.delete(filterEvent);
}
