import { bindQuantitiesToUnits } from '@tarelka/core/cooking/recipes/formatQuantity';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import {
  computeSavedKcal,
  createLighterContent,
  removeReplacementNote,
  type IngredientChange,
} from '@tarelka/core/cooking/recipes/recipeChanges';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { useLighterChanges } from '../../../../stores/cooking/recipes/recipeRewriteStore';
import { AiQuotaCounter } from '../../../account/ai/AiQuotaCounter';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { ListGroup, SwitchRow } from '../../../ui/List';
import { Notice } from '../../../ui/Notice';
import { ScreenBody } from '../../../ui/Screen';
import { NutritionComparison } from './NutritionComparison';
import { RewriteFrame, SaveCopyButton } from './RewriteFrame';

function ChangeReview({
  recipe,
  changes,
}: {
  recipe: Recipe;
  changes: readonly IngredientChange[];
}): ReactElement {
  const { t } = useTranslation('recipes');
  const { formatKcal } = useFormatters();
  const [selectedChanges, setSelectedChanges] = useState(changes);
  const content = createLighterContent(recipe, selectedChanges);
  return (
    <ScreenBody
      footer={
        <SaveCopyButton
          original={recipe}
          content={content}
          isDisabled={selectedChanges.length === 0}
        />
      }
    >
      <AppText role="heading" variant="heading">
        {recipe.title}
      </AppText>
      <NutritionComparison original={{ ...recipe, publishedNutrition: null }} changed={content} />
      <Section title={t('lighten.changes')}>
        <ListGroup>
          {changes.map((change) => (
            <SwitchRow
              key={change.index}
              title={bindQuantitiesToUnits(removeReplacementNote(change.ingredient.line))}
              subtitle={[
                bindQuantitiesToUnits(
                  t('lighten.replaces', { line: recipe.ingredients[change.index]?.line }),
                ),
                t('lighten.saves', { kcal: formatKcal(computeSavedKcal(recipe, change)) }),
              ].join('\n')}
              isOn={selectedChanges.includes(change)}
              onChange={(isOn) =>
                setSelectedChanges(
                  isOn
                    ? [...selectedChanges, change]
                    : selectedChanges.filter((item) => item !== change),
                )
              }
            />
          ))}
        </ListGroup>
      </Section>
      <Notice message={t('lighten.avoidNotice')} />
      <AiQuotaCounter />
    </ScreenBody>
  );
}

export function LighterScreen({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation('recipes');
  return (
    <RewriteFrame title={t('lighten.title')} recipeId={recipe.id} query={useLighterChanges(recipe)}>
      {(changes) =>
        changes.length > 0 ? (
          <ChangeReview recipe={recipe} changes={changes} />
        ) : (
          <ScreenBody>
            <EmptyState
              icon="leaf-outline"
              title={t('lighten.emptyTitle')}
              message={t('lighten.emptyMessage')}
            />
          </ScreenBody>
        )
      }
    </RewriteFrame>
  );
}
