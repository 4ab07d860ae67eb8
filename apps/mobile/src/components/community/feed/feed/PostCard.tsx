import type { Post } from '@tarelka/core/community/feed/post';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../../constants/theme';
import { confirmAction } from '../../../../hooks/community/feed/confirmAction';
import { useCommunityFormatters } from '../../../../hooks/community/feed/useCommunityFormatters';
import { navigateBack } from '../../../../hooks/platform/common/navigation';
import { useOwnUserId } from '../../../../stores/community/feed/memberStore';
import { deletePost } from '../../../../stores/community/feed/postActions';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Layout';
import { Notice } from '../../../ui/Notice';
import { Touchable } from '../../../ui/Touchable';
import { ContestLink } from '../../contests/ContestLink';
import { ContentMenuButton } from '../../moderation/ContentMenu';
import { SharedCardView } from '../cards/SharedCardView';
import { MemberLink } from '../shared/MemberLink';
import { PostActions } from './PostActions';
import { PostPhotos } from './PostPhotos';

const COLLAPSED_LINE_COUNT = 6;

interface PostCardProps {
  post: Post;
  /** Given on the post's own screen, which shows its whole text and has the comment field. */
  onComment?: () => void;
}

export function PostCard({ post, onComment }: PostCardProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { formatTimestamp } = useCommunityFormatters();
  const { id, author, body, card, mediaIds } = post;
  const isOwn = useOwnUserId() === author?.id;
  const isDetail = onComment !== undefined;
  const openDetail = (): void => router.push(`/community/posts/${id}`);

  async function removePost(): Promise<void> {
    await deletePost(id);
    if (isDetail) navigateBack();
  }

  const bodyText = isDetail ? (
    <AppText selectable>{body}</AppText>
  ) : (
    <Touchable onPress={openDetail} style={styles.body}>
      <AppText numberOfLines={COLLAPSED_LINE_COUNT}>{body}</AppText>
    </Touchable>
  );
  return (
    <Card testID="post">
      <Row style={styles.header}>
        <MemberLink member={author} caption={formatTimestamp(post)} />
        <ContentMenuButton
          targetType="post"
          targetId={id}
          author={author}
          items={[
            isOwn &&
              !post.isHidden && {
                title: t('common:actions.edit'),
                icon: 'create-outline',
                isHiddenWhenSuspended: true,
                onPress: () => router.push(`/community/posts/${id}/edit`),
              },
            isOwn && {
              title: t('common:actions.delete'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => confirmAction(t('post.deletion', { returnObjects: true }), removePost),
            },
          ]}
        />
      </Row>
      {body !== '' && bodyText}
      {mediaIds.length > 0 && <PostPhotos mediaIds={mediaIds} />}
      {card && <SharedCardView card={card} postId={id} />}
      {post.contest && <ContestLink contest={post.contest} />}
      {post.isHidden ? (
        <Notice tone="warning" message={t('post.hidden')} />
      ) : (
        <PostActions post={post} onComment={onComment ?? openDetail} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -spacing.xs, marginRight: -spacing.sm },
  body: { marginVertical: -spacing.md, paddingVertical: spacing.md },
});
