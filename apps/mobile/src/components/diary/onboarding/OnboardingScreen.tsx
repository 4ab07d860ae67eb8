import { useLocales } from 'expo-localization';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changeUnitSystem, useProfileForm } from '../../../hooks/account/profile/useProfileForm';
import { useGoalPlan } from '../../../hooks/diary/targets/useGoalPlan';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useHardwareBack } from '../../../hooks/platform/common/useHardwareBack';
import { useRememberedLink } from '../../../hooks/platform/common/usePendingLink';
import { getLanguage } from '../../../i18n';
import { createProfile } from '../../../stores/diary/targets/targetStore';
import { signOut } from '../../../stores/platform/sessions/sessionActions';
import { BodyFields } from '../../account/profile/BodyFields';
import {
  ActivityField,
  BirthYearField,
  GoalField,
  SexField,
} from '../../account/profile/ProfileFields';
import { UnitSystemControl } from '../../account/profile/UnitSystemControl';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { ListGroup, SwitchRow } from '../../ui/List';
import { ProgressBar } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { GoalPlanFields } from '../targets/GoalPlanFields';
import { TargetsSummary } from './TargetsSummary';

const STEPS = [
  { name: 'sex', fields: ['sex'], Content: SexField },
  { name: 'birthYear', fields: ['birthYear'], Content: BirthYearField },
  { name: 'body', fields: ['height', 'weight'], Content: BodyFields },
  { name: 'activity', fields: ['activity'], Content: ActivityField },
  { name: 'goal', fields: ['goal'], Content: GoalField },
  { name: 'summary', fields: [], Content: null },
] as const;

export function OnboardingScreen({
  onRemindersAccepted,
}: {
  onRemindersAccepted: () => Promise<void>;
}): ReactElement {
  const { t } = useTranslation(['onboarding', 'auth', 'common']);
  const { form } = useProfileForm({
    unitSystem: useLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric',
  });
  const values = useWatch({ control: form.control });
  const plan = useGoalPlan(form);
  const [stepIndex, setStepIndex] = useState(0);
  const [hasReminders, setHasReminders] = useState(false);
  const { name, fields, Content } = STEPS[stepIndex] ?? STEPS[0];
  const showPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  const submitStep = useAction(async () => {
    if (name === 'summary')
      await form.handleSubmit(async (profile) => {
        await createProfile({ ...profile, language: getLanguage() }, plan.changes);
        if (hasReminders) await onRemindersAccepted();
      })();
    else if (
      (await form.trigger(fields, { shouldFocus: true })) &&
      (name !== 'goal' || plan.validateWeight())
    )
      setStepIndex(stepIndex + 1);
  });
  useRememberedLink();
  useHardwareBack(showPreviousStep);
  const { clearErrors } = form;
  const valuesKey = JSON.stringify(values);
  useEffect(() => clearErrors(), [clearErrors, valuesKey]);

  return (
    <Screen
      key={name}
      toolbar={
        <Row gap="md">
          <IconButton
            icon={showPreviousStep ? 'chevron-back' : 'close'}
            label={t(showPreviousStep ? 'common:actions.back' : 'auth:changeEmail')}
            onPress={showPreviousStep ?? signOut}
          />
          <Column isFlexible>
            <ProgressBar value={stepIndex + 1} max={STEPS.length} thickness={4} />
          </Column>
          <AppText variant="small" color="secondary" isNumeric>
            {t('step', { number: stepIndex + 1, total: STEPS.length })}
          </AppText>
        </Row>
      }
      footer={
        <Button
          label={t(name === 'summary' ? 'start' : 'common:actions.continue')}
          isDisabled={fields.some((field) => values[field] === undefined)}
          onPress={submitStep.run}
        />
      }
    >
      <AppText role="heading" variant="display">
        {t(`${name}.question`)}
      </AppText>
      <AppText variant="bodyLarge" color="secondary">
        {t(`${name}.reason`)}
      </AppText>
      {name === 'body' && (
        <UnitSystemControl
          value={values.unitSystem}
          onChange={(unitSystem) => changeUnitSystem(form, unitSystem)}
        />
      )}
      {Content && <Content form={form} />}
      {name === 'goal' && <GoalPlanFields plan={plan} />}
      {name === 'summary' && plan.draft && (
        <TargetsSummary inputs={plan.draft.inputs}>
          <ListGroup>
            <SwitchRow
              title={t('reminders.title')}
              subtitle={t('reminders.subtitle')}
              isOn={hasReminders}
              onChange={setHasReminders}
            />
          </ListGroup>
        </TargetsSummary>
      )}
    </Screen>
  );
}
