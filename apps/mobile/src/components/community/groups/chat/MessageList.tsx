import type { Message } from '@tarelka/core/community/groups/group';
import { getLocalDate, type LocalDate } from '@tarelka/core/platform/common/dates';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { spacing } from '../../../../constants/theme';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { useOwnUserId } from '../../../../stores/community/feed/memberStore';
import type { Chat } from '../../../../stores/community/groups/Chat';
import type { PendingMessage } from '../../../../stores/community/groups/outboxStore';
import { useCalendarDate } from '../../../../stores/platform/common/clockStore';
import { AppText } from '../../../ui/AppText';
import { MessageBubble } from './MessageBubble';
import { MessageMenu, PendingMessageMenu } from './MessageMenu';

/** Follows new messages near the end, and holds still while the user reads older ones. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

type ListedMessage = Message | PendingMessage;

interface MessageListProps {
  chat: Chat;
  /** Newest first. */
  messages: readonly ListedMessage[];
  isGroupOwner: boolean;
}

export function MessageList({ chat, messages, isGroupOwner }: MessageListProps): ReactElement {
  const { formatDay } = useFormatters();
  const today = useCalendarDate();
  const userId = useOwnUserId();
  const listRef = useRef<FlatList<ListedMessage>>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMessage = messages.find(({ id }) => id === selectedId);
  const latestPendingId = messages.find((message) => 'errorCode' in message)?.id;
  const closeMenu = (): void => setSelectedId(null);
  const getDate = (message: ListedMessage): LocalDate =>
    'createdAt' in message ? getLocalDate(Date.parse(message.createdAt)) : today;
  const getAuthorId = (message: ListedMessage): string | undefined =>
    'author' in message ? message.author?.id : userId;

  useEffect(() => {
    if (latestPendingId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [latestPendingId]);

  function renderMessage({ item, index }: ListRenderItemInfo<ListedMessage>): ReactElement {
    const previous = messages[index + 1];
    const isFirstOfDay = !previous || getDate(previous) !== getDate(item);
    return (
      <View>
        {isFirstOfDay && (
          <AppText variant="overline" color="secondary" align="center" style={styles.day}>
            {formatDay(getDate(item), today)}
          </AppText>
        )}
        <MessageBubble
          message={item}
          isAuthorShown={isFirstOfDay || getAuthorId(previous) !== getAuthorId(item)}
          onPress={() => setSelectedId(item.id)}
        />
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        testID="message-list"
        data={messages}
        keyExtractor={({ id }) => id}
        renderItem={renderMessage}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onEndReached={() => void chat.loadOlderMessages()}
        contentContainerStyle={styles.content}
      />
      {selectedMessage &&
        ('position' in selectedMessage ? (
          <MessageMenu
            chat={chat}
            message={selectedMessage}
            isGroupOwner={isGroupOwner}
            onClose={closeMenu}
          />
        ) : (
          <PendingMessageMenu message={selectedMessage} onClose={closeMenu} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  day: { paddingTop: spacing.lg },
});
