import { createReviewDrafts, type MealReview } from '@tarelka/core/diary/capture/mealReview';
import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import type { Meal } from '@tarelka/core/diary/entries/meals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import {
  CAPTURE_TAB_ICONS,
  useCaptureTabs,
  type CaptureTab,
} from '../../../hooks/diary/capture/useCaptureTabs';
import { useMealCapture } from '../../../hooks/diary/capture/useMealCapture';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useDiscardGuard } from '../../../hooks/platform/common/useDiscardGuard';
import { logEntries } from '../../../stores/diary/entries/diaryStore';
import { Column } from '../../ui/Layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { BarcodeTab } from '../scanning/BarcodeTab';
import { PhotoTab } from './PhotoTab';
import { ReviewList } from './ReviewList';
import { ReviewSource } from './ReviewSource';
import { TextTab } from './TextTab';
import { VoiceTab } from './VoiceTab';

interface CaptureTabsProps {
  section: DiarySection;
  tab: CaptureTab | null;
  /** Receives null when the selected tab is pressed again. */
  onTabChange: (tab: CaptureTab | null) => void;
  /** Called when the model has failed after its retry, or the paywall was dismissed. */
  onManualEntry: () => void;
}

/** The four ways to log a meal. It pads itself, and keeps its input while `tab` is null. */
export function CaptureTabs({
  section,
  tab: requestedTab,
  onTabChange,
  onManualEntry,
}: CaptureTabsProps): ReactElement {
  const { t } = useTranslation('capture');
  const tabs = useCaptureTabs();
  const tab = requestedTab === null || tabs.includes(requestedTab) ? requestedTab : 'text';
  const capture = useMealCapture(tab, onManualEntry);
  const releaseDiscardGuard = useDiscardGuard(capture.hasUnsavedInput);

  async function saveReview(
    review: MealReview,
    inputMethod: CaptureTab,
    meal: Meal,
  ): Promise<void> {
    const drafts = createReviewDrafts(review, inputMethod, capture.photoMediaId);
    await logEntries(drafts.map((draft) => ({ ...draft, date: section.date, meal })));
    releaseDiscardGuard();
    navigateBack();
  }

  function renderBody(): ReactElement | null {
    const { estimate } = capture;
    if (tab === null) return null;
    if (tab === 'barcode') return <BarcodeTab section={section} />;
    if (estimate) {
      return (
        <ReviewList
          key={section.meal}
          header={<ReviewSource capture={capture} estimate={estimate} />}
          review={estimate.review}
          defaultMeal={section.meal}
          onChange={capture.updateReview}
          onSave={(meal) => saveReview(estimate.review, tab, meal)}
        />
      );
    }
    if (tab === 'photo')
      return <PhotoTab capture={capture} onDescribe={() => onTabChange('text')} />;
    return tab === 'voice' ? <VoiceTab capture={capture} /> : <TextTab capture={capture} />;
  }

  return (
    <Column isFlexible={tab !== null}>
      <View style={styles.control}>
        <SegmentedControl
          label={t('tabs.label')}
          options={tabs.map((value) => ({
            value,
            label: t(`tabs.${value}`),
            icon: CAPTURE_TAB_ICONS[value],
          }))}
          value={tab}
          onChange={(value) => onTabChange(value === tab ? null : value)}
        />
      </View>
      {renderBody()}
    </Column>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
