import type { Member } from '@tarelka/core/community/feed/member';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember, useOwnUserId } from '../../../../stores/community/feed/memberStore';
import { usePosts } from '../../../../stores/community/feed/postStore';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/Layout';
import { Screen } from '../../../ui/Screen';
import { ContentMenuButton } from '../../moderation/ContentMenu';
import { PostCard } from '../feed/PostCard';
import { ContentScreen } from '../shared/ContentScreen';
import { ListHeading, ListNote } from '../shared/ListText';
import { MemberAvatar, MemberName } from '../shared/MemberLink';
import { PagedList } from '../shared/PagedList';

function MemberPosts({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation('community');
  const isOwn = useOwnUserId() === member.id;
  return (
    <Screen
      title={t('member.title')}
      isScrollable={false}
      actions={
        !isOwn && <ContentMenuButton targetType="user" targetId={member.id} author={member} />
      }
    >
      <PagedList
        query={usePosts({ authorId: member.id })}
        itemHeight={160}
        header={
          <>
            <Column gap="sm" align="center">
              <MemberAvatar member={member} size={80} />
              <MemberName member={member} variant="heading" />
            </Column>
            {isOwn && (
              <Button
                variant="secondary"
                label={t('member.editProfile')}
                onPress={() => router.push('/community/profile')}
              />
            )}
            <ListHeading title={t('member.posts')} />
          </>
        }
        emptyState={<ListNote message={t('member.noPosts')} />}
      >
        {(post) => <PostCard post={post} />}
      </PagedList>
    </Screen>
  );
}

export function MemberScreen(): ReactElement {
  const { t } = useTranslation('community');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ContentScreen
      title={t('member.title')}
      query={useMember(id)}
      unavailableMessage={t('member.unavailable')}
    >
      {(member) => <MemberPosts member={member} />}
    </ContentScreen>
  );
}
