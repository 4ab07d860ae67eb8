import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../../../stores/cooking/household/memberStore';
import { useRecipeAuthor } from '../../../../stores/cooking/recipes/recipeAuthorStore';
import {
  revokeMemberLink,
  useMemberLinks,
} from '../../../../stores/cooking/recipes/recipeLinkStore';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';

/** Shows the author of a family recipe the links that other members made to it. */
export function MemberLinks({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation('recipes');
  const links = useMemberLinks(recipe.id).data?.links ?? [];
  const members = useMembers().data ?? [];
  return (
    <>
      {members.flatMap(({ id, name }) =>
        links
          .filter(({ userId }) => userId === id)
          .map(({ url }) => (
            <Card key={id} testID="member-link">
              <AppText variant="label">{t('share.memberLink', { name })}</AppText>
              <AppText variant="small" color="secondary" selectable>
                {url}
              </AppText>
              <Button
                variant="destructive"
                label={t('share.revokeMemberLink')}
                onPress={() => revokeMemberLink(recipe.id, id)}
              />
            </Card>
          )),
      )}
    </>
  );
}

/** Tells a member who shares another's recipe that its author controls the link. */
export function AuthorNotice({ recipe }: { recipe: Recipe }): ReactElement | null {
  const { t } = useTranslation('recipes');
  const author = useRecipeAuthor(recipe.id);
  return author ? <Notice message={t('share.authorNotice', { name: author.name })} /> : null;
}
