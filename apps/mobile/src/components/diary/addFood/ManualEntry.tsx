import { createReviewEntries, findCommonSection } from '@tarelka/core/diary/capture/mealReview';
import type { DiarySection, EntryDraft } from '@tarelka/core/diary/entries/entry';
import { sumEntryKcal } from '@tarelka/core/diary/entries/entryTotals';
import type { Meal } from '@tarelka/core/diary/entries/meals';
import { MAX_NAME_LENGTH } from '@tarelka/core/platform/common/language';
import { truncateText } from '@tarelka/core/platform/common/text';
import { router } from 'expo-router';
import { memo, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { FoodLookup } from '../../../hooks/diary/addFood/useFoodLookup';
import type { TextReview } from '../../../hooks/diary/capture/useParsedReview';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { logReview } from '../../../stores/diary/capture/correctionStore';
import { logEntries, useLogCountStore } from '../../../stores/diary/entries/diaryStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import type { QueryResult } from '../../../stores/platform/sync/defineLocalQuery';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { QueryView } from '../../ui/QueryView';
import { ScreenBody } from '../../ui/Screen';
import { AttachedPhoto } from '../capture/AttachedPhoto';
import { ReviewItems } from '../capture/ReviewItems';
import { ReviewMealChips } from '../capture/ReviewMealChips';
import { RestaurantsButton } from '../restaurants/RestaurantsButton';
import { UnresolvedCount } from '../capture/UnresolvedPhrase';
import { FoodSuggestions } from './FoodSuggestions';
import { SearchResults, type RecipeSearchSlot } from './SearchResults';

interface ManualEntryProps extends RecipeSearchSlot {
  section: DiarySection;
  query: string;
  lookupQuery: QueryResult<FoodLookup>;
  /** The meal that `query` describes. */
  typedReview: TextReview | null;
  /** Saved with everything that is logged here. */
  photoMediaId: string | null;
  onMealChange: (meal: Meal) => void;
  onPhotoRemove: () => void;
  onFoodLogged: () => void;
  onMealLogged: () => void;
}

/** The part of Add Food that needs no network and no quota. */
export const ManualEntry = memo(function ManualEntry({
  section,
  query,
  searchRecipes,
  lookupQuery,
  typedReview,
  photoMediaId,
  onMealChange,
  onPhotoRemove,
  onFoodLogged,
  onMealLogged,
}: ManualEntryProps): ReactElement {
  const { t } = useTranslation(['addFood', 'common']);
  const { formatKcal } = useFormatters();
  const logCount = useLogCountStore((state) => state.logCount);
  const [initialLogCount] = useState(logCount);
  const destination = { section, today: useToday() };
  const typedRows = typedReview?.rows ?? [];
  const commonSection = findCommonSection(typedRows, destination);
  const typedEntries = createReviewEntries(typedRows, destination, 'search');
  const logTypedMeal = useAction(async () => {
    await logReview(
      typedEntries.map((entry) => ({ ...entry, photoMediaId })),
      typedRows,
    );
    onMealLogged();
  });
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => scrollView.current?.scrollTo({ y: 0, animated: false }), [query]);

  /** A search result goes to the section that the header shows. */
  async function logDrafts(...drafts: EntryDraft[]): Promise<void> {
    const shownSection = commonSection ?? section;
    await logEntries(drafts.map((draft) => ({ ...draft, ...shownSection, photoMediaId })));
    onFoodLogged();
  }

  function renderFooter(): ReactNode {
    if (typedEntries.length === 0)
      return (
        logCount > initialLogCount && (
          <Button label={t('common:actions.done')} onPress={navigateBack} />
        )
      );
    const kcal = formatKcal(sumEntryKcal(typedEntries));
    return (
      <>
        <UnresolvedCount rows={typedRows} />
        <Button
          label={t('typedMeal.add', { count: typedEntries.length, kcal })}
          isBusy={logTypedMeal.isPending}
          onPress={logTypedMeal.run}
        />
      </>
    );
  }

  return (
    <ScreenBody scrollRef={scrollView} footer={renderFooter()}>
      <AttachedPhoto mediaId={photoMediaId} onRemove={onPhotoRemove} />
      {typedReview && (
        <Column testID="typed-meal">
          <Section title={t('typedMeal.title')}>
            <ReviewItems
              review={typedReview}
              destination={destination}
              hasCommonSection={commonSection !== null}
            />
            {typedReview.hasStatedSection && (
              <ReviewMealChips rows={typedRows} destination={destination} onChange={onMealChange} />
            )}
          </Section>
        </Column>
      )}
      {query !== '' && (
        <QueryView query={lookupQuery}>
          {(lookup) => (
            <SearchResults
              query={query}
              lookup={lookup}
              searchRecipes={searchRecipes}
              namesSeveralFoods={typedRows.filter(({ kind }) => kind !== 'unresolved').length > 1}
              hasTypedMeal={typedReview !== null}
              onLog={logDrafts}
            />
          )}
        </QueryView>
      )}
      {query === '' && <FoodSuggestions section={section} onLog={logDrafts} />}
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
            router.push({
              pathname: '/custom-food',
              params: { ...section, name: truncateText(query, MAX_NAME_LENGTH) },
            })
          }
        />
      </Row>
      <RestaurantsButton section={section} />
    </ScreenBody>
  );
});
