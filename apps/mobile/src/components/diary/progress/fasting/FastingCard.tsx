import type { DiarySettings } from '@tarelka/core/diary/entries/diarySettings';
import { HOUR_MS, MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { formatInstant } from '@tarelka/core/platform/common/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../../constants/theme';
import { useIsFastingOffered } from '../../../../hooks/diary/progress/useIsFastingOffered';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import {
  updateDiarySettings,
  useDiarySettings,
} from '../../../../stores/diary/entries/diarySettingsStore';
import { useClockStore } from '../../../../stores/platform/common/clockStore';
import { showToast } from '../../../../stores/platform/common/toastStore';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { ProgressRing } from '../../../ui/Progress';
import { Touchable } from '../../../ui/Touchable';
import { FastingSheet } from './FastingSheet';

function FastingTimer({ settings }: { settings: DiarySettings }): ReactElement {
  const { t } = useTranslation('progress');
  const { formatTime } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const timeMs = useClockStore(({ minuteTimeMs }) => minuteTimeMs);
  const { fastStartedAt, fastingHours } = settings;
  const startMs = fastStartedAt ? Date.parse(fastStartedAt) : timeMs;
  const [elapsedMs, goalMs] = [Math.max(0, timeMs - startMs), fastingHours * HOUR_MS];
  const isGoalReached = elapsedMs >= goalMs;
  const runningKey = isGoalReached ? 'fasting.reached' : 'fasting.until';
  const title = t('fasting.title', { fastingHours, eatingHours: 24 - fastingHours });
  const duration = t('fasting.duration', {
    hours: Math.floor(elapsedMs / HOUR_MS),
    minutes: Math.floor((elapsedMs % HOUR_MS) / MINUTE_MS),
  });

  function startFast(): Promise<void> {
    return updateDiarySettings({ fastStartedAt: formatInstant(timeMs) });
  }

  async function endFast(): Promise<void> {
    await updateDiarySettings({ fastStartedAt: null });
    showToast({
      message: t('fasting.ended', { duration }),
      onUndo: () => updateDiarySettings({ fastStartedAt }),
    });
  }

  return (
    <Card testID="fasting-card" style={styles.card}>
      <Row gap="md">
        <Touchable onPress={() => setIsSheetOpen(true)} style={styles.summary}>
          <ProgressRing size={44} thickness={5} value={elapsedMs} max={goalMs} color="success">
            <Icon name={isGoalReached ? 'checkmark' : 'timer-outline'} color="success" isFill />
          </ProgressRing>
          <Column isFlexible>
            <AppText variant="subtitle" isNumeric>
              {fastStartedAt ? t('fasting.running', { duration }) : title}
            </AppText>
            <AppText variant="small" color="secondary">
              {t(fastStartedAt ? runningKey : 'fasting.idle', {
                hours: fastingHours,
                time: formatTime(startMs + goalMs),
              })}
            </AppText>
          </Column>
        </Touchable>
        <IconButton
          variant="secondary"
          color="accent"
          icon={fastStartedAt ? 'stop' : 'play'}
          label={t(fastStartedAt ? 'fasting.end' : 'fasting.start')}
          isRepeatable={false}
          onPress={fastStartedAt ? endFast : startFast}
        />
      </Row>
      {!fastStartedAt && (
        <AppText variant="caption" color="tertiary">
          {t('fasting.caution')}
        </AppText>
      )}
      {isSheetOpen && (
        <FastingSheet title={title} settings={settings} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}

export function FastingCard(): ReactElement | null {
  const settings = useDiarySettings().data;
  return useIsFastingOffered() && settings ? <FastingTimer settings={settings} /> : null;
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
