import type { Post, PostPatch } from '@tarelka/core/community/feed/post';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditorExit } from '../../../../hooks/platform/common/useEditorExit';
import { updatePost } from '../../../../stores/community/feed/postActions';
import { usePost } from '../../../../stores/community/feed/postStore';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { SharedCardView } from '../cards/SharedCardView';
import { ContentScreen } from '../shared/ContentScreen';
import { isPublishable, PostFields } from './PostFields';

function PostEditor({ post: { id, body, mediaIds, card } }: { post: Post }): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const [edits, setEdits] = useState<Partial<PostPatch> | null>(null);
  const values = { body, mediaIds, ...edits };
  const exitAfter = useEditorExit(edits !== null);
  return (
    <Screen
      title={t('post.edit')}
      footer={
        <Button
          label={t('common:actions.save')}
          isDisabled={!edits || !isPublishable(values, card !== null)}
          isBusy={exitAfter.isPending}
          onPress={() => exitAfter.run(() => updatePost(id, values))}
        />
      }
    >
      <PostFields
        values={values}
        onChange={(patch) => setEdits((previous) => ({ ...previous, ...patch }))}
      />
      {card && <SharedCardView card={card} />}
    </Screen>
  );
}

export function EditPostScreen(): ReactElement {
  const { t } = useTranslation('community');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ContentScreen title={t('post.edit')} query={usePost(id)}>
      {(post) => <PostEditor post={post} />}
    </ContentScreen>
  );
}
