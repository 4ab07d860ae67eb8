import type { Contest, ContestEntry } from '@tarelka/core/community/contests/contest';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { castVote } from '../../../stores/community/contests/contestStore';
import { useIsSuspended } from '../../../stores/community/feed/overviewStore';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Chip, Tag } from '../../ui/Chip';
import { Row } from '../../ui/Layout';
import { RecipeCardView } from '../feed/cards/RecipeCardView';
import { PostPhotos } from '../feed/feed/PostPhotos';
import { MemberLink } from '../feed/shared/MemberLink';
import { ContentMenuButton } from '../moderation/ContentMenu';

export function EntryCard({
  contest,
  entry,
}: {
  contest: Contest;
  entry: ContestEntry;
}): ReactElement {
  const { t } = useTranslation('contests');
  const { id, author, body, mediaIds, card, voteCount } = entry;
  const isSuspended = useIsSuspended();
  const isOwn = id === contest.ownEntryId;
  const hasOwnVote = id === contest.votedEntryId;
  return (
    <Card testID="contest-entry">
      <Row>
        <MemberLink member={author} caption={t('voteCount', { count: voteCount })} />
        <ContentMenuButton
          targetType="post"
          targetId={id}
          author={author}
          items={[
            {
              title: t('openPost'),
              icon: 'chatbubble-outline',
              onPress: () => router.push(`/community/posts/${id}`),
            },
          ]}
        />
      </Row>
      {body !== '' && <AppText>{body}</AppText>}
      {mediaIds.length > 0 && <PostPhotos mediaIds={mediaIds} />}
      <RecipeCardView card={card} postId={id} isCompact />
      {isOwn && <Tag color="accent" label={t('ownEntry')} />}
      {contest.phase === 'open' && !isOwn && !isSuspended && (
        <Chip
          role="radio"
          icon={hasOwnVote ? 'checkmark' : 'thumbs-up-outline'}
          label={t(hasOwnVote ? 'ownVote' : 'vote')}
          isSelected={hasOwnVote}
          onPress={() => castVote(contest.id, id)}
        />
      )}
    </Card>
  );
}
