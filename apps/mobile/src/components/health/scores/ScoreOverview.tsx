import { getMovementReason, type BodyState } from '@tarelka/core/health/coach/bodyState';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useScoreSummary, type RingScoreName } from '../../../hooks/health/scores/useScoreSummary';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import type { ScoreReport } from '../../../services/health/metrics/dailySummary';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { Touchable } from '../../ui/Touchable';
import { ScoreRing } from './ScoreRing';

const RING_NAMES = ['sleep', 'recovery', 'load'] as const;
const MIN_LARGE_RING_WINDOW_WIDTH = 360;

function RingButton({ name, scores }: { name: RingScoreName; scores: ScoreReport }): ReactElement {
  const { t } = useTranslation('health');
  const isNarrow = useWindowDimensions().width < MIN_LARGE_RING_WINDOW_WIDTH;
  const { caption } = useScoreSummary(scores, name);
  return (
    <Touchable
      testID={`${name}-ring`}
      onPress={() => router.push(`/health/score/${name}`)}
      style={styles.ring}
    >
      <ScoreRing name={name} score={scores[name]?.score} size={isNarrow ? 'medium' : 'large'} />
      <AppText variant="smallStrong" align="center">
        {t(name === 'load' ? 'load.shortTitle' : `${name}.title`)}
      </AppText>
      <AppText
        variant="caption"
        color="secondary"
        align="center"
        maxFontSizeMultiplier={1.1}
        style={isNarrow ? styles.narrowCaption : styles.caption}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

interface ScoreOverviewProps {
  scores: ScoreReport;
  bodyState: BodyState;
}

export function ScoreOverview({ scores, bodyState }: ScoreOverviewProps): ReactElement {
  const { t } = useTranslation('health');
  const { colors } = useTheme();
  return (
    <Card testID="score-overview" style={styles.card}>
      <Row align="flex-start" justify="space-around" isWrapping gap="xs">
        {RING_NAMES.map((name) => (
          <RingButton key={name} name={name} scores={scores} />
        ))}
      </Row>
      <Column style={[styles.advice, { borderColor: colors.border }]}>
        <AppText testID="health-advice" variant="label" align="center">
          {t(`advice.${getMovementReason(bodyState).code}`)}
        </AppText>
        {scores.contributors.length > 0 && (
          <Button
            variant="text"
            label={t('contributors.link')}
            onPress={() => router.push('/health/score/recovery')}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0 },
  ring: { alignItems: 'center', gap: spacing.xs },
  caption: { maxWidth: 96 },
  narrowCaption: { maxWidth: 70 },
  advice: {
    paddingTop: spacing.md,
    marginHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
