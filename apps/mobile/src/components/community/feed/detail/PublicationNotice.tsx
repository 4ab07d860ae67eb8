import { isPostedRecipeCurrent } from '@tarelka/core/community/feed/revisions';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../../../hooks/community/feed/confirmAction';
import { useAction } from '../../../../hooks/platform/common/useAction';
import { useIsSuspended } from '../../../../stores/community/feed/overviewStore';
import {
  deletePublication,
  updatePublication,
  usePublication,
} from '../../../../stores/community/feed/publicationStore';
import { isNotFound } from '../../../../stores/platform/api/serverQueries';
import { showToast } from '../../../../stores/platform/common/toastStore';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Layout';
import { Notice } from '../../../ui/Notice';

export function PublicationNotice({ recipe }: { recipe: Recipe }): ReactElement | null {
  const { t } = useTranslation('community');
  const { data: publication, error } = usePublication(recipe.id);
  const isSuspended = useIsSuspended();
  const update = useAction(async () => {
    await updatePublication(recipe);
    showToast({ message: t('publication.updated') });
  });
  if (isNotFound(error)) return null;
  const isOutdated = publication && !isPostedRecipeCurrent(publication.recipe, recipe);
  const deletion = t('post.deletion', { returnObjects: true });
  return (
    <Notice
      tone={isOutdated ? 'warning' : 'info'}
      message={t(isOutdated ? 'publication.outdated' : 'publication.posted')}
    >
      <Row>
        {isOutdated && !isSuspended && (
          <Button
            variant="text"
            isFlexible
            label={t('publication.update')}
            isBusy={update.isPending}
            onPress={update.run}
          />
        )}
        {publication && !isOutdated && (
          <Button
            variant="text"
            isFlexible
            label={t('publication.open')}
            onPress={() => router.push(`/community/posts/${publication.postId}`)}
          />
        )}
        <Button
          variant="text"
          isFlexible
          label={deletion.confirmLabel}
          onPress={() => confirmAction(deletion, () => deletePublication(recipe.id))}
        />
      </Row>
    </Notice>
  );
}
