import { HEALTH_DATA_TYPES } from '@tarelka/core/health/metrics/samples';
import { STABLE_DATA_DAY_COUNT } from '@tarelka/core/health/scores/scores';
import { MIN_DATA_DAY_COUNT } from '@tarelka/core/health/scores/trainingLoad';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHealthFormatters } from '../../../hooks/health/metrics/useHealthFormatters';
import { useScoreSummary } from '../../../hooks/health/scores/useScoreSummary';
import type { DailySummary, ScoreReport } from '../../../services/health/metrics/dailySummary';
import { useDailySummary } from '../../../stores/health/scores/summaryStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { SourcesLink } from '../../account/legal/SourcesLink';
import { AppText } from '../../ui/AppText';
import { AfterFirstRender } from '../../ui/DeferredRendering';
import { ListGroup, ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Skeleton } from '../../ui/Skeleton';
import { ConnectPrompt } from '../metrics/ConnectPrompt';
import { ImportFailureNotice } from '../metrics/ImportFailureNotice';
import { MetricGrid } from '../metrics/MetricGrid';
import { SCORE_APPEARANCES } from '../metrics/healthAppearance';
import { ScoreOverview } from './ScoreOverview';

const SKELETON_HEIGHTS = [280, 280];

function SecondaryScores({ scores }: { scores: ScoreReport }): ReactElement {
  const { t } = useTranslation('health');
  const { formatSigned } = useHealthFormatters();
  const { summary } = useScoreSummary(scores, 'fatigue');
  return (
    <ListGroup>
      <ListRow
        testID="fatigue-row"
        icon={SCORE_APPEARANCES.fatigue.icon}
        iconColor={SCORE_APPEARANCES.fatigue.color}
        title={t('fatigue.title')}
        subtitle={summary}
        value={scores.fatigue?.score.toString()}
        onPress={() => router.push('/health/score/fatigue')}
      />
      <ListRow
        testID="energy-row"
        icon={SCORE_APPEARANCES.energy.icon}
        title={t('energy.title')}
        subtitle={t('energy.summary', { kcal: formatSigned(scores.energy.balanceKcal) })}
        onPress={() => router.push('/health/score/energy')}
      />
    </ListGroup>
  );
}

/** These work without health permission too. */
function FeatureLinks(): ReactElement {
  const { t } = useTranslation(['coach', 'findings']);
  return (
    <ListGroup>
      <ListRow
        icon="bulb-outline"
        iconColor="carbs"
        title={t('findings:title')}
        subtitle={t('findings:subtitle')}
        onPress={() => router.push('/health/findings')}
      />
      <ListRow
        icon="calendar-outline"
        iconColor="fat"
        title={t('training.title')}
        subtitle={t('training.subtitle')}
        onPress={() => router.push('/health/training')}
      />
    </ListGroup>
  );
}

function ScoreCards({ summary }: { summary: DailySummary }): ReactElement {
  const { connection, scores, bodyState } = summary;
  const { t } = useTranslation('health');
  if (!scores)
    return (
      <>
        <ConnectPrompt connection={connection} />
        <FeatureLinks />
      </>
    );
  if (connection.lastImportMs === null && !connection.failure)
    return <Skeleton heights={SKELETON_HEIGHTS} />;
  const { dataDayCount } = scores;
  const grantedCount = connection.grantedTypes.length;
  return (
    <>
      {connection.failure && <ImportFailureNotice code={connection.failure.code} />}
      <ScoreOverview scores={scores} bodyState={bodyState} />
      {dataDayCount < STABLE_DATA_DAY_COUNT && (
        <Notice
          message={
            dataDayCount < MIN_DATA_DAY_COUNT
              ? t('collecting', { days: dataDayCount, required: MIN_DATA_DAY_COUNT })
              : t('provisional', { days: dataDayCount, required: STABLE_DATA_DAY_COUNT })
          }
        />
      )}
      <SecondaryScores scores={scores} />
      <FeatureLinks />
      <AfterFirstRender fallback={<Skeleton heights={SKELETON_HEIGHTS} />}>
        <MetricGrid />
      </AfterFirstRender>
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
