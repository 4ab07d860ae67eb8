import type { LocalDate } from '@tarelka/core/common/dates';
import { MACRO_KEYS } from '@tarelka/core/nutrition/nutrients';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useDayProgress } from '../../hooks/diary/useDayProgress';
import { useFormatters } from '../../hooks/useFormatters';
import { NutrientBar } from '../diary/NutrientBar';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { ProgressRing } from '../ui/Progress';
import { QueryView } from '../ui/QueryView';

const RING_SIZE = 180;
const RING_TEXT_SCALE_LIMIT = 1.3;

function CalorieRing({
  eatenKcal,
  targetKcal,
}: {
  eatenKcal: number;
  targetKcal: number;
}): ReactElement {
  const { t } = useTranslation('home');
  const { formatNumber, formatKcal } = useFormatters();
  const remainingKcal = targetKcal - Math.round(eatenKcal);
  return (
    <Column accessible testID="calorie-ring" gap="sm" align="center">
      <ProgressRing size={RING_SIZE} value={eatenKcal} max={targetKcal}>
        <AppText variant="overline" color="secondary" maxFontSizeMultiplier={RING_TEXT_SCALE_LIMIT}>
          {t('eaten')}
        </AppText>
        <AppText
          testID="eaten-kcal"
          variant="metric"
          isNumeric
          maxFontSizeMultiplier={RING_TEXT_SCALE_LIMIT}
        >
          {formatNumber(eatenKcal)}
        </AppText>
        <AppText
          variant="small"
          color="secondary"
          isNumeric
          maxFontSizeMultiplier={RING_TEXT_SCALE_LIMIT}
        >
          {t(remainingKcal < 0 ? 'over' : 'left', { kcal: formatNumber(Math.abs(remainingKcal)) })}
        </AppText>
      </ProgressRing>
      <AppText testID="target-kcal" variant="small" color="secondary" align="center">
        {t('target', { kcal: formatKcal(targetKcal) })}
      </AppText>
    </Column>
  );
}

export function CalorieCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation('diary');
  return (
    <QueryView query={useDayProgress(date)} skeletonHeights={[372]}>
      {({ totals, targets }) => (
        <Card style={styles.card}>
          <CalorieRing eatenKcal={totals.kcal} targetKcal={targets.kcal} />
          {MACRO_KEYS.map((nutrient) => (
            <NutrientBar key={nutrient} nutrient={nutrient} totals={totals} targets={targets} />
          ))}
          <Column style={styles.reviewButton}>
            <IconButton
              icon="pie-chart-outline"
              label={t('dailyReview')}
              onPress={() => router.push('/review')}
            />
          </Column>
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero },
  reviewButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
