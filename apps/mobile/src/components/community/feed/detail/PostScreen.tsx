import { MAX_COMMENT_LENGTH, type Post, type PostComment } from '@tarelka/core/community/feed/post';
import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList, TextInput } from 'react-native';
import { useCommunityFormatters } from '../../../../hooks/community/feed/useCommunityFormatters';
import { useDraft } from '../../../../hooks/community/feed/useDraft';
import { useAction } from '../../../../hooks/platform/common/useAction';
import { createComment } from '../../../../stores/community/feed/postActions';
import { useComments, usePost } from '../../../../stores/community/feed/postStore';
import { showToast } from '../../../../stores/platform/common/toastStore';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/Button';
import { Row } from '../../../ui/Layout';
import { Screen } from '../../../ui/Screen';
import { SuspensionGate } from '../../moderation/SuspensionGate';
import { useTermsGate } from '../../moderation/useTermsGate';
import { PostCard } from '../feed/PostCard';
import { ComposeBar } from '../shared/ComposeBar';
import { ContentScreen } from '../shared/ContentScreen';
import { ListHeading, ListNote } from '../shared/ListText';
import { PagedList } from '../shared/PagedList';
import { CommentRow } from './CommentRow';

const EMPTY_COMMENT: { body: string; parent: PostComment | null } = { body: '', parent: null };

function PostDetail({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation('community');
  const { formatName } = useCommunityFormatters();
  const { draft, updateDraft, clearDraft } = useDraft(`comment:${post.id}`, EMPTY_COMMENT);
  const { id, body, parent } = draft;
  const { runAfterTerms, termsSheet } = useTermsGate();
  const comments = useComments(post.id);
  const inputRef = useRef<TextInput>(null);
  const listRef = useRef<FlatList<PostComment>>(null);
  const submission = useAction(async () => {
    await createComment(post.id, { id, body, replyToId: parent?.id });
    clearDraft();
    inputRef.current?.blur();
    if (comments.hasMore) showToast({ message: t('comments.added') });
    else requestAnimationFrame(() => listRef.current?.scrollToEnd());
  });

  function startComment(newParent: PostComment | null): void {
    updateDraft({ parent: newParent });
    inputRef.current?.focus();
  }

  const footer = (
    <SuspensionGate>
      {parent && (
        <Row>
          <AppText variant="small" color="secondary" numberOfLines={2} isFlexible>
            {t('comments.replyingTo', { name: formatName(parent.author), text: parent.body })}
          </AppText>
          <IconButton
            icon="close"
            color="secondary"
            label={t('comments.cancelReply')}
            onPress={() => updateDraft({ parent: null })}
          />
        </Row>
      )}
      <ComposeBar
        ref={inputRef}
        label={t('comments.field')}
        maxLength={MAX_COMMENT_LENGTH}
        value={body}
        onChangeText={(text) => updateDraft({ body: text })}
      >
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('send')}
          isDisabled={body.trim() === '' || submission.isPending}
          onPress={() => runAfterTerms(submission.run)}
        />
      </ComposeBar>
    </SuspensionGate>
  );
  return (
    <Screen title={t('post.title')} isScrollable={false} footer={!post.isHidden && footer}>
      <PagedList
        ref={listRef}
        query={comments}
        header={
          <>
            <PostCard post={post} onComment={() => startComment(null)} />
            <ListHeading title={t('comments.title')} />
          </>
        }
        emptyState={<ListNote message={t('comments.empty')} />}
      >
        {(comment) => (
          <CommentRow
            comment={comment}
            postAuthorId={post.author?.id}
            onReply={() => startComment(comment)}
          />
        )}
      </PagedList>
      {termsSheet}
    </Screen>
  );
}

export function PostScreen(): ReactElement {
  const { t } = useTranslation('community');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ContentScreen title={t('post.title')} query={usePost(id)}>
      {(post) => <PostDetail key={id} post={post} />}
    </ContentScreen>
  );
}
