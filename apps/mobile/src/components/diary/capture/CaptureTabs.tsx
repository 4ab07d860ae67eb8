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
import type { MealCapture } from '../../../hooks/diary/capture/useMealCapture';
import type { QueryResult } from '../../../stores/platform/sync/defineLocalQuery';
import { Column } from '../../ui/Layout';
import { QueryView } from '../../ui/QueryView';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { BarcodeTab } from '../scanning/BarcodeTab';
import { PhotoTab } from './PhotoTab';
import { ReviewList } from './ReviewList';
import { TextTab } from './TextTab';
import { VoiceTab } from './VoiceTab';

interface CaptureTabsProps {
  capture: MealCapture;
  /** Loads what the Text and Voice tabs need. */
  contextQuery: QueryResult<unknown>;
  tab: CaptureTab | null;
  /** Receives null when the selected tab is pressed again. */
  onTabChange: (tab: CaptureTab | null) => void;
  onMealChange: (meal: Meal) => void;
}

/** The four ways to log a meal. It pads itself. */
export function CaptureTabs({
  capture,
  contextQuery,
  tab: requestedTab,
  onTabChange,
  onMealChange,
}: CaptureTabsProps): ReactElement {
  const { t } = useTranslation('capture');
  const tabs = useCaptureTabs();
  const tab = requestedTab === null || tabs.includes(requestedTab) ? requestedTab : 'text';

  function describePhoto(): void {
    const { photo, text } = capture;
    if (!text.text.trim()) text.setText(photo.note);
    onTabChange('text');
  }

  function renderBody(): ReactElement | null {
    if (tab === null) return null;
    if (tab === 'barcode') return <BarcodeTab section={capture.destination.section} />;
    if (capture.isReviewShown)
      return <ReviewList capture={capture} onMealChange={onMealChange} onTabChange={onTabChange} />;
    if (tab === 'photo') return <PhotoTab photo={capture.photo} onDescribe={describePhoto} />;
    if (contextQuery.error) return <QueryView query={contextQuery}>{() => null}</QueryView>;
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
