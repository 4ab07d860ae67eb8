import type { Group } from '@tarelka/core/community/groups/group';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChat } from '../../../../hooks/community/groups/useChat';
import { useIsSuspended } from '../../../../stores/community/feed/overviewStore';
import { shareInviteLink } from '../../../../stores/community/groups/groupStore';
import { Button, IconButton } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { SuspensionGate } from '../../moderation/SuspensionGate';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';

export function ChatScreen({ group: { id, name, role } }: { group: Group }): ReactElement {
  const { t } = useTranslation('groups');
  const isSuspended = useIsSuspended();
  const { chat, query, messages } = useChat(id);
  return (
    <Screen
      title={name}
      actions={
        <IconButton
          icon="people-outline"
          label={t('info.title')}
          onPress={() => router.push(`/community/groups/${id}/info`)}
        />
      }
      isScrollable={messages.length === 0}
      footer={
        <SuspensionGate>
          <MessageComposer groupId={id} />
        </SuspensionGate>
      }
    >
      {messages.length > 0 ? (
        <MessageList chat={chat} messages={messages} isGroupOwner={role === 'owner'} />
      ) : (
        <QueryView query={query}>
          {() => (
            <EmptyState icon="chatbubbles-outline" {...t('chat.empty', { returnObjects: true })}>
              {!isSuspended && (
                <Button
                  variant="secondary"
                  label={t('info.invite')}
                  onPress={() => shareInviteLink(id)}
                />
              )}
            </EmptyState>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
