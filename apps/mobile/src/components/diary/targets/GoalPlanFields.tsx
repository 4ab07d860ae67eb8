import { convertWeightToKg, WEIGHT_UNITS } from '@tarelka/core/account/profile/bodyUnits';
import { isWeightLossAllowed } from '@tarelka/core/account/profile/profile';
import {
  computeGoalProgress,
  isProteinByGoalWeightOffered,
  listPaceOptions,
} from '@tarelka/core/diary/targets/goalPlan';
import {
  computeEnergyBreakdown,
  computeTargets,
  KCAL_PER_KG,
  MIN_TARGET_KCAL,
} from '@tarelka/core/diary/targets/targets';
import { getYear } from '@tarelka/core/platform/common/dates';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { GoalPlan } from '../../../hooks/diary/targets/useGoalPlan';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useToday } from '../../../stores/platform/common/clockStore';
import { Section } from '../../ui/Card';
import { ListGroup, SwitchRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { RadioCards } from '../../ui/RadioCards';
import { TextField } from '../../ui/TextField';

/** Stands for the null pace, because a radio value is a number. */
const DEFAULT_PACE = 0;

/** The optional goal weight and the pace, with the date that they lead to. */
export function GoalPlanFields({ plan }: { plan: GoalPlan }): ReactElement | null {
  const { t } = useTranslation(['targets', 'common']);
  const { formatDate, formatGrams, formatKcal, formatNumber } = useFormatters();
  const today = useToday();
  const year = getYear(today);
  const weightInput = useRef<TextInput>(null);
  useEffect(() => {
    if (plan.failureCount > 0) weightInput.current?.focus();
  }, [plan.failureCount]);
  if (!plan.draft) return null;
  const { inputs, overrides, currentWeightKg, fixedKcal } = plan.draft;
  if (inputs.goal === 'maintain' || (inputs.goal === 'lose' && !isWeightLossAllowed(inputs, year)))
    return null;

  const symbol = t(`common:units.${WEIGHT_UNITS[plan.unitSystem]}`);
  const selectedPace = inputs.paceKgPerWeek ?? DEFAULT_PACE;
  // Paces that the floor reduces to the same target are listed once, by their actual pace.
  const paces = [selectedPace, DEFAULT_PACE, ...listPaceOptions(inputs, plan.unitSystem)]
    .map((value) => {
      const { kcal, tdee } = computeEnergyBreakdown({ ...inputs, paceKgPerWeek: value }, year);
      const changeKcal = inputs.goal === 'lose' ? tdee - kcal : kcal - tdee;
      return { value, kcal, actualKg: (7 * Math.max(0, changeKcal)) / KCAL_PER_KG };
    })
    .filter(({ kcal }, index, all) => all.findIndex((other) => other.kcal === kcal) === index)
    .sort((first, second) => first.actualKg - second.actualKg);
  const goalWeightKg = inputs.weightGoal?.weightKg;
  const progress = computeGoalProgress(
    { ...inputs, weightKg: currentWeightKg },
    today,
    plan.unitSystem,
  );
  const formatProtein = (isProteinByGoalWeight: boolean): string =>
    formatGrams(computeTargets({ ...inputs, isProteinByGoalWeight }, year).proteinG);
  const isProteinOffered =
    (inputs.isProteinByGoalWeight && goalWeightKg !== undefined) ||
    isProteinByGoalWeightOffered(inputs, year, overrides);

  return (
    <>
      <TextField
        ref={weightInput}
        label={t('plan.weight')}
        hint={t('plan.weightHint')}
        inputMode="decimal"
        suffix={symbol}
        value={plan.weightText}
        error={plan.weightError}
        onChangeText={(weightText) => plan.updateFields({ weightText })}
        onBlur={plan.showWeightError}
      />
      <Section title={t('plan.pace')}>
        <RadioCards
          label={t('plan.pace')}
          value={selectedPace}
          onChange={(pace) =>
            plan.updateFields({ paceKgPerWeek: pace === DEFAULT_PACE ? null : pace })
          }
          options={paces.map(({ value, kcal, actualKg }) => ({
            value,
            label: t(value === DEFAULT_PACE ? 'plan.defaultPace' : 'plan.weeklyPace', {
              weight: `${formatNumber(actualKg / convertWeightToKg(1, plan.unitSystem), 2)}\u00a0${symbol}`,
            }),
            description: t(kcal === MIN_TARGET_KCAL ? 'plan.floorKcal' : 'plan.dailyKcal', {
              kcal: formatKcal(kcal),
            }),
          }))}
        />
      </Section>
      {progress && !progress.isReached && (
        <Notice
          message={
            progress.expectedDate
              ? t('plan.expected', { date: formatDate(progress.expectedDate, 'LL') })
              : t('goal.unreachable')
          }
        />
      )}
      {fixedKcal !== undefined && (
        <Notice tone="warning" message={t('override.notice', { kcal: formatKcal(fixedKcal) })} />
      )}
      {isProteinOffered && (
        <ListGroup>
          <SwitchRow
            title={t('plan.protein')}
            subtitle={t('plan.proteinHint', {
              lowered: formatProtein(true),
              usual: formatProtein(false),
            })}
            isOn={inputs.isProteinByGoalWeight}
            onChange={(isProteinByGoalWeight) => plan.updateFields({ isProteinByGoalWeight })}
          />
        </ListGroup>
      )}
    </>
  );
}
