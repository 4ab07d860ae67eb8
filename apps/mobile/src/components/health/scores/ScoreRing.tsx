import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText';
import { ProgressRing } from '../../ui/Progress';
import { SCORE_APPEARANCES, type ScoreName } from '../metrics/healthAppearance';

interface ScoreRingProps {
  name: ScoreName;
  score: number | undefined;
}

export function ScoreRing({ name, score }: ScoreRingProps): ReactElement {
  return (
    <ProgressRing
      size={64}
      thickness={7}
      value={score ?? 0}
      max={100}
      color={SCORE_APPEARANCES[name].color}
    >
      <AppText
        testID={`${name}-score`}
        variant="title"
        color={score === undefined ? 'tertiary' : 'text'}
        maxFontSizeMultiplier={1.3}
        isNumeric
      >
        {score ?? '—'}
      </AppText>
    </ProgressRing>
  );
}
