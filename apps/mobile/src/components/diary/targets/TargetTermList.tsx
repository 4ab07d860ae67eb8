import { ACTIVITY_LEVELS, ACTIVITY_NAMES } from '@tarelka/core/account/profile/profile';
import {
  listTargetTerms,
  type DayTargets,
  type TargetTerm,
} from '@tarelka/core/diary/targets/dayTargets';
import { MIN_TARGET_KCAL } from '@tarelka/core/diary/targets/targets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useVolumeUnit } from '../../../hooks/diary/entries/useVolumeUnit';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Layout';
import { ListGroup, ListRow } from '../../ui/List';

/** Shows each term of a day's calorie target, and their sum. */
export function TargetTermList({ targets }: { targets: DayTargets }): ReactElement {
  const { t } = useTranslation(['targets', 'onboarding']);
  const { formatKcal, formatGrams, formatNumber } = useFormatters();
  const { formatVolume } = useVolumeUnit();
  const { inputs, allowance } = targets;

  function describeTerm({ kind, kcal }: TargetTerm): { title: string; subtitle?: string } {
    switch (kind) {
      case 'resting':
        return { title: t('terms.resting'), subtitle: t('terms.restingBasis') };
      case 'activityLevel': {
        const factor = inputs?.activity ?? ACTIVITY_LEVELS[0];
        return {
          title: t(`onboarding:activity.${ACTIVITY_NAMES[factor]}.label`),
          subtitle: t('terms.activityBasis', { factor: formatNumber(factor, 3) }),
        };
      }
      case 'goal':
        return { title: t(kcal < 0 ? 'onboarding:goal.lose.label' : 'onboarding:goal.gain.label') };
      case 'floor':
        return {
          title: t('terms.floor'),
          subtitle: t('terms.floorBasis', { kcal: formatKcal(MIN_TARGET_KCAL) }),
        };
      case 'weekday':
        return {
          title: t(kcal > 0 ? 'terms.higherDay' : 'terms.lowerDay'),
          subtitle: t('terms.weekdayBasis'),
        };
      case 'allowance':
        return {
          title: t('terms.allowance'),
          subtitle: t('terms.allowanceBasis', {
            carbs: formatGrams(allowance.carbsG),
            water: formatVolume(allowance.waterMl),
          }),
        };
      case 'override':
        return { title: t('terms.override'), subtitle: t('terms.overrideBasis') };
      case 'snapshot':
        return { title: t('terms.snapshot') };
    }
  }

  return (
    <ListGroup testID="energy-breakdown">
      {listTargetTerms(targets).map((term, index) => {
        const sign = term.kcal < 0 ? '−' : '+';
        return (
          <ListRow
            key={term.kind}
            {...describeTerm(term)}
            value={(index === 0 ? '' : sign) + formatKcal(Math.abs(term.kcal))}
          />
        );
      })}
      <Row accessible style={styles.total}>
        <AppText variant="title" isFlexible>
          {t('terms.total')}
        </AppText>
        <AppText variant="title" isNumeric>
          {formatKcal(targets.values.kcal)}
        </AppText>
      </Row>
    </ListGroup>
  );
}

const styles = StyleSheet.create({ total: { padding: spacing.lg } });
