import { applyMessageChanges, type ChatHistory } from '@tarelka/core/community/groups/chatHistory';
import * as endpoints from '@tarelka/core/community/groups/endpoints';
import type { ReactionId } from '@tarelka/core/community/groups/group';
import { createStore } from 'zustand';
import { computeBackoffMs } from '../../../services/platform/jobs/backoff';
import { isNotFound } from '../../platform/api/serverQueries';
import { subscribeToLiveTopic } from '../../platform/live/liveStore';
import { getSession } from '../../platform/sessions/sessionStore';

interface ChatState {
  history: ChatHistory | undefined;
  /** The failure of the latest request, or null. */
  error: unknown;
}

const openChats = new Set<Chat>();

/** The loaded messages of one group. Its requests run one at a time, so replies apply in order. */
export class Chat {
  readonly store = createStore<ChatState>(() => ({ history: undefined, error: null }));
  private readonly api = getSession().api;
  private lastUpdate = Promise.resolve();
  private queuedRefresh: Promise<void> | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(readonly groupId: string) {}

  /** Loads the newest page, then follows live events and reconnections. Returns the stop function. */
  startUpdates(): () => void {
    openChats.add(this);
    void this.refreshMessages();
    const unsubscribe = subscribeToLiveTopic(endpoints.MESSAGES_TOPIC, ({ id = this.groupId }) => {
      if (id === this.groupId) void this.refreshMessages();
    });
    return () => {
      openChats.delete(this);
      clearTimeout(this.retryTimer);
      unsubscribe();
    };
  }

  refreshMessages(): Promise<void> {
    return (this.queuedRefresh ??= this.enqueueUpdate((history) => {
      this.queuedRefresh = null;
      return history ? this.fetchChanges(history) : this.fetchPage();
    }));
  }

  reloadMessages(): Promise<void> {
    return this.enqueueUpdate(() => this.fetchPage());
  }

  loadOlderMessages(): Promise<void> {
    return this.enqueueUpdate(async (history) => {
      if (!history?.nextCursor) return history ?? this.fetchPage();
      const { items, nextCursor } = await this.fetchPage(history.nextCursor);
      return { ...history, items: [...history.items, ...items], nextCursor };
    });
  }

  async setReaction(id: string, reactionId: ReactionId | null): Promise<void> {
    await this.api.callEndpoint(endpoints.setMessageReactionEndpoint, {
      params: { id },
      body: { reactionId },
    });
    await this.refreshMessages();
  }

  async deleteMessage(id: string): Promise<void> {
    await this.api.callEndpoint(endpoints.deleteMessageEndpoint, { params: { id } });
    await this.refreshMessages();
  }

  private fetchPage(cursor?: string): Promise<ChatHistory> {
    return this.api.callEndpoint(endpoints.listMessagesEndpoint, {
      params: { id: this.groupId },
      query: { cursor },
    });
  }

  private async fetchChanges(history: ChatHistory): Promise<ChatHistory> {
    const changes = await this.api.callEndpoint(endpoints.listMessageChangesEndpoint, {
      params: { id: this.groupId },
      query: { since: history.version },
    });
    const updatedHistory = applyMessageChanges(history, changes);
    return changes.hasMore ? this.fetchChanges(updatedHistory) : updatedHistory;
  }

  private enqueueUpdate(
    loadHistory: (history: ChatHistory | undefined) => Promise<ChatHistory>,
  ): Promise<void> {
    return (this.lastUpdate = this.lastUpdate.then(async () => {
      try {
        this.store.setState({
          history: await loadHistory(this.store.getState().history),
          error: null,
        });
        this.failureCount = 0;
      } catch (error) {
        this.store.setState({ error });
        clearTimeout(this.retryTimer);
        if (openChats.has(this) && !isNotFound(error))
          this.retryTimer = setTimeout(
            () => void this.refreshMessages(),
            computeBackoffMs(++this.failureCount),
          );
      }
    }));
  }
}

export async function refreshOpenChats(groupId: string): Promise<void> {
  await Promise.all(
    [...openChats].filter((chat) => chat.groupId === groupId).map((chat) => chat.refreshMessages()),
  );
}

export function reloadOpenChats(): void {
  openChats.forEach((chat) => void chat.reloadMessages());
}
