import { MAX_COMMENT_LENGTH, type PostComment } from '@tarelka/core/community/feed/post';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { confirmAction } from '../../../../hooks/community/feed/confirmAction';
import { useCommunityFormatters } from '../../../../hooks/community/feed/useCommunityFormatters';
import { useDraft } from '../../../../hooks/community/feed/useDraft';
import { useAction } from '../../../../hooks/platform/common/useAction';
import { useOwnUserId } from '../../../../stores/community/feed/memberStore';
import { useIsSuspended } from '../../../../stores/community/feed/overviewStore';
import { deleteComment, updateComment } from '../../../../stores/community/feed/postActions';
import { AppText } from '../../../ui/AppText';
import { Button, IconButton } from '../../../ui/Button';
import { Column, Row } from '../../../ui/Layout';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { ContentMenuButton } from '../../moderation/ContentMenu';
import { MemberLink } from '../shared/MemberLink';

function EditCommentSheet({
  comment,
  onClose,
}: {
  comment: PostComment;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { draft, updateDraft, clearDraft } = useDraft(`commentEdit:${comment.id}`, {
    body: comment.body,
  });
  const save = useAction(async () => {
    await updateComment(comment, draft.body);
    clearDraft();
    onClose();
  });
  return (
    <Sheet title={t('comments.edit')} onClose={onClose}>
      <TextField
        multiline
        isLabelHidden
        label={t('comments.edit')}
        maxLength={MAX_COMMENT_LENGTH}
        value={draft.body}
        onChangeText={(body) => updateDraft({ body })}
      />
      <Button
        label={t('common:actions.save')}
        isDisabled={draft.body.trim() === ''}
        isBusy={save.isPending}
        onPress={save.run}
      />
    </Sheet>
  );
}

interface CommentRowProps {
  comment: PostComment;
  postAuthorId: string | undefined;
  onReply: () => void;
}

export function CommentRow({ comment, postAuthorId, onReply }: CommentRowProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { formatName, formatTimestamp } = useCommunityFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const isSuspended = useIsSuspended();
  const userId = useOwnUserId();
  const { id, author, addressee, body } = comment;
  const isOwn = author?.id === userId;
  return (
    <Column testID="comment">
      <Row gap="xs">
        <MemberLink member={author} caption={formatTimestamp(comment)} />
        {author && !isOwn && !isSuspended && (
          <IconButton
            icon="arrow-undo-outline"
            color="secondary"
            label={t('comments.reply')}
            onPress={onReply}
          />
        )}
        <ContentMenuButton
          targetType="comment"
          targetId={id}
          author={author}
          items={[
            isOwn && {
              title: t('common:actions.edit'),
              icon: 'create-outline',
              isHiddenWhenSuspended: true,
              onPress: () => setIsEditing(true),
            },
            (isOwn || postAuthorId === userId) && {
              title: t('common:actions.delete'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () =>
                confirmAction(t('comments.deletion', { returnObjects: true }), () =>
                  deleteComment(comment),
                ),
            },
          ]}
        />
      </Row>
      <AppText selectable style={styles.body}>
        {addressee && <AppText color="accent">{`${formatName(addressee)}, `}</AppText>}
        {body}
      </AppText>
      {isEditing && <EditCommentSheet comment={comment} onClose={() => setIsEditing(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ body: { marginLeft: 48 } });
