import { addActivityAllowance, type DayTargets } from '@tarelka/core/diary/targets/dayTargets';
import { findTargetConflicts } from '@tarelka/core/diary/targets/targetConflicts';
import { computeBaseTargets } from '@tarelka/core/diary/targets/targetHistory';
import {
  DEFAULT_TARGET_OPTIONS,
  type TargetInputs,
} from '@tarelka/core/diary/targets/targetInputs';
import { computeTargets, TARGET_KEYS } from '@tarelka/core/diary/targets/targets';
import { orderMacros } from '@tarelka/core/food/nutrition/macroOrder';
import { getYear } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVolumeUnit } from '../../../hooks/diary/entries/useVolumeUnit';
import { formatTargetText, useTargetsForm } from '../../../hooks/diary/targets/useTargetsForm';
import { useEditorExit } from '../../../hooks/platform/common/useEditorExit';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useProfile } from '../../../stores/account/profile/profileStore';
import { updateTargets, useTargets } from '../../../stores/diary/targets/targetStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { requestConfirmation } from '../../../stores/platform/common/dialogStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { QueryScreen } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { ActivityShareControl } from './ActivityShareControl';
import { TargetTermList } from './TargetTermList';
import { WeekdayPlanFields } from './WeekdayPlanFields';

function TargetsEditor({
  stored,
  inputs,
}: {
  stored: DayTargets;
  inputs: TargetInputs;
}): ReactElement {
  const { t } = useTranslation(['targets', 'settings', 'onboarding', 'common']);
  const { language, formatKcal } = useFormatters();
  const { symbol, mlPerUnit, formatVolume } = useVolumeUnit();
  const { form, draft, getEdit } = useTargetsForm(
    { inputs, overrides: stored.overrides },
    mlPerUnit,
  );
  const targets = addActivityAllowance(
    computeBaseTargets(draft, stored.date),
    stored.date,
    stored.allowance.extraKcal,
  );
  const exitAfter = useEditorExit(form.formState.isDirty);

  async function confirmOverrides(): Promise<boolean> {
    const { kcal, waterMl } = targets.averageValues;
    const formulaTargets = computeTargets(inputs, getYear(stored.date));
    const messages = findTargetConflicts(targets.averageValues, formulaTargets).map((conflict) =>
      t(`conflicts.${conflict.kind}`, {
        kcal: formatKcal(kcal),
        otherKcal: formatKcal(
          conflict.kind === 'macros' ? conflict.macroKcal : formulaTargets.kcal,
        ),
        water: formatVolume(waterMl),
      }),
    );
    return (
      messages.length === 0 ||
      requestConfirmation({
        title: t('conflicts.title'),
        message: messages.join(' '),
        confirmLabel: t('saveAnyway'),
        cancelLabel: t('correct'),
      })
    );
  }

  const save = form.handleSubmit(async (values) => {
    const edit = getEdit(values);
    if (Object.keys(edit.overrides).length > 0 && !(await confirmOverrides())) return;
    exitAfter.run(async () => {
      await updateTargets(edit);
      showToast({ message: t('settings:targets.saved') });
    });
  });
  return (
    <Screen
      title={t('settings:links.targets.title')}
      footer={
        <Button label={t('common:actions.save')} isBusy={exitAfter.isPending} onPress={save} />
      }
    >
      <Section
        title={t('common:dates.today')}
        action={
          <Button
            variant="text"
            label={t('settings:targets.changeGoal')}
            onPress={() => router.push('/settings/goal')}
          />
        }
      >
        <TargetTermList targets={targets} />
      </Section>
      <Section title={t('activity.title')}>
        <AppText variant="small" color="secondary">
          {t('activity.explanation')}
        </AppText>
        <ActivityShareControl
          value={draft.inputs.activityShare}
          onChange={(share) => form.setValue('activityShare', share, { shouldDirty: true })}
        />
      </Section>
      <WeekdayPlanFields
        plan={draft.inputs.weekdayPlan}
        averageKcal={targets.averageValues.kcal}
        onChange={(plan) => form.setValue('weekdayPlan', plan, { shouldDirty: true })}
      />
      <Section title={t('settings:targets.own')}>
        <AppText variant="small" color="secondary">
          {t('settings:targets.explanation')}
        </AppText>
        {orderMacros(TARGET_KEYS, language).map((key) => (
          <FormField
            key={key}
            control={form.control}
            name={`overrides.${key}`}
            label={t(`onboarding:targets.${key}`)}
            inputMode="numeric"
            placeholder={formatTargetText(key, targets.averageValues[key], mlPerUnit)}
            suffix={
              key === 'waterMl'
                ? symbol
                : t(key === 'kcal' ? 'common:units.kcal' : 'common:units.g')
            }
          />
        ))}
      </Section>
    </Screen>
  );
}

/** Waits for the profile, so that a typed volume is never read in the wrong unit. */
export function TargetsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const profile = useProfile().data;
  return (
    <QueryScreen title={t('links.targets.title')} query={useTargets(useToday())}>
      {(targets) =>
        profile && (
          <TargetsEditor
            key={profile.unitSystem}
            stored={targets}
            inputs={targets.inputs ?? { ...DEFAULT_TARGET_OPTIONS, ...profile }}
          />
        )
      }
    </QueryScreen>
  );
}
