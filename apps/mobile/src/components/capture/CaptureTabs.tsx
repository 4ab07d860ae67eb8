import type { DiarySection } from '@tarelka/core/diary/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CAPTURE_TAB_ICONS,
  useCaptureTabs,
  type CaptureTab,
} from '../../hooks/capture/useCaptureTabs';
import { SegmentedControl } from '../ui/SegmentedControl';

interface CaptureTabsProps {
  section: DiarySection;
  tab: CaptureTab | null;
  onTabChange: (tab: CaptureTab | null) => void;
  onManualEntry: () => void;
}

export function CaptureTabs({ tab, onTabChange }: CaptureTabsProps): ReactElement {
  const { t } = useTranslation('capture');
  const options = useCaptureTabs().map((value) => ({
    value,
    label: t(`tabs.${value}`),
    icon: CAPTURE_TAB_ICONS[value],
  }));
  return (
    <SegmentedControl
      label={t('tabs.label')}
      options={options}
      value={tab}
      onChange={onTabChange}
    />
  );
}
