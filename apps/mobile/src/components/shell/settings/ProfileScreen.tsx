import type { Profile } from '@tarelka/core/account/profile/profile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfileForm } from '../../../hooks/account/profile/useProfileForm';
import { useEditorExit } from '../../../hooks/platform/common/useEditorExit';
import { useProfile } from '../../../stores/account/profile/profileStore';
import { updateTargets } from '../../../stores/diary/targets/targetStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { BodyFields } from '../../account/profile/BodyFields';
import {
  ActivityField,
  BirthYearField,
  GoalField,
  SexField,
} from '../../account/profile/ProfileFields';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { QueryScreen } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';

function ProfileEditor({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['settings', 'onboarding', 'common']);
  const { form, getChanges } = useProfileForm(profile);
  const exitAfter = useEditorExit(form.formState.isDirty);
  const save = form.handleSubmit((values) =>
    exitAfter.run(async () => {
      await updateTargets({ inputs: getChanges(values) });
      showToast({ message: t('profile.saved') });
    }),
  );
  return (
    <Screen
      title={t('profile.title')}
      footer={
        <Button label={t('common:actions.save')} isBusy={exitAfter.isPending} onPress={save} />
      }
    >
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
      <Section title={t('onboarding:goal.label')}>
        <GoalField form={form} />
      </Section>
      <Section title={t('onboarding:activity.label')}>
        <ActivityField form={form} />
      </Section>
      <Section title={t('onboarding:sex.label')}>
        <SexField form={form} />
      </Section>
    </Screen>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <QueryScreen title={t('profile.title')} query={useProfile()}>
      {(profile) => <ProfileEditor profile={profile} />}
    </QueryScreen>
  );
}
