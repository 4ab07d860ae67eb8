import { SLEEP_STAGES } from '@tarelka/core/health/metrics/samples';
import { sumStageMinutes, type SleepNight } from '@tarelka/core/health/scores/sleep';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../../constants/theme';
import { useHealthFormatters } from '../../../hooks/health/metrics/useHealthFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/Layout';
import { SLEEP_STAGE_COLORS } from '../metrics/healthAppearance';

/** One labelled timeline per stage, so that no meaning depends on color. */
export function SleepStageChart({ night }: { night: SleepNight }): ReactElement {
  const { t } = useTranslation('health');
  const { fills, tints } = useTheme();
  const { formatTime } = useFormatters();
  const { formatDuration } = useHealthFormatters();
  const getPercent = (durationMs: number): `${number}%` =>
    `${(100 * durationMs) / (night.endMs - night.startMs)}%`;
  return (
    <Column gap="xs" testID="sleep-stages">
      {SLEEP_STAGES.map((stage) => {
        const intervals = night.stages.filter((interval) => interval.stage === stage);
        if (intervals.length === 0) return null;
        const color = SLEEP_STAGE_COLORS[stage];
        return (
          <View key={stage}>
            <AppText
              variant="caption"
              color="secondary"
            >{`${t(`sleep.stages.${stage}`)} · ${formatDuration(sumStageMinutes(intervals, stage))}`}</AppText>
            <View aria-hidden style={[styles.timeline, { backgroundColor: tints[color] }]}>
              {intervals.map(({ startMs, endMs }) => (
                <View
                  key={startMs}
                  style={[
                    styles.interval,
                    {
                      left: getPercent(startMs - night.startMs),
                      width: getPercent(endMs - startMs),
                      backgroundColor: fills[color],
                    },
                  ]}
                />
              ))}
            </View>
          </View>
        );
      })}
      <Row justify="space-between">
        <AppText variant="caption" color="tertiary">
          {formatTime(night.startMs)}
        </AppText>
        <AppText variant="caption" color="tertiary">
          {formatTime(night.endMs)}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  timeline: { height: 14, marginTop: 2, borderRadius: radii.tag, overflow: 'hidden' },
  interval: { position: 'absolute', top: 0, bottom: 0, minWidth: 2, borderRadius: radii.tag },
});
