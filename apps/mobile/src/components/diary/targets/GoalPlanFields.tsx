import { convertWeightToKg, WEIGHT_UNITS } from '@tarelka/core/account/profile/bodyUnits';
import { isWeightLossAllowed } from '@tarelka/core/account/profile/profile';
import {
  isProteinByGoalWeightOffered,
  listPaceOptions,
  projectMilestone,
} from '@tarelka/core/diary/targets/goalPlan';
import { computeTargets, MIN_TARGET_KCAL } from '@tarelka/core/diary/targets/targets';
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
  const kgPerUnit = convertWeightToKg(1, plan.unitSystem);
  const formatWeight = (weightKg: number, maxDecimalCount: number): string =>
    `${formatNumber(weightKg / kgPerUnit, maxDecimalCount)}\u00a0${symbol}`;
  const goalWeightKg = inputs.weightGoal?.weightKg;

  function describePace(paceKgPerWeek: number | null, kcal: number): string {
    const kcalText = t(kcal === MIN_TARGET_KCAL ? 'plan.floorKcal' : 'plan.dailyKcal', {
      kcal: formatKcal(kcal),
    });
    if (goalWeightKg === undefined) return kcalText;
    const { isReached, expectedDate } = projectMilestone(
      { ...inputs, paceKgPerWeek, weightKg: currentWeightKg },
      goalWeightKg,
      today,
    );
    if (isReached) return kcalText;
    const forecast = expectedDate
      ? t('goal.expected', { date: formatDate(expectedDate) })
      : t('goal.unreachable');
    return `${kcalText}\n${forecast}`;
  }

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
        hint={t('plan.weightHint', { weight: formatWeight(currentWeightKg, 1) })}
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
          value={inputs.paceKgPerWeek ?? DEFAULT_PACE}
          onChange={(pace) =>
            plan.updateFields({ paceKgPerWeek: pace === DEFAULT_PACE ? null : pace })
          }
          options={listPaceOptions(inputs, year, plan.unitSystem).map(
            ({ paceKgPerWeek, kcal, actualKgPerWeek }) => ({
              value: paceKgPerWeek ?? DEFAULT_PACE,
              label: t(paceKgPerWeek === null ? 'plan.defaultPace' : 'plan.weeklyPace', {
                weight: formatWeight(actualKgPerWeek, 2),
              }),
              description: describePace(paceKgPerWeek, kcal),
            }),
          )}
        />
      </Section>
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
