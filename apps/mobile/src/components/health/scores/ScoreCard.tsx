import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import type { ScoreName } from '../metrics/healthAppearance';
import { ScoreRing } from './ScoreRing';

interface ScoreCardProps {
  name: Exclude<ScoreName, 'energy'>;
  /** Null shows "Not enough data" and what the score requires. */
  result: { score: number; summary: string } | null;
  children: ReactNode;
}

export function ScoreCard({ name, result, children }: ScoreCardProps): ReactElement {
  const { t } = useTranslation('health');
  return (
    <Card testID={`${name}-card`}>
      <Row gap="lg">
        <ScoreRing name={name} score={result?.score} />
        <Column isFlexible>
          <AppText role="heading" variant="title">
            {t(`${name}.title`)}
          </AppText>
          <AppText color="secondary">{result?.summary ?? t('notEnoughData')}</AppText>
        </Column>
      </Row>
      {children}
      <AppText variant="caption" color="tertiary">
        {t(`${name}.${result ? 'scale' : 'requirement'}`)}
      </AppText>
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
