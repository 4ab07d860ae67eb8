import {
  getPeriodRange,
  PERIOD_DAY_COUNTS,
  PERIOD_NAMES,
} from '@tarelka/core/diary/progress/periods';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetainedResult } from '../../../hooks/diary/progress/useRetainedResult';
import { usePeriodSummary } from '../../../stores/diary/progress/progressStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { Button, IconButton } from '../../ui/Button';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { CheckInBanner } from './checkIn/CheckInBanner';
import { PeriodCards } from './PeriodCards';
import { PeriodStepper } from './PeriodStepper';
import { WeightSheet } from './WeightSheet';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation('progress');
  const today = useToday();
  const { action } = useLocalSearchParams();
  const [{ dayCount, periodIndex }, setPeriod] = useState({
    dayCount: PERIOD_DAY_COUNTS.week,
    periodIndex: 0,
  });
  const query = useRetainedResult(usePeriodSummary(today, dayCount, periodIndex));
  const shareProgress = (): void =>
    router.push({
      pathname: '/community/new-post',
      params: { type: 'progress', dayCount: Math.min(dayCount, PERIOD_DAY_COUNTS.month) },
    });
  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton icon="share-social-outline" label={t('share')} onPress={shareProgress} />
      }
      toolbar={
        <SegmentedControl
          label={t('period.label')}
          options={PERIOD_NAMES.map((name) => ({
            value: PERIOD_DAY_COUNTS[name],
            label: t(`period.${name}`),
          }))}
          value={dayCount}
          onChange={(value) => setPeriod({ dayCount: value, periodIndex: 0 })}
        />
      }
      footer={
        <Button
          icon="add"
          label={t('weight.log')}
          onPress={() => router.setParams({ action: 'logWeight' })}
        />
      }
    >
      <CheckInBanner />
      <PeriodStepper
        range={getPeriodRange(today, dayCount, periodIndex)}
        periodIndex={periodIndex}
        onChange={(value) => setPeriod({ dayCount, periodIndex: value })}
      />
      <QueryView query={query} skeletonHeights={[320, 280, 320]}>
        {(summary) => <PeriodCards summary={summary} />}
      </QueryView>
      {action === 'logWeight' && (
        <WeightSheet onClose={() => router.setParams({ action: undefined })} />
      )}
    </Screen>
  );
}
