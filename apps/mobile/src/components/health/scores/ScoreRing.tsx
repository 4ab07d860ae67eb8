import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText';
import { ProgressRing } from '../../ui/Progress';
import { SCORE_APPEARANCES, type ScoreName } from '../metrics/healthAppearance';

interface ScoreRingProps {
  name: ScoreName;
  score: number | undefined;
  isCompact?: boolean;
}

export function ScoreRing({ name, score, isCompact }: ScoreRingProps): ReactElement {
  return (
    <ProgressRing
      size={isCompact ? 42 : 64}
      thickness={isCompact ? 5 : 7}
      value={score ?? 0}
      max={100}
      color={SCORE_APPEARANCES[name].color}
    >
      <AppText
        testID={`${name}-score`}
        variant={isCompact ? 'smallStrong' : 'title'}
        color={score === undefined ? 'tertiary' : 'text'}
        maxFontSizeMultiplier={1.3}
        isNumeric
      >
        {score ?? '—'}
      </AppText>
    </ProgressRing>
  );
}
