import { MAX_TARGET_STEP_KCAL, type CheckIn } from '@tarelka/core/diary/progress/checkIn';
import { GAP_NUTRIENTS } from '@tarelka/core/diary/review/gaps';
import { MIN_TARGET_KCAL, TARGET_KEY_BY_NUTRIENT } from '@tarelka/core/diary/targets/targets';
import { orderMacros } from '@tarelka/core/food/nutrition/macroOrder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../../constants/theme';
import { useWeightUnit } from '../../../../hooks/diary/progress/useWeightUnit';
import { useNutrientFormatter } from '../../../../hooks/diary/review/useNutrientFormatter';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/Card';
import { ListGroup, ListRow } from '../../../ui/List';
import { Notice } from '../../../ui/Notice';

const LIMIT_KCAL = { floor: MIN_TARGET_KCAL, step: MAX_TARGET_STEP_KCAL };

function getReasonKey({
  estimate,
  adjustmentKcal,
}: CheckIn): 'weight' | 'lose' | 'maintain' | 'gain' {
  if (!estimate) return 'weight';
  if (adjustmentKcal === 0) return 'maintain';
  return adjustmentKcal < 0 ? 'lose' : 'gain';
}

export function ProposalSection({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { t } = useTranslation(['progress', 'onboarding', 'targets']);
  const { language } = useFormatters();
  const formatAmount = useNutrientFormatter();
  const { formatWeight } = useWeightUnit();
  const { proposal, current, adjustmentKcal, allowanceKcal, estimate } = checkIn;
  if (!proposal)
    return (
      <Notice
        tone="success"
        message={t('checkIn.unchanged', { kcal: formatAmount('kcal', current.targets.kcal) })}
      />
    );
  const targetRows = orderMacros(GAP_NUTRIENTS, language).map((nutrient) => {
    const key = nutrient === 'water' ? 'waterMl' : TARGET_KEY_BY_NUTRIENT[nutrient];
    return {
      key,
      title: t(`onboarding:targets.${key}`),
      currentText: formatAmount(nutrient, current.targets[key]),
      proposedText: formatAmount(nutrient, proposal.targets[key]),
    };
  });
  const weightRow = {
    key: 'weight',
    title: t('checkIn.profileWeight'),
    currentText: formatWeight(current.weightKg),
    proposedText: formatWeight(proposal.weightKg),
  };
  return (
    <Section title={t('checkIn.proposal')}>
      <AppText variant="small" color="secondary">
        {t(`checkIn.reasons.${getReasonKey(checkIn)}`, {
          kcal: formatAmount('kcal', Math.abs(adjustmentKcal)),
        })}
        {estimate &&
          allowanceKcal > 0 &&
          ` ${t('targets:activity.checkIn', { kcal: formatAmount('kcal', allowanceKcal) })}`}
      </AppText>
      {proposal.limit && (
        <Notice
          message={t(`checkIn.limits.${proposal.limit}`, {
            kcal: formatAmount('kcal', LIMIT_KCAL[proposal.limit]),
          })}
        />
      )}
      <ListGroup>
        {[...targetRows, weightRow]
          .filter(({ currentText, proposedText }) => currentText !== proposedText)
          .map(({ key, title, currentText, proposedText }) => (
            <ListRow
              key={key}
              testID={`proposal-${key}`}
              title={title}
              subtitle={t('checkIn.current', { value: currentText })}
              trailing={
                <AppText variant="subtitle" isNumeric style={styles.proposedValue}>
                  {proposedText}
                </AppText>
              }
            />
          ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ proposedValue: { marginRight: spacing.sm } });
