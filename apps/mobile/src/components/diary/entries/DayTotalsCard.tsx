import { orderMacros } from '@tarelka/core/food/nutrition/macroOrder';
import { MACRO_KEYS } from '@tarelka/core/food/nutrition/nutrients';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import type { DayProgress } from '../../../hooks/diary/entries/useDayProgress';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { TargetButton } from '../targets/TargetButton';
import { NutrientBar } from './NutrientBar';

export function DayTotalsCard({
  date,
  totals,
  targets,
}: Omit<DayProgress, 'entries'> & { date: LocalDate }): ReactElement {
  const nutrientRows = [
    orderMacros(MACRO_KEYS, useFormatters().language),
    ['sugar', 'fiber'],
  ] as const;
  return (
    <Card testID="day-totals" style={styles.card}>
      <TargetButton date={date}>
        <NutrientBar nutrient="kcal" totals={totals} targets={targets} />
      </TargetButton>
      {nutrientRows.map((nutrients) => (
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
          {nutrients.length < MACRO_KEYS.length && <Column isFlexible />}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.sm } });
