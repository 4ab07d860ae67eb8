import {
  findCommonSection,
  NO_CHANGES,
  type ReviewChanges,
} from '@tarelka/core/diary/capture/mealReview';
import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import type { Meal } from '@tarelka/core/diary/entries/meals';
import { MAX_PARSED_TEXT_LENGTH } from '@tarelka/core/food/parsing/parserTypes';
import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useTypedMeal } from '../../../hooks/diary/addFood/useTypedMeal';
import { CAPTURE_TABS, type CaptureTab } from '../../../hooks/diary/capture/useCaptureTabs';
import { useMealCapture } from '../../../hooks/diary/capture/useMealCapture';
import { useReviewContext } from '../../../hooks/diary/capture/useParsedReview';
import { useSectionFormatter } from '../../../hooks/diary/entries/useSectionFormatter';
import { useSectionParameters } from '../../../hooks/diary/entries/useSectionParameters';
import { useLatestCallback } from '../../../hooks/platform/common/useLatestCallback';
import { useToday } from '../../../stores/platform/common/clockStore';
import { ScreenFrame } from '../../ui/Screen';
import { SearchField } from '../../ui/TextField';
import { CaptureTabs } from '../capture/CaptureTabs';
import { ManualEntry } from './ManualEntry';
import type { RecipeSearchSlot } from './SearchResults';
import { SectionButton } from './SectionButton';

export function AddFoodScreen({ searchRecipes }: RecipeSearchSlot): ReactElement {
  const { t } = useTranslation('addFood');
  const formatSection = useSectionFormatter();
  const parameters = useLocalSearchParams();
  const [section, setSection] = useState(useSectionParameters());
  const [tab, setTab] = useState(CAPTURE_TABS.find((name) => name === parameters.tab) ?? null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const destination = { section, today: useToday() };
  const contextQuery = useReviewContext(section);
  const typedMeal = useTypedMeal(deferredQuery, contextQuery.data);
  const typedReview = typedMeal.isMeal ? typedMeal.review : null;

  function changeQuery(text: string): void {
    setQuery(text);
    setTab(null);
    if (!text) typedMeal.review.setChanges(NO_CHANGES);
  }

  /** The query moves to an empty Text tab, where the model can refine it. */
  function changeTab(newTab: CaptureTab | null): void {
    Keyboard.dismiss();
    if (newTab === 'text' && query && !capture.text.text) {
      capture.text.setInput(query, typedMeal.review.changes);
      changeQuery('');
    }
    setTab(newTab);
  }

  function openManualEntry(text: string, changes: ReviewChanges = NO_CHANGES): void {
    setTab(null);
    if (!text.trim()) return;
    setQuery(text.trim());
    typedMeal.review.setChanges(changes);
  }

  const capture = useMealCapture({
    context: contextQuery.data,
    destination,
    tab,
    hasTypedMeal: (typedReview?.rows.length ?? 0) > 1,
    onTabChange: changeTab,
    onManualEntry: openManualEntry,
  });
  const handleFoodLogged = useLatestCallback(() => {
    changeQuery('');
    capture.markPhotoSaved();
  });
  const handleMealLogged = useLatestCallback(() => {
    changeQuery('');
    capture.finishLogging({ photo: capture.attachedMediaId !== null, text: false, search: true });
  });
  const removePhoto = useLatestCallback(() => capture.photo.setMediaId(null));
  const captureRows = capture.isReviewShown ? capture.rows : [];
  const shownRows = tab === null ? (typedReview?.rows ?? []) : captureRows;
  const commonSection = findCommonSection(shownRows, destination);
  const shownSection = commonSection ?? section;

  /** Moves all rows when they share a section, and otherwise only those without a stated one. */
  function changeSection(newSection: DiarySection): void {
    setSection(newSection);
    if (commonSection) (tab === null ? typedReview : capture.text.review)?.overrideSection();
  }

  const changeMeal = useLatestCallback((meal: Meal) => changeSection({ ...shownSection, meal }));

  return (
    <ScreenFrame
      title={formatSection(shownSection)}
      actions={<SectionButton section={shownSection} onChange={changeSection} />}
      toolbar={
        <SearchField
          label={t('search')}
          isGrowing
          autoFocus={!parameters.tab}
          maxLength={MAX_PARSED_TEXT_LENGTH}
          value={query}
          onChangeText={changeQuery}
        />
      }
    >
      <CaptureTabs
        capture={capture}
        contextQuery={contextQuery}
        tab={tab}
        onTabChange={changeTab}
        onMealChange={changeMeal}
      />
      {tab === null && (
        <ManualEntry
          section={section}
          query={deferredQuery}
          lookupQuery={contextQuery}
          typedReview={typedReview}
          photoMediaId={capture.attachedMediaId}
          searchRecipes={searchRecipes}
          onMealChange={changeMeal}
          onPhotoRemove={removePhoto}
          onFoodLogged={handleFoodLogged}
          onMealLogged={handleMealLogged}
        />
      )}
    </ScreenFrame>
  );
}
