import { listIngredientSections } from '@tarelka/core/cooking/recipes/ingredientSections';
import type { RecipeIngredient } from '@tarelka/core/cooking/recipes/recipe';
import { Fragment, type ReactElement } from 'react';
import { AppText } from '../../ui/AppText';
import { ListGroup } from '../../ui/List';

interface IngredientSectionsProps {
  ingredients: readonly RecipeIngredient[];
  renderRow: (ingredient: RecipeIngredient, index: number) => ReactElement;
}

/** One list per run of ingredients with the same section, under that section's heading. */
export function IngredientSections({
  ingredients,
  renderRow,
}: IngredientSectionsProps): ReactElement[] {
  return listIngredientSections(ingredients).map(({ heading, startIndex, members }) => (
    <Fragment key={startIndex}>
      {heading ? (
        <AppText role="heading" variant="subtitle">
          {heading}
        </AppText>
      ) : null}
      <ListGroup>
        {members.map((ingredient, offset) => (
          <Fragment key={offset}>{renderRow(ingredient, startIndex + offset)}</Fragment>
        ))}
      </ListGroup>
    </Fragment>
  ));
}
