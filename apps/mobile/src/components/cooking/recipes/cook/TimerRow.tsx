import { MINUTE_MS, SECOND_MS } from '@tarelka/core/platform/common/clock';
import { notificationAsync } from 'expo-haptics';
import moment from 'moment';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  extendCookTimer,
  stopCookTimer,
  type CookTimer,
} from '../../../../stores/cooking/recipes/cookTimerStore';
import { getCurrentTime } from '../../../../stores/platform/common/clockStore';
import { AppText } from '../../../ui/AppText';
import { Button, IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { ProgressRing } from '../../../ui/Progress';

const TICK_INTERVAL_MS = 250;

function computeRemainingSeconds(endTimeMs: number): number {
  return Math.max(0, Math.ceil((endTimeMs - getCurrentTime()) / SECOND_MS));
}

export function TimerRow({ timer }: { timer: CookTimer }): ReactElement {
  const { t } = useTranslation('recipes');
  const { id, endTimeMs, durationSeconds, stepNumber } = timer;
  const [remainingSeconds, setRemainingSeconds] = useState(() =>
    computeRemainingSeconds(endTimeMs),
  );
  const isExpired = remainingSeconds === 0;
  const countdown = moment
    .utc(remainingSeconds * SECOND_MS)
    .format(remainingSeconds >= 3600 ? 'H:mm:ss' : 'm:ss');

  useEffect(() => {
    const interval = setInterval(
      () => setRemainingSeconds(computeRemainingSeconds(endTimeMs)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [endTimeMs]);

  useEffect(() => {
    if (isExpired) void notificationAsync();
  }, [isExpired]);

  return (
    <Card testID="cook-timer">
      <Row>
        <ProgressRing size={44} thickness={4} value={remainingSeconds} max={durationSeconds}>
          <Icon
            name={isExpired ? 'checkmark' : 'timer-outline'}
            color={isExpired ? 'success' : 'accent'}
          />
        </ProgressRing>
        <Column isFlexible>
          <AppText
            variant={isExpired ? 'subtitle' : 'heading'}
            color={isExpired ? 'success' : 'text'}
            isNumeric
          >
            {isExpired ? t('cook.timerDone') : countdown}
          </AppText>
          <AppText variant="small" color="secondary">
            {t('stepNumber', { number: stepNumber })}
          </AppText>
        </Column>
        <Button
          variant="text"
          label={t('cook.addMinute')}
          onPress={() => extendCookTimer(timer, MINUTE_MS)}
        />
        <IconButton
          icon="close"
          color="secondary"
          label={t('cook.stopTimer', { number: stepNumber })}
          onPress={() => stopCookTimer(id)}
        />
      </Row>
    </Card>
  );
}
