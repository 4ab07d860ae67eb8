import type { Message, MessageAttachment } from '@tarelka/core/community/groups/group';
import { splitTextAtUrls } from '@tarelka/core/cooking/recipeImport/links';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../../constants/theme';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { useTheme } from '../../../../hooks/platform/common/useTheme';
import { useOwnUserId } from '../../../../stores/community/feed/memberStore';
import type { PendingMessage } from '../../../../stores/community/groups/outboxStore';
import { useIsOffline } from '../../../../stores/platform/api/networkStore';
import { MediaImage } from '../../../platform/media/MediaImage';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/Layout';
import { Touchable } from '../../../ui/Touchable';
import { MealCardView } from '../../feed/cards/MealCardView';
import { MemberAvatar, MemberName } from '../../feed/shared/MemberLink';
import { Sticker } from '../Sticker';

const AVATAR_SIZE = 32;

function Attachment({ attachment }: { attachment: MessageAttachment }): ReactElement {
  const { t } = useTranslation('groups');
  if (attachment.kind === 'meal') return <MealCardView card={attachment} />;
  if (attachment.kind === 'sticker') return <Sticker id={attachment.stickerId} size={96} />;
  return (
    <MediaImage mediaId={attachment.mediaId} label={t('attachments.photo')} style={styles.photo} />
  );
}

/** Links are only marked: a press on the bubble opens the menu that has their actions. */
function MessageText({ body }: { body: string }): ReactElement {
  return (
    <AppText>
      {splitTextAtUrls(body).map(({ text, url }, index) =>
        url ? (
          <AppText key={index} style={styles.link}>
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

function DeliveryStatus({ message }: { message: PendingMessage }): ReactElement {
  const { t } = useTranslation('groups');
  const waitingKey = useIsOffline() ? 'chat.waiting' : 'chat.sending';
  return (
    <AppText variant="caption" color={message.errorCode ? 'error' : 'secondary'} align="right">
      {t(message.errorCode ? 'chat.refused' : waitingKey)}
    </AppText>
  );
}

function MessageFooter({ message }: { message: Message }): ReactElement {
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  return (
    <Row gap="xs" isWrapping>
      {message.reactions.map(({ reactionId, count, isOwn }) => (
        <Row
          key={reactionId}
          gap="xs"
          testID="reaction"
          style={[
            styles.reaction,
            { backgroundColor: colors.page, borderColor: isOwn ? colors.accent : colors.border },
          ]}
        >
          <Sticker id={reactionId} size={16} />
          <AppText variant="caption" isNumeric>
            {count}
          </AppText>
        </Row>
      ))}
      <AppText variant="caption" color="secondary" style={styles.time}>
        {formatTime(message.createdAt)}
      </AppText>
    </Row>
  );
}

interface MessageBubbleProps {
  message: Message | PendingMessage;
  /** False directly after another message of the same author. */
  isAuthorShown: boolean;
  onPress: () => void;
}

export function MessageBubble({
  message,
  isAuthorShown,
  onPress,
}: MessageBubbleProps): ReactElement {
  const { tints } = useTheme();
  const userId = useOwnUserId();
  const { body, attachment } = message;
  const isStored = 'position' in message;
  const isIncoming = isStored && message.author?.id !== userId;
  const isSticker = attachment?.kind === 'sticker';
  return (
    <Row
      align="flex-start"
      justify={isIncoming ? 'flex-start' : 'flex-end'}
      style={{ paddingTop: isAuthorShown ? spacing.md : spacing.xs }}
    >
      {isIncoming && (
        <View style={styles.avatar}>
          {isAuthorShown && <MemberAvatar member={message.author} size={AVATAR_SIZE} />}
        </View>
      )}
      <Touchable
        testID="message"
        onPress={onPress}
        style={[
          styles.bubble,
          attachment && !isSticker && styles.wideBubble,
          !isSticker && { backgroundColor: isIncoming ? tints.tertiary : tints.accent },
        ]}
      >
        {isIncoming && isAuthorShown && (
          <MemberName member={message.author} variant="smallStrong" color="accent" />
        )}
        <View style={[styles.content, isSticker && styles.stickerContent]}>
          {attachment && <Attachment attachment={attachment} />}
          {body ? <MessageText body={body} /> : null}
          {isStored ? <MessageFooter message={message} /> : <DeliveryStatus message={message} />}
        </View>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: { width: AVATAR_SIZE },
  bubble: {
    maxWidth: '82%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
  },
  content: { gap: spacing.xs },
  stickerContent: { alignSelf: 'flex-start' },
  wideBubble: { width: 300, paddingTop: spacing.md },
  photo: { aspectRatio: 4 / 3, borderRadius: radii.card },
  reaction: { paddingHorizontal: 6, paddingVertical: 2, borderWidth: 1, borderRadius: radii.full },
  link: { textDecorationLine: 'underline' },
  time: { marginLeft: 'auto' },
});
