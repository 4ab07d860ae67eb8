import { compareScore, STABLE_DATA_DAY_COUNT } from '@tarelka/core/health/scores/scores';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useDailySummary } from '../../../stores/health/scores/summaryStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { ScoreRing } from './ScoreRing';

const RING_NAMES = ['recovery', 'load'] as const;

export function HomeScoreRings(): ReactElement | null {
  const { t } = useTranslation('health');
  const scores = useDailySummary(useToday()).data?.scores;
  if (!scores || (!scores.recovery && !scores.load)) return null;

  function getCaption(name: (typeof RING_NAMES)[number], score: number | undefined): string {
    if (score === undefined) return t('notEnoughData');
    return name === 'load' && score === 0
      ? t('load.none')
      : t(`comparisons.${compareScore(name, score)}`);
  }

  return (
    <Card
      testID="score-rings"
      style={styles.card}
      onPress={() => router.navigate('/health?section=scores')}
    >
      <Row isWrapping>
        {RING_NAMES.map((name) => (
          <Row key={name} style={styles.score}>
            <ScoreRing name={name} score={scores[name]?.score} isCompact />
            <Column style={styles.caption}>
              <AppText variant="smallStrong">{t(`${name}.title`)}</AppText>
              <AppText variant="caption" color="secondary">
                {getCaption(name, scores[name]?.score)}
              </AppText>
            </Column>
          </Row>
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
  caption: { flexShrink: 1, maxWidth: 160 },
});
