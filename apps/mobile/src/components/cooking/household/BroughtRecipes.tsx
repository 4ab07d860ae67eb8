import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedRecipes } from '../../../stores/cooking/recipes/recipeStore';
import { Section } from '../../ui/Card';
import { ListGroup, SwitchRow } from '../../ui/List';

interface BroughtRecipesProps {
  personalIds: readonly string[];
  onChange: (personalIds: string[]) => void;
}

/** The family recipes that a sole member brings to another household, each of which may stay personal. */
export function BroughtRecipes({
  personalIds,
  onChange,
}: BroughtRecipesProps): ReactElement | null {
  const { t } = useTranslation('household');
  const recipes = useSavedRecipes().data?.filter(
    ({ collection, isOwn }) => collection === 'family' && isOwn,
  );
  if (!recipes?.length) return null;
  return (
    <Section title={t('join.recipes.title')}>
      <ListGroup>
        {recipes.map(({ id, title }) => (
          <SwitchRow
            key={id}
            title={title}
            subtitle={t(personalIds.includes(id) ? 'join.recipes.personal' : 'join.recipes.shared')}
            isOn={!personalIds.includes(id)}
            onChange={(isShared) =>
              onChange(
                isShared ? personalIds.filter((other) => other !== id) : [...personalIds, id],
              )
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
