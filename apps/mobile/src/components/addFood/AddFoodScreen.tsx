import type { EntryDraft } from '@tarelka/core/diary/entry';
import { router } from 'expo-router';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSectionParameters } from '../../hooks/diary/useSectionParameters';
import { useFoodLookup } from '../../hooks/foods/useFoodLookup';
import { navigateBack } from '../../hooks/navigation';
import { logEntries } from '../../stores/diaryStore';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/TextField';
import { FoodSuggestions } from './FoodSuggestions';
import { SearchResults } from './SearchResults';
import { SectionButton } from './SectionButton';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../stores/clockStore';

export function AddFoodScreen(): ReactElement {
  const { t } = useTranslation(['addFood', 'common']);
  const { formatDay } = useFormatters();
  const section = useSectionParameters();
  const [query, setQuery] = useState('');
  const [hasLogged, setHasLogged] = useState(false);
  const deferredQuery = useDeferredValue(query.trim());
  const lookupQuery = useFoodLookup();
  const logDraft = useCallback(
    async (draft: EntryDraft) => {
      await logEntries([{ ...draft, ...section }]);
      setHasLogged(true);
      setQuery('');
    },
    [section],
  );

  return (
    <Screen
      title={`${t(`common:meals.${section.meal}`)} · ${formatDay(section.date, useToday())}`}
      actions={
        <SectionButton section={section} onChange={(newSection) => router.setParams(newSection)} />
      }
      toolbar={<SearchField label={t('search')} autoFocus value={query} onChangeText={setQuery} />}
      footer={hasLogged && <Button label={t('common:actions.done')} onPress={navigateBack} />}
    >
      {deferredQuery ? (
        <QueryView query={lookupQuery}>
          {(lookup) => <SearchResults query={deferredQuery} lookup={lookup} onLog={logDraft} />}
        </QueryView>
      ) : (
        <FoodSuggestions meal={section.meal} onLog={logDraft} />
      )}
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
    </Screen>
  );
}
