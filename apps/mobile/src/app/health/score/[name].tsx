import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScoreDetails } from '../../../components/health/scores/ScoreDetails';
import { QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { useDailySummary } from '../../../stores/health/scores/summaryStore';
import { useToday } from '../../../stores/platform/common/clockStore';

const SCORE_NAMES = ['recovery', 'sleep', 'load', 'fatigue', 'energy'] as const;

export default function ScoreRoute(): ReactElement {
  const { t } = useTranslation('health');
  const parameters = useLocalSearchParams();
  const name = SCORE_NAMES.find((candidate) => candidate === parameters.name) ?? 'recovery';
  return (
    <Screen title={t(`${name}.title`)}>
      <QueryView query={useDailySummary(useToday())} skeletonHeights={[320, 120]}>
        {(summary) => <ScoreDetails name={name} summary={summary} />}
      </QueryView>
    </Screen>
  );
}
