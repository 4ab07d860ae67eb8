import { MACRO_KEYS } from '@tarelka/core/food/nutrition/nutrients';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import { useDayProgress, type DayProgress } from '../../../hooks/diary/entries/useDayProgress';
import { NutrientBar } from '../../diary/entries/NutrientBar';
import { TargetButton } from '../../diary/targets/TargetButton';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { QueryView } from '../../ui/QueryView';
import { CalorieRing } from './CalorieRing';

/** On a shorter screen the bars go beside the ring, which keeps recent foods and water in view. */
const MIN_STACKED_WINDOW_HEIGHT = 740;

export function CalorieCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation('diary');
  const isCompact = useWindowDimensions().height < MIN_STACKED_WINDOW_HEIGHT;

  function renderCard({ totals, targets }: DayProgress): ReactElement {
    const ring = (
      <CalorieRing eatenKcal={totals.kcal} targetKcal={targets.kcal} isCompact={isCompact} />
    );
    const bars = MACRO_KEYS.map((nutrient) => (
      <NutrientBar
        key={nutrient}
        nutrient={nutrient}
        totals={totals}
        targets={targets}
        isCompact={isCompact}
      />
    ));
    return (
      <Card style={styles.card}>
        {isCompact ? (
          <Row gap="lg">
            {ring}
            <Column gap="sm" isFlexible>
              {bars}
            </Column>
          </Row>
        ) : (
          ring
        )}
        <Column
          align={isCompact ? 'flex-start' : 'center'}
          style={[styles.target, isCompact && styles.compactTarget]}
        >
          <TargetButton date={date} />
        </Column>
        {!isCompact && bars}
        <Column style={[styles.reviewButton, isCompact ? styles.bottom : styles.top]}>
          <IconButton
            icon="pie-chart-outline"
            label={t('dailyReview')}
            onPress={() => router.push('/review')}
          />
        </Column>
      </Card>
    );
  }

  return (
    <QueryView query={useDayProgress(date)} skeletonHeights={[isCompact ? 206 : 372]}>
      {renderCard}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero },
  target: { marginVertical: -spacing.sm },
  compactTarget: { paddingRight: spacing.xl },
  reviewButton: { position: 'absolute', right: spacing.xs },
  top: { top: spacing.xs },
  bottom: { bottom: spacing.xs },
});
