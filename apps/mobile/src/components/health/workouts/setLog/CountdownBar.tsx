import { SECOND_MS } from '@tarelka/core/platform/common/clock';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useCountdown } from '../../../../hooks/health/workouts/useCountdown';
import { formatMinutesAndSeconds } from '../../../../hooks/health/workouts/useTrainingFormatters';
import { showErrorToast } from '../../../../stores/platform/common/toastStore';
import { AppText } from '../../../ui/AppText';
import { Column, Row } from '../../../ui/Layout';
import { ProgressBar } from '../../../ui/Progress';

interface CountdownBarProps {
  label: string;
  endMs: number;
  startMs: number;
  /** Must have a stable identity. */
  onEnd: (endMs: number) => Promise<void>;
  children: ReactNode;
}

export function CountdownBar({
  label,
  endMs,
  startMs,
  onEnd,
  children,
}: CountdownBarProps): ReactElement {
  const remainingSeconds = useCountdown(endMs) ?? 0;
  const isOver = remainingSeconds === 0;
  useEffect(() => {
    if (isOver) onEnd(endMs).catch(showErrorToast);
  }, [isOver, endMs, onEnd]);

  return (
    <Column gap="sm">
      <ProgressBar
        value={remainingSeconds}
        max={Math.max(1, (endMs - startMs) / SECOND_MS)}
        thickness={4}
      />
      <Row>
        <Column isFlexible>
          <AppText variant="caption" color="secondary">
            {label}
          </AppText>
          <AppText role="timer" variant="heading" isNumeric>
            {formatMinutesAndSeconds(remainingSeconds)}
          </AppText>
        </Column>
        {children}
      </Row>
    </Column>
  );
}
