import { HEALTH_DATA_TYPES } from '@tarelka/core/health/metrics/samples';
import { STABLE_DATA_DAY_COUNT } from '@tarelka/core/health/scores/scores';
import { MIN_DATA_DAY_COUNT } from '@tarelka/core/health/scores/trainingLoad';
import { router } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DailySummary } from '../../../services/health/metrics/dailySummary';
import { useDailySummary } from '../../../stores/health/scores/summaryStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { SourcesLink } from '../../account/legal/SourcesLink';
import { AppText } from '../../ui/AppText';
import { ListGroup, ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Skeleton } from '../../ui/Skeleton';
import { ConnectPrompt } from '../metrics/ConnectPrompt';
import { ImportFailureNotice } from '../metrics/ImportFailureNotice';
import { MetricGrid } from '../metrics/MetricGrid';
import { ContributorsCard } from './ContributorsCard';
import { EnergyCard } from './EnergyCard';
import { FatigueCard } from './FatigueCard';
import { LoadCard } from './LoadCard';
import { RecoveryCard } from './RecoveryCard';
import { SleepCard } from './SleepCard';

const SKELETON_HEIGHTS = [280, 280];

function ScoreCards({ summary: { connection, scores } }: { summary: DailySummary }): ReactElement {
  const { t } = useTranslation('health');
  // The first render stops after the cards that fit the screen, so that the tab opens sooner.
  const isFirstRender = useDeferredValue(false, true);
  if (!scores) return <ConnectPrompt connection={connection} />;
  if (connection.lastImportMs === null && !connection.failure)
    return <Skeleton heights={SKELETON_HEIGHTS} />;
  const { dataDayCount, contributors } = scores;
  const grantedCount = connection.grantedTypes.length;
  return (
    <>
      {connection.failure && <ImportFailureNotice code={connection.failure.code} />}
      {dataDayCount < STABLE_DATA_DAY_COUNT && (
        <Notice
          message={
            dataDayCount < MIN_DATA_DAY_COUNT
              ? t('collecting', { days: dataDayCount, required: MIN_DATA_DAY_COUNT })
              : t('provisional', { days: dataDayCount, required: STABLE_DATA_DAY_COUNT })
          }
        />
      )}
      <RecoveryCard recovery={scores.recovery} />
      {(scores.recovery !== null || contributors.length > 0) && (
        <ContributorsCard contributors={contributors} />
      )}
      <SleepCard sleep={scores.sleep} night={scores.night} />
      {isFirstRender ? (
        <Skeleton heights={SKELETON_HEIGHTS} />
      ) : (
        <>
          <LoadCard load={scores.load} sessions={scores.sessions} />
          <FatigueCard fatigue={scores.fatigue} fatigueHistory={scores.fatigueHistory} />
          <EnergyCard energy={scores.energy} />
          <MetricGrid />
        </>
      )}
      {grantedCount < HEALTH_DATA_TYPES.length && (
        <ListGroup>
          <ListRow
            icon="watch-outline"
            title={t('partial.title')}
            subtitle={t('partial.message', {
              granted: grantedCount,
              total: HEALTH_DATA_TYPES.length,
            })}
            onPress={() => router.push('/health/connection')}
          />
        </ListGroup>
      )}
    </>
  );
}

export function ScoresSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <QueryView query={useDailySummary(useToday())} skeletonHeights={SKELETON_HEIGHTS}>
        {(summary) => <ScoreCards summary={summary} />}
      </QueryView>
      <AppText variant="caption" color="tertiary" align="center">
        {t('disclaimer')}
      </AppText>
      <SourcesLink />
    </>
  );
}
