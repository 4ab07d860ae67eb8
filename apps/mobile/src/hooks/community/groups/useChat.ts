import type { Message } from '@tarelka/core/community/groups/group';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { Chat } from '../../../stores/community/groups/Chat';
import { markMessagesRead } from '../../../stores/community/groups/unreadMessages';
import {
  usePendingMessages,
  type PendingMessage,
} from '../../../stores/community/groups/outboxStore';
import type { QueryResult } from '../../../stores/platform/sync/defineLocalQuery';
import { useForegroundEffect } from '../../platform/common/useForegroundEffect';

interface ChatView {
  chat: Chat;
  query: QueryResult<unknown>;
  /** Newest first; unsent messages precede the stored ones. */
  messages: (Message | PendingMessage)[];
}

/** Follows a group's messages, and marks them as read while they are on screen. */
export function useChat(groupId: string): ChatView {
  const chat = useMemo(() => new Chat(groupId), [groupId]);
  useEffect(() => chat.startUpdates(), [chat]);
  const { history, error } = useStore(chat.store);
  const storedMessages = history?.items ?? [];
  const pendingMessages = (usePendingMessages().data ?? []).filter(
    (pending) => pending.groupId === groupId && !storedMessages.some(({ id }) => id === pending.id),
  );

  const visiblePosition = useIsFocused() ? storedMessages[0]?.position : undefined;
  const markRead = useCallback(() => {
    if (visiblePosition && AppState.currentState === 'active')
      markMessagesRead(groupId, visiblePosition);
  }, [groupId, visiblePosition]);
  useEffect(markRead, [markRead]);
  useForegroundEffect(markRead);

  return {
    chat,
    query: { data: history, error, refetch: () => chat.refreshMessages() },
    messages: [...pendingMessages.reverse(), ...storedMessages],
  };
}
