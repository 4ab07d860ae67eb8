import { orderMacros } from '@tarelka/core/food/nutrition/macroOrder';
import { MACRO_KEYS } from '@tarelka/core/food/nutrition/nutrients';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import { useDayProgress } from '../../../hooks/diary/entries/useDayProgress';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { NutrientBar } from '../../diary/entries/NutrientBar';
import { TargetButton } from '../../diary/targets/TargetButton';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { QueryView } from '../../ui/QueryView';
import { CALORIE_RING_SIZE, CalorieRing } from './CalorieRing';

/** On a narrower screen the target needs the space that would center the total under the ring. */
const MIN_ALIGNED_FOOTER_WIDTH = 360;

export function CalorieCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation(['home', 'diary']);
  const { language, formatNumber } = useFormatters();
  const isWide = useWindowDimensions().width >= MIN_ALIGNED_FOOTER_WIDTH;
  return (
    <QueryView query={useDayProgress(date)} skeletonHeights={[166]}>
      {({ totals, targets }) => (
        <Card style={styles.card}>
          <Row gap="md">
            <CalorieRing eatenKcal={totals.kcal} targetKcal={targets.kcal} />
            <Column gap="xs" isFlexible>
              {orderMacros(MACRO_KEYS, language).map((nutrient) => (
                <NutrientBar
                  key={nutrient}
                  nutrient={nutrient}
                  totals={totals}
                  targets={targets}
                  isCompact
                />
              ))}
            </Column>
          </Row>
          <Row gap="xs" style={styles.footer}>
            <AppText
              variant="small"
              color="secondary"
              align="center"
              style={[styles.eaten, isWide && styles.underRing]}
            >
              {t('eaten')}{' '}
              <AppText testID="eaten-kcal" variant="smallStrong" isNumeric>
                {formatNumber(totals.kcal)}
              </AppText>
            </AppText>
            <Row isFlexible>
              <TargetButton date={date} testID="target-kcal" />
            </Row>
            <IconButton
              icon="pie-chart-outline"
              label={t('diary:dailyReview')}
              onPress={() => router.push('/review')}
            />
          </Row>
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.md, paddingBottom: 0, borderRadius: radii.hero },
  footer: { marginRight: -spacing.sm },
  eaten: { marginRight: spacing.sm },
  underRing: { minWidth: CALORIE_RING_SIZE },
});
