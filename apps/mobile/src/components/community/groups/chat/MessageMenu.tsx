import { REACTION_IDS, type Message, type ReactionId } from '@tarelka/core/community/groups/group';
import { listMessageLinks, type MessageLink } from '@tarelka/core/community/groups/messageLinks';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../../../hooks/community/feed/confirmAction';
import { translateErrorCode } from '../../../../i18n/translateError';
import { useOwnUserId } from '../../../../stores/community/feed/memberStore';
import { useIsSuspended } from '../../../../stores/community/feed/overviewStore';
import type { Chat } from '../../../../stores/community/groups/Chat';
import {
  discardMessage,
  queueMessage,
  type PendingMessage,
} from '../../../../stores/community/groups/outboxStore';
import { copyText } from '../../../../stores/platform/device/sharingActions';
import { MenuSheet, type MenuItem } from '../../../ui/MenuSheet';
import { Notice } from '../../../ui/Notice';
import { UncroppedPhoto } from '../../feed/feed/PostPhotos';
import { ContentMenu } from '../../moderation/ContentMenu';
import { StickerGrid } from '../Sticker';
import { listLinkMenuItems } from './linkMenuItems';

export function PendingMessageMenu({
  message,
  onClose,
}: {
  message: PendingMessage;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['common', 'community', 'groups']);
  return (
    <MenuSheet
      title={t('community:menus.message')}
      onClose={onClose}
      items={[
        {
          title: t('actions.retry'),
          icon: 'refresh-outline',
          onPress: () => queueMessage(message),
        },
        {
          title: t('actions.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () =>
            confirmAction(t('groups:chat.deletion', { returnObjects: true }), () =>
              discardMessage(message.id),
            ),
        },
      ]}
    >
      {message.errorCode && (
        <Notice tone="warning" message={translateErrorCode(message.errorCode)} />
      )}
    </MenuSheet>
  );
}

interface MessageMenuProps {
  chat: Chat;
  message: Message;
  isGroupOwner: boolean;
  onClose: () => void;
}

export function MessageMenu({
  chat,
  message,
  isGroupOwner,
  onClose,
}: MessageMenuProps): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const { id, author, body, attachment, reactions } = message;
  const isSuspended = useIsSuspended();
  const isOwn = useOwnUserId() === author?.id;
  const ownReactionId = reactions.find((reaction) => reaction.isOwn)?.reactionId ?? null;
  const [selectedLink, setSelectedLink] = useState<MessageLink | null>(null);
  const links = selectedLink ? [selectedLink] : listMessageLinks(body);
  const linkItems = links.flatMap((link): MenuItem[] =>
    links.length === 1
      ? listLinkMenuItems(link)
      : [
          {
            title: link.url,
            icon: 'link-outline',
            keepsMenuOpen: true,
            onPress: () => setSelectedLink(link),
          },
        ],
  );

  function toggleReaction(reactionId: ReactionId): Promise<void> {
    onClose();
    return chat.setReaction(id, reactionId === ownReactionId ? null : reactionId);
  }

  return (
    <ContentMenu
      targetType="message"
      targetId={id}
      author={author}
      onClose={onClose}
      items={[
        ...linkItems,
        body !== '' && {
          title: t('chat.copyText'),
          icon: 'copy-outline',
          onPress: () => copyText(body),
        },
        author !== null &&
          !isOwn && {
            title: t('chat.openProfile'),
            icon: 'person-outline',
            onPress: () => router.push(`/community/members/${author.id}`),
          },
        (isOwn || isGroupOwner) && {
          title: t('common:actions.delete'),
          icon: 'trash-outline',
          isHiddenWhenSuspended: !isOwn,
          isDestructive: true,
          onPress: () =>
            confirmAction(t('chat.deletion', { returnObjects: true }), () =>
              chat.deleteMessage(id),
            ),
        },
      ]}
    >
      {attachment?.kind === 'photo' && <UncroppedPhoto mediaId={attachment.mediaId} />}
      {!isSuspended && (
        <StickerGrid
          label={t('chat.reaction')}
          ids={REACTION_IDS}
          columnCount={REACTION_IDS.length}
          size={30}
          selectedId={ownReactionId}
          onPress={toggleReaction}
        />
      )}
    </ContentMenu>
  );
}
