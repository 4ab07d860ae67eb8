import type { Profile } from '@tarelka/core/account/profile/profile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfileForm } from '../../../hooks/account/profile/useProfileForm';
import { useWeightConfirmation } from '../../../hooks/diary/progress/useWeightConfirmation';
import { useGoalPlan } from '../../../hooks/diary/targets/useGoalPlan';
import { useEditorExit } from '../../../hooks/platform/common/useEditorExit';
import {
  saveGoalInputs,
  useGoalContext,
  type GoalContext,
} from '../../../stores/diary/targets/goalStore';
import { getToday, useToday } from '../../../stores/platform/common/clockStore';
import { BodyFields } from '../../account/profile/BodyFields';
import {
  ActivityField,
  BirthYearField,
  GoalField,
  SexField,
} from '../../account/profile/ProfileFields';
import { GoalPlanFields } from '../../diary/targets/GoalPlanFields';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { QueryScreen } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';

interface ProfileScreenProps {
  /** Shows only the goal, its weight and its pace. */
  isGoalOnly?: boolean;
}

function ProfileEditor({
  context,
  isGoalOnly,
}: ProfileScreenProps & { context: GoalContext & { profile: Profile } }): ReactElement {
  const { t } = useTranslation(['settings', 'onboarding', 'common']);
  const { form, getChanges } = useProfileForm({ ...context.profile, ...context.inputs });
  const plan = useGoalPlan(form, context);
  const confirmWeight = useWeightConfirmation();
  const exitAfter = useEditorExit(form.formState.isDirty || Object.keys(plan.changes).length > 0);
  const save = form.handleSubmit(async (values) => {
    if (!plan.validateWeight()) return;
    const changes = getChanges(values);
    if (
      changes.weightKg &&
      !(await confirmWeight({ date: getToday(), weightKg: changes.weightKg }))
    )
      return;
    exitAfter.run(() => saveGoalInputs({ ...changes, ...plan.changes }));
  });
  const goalFields = (
    <>
      <GoalField form={form} />
      <GoalPlanFields plan={plan} />
    </>
  );
  return (
    <Screen
      title={t(isGoalOnly ? 'onboarding:goal.label' : 'profile.title')}
      footer={
        <Button label={t('common:actions.save')} isBusy={exitAfter.isPending} onPress={save} />
      }
    >
      {isGoalOnly ? (
        goalFields
      ) : (
        <>
          <ListGroup>
            <ListRow
              icon="person-circle-outline"
              title={t('profile.publicTitle')}
              subtitle={t('profile.publicSubtitle')}
              onPress={() => router.push('/community/profile')}
            />
          </ListGroup>
          <BodyFields form={form} />
          <BirthYearField form={form} />
          <Section title={t('onboarding:goal.label')}>{goalFields}</Section>
          <Section title={t('onboarding:activity.label')}>
            <ActivityField form={form} />
          </Section>
          <Section title={t('onboarding:sex.label')}>
            <SexField form={form} />
          </Section>
        </>
      )}
    </Screen>
  );
}

export function ProfileScreen({ isGoalOnly }: ProfileScreenProps): ReactElement {
  const { t } = useTranslation(['settings', 'onboarding']);
  return (
    <QueryScreen
      title={t(isGoalOnly ? 'onboarding:goal.label' : 'profile.title')}
      query={useGoalContext(useToday())}
    >
      {(context) => <ProfileEditor context={context} isGoalOnly={isGoalOnly} />}
    </QueryScreen>
  );
}
