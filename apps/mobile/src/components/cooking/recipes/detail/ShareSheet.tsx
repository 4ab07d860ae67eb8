import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../../hooks/platform/common/useAction';
import {
  createRecipeLink,
  revokeRecipeLink,
  useRecipeLink,
} from '../../../../stores/cooking/recipes/recipeLinkStore';
import { showToast } from '../../../../stores/platform/common/toastStore';
import { shareText } from '../../../../stores/platform/device/sharingActions';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { QueryView } from '../../../ui/QueryView';
import { Sheet } from '../../../ui/Sheet';
import { AuthorNotice, MemberLinks } from './MemberLinks';

export function ShareSheet({
  recipe,
  onClose,
}: {
  recipe: Recipe;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('recipes');
  const link = useRecipeLink(recipe.id);
  const isFamily = recipe.collection === 'family';
  const send = useAction(async () => {
    await shareText(await createRecipeLink(recipe));
    onClose();
  });
  const revoke = useAction(async () => {
    await revokeRecipeLink(recipe.id);
    showToast({ message: t('share.revoked') });
    onClose();
  });
  return (
    <Sheet title={t('detail.share')} onClose={onClose}>
      <AppText color="secondary">{t('share.message')}</AppText>
      {isFamily && !recipe.isOwn && <AuthorNotice recipe={recipe} />}
      <QueryView query={link} skeletonHeights={[48]}>
        {({ url }) => (
          <>
            {url !== null && (
              <Card testID="recipe-link">
                <AppText variant="small" selectable>
                  {url}
                </AppText>
              </Card>
            )}
            <Button
              icon="share-outline"
              label={t(url ? 'share.send' : 'share.create')}
              isBusy={send.isPending}
              onPress={send.run}
            />
            {url !== null && (
              <Button
                variant="destructive"
                label={t('share.revoke')}
                isBusy={revoke.isPending}
                onPress={revoke.run}
              />
            )}
          </>
        )}
      </QueryView>
      {isFamily && recipe.isOwn && <MemberLinks recipe={recipe} />}
    </Sheet>
  );
}
