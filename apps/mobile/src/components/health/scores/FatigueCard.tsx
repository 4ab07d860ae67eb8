import { BASELINE_LOAD_SCORE } from '@tarelka/core/health/scores/trainingLoad';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { LineChart } from 'react-native-wagmi-charts';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import type { ScoreReport } from '../../../services/health/metrics/dailySummary';
import { AppText } from '../../ui/AppText';
import { ChartFrame } from '../../ui/charts/ChartFrame';
import { ChartGuide } from '../../ui/charts/ChartMarks';
import { Column, Row } from '../../ui/Layout';
import { SCORE_APPEARANCES } from '../metrics/healthAppearance';
import { InputRow, ScoreCard } from './ScoreCard';

const CHART_HEIGHT = 112;
const CHART_GUTTER = 6;
/** The library subtracts this from the height, for cursor labels that this chart does not use. */
const RESERVED_LABEL_HEIGHT = 40;
const SCORE_RANGE = { min: 0, max: 100 };

function getScoreY(score: number): number {
  return CHART_GUTTER + (CHART_HEIGHT - 2 * CHART_GUTTER) * (1 - score / SCORE_RANGE.max);
}

/** Each point is centered over its date's column. */
function FatigueLine({
  history,
  width,
}: {
  history: ScoreReport['fatigueHistory'];
  width: number;
}): ReactElement {
  const { colors, fills } = useTheme();
  const color = fills[SCORE_APPEARANCES.fatigue.color];
  const points = history.flatMap(({ score }, index) =>
    score === null ? [] : { timestamp: ((index + 0.5) * width) / history.length, value: score },
  );
  const [startX = 0, endX = 0] = [points[0]?.timestamp, points[points.length - 1]?.timestamp];
  return (
    <>
      <Svg width={width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
        {points.map(({ timestamp: x }) => (
          <Line
            key={x}
            x1={x}
            x2={x}
            y1={CHART_GUTTER}
            y2={CHART_HEIGHT - CHART_GUTTER}
            stroke={colors.track}
          />
        ))}
        <ChartGuide y={getScoreY(BASELINE_LOAD_SCORE)} width={width} />
        {points.map(({ timestamp, value }) => (
          <Circle key={timestamp} cx={timestamp} cy={getScoreY(value)} r={4} fill={color} />
        ))}
      </Svg>
      {points.length > 1 && (
        <LineChart.Provider
          key={points.length}
          data={points}
          xDomain={[startX, endX]}
          yRange={SCORE_RANGE}
        >
          <LineChart
            absolute
            width={endX - startX}
            height={CHART_HEIGHT + RESERVED_LABEL_HEIGHT}
            yGutter={CHART_GUTTER}
            style={{ left: startX }}
          >
            <LineChart.Path color={color} width={2.5} showInactivePath={false} />
          </LineChart>
        </LineChart.Provider>
      )}
    </>
  );
}

export function FatigueCard({ scores }: { scores: ScoreReport }): ReactElement {
  const { fatigue, fatigueHistory } = scores;
  const { t } = useTranslation('health');
  const { formatDate, formatNumber } = useFormatters();
  return (
    <ScoreCard name="fatigue" scores={scores}>
      {fatigue && (
        <>
          <Column gap="xs" testID="fatigue-chart">
            <ChartFrame height={CHART_HEIGHT}>
              {(width) => <FatigueLine history={fatigueHistory} width={width} />}
            </ChartFrame>
            <Row style={styles.columns}>
              {fatigueHistory.map(({ date, score }) => (
                <Column key={date} accessible align="center" isFlexible>
                  <AppText variant="smallStrong" maxFontSizeMultiplier={1.3} isNumeric>
                    {score ?? '—'}
                  </AppText>
                  <AppText variant="caption" color="tertiary" maxFontSizeMultiplier={1.3}>
                    {formatDate(date, 'dd')}
                  </AppText>
                </Column>
              ))}
            </Row>
          </Column>
          <InputRow
            label={t('fatigue.acute')}
            detail={t('fatigue.chronic', { value: formatNumber(fatigue.chronicLoad) })}
            value={formatNumber(fatigue.acuteLoad)}
          />
        </>
      )}
    </ScoreCard>
  );
}

const styles = StyleSheet.create({ columns: { gap: 0 } });
