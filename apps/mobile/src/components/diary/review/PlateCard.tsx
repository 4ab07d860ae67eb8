import { MEAL_SHARES, type Meal } from '@tarelka/core/diary/entries/meals';
import { GAP_PERCENT } from '@tarelka/core/diary/review/gaps';
import {
  computeTargetPercent,
  PLATE_NUTRIENTS,
  type PlateNutrient,
} from '@tarelka/core/diary/review/nutrientReview';
import { TARGET_KEY_BY_NUTRIENT } from '@tarelka/core/diary/targets/targets';
import { orderMacros } from '@tarelka/core/food/nutrition/macroOrder';
import { MAIN_NUTRIENT_KEYS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { buildRecord } from '@tarelka/core/platform/common/collections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../../constants/theme';
import type { DayProgress } from '../../../hooks/diary/entries/useDayProgress';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { PlatePicture } from './PlatePicture';

const BANDS: readonly { belowPercent: number; color: ColorName }[] = [
  { belowPercent: GAP_PERCENT, color: 'bandLow' },
  { belowPercent: 90, color: 'bandNear' },
  { belowPercent: 111, color: 'bandOnTarget' },
  { belowPercent: 131, color: 'bandNear' },
];

function getBandColor(percent: number): ColorName {
  return BANDS.find(({ belowPercent }) => percent < belowPercent)?.color ?? 'bandHigh';
}

interface PlateCardProps {
  meal: Meal | undefined;
  selection: DayProgress;
  hasBandColors: boolean;
}

export function PlateCard({
  meal,
  selection: { entries, totals, targets },
  hasBandColors,
}: PlateCardProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { language, formatNumber, formatKcal } = useFormatters();
  const plateNutrients = orderMacros(PLATE_NUTRIENTS, language);
  const percents = buildRecord(MAIN_NUTRIENT_KEYS, (key) =>
    computeTargetPercent(totals[key], targets[TARGET_KEY_BY_NUTRIENT[key]]),
  );

  function renderLabels(nutrients: readonly PlateNutrient[]): ReactElement {
    return (
      <Row justify="space-between">
        {nutrients.map((nutrient, index) => {
          const percent = percents[nutrient];
          const isLowerBound = entries.some(({ content }) => content.nutrients[nutrient] === null);
          return (
            <Column
              key={nutrient}
              accessible
              testID={`plate-${nutrient}`}
              align={index === 0 ? 'flex-start' : 'flex-end'}
            >
              <AppText variant="small" color="secondary">
                {t(`common:nutrients.${nutrient}`)}
              </AppText>
              <AppText
                variant="title"
                color={hasBandColors && percent !== null ? getBandColor(percent) : 'text'}
                isNumeric
              >
                {percent === null ? '—' : `${isLowerBound ? '≥' : ''}${formatNumber(percent)}%`}
              </AppText>
            </Column>
          );
        })}
      </Row>
    );
  }

  return (
    <Card testID="plate">
      <Column>
        {renderLabels(plateNutrients.slice(0, 2))}
        <PlatePicture nutrients={plateNutrients} percents={percents} />
        {renderLabels(plateNutrients.slice(2))}
      </Column>
      <Column gap="xs">
        <AppText variant="title" align="center" isNumeric>
          {t('amountOfTarget', {
            amount: formatNumber(totals.kcal),
            target: formatKcal(targets.kcal),
          })}
        </AppText>
        <AppText variant="caption" color="tertiary" align="center">
          {meal
            ? t('plate.mealLegend', {
                meal: t(`common:meals.${meal}`),
                percent: formatNumber(MEAL_SHARES[meal] * 100),
              })
            : t('plate.legend')}
        </AppText>
      </Column>
    </Card>
  );
}
