import { addActivityAllowance } from '@tarelka/core/diary/targets/dayTargets';
import { projectMilestone } from '@tarelka/core/diary/targets/goalPlan';
import { computeBaseTargets } from '@tarelka/core/diary/targets/targetHistory';
import { type TargetInputs } from '@tarelka/core/diary/targets/targetInputs';
import { TARGET_KEY_BY_NUTRIENT } from '@tarelka/core/diary/targets/targets';
import { buildMainNutrients } from '@tarelka/core/food/nutrition/nutrients';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useToday } from '../../../stores/platform/common/clockStore';
import { NutrientSummary } from '../../food/foods/NutrientSummary';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { TargetTermList } from '../targets/TargetTermList';

/** `children` go between the targets and their explanation. */
export function TargetsSummary({
  inputs,
  children,
}: {
  inputs: TargetInputs;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation(['onboarding', 'targets', 'common']);
  const { formatDate } = useFormatters();
  const today = useToday();
  const targets = addActivityAllowance(
    computeBaseTargets({ inputs, overrides: {} }, today),
    today,
    0,
  );
  const goalDate =
    inputs.weightGoal && projectMilestone(inputs, inputs.weightGoal.weightKg, today).expectedDate;
  return (
    <>
      <NutrientSummary
        nutrients={buildMainNutrients((key) => targets.values[TARGET_KEY_BY_NUTRIENT[key]])}
        caption={t('summary.perDay')}
      />
      {goalDate && (
        <Notice
          tone="success"
          message={t('summary.goalDate', { date: formatDate(goalDate, 'LL') })}
        />
      )}
      {children}
      <Section title={t('summary.method')}>
        <TargetTermList targets={targets} />
        <AppText variant="small" color="secondary">
          {t('summary.macroBasis')}
          {inputs.isProteinByGoalWeight &&
            inputs.weightGoal &&
            ` ${t('targets:plan.proteinBasis')}`}
        </AppText>
      </Section>
      <Notice message={t('common:disclaimer')} />
    </>
  );
}
