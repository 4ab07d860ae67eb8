import { TARGET_KEY_BY_NUTRIENT, type Targets } from '@tarelka/core/diary/targets/targets';
import type { MainNutrientKey } from '@tarelka/core/food/nutrition/nutrientRegistry';
import type { Nutrients } from '@tarelka/core/food/nutrition/nutrients';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Layout';
import { ProgressBar } from '../../ui/Progress';

interface NutrientBarProps {
  nutrient: MainNutrientKey;
  totals: Nutrients;
  targets: Targets;
  /** Uses smaller text and a thinner bar. */
  isCompact?: boolean;
  /** Shares the width of a row, with the figures under the name. */
  isFlexible?: boolean;
}

export function NutrientBar({
  nutrient,
  totals,
  targets,
  isCompact,
  isFlexible,
}: NutrientBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatGrams, formatKcal } = useFormatters();
  const value = totals[nutrient];
  const target = targets[TARGET_KEY_BY_NUTRIENT[nutrient]];
  const valueText = value === null ? formatGrams(null) : formatNumber(value);
  return (
    <Column accessible testID={`${nutrient}-total`} gap="xs" isFlexible={isFlexible}>
      <Column
        justify="space-between"
        align={isFlexible ? undefined : 'baseline'}
        style={!isFlexible && styles.inlineCaption}
      >
        <AppText variant={isCompact ? 'smallStrong' : 'label'}>
          {t(`nutrients.${nutrient}`)}
        </AppText>
        <AppText variant={isCompact ? 'caption' : 'small'} color="secondary" isNumeric>
          {`${valueText} / ${nutrient === 'kcal' ? formatKcal(target) : formatGrams(target)}`}
        </AppText>
      </Column>
      <ProgressBar
        value={value ?? 0}
        max={target}
        color={nutrient === 'kcal' ? 'accent' : nutrient}
        thickness={isCompact ? 6 : 8}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  inlineCaption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
