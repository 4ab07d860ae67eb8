import { listCourseRecipes } from '@tarelka/core/cooking/planning/planContext';
import { listServingGrams } from '@tarelka/core/cooking/planning/plannedMeals';
import { findOwnPlate, sumPortions } from '@tarelka/core/cooking/planning/portions';
import type { Plate } from '@tarelka/core/cooking/planning/servedMeal';
import {
  createLeftover,
  findPlateViolation,
  suggestPlates,
} from '@tarelka/core/cooking/planning/serving';
import { RECIPE_GRAMS_RANGE } from '@tarelka/core/cooking/recipes/recipe';
import { getDefaultMeal } from '@tarelka/core/diary/entries/meals';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CookedPot } from '../../../hooks/cooking/planning/useCookedPot';
import { useIsMealLogged } from '../../../hooks/cooking/planning/useIsMealLogged';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import { usePlateNames } from '../../../hooks/cooking/planning/usePlateNames';
import { createOptionalNumberFieldSchema } from '../../../hooks/platform/common/formSchemas';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { servePot } from '../../../stores/cooking/planning/serveActions';
import { getCurrentTime, getDayStartHour } from '../../../stores/platform/common/clockStore';
import { MealChips } from '../../diary/entries/MealChips';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { PlateRow } from './PlateRow';

/** A weight this many times above or below the estimate may include the pot, or be in kilograms. */
const DOUBTFUL_WEIGHT_RATIO = 2;

/** Divides a cooked pot into plates. Without a typed weight it uses the recipe's estimate. */
export function ServeScreen({
  plan,
  date,
  course,
  cookedServings,
  plannedMeal,
}: CookedPot): ReactElement {
  const { t } = useTranslation(['planning', 'common']);
  const { formatGrams, language } = useFormatters();
  const { formatPlateGrams, formatServings, formatShortDate } = usePlanFormatters();
  const [meal, setMeal] = useState(
    () => plannedMeal?.meal ?? getDefaultMeal(getCurrentTime(), getDayStartHour()),
  );
  const [weightTexts, setWeightTexts] = useState<Record<number, string>>({});
  const [editedPlates, setEditedPlates] = useState<Plate[] | null>(null);
  const isLogged = useIsMealLogged({ date, meal, recipe: course.recipe });

  const defaultServingGrams = plannedMeal?.servingGrams ?? listServingGrams(course);
  const weights = listCourseRecipes(course).map((recipe, index) => {
    const estimatedGrams = (defaultServingGrams[index] ?? 0) * cookedServings;
    // The stored weight is that of the recipe as written.
    const max = Math.floor(RECIPE_GRAMS_RANGE.max * Math.min(1, cookedServings / recipe.servings));
    const { data, error } = createOptionalNumberFieldSchema({ min: 1, max }).safeParse(
      weightTexts[index] ?? '',
    );
    const grams = data ?? estimatedGrams;
    const isDoubtful =
      estimatedGrams > 0 &&
      Math.max(grams / estimatedGrams, estimatedGrams / grams) > DOUBTFUL_WEIGHT_RATIO;
    return { recipe, estimatedGrams, grams, isDoubtful, error: error?.issues[0]?.message };
  });
  const servingGrams = weights.map(({ grams }) => grams / cookedServings);
  const unservedPot = { date, meal, ...course, cookedServings, servingGrams };
  const plates = editedPlates ?? suggestPlates(unservedPot, plannedMeal?.plates, plan);
  const pot = { ...unservedPot, plates };
  const plateNames = usePlateNames(plates, plan);
  const restServings = roundTo(cookedServings - sumPortions(plates), 2);
  const useByDate = createLeftover(pot)?.useByDate;
  const shouldLog = !isLogged && Boolean(findOwnPlate(plates, plan)?.portion);
  const serving = useAction(async () => {
    await servePot(pot, plan, shouldLog);
    navigateBack();
  });

  return (
    <Screen
      title={t('serve.title')}
      footer={
        <Button
          icon="checkmark"
          label={t(shouldLog ? 'serve.confirmAndLog' : 'serve.confirm')}
          isDisabled={isLogged === undefined || weights.some(({ error }) => error)}
          isBusy={serving.isPending}
          onPress={serving.run}
        />
      }
    >
      <Section title={t('serve.weight')}>
        <Card>
          {weights.map(({ recipe, estimatedGrams, isDoubtful, error }, index) => (
            <TextField
              key={index}
              label={recipe.title}
              value={weightTexts[index] ?? ''}
              placeholder={estimatedGrams > 0 ? `≈ ${Math.round(estimatedGrams)}` : undefined}
              suffix={t('common:units.g')}
              inputMode="decimal"
              error={error}
              warning={
                isDoubtful
                  ? t('serve.doubtfulWeight', { grams: formatGrams(Math.round(estimatedGrams)) })
                  : undefined
              }
              onChangeText={(text) => setWeightTexts({ ...weightTexts, [index]: text })}
            />
          ))}
          <AppText variant="small" color="secondary">
            {t('serve.weightHint')}
          </AppText>
        </Card>
      </Section>
      {!plannedMeal && <MealChips value={meal} onChange={setMeal} />}
      <Section title={t('serve.plates')}>
        <ListGroup>
          {plates.map((plate, index) => (
            <PlateRow
              key={index}
              name={plateNames[index] ?? ''}
              portion={plate.portion}
              maxPortion={plate.portion + restServings}
              servingGrams={servingGrams}
              avoidedIngredient={
                findPlateViolation(course, plate.eaterId, plan)?.ingredientName?.[language]
              }
              onChange={(portion) =>
                setEditedPlates(
                  plates.map((other) => (other === plate ? { ...plate, portion } : other)),
                )
              }
            />
          ))}
        </ListGroup>
      </Section>
      {useByDate ? (
        <ListGroup testID="leftover">
          <ListRow
            icon="file-tray-outline"
            title={t('serve.leftover', {
              amount: formatPlateGrams(servingGrams, restServings) || formatServings(restServings),
            })}
            subtitle={t('serve.leftoverHint', { date: formatShortDate(useByDate) })}
          />
        </ListGroup>
      ) : null}
      {plates.length > 1 && (
        <AppText variant="small" color="tertiary">
          {t('serve.offerHint')}
        </AppText>
      )}
    </Screen>
  );
}
