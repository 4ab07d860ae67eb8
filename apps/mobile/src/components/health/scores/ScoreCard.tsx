import type { DailyScores } from '@tarelka/core/health/scores/scores';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useScoreSummary, type RingScoreName } from '../../../hooks/health/scores/useScoreSummary';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { ScoreRing } from './ScoreRing';

interface ScoreCardProps {
  name: RingScoreName;
  scores: DailyScores;
  children: ReactNode;
}

export function ScoreCard({ name, scores, children }: ScoreCardProps): ReactElement {
  const { t } = useTranslation('health');
  const { summary } = useScoreSummary(scores, name);
  return (
    <Card testID={`${name}-card`}>
      <Row gap="lg">
        <ScoreRing name={name} score={scores[name]?.score} />
        <AppText role="heading" variant="title" isFlexible>
          {summary}
        </AppText>
      </Row>
      {children}
      {!scores[name] && (
        <AppText variant="small" color="secondary">
          {t(`${name}.requirement`)}
        </AppText>
      )}
    </Card>
  );
}

interface InputRowProps {
  label: string;
  value: string;
  /** Smaller text under the label, such as the usual value. */
  detail?: string;
}

/** One input of a score. */
export function InputRow({ label, value, detail }: InputRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="md" style={[styles.inputRow, { borderColor: colors.border }]}>
      <Column isFlexible>
        <AppText variant="label">{label}</AppText>
        {detail ? (
          <AppText variant="small" color="secondary">
            {detail}
          </AppText>
        ) : null}
      </Column>
      <AppText variant="subtitle" align="right" isNumeric>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  inputRow: { paddingTop: spacing.md, borderTopWidth: StyleSheet.hairlineWidth },
});
