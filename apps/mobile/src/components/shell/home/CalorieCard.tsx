import { orderMacros } from '@tarelka/core/food/nutrition/macroOrder';
import { MACRO_KEYS } from '@tarelka/core/food/nutrition/nutrients';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import { useDayProgress } from '../../../hooks/diary/entries/useDayProgress';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { NutrientBar } from '../../diary/entries/NutrientBar';
import { TargetButton } from '../../diary/targets/TargetButton';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { QueryView } from '../../ui/QueryView';
import { Touchable } from '../../ui/Touchable';
import { CalorieRing } from './CalorieRing';

function KcalFigure({ name, kcal }: { name: 'eaten' | 'target'; kcal: number }): ReactElement {
  const { t } = useTranslation('home');
  const { formatNumber } = useFormatters();
  return (
    <AppText variant="small" color="secondary" style={styles.figure}>
      {t(name)}{' '}
      <AppText testID={`${name}-kcal`} variant="smallStrong" isNumeric>
        {formatNumber(kcal)}
      </AppText>
    </AppText>
  );
}

export function CalorieCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation(['home', 'diary']);
  const { language } = useFormatters();
  const { colors } = useTheme();
  return (
    <QueryView query={useDayProgress(date)} skeletonHeights={[179]}>
      {({ totals, targets }) => (
        <Card style={styles.card}>
          <Row gap="lg">
            <CalorieRing eatenKcal={totals.kcal} targetKcal={targets.kcal} />
            <Column gap="sm" isFlexible>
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
          <Row justify="space-between" style={[styles.footer, { borderColor: colors.border }]}>
            <KcalFigure name="eaten" kcal={totals.kcal} />
            <TargetButton date={date}>
              <KcalFigure name="target" kcal={targets.kcal} />
            </TargetButton>
            <Touchable
              aria-label={t('diary:dailyReview')}
              onPress={() => router.push('/review')}
              style={styles.reviewLink}
            >
              <AppText variant="smallStrong" color="accent">
                {t('review')}
              </AppText>
              <Icon name="chevron-forward" size={14} color="accent" />
            </Touchable>
          </Row>
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingBottom: 0, borderRadius: radii.hero },
  footer: { borderTopWidth: StyleSheet.hairlineWidth, paddingLeft: spacing.xs },
  figure: { flexShrink: 0 },
  reviewLink: { flexDirection: 'row', alignItems: 'center' },
});
