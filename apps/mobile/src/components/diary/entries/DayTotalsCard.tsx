import { MACRO_KEYS } from '@tarelka/core/food/nutrition/nutrients';
import type { ReactElement } from 'react';
import type { DayProgress } from '../../../hooks/diary/entries/useDayProgress';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { NutrientBar } from './NutrientBar';

const NUTRIENT_ROWS = [MACRO_KEYS, ['sugar', 'fiber']] as const;

export function DayTotalsCard({ totals, targets }: Omit<DayProgress, 'entries'>): ReactElement {
  return (
    <Card testID="day-totals">
      <NutrientBar nutrient="kcal" totals={totals} targets={targets} />
      {NUTRIENT_ROWS.map((nutrients) => (
        <Row key={nutrients[0]} gap="md" align="flex-end">
          {nutrients.map((nutrient) => (
            <NutrientBar
              key={nutrient}
              nutrient={nutrient}
              totals={totals}
              targets={targets}
              isCompact
              isFlexible
            />
          ))}
        </Row>
      ))}
    </Card>
  );
}
