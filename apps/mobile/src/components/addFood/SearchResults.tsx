import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoodLookup } from '../../hooks/foods/useFoodLookup';
import { EmptyState } from '../ui/EmptyState';
import { FoodList, type LogDraft } from './FoodList';
import { createFoodOptions } from './foodOptions';

const RESULT_COUNT = 30;

interface SearchResultsProps {
  query: string;
  lookup: FoodLookup;
  onLog: LogDraft;
}

export const SearchResults = memo(function SearchResults({
  query,
  lookup,
  onLog,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation('addFood');
  const options = useMemo(
    () => createFoodOptions(lookup.searchFoods(query, RESULT_COUNT), lookup),
    [query, lookup],
  );
  return (
    <>
      <FoodList title={t('results')} options={options} initialRowCount={10} onLog={onLog} />
      {options.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t('noResults.title')}
          message={t('noResults.message')}
        />
      )}
    </>
  );
});
