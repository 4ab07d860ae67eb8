import { useLocalSearchParams } from 'expo-router';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CAPTURE_TABS, type CaptureTab } from '../../../hooks/diary/capture/useCaptureTabs';
import { useSectionParameters } from '../../../hooks/diary/entries/useSectionParameters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useToday } from '../../../stores/platform/common/clockStore';
import { ScreenFrame } from '../../ui/Screen';
import { SearchField } from '../../ui/TextField';
import { CaptureTabs } from '../capture/CaptureTabs';
import { ManualEntry } from './ManualEntry';
import type { RecipeSearchSlot } from './SearchResults';
import { SectionButton } from './SectionButton';

export function AddFoodScreen({ searchRecipes }: RecipeSearchSlot): ReactElement {
  const { t } = useTranslation(['addFood', 'common']);
  const { formatDay } = useFormatters();
  const parameters = useLocalSearchParams();
  const [section, setSection] = useState(useSectionParameters());
  const [tab, setTab] = useState(CAPTURE_TABS.find((name) => name === parameters.tab) ?? null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const clearQuery = useCallback(() => setQuery(''), []);

  function changeQuery(text: string): void {
    setQuery(text);
    setTab(null);
  }

  function changeTab(newTab: CaptureTab | null): void {
    Keyboard.dismiss();
    setTab(newTab);
  }

  return (
    <ScreenFrame
      title={`${t(`common:meals.${section.meal}`)} · ${formatDay(section.date, useToday())}`}
      actions={<SectionButton section={section} onChange={setSection} />}
      toolbar={
        <SearchField
          label={t('search')}
          autoFocus={!parameters.tab}
          value={query}
          onChangeText={changeQuery}
        />
      }
    >
      <CaptureTabs
        section={section}
        tab={tab}
        onTabChange={changeTab}
        onManualEntry={() => setTab(null)}
      />
      {tab === null && (
        <ManualEntry
          section={section}
          query={deferredQuery}
          searchRecipes={searchRecipes}
          onLogged={clearQuery}
        />
      )}
    </ScreenFrame>
  );
}
