import { STABLE_DATA_DAY_COUNT, type DailyScores } from '@tarelka/core/health/scores/scores';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useScoreSummary, type RingScoreName } from '../../../hooks/health/scores/useScoreSummary';
import { useDailySummary } from '../../../stores/health/scores/summaryStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { ScoreRing } from './ScoreRing';

const RING_NAMES = ['recovery', 'load'] as const;
/** Fits both rings in one row on a 390 dp screen. A caption grows from it to the available width. */
const CAPTION_BASE_WIDTH = 110;

function CompactScore({
  name,
  scores,
}: {
  name: RingScoreName;
  scores: DailyScores;
}): ReactElement {
  const { t } = useTranslation('health');
  const { fontScale } = useWindowDimensions();
  const { caption } = useScoreSummary(scores, name);
  return (
    <Row style={styles.score}>
      <ScoreRing name={name} score={scores[name]?.score} size="small" />
      <Column style={styles.text}>
        <AppText variant="smallStrong">{t(`${name}.title`)}</AppText>
        <Row>
          <AppText
            variant="caption"
            color="secondary"
            style={[styles.text, { width: CAPTION_BASE_WIDTH * fontScale }]}
          >
            {caption}
          </AppText>
        </Row>
      </Column>
    </Row>
  );
}

export function HomeScoreRings(): ReactElement | null {
  const { t } = useTranslation('health');
  const scores = useDailySummary(useToday()).data?.scores;
  if (!scores || (!scores.recovery && !scores.load)) return null;

  return (
    <Card
      testID="score-rings"
      style={styles.card}
      onPress={() => router.navigate('/health?section=scores')}
    >
      <Row isWrapping>
        {RING_NAMES.map((name) => (
          <CompactScore key={name} name={name} scores={scores} />
        ))}
      </Row>
      {scores.dataDayCount < STABLE_DATA_DAY_COUNT && (
        <AppText variant="caption" color="tertiary" align="center">
          {t('provisionalLabel')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  score: { flexGrow: 1, maxWidth: '100%' },
  text: { flexGrow: 1, flexShrink: 1 },
});
