import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText';
import { ProgressRing } from '../../ui/Progress';
import { SCORE_APPEARANCES, type ScoreName } from '../metrics/healthAppearance';

const RING_SIZES = {
  small: { size: 42, thickness: 5, variant: 'smallStrong' },
  medium: { size: 64, thickness: 7, variant: 'title' },
  large: { size: 76, thickness: 8, variant: 'heading' },
} as const;

interface ScoreRingProps {
  name: ScoreName;
  score: number | undefined;
  size?: keyof typeof RING_SIZES;
}

export function ScoreRing({ name, score, size = 'medium' }: ScoreRingProps): ReactElement {
  const { variant, ...dimensions } = RING_SIZES[size];
  return (
    <ProgressRing
      {...dimensions}
      value={score ?? 0}
      max={100}
      color={SCORE_APPEARANCES[name].color}
    >
      <AppText
        testID={`${name}-score`}
        variant={variant}
        color={score === undefined ? 'tertiary' : 'text'}
        maxFontSizeMultiplier={1.3}
        isNumeric
      >
        {score ?? '—'}
      </AppText>
    </ProgressRing>
  );
}
