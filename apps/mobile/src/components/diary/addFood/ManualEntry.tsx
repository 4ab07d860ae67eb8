import { listIncludedItems } from '@tarelka/core/diary/capture/mealReview';
import {
  createFoodDraft,
  type DiarySection,
  type EntryDraft,
} from '@tarelka/core/diary/entries/entry';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { router } from 'expo-router';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFoodLookup } from '../../../hooks/diary/addFood/useFoodLookup';
import { useTypedMeal } from '../../../hooks/diary/addFood/useTypedMeal';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { logEntries } from '../../../stores/diary/entries/diaryStore';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { QueryView } from '../../ui/QueryView';
import { ScreenBody } from '../../ui/Screen';
import { ReviewItems } from '../capture/ReviewItems';
import { RestaurantsButton } from '../restaurants/RestaurantsButton';
import { FoodSuggestions } from './FoodSuggestions';
import { SearchResults, type RecipeSearchSlot } from './SearchResults';

interface ManualEntryProps extends RecipeSearchSlot {
  section: DiarySection;
  query: string;
  onLogged: () => void;
}

/** The part of Add Food that needs no network and no quota. */
export const ManualEntry = memo(function ManualEntry({
  section,
  query,
  searchRecipes,
  onLogged,
}: ManualEntryProps): ReactElement {
  const { t } = useTranslation(['addFood', 'common']);
  const { formatKcal } = useFormatters();
  const [hasLogged, setHasLogged] = useState(false);
  const lookupQuery = useFoodLookup();
  const [typedMeal, correctTypedMeal] = useTypedMeal(query, lookupQuery.data);
  const typedDrafts = typedMeal
    ? listIncludedItems(typedMeal).map(({ food, amount }) => createFoodDraft(food, amount))
    : [];
  const logTypedMeal = useAction(async () => {
    await logEntries(typedDrafts.map((draft) => ({ ...draft, ...section })));
    navigateBack();
  });

  async function logDraft(draft: EntryDraft): Promise<void> {
    await logEntries([{ ...draft, ...section }]);
    setHasLogged(true);
    onLogged();
  }

  function renderFooter(): ReactNode {
    if (typedDrafts.length === 0)
      return hasLogged && <Button label={t('common:actions.done')} onPress={navigateBack} />;
    const kcal = formatKcal(sumBy(typedDrafts, ({ content }) => content.nutrients.kcal));
    return (
      <Button
        label={t('typedMeal.add', { count: typedDrafts.length, kcal })}
        isBusy={logTypedMeal.isPending}
        onPress={logTypedMeal.run}
      />
    );
  }

  return (
    <ScreenBody footer={renderFooter()}>
      {typedMeal && (
        <Column testID="typed-meal">
          <Section title={t('typedMeal.title')}>
            <ReviewItems review={typedMeal} onChange={correctTypedMeal} />
          </Section>
        </Column>
      )}
      {query !== '' && (typedMeal?.items.length ?? 0) <= 1 && (
        <QueryView query={lookupQuery}>
          {(lookup) => (
            <SearchResults
              query={query}
              lookup={lookup}
              searchRecipes={searchRecipes}
              hasTypedMeal={typedMeal !== null}
              onLog={logDraft}
            />
          )}
        </QueryView>
      )}
      {query === '' && <FoodSuggestions meal={section.meal} onLog={logDraft} />}
      <Row align="stretch">
        <Button
          variant="secondary"
          isFlexible
          label={t('quickAdd.title')}
          onPress={() => router.push({ pathname: '/quick-add', params: section })}
        />
        <Button
          variant="secondary"
          isFlexible
          label={t('customFood.title')}
          onPress={() =>
            router.push({ pathname: '/custom-food', params: { ...section, name: query } })
          }
        />
      </Row>
      <RestaurantsButton section={section} />
    </ScreenBody>
  );
});
