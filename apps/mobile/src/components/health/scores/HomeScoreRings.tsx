import { compareScore, STABLE_DATA_DAY_COUNT } from '@tarelka/core/health/scores/scores';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
    <Card testID="score-rings" onPress={() => router.navigate('/health?section=scores')}>
      <Row align="flex-start">
        {RING_NAMES.map((name) => (
          <Column key={name} gap="sm" align="center" isFlexible>
            <ScoreRing name={name} score={scores[name]?.score} />
            <Column>
              <AppText variant="smallStrong" align="center">
                {t(`${name}.title`)}
              </AppText>
              <AppText variant="caption" color="secondary" align="center">
                {getCaption(name, scores[name]?.score)}
              </AppText>
            </Column>
          </Column>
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
