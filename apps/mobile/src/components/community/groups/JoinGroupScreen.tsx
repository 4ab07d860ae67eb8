import type { Group } from '@tarelka/core/community/groups/group';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/platform/common/useAction';
import { joinGroup, useInvitedGroup } from '../../../stores/community/groups/groupStore';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ContentScreen } from '../feed/shared/ContentScreen';
import { SuspensionGate } from '../moderation/SuspensionGate';
import { useTermsGate } from '../moderation/useTermsGate';
import { GroupHeading } from './GroupHeading';

export function JoinGroupScreen({
  group,
  inviteCode,
}: {
  group: Group;
  inviteCode?: string;
}): ReactElement {
  const { t } = useTranslation('groups');
  const { runAfterTerms, termsSheet } = useTermsGate();
  const joining = useAction(async () => {
    if (!group.role) await joinGroup(group.id, inviteCode);
    if (inviteCode) router.replace(`/community/groups/${group.id}`);
  });
  return (
    <Screen
      title={t('title')}
      footer={
        group.role ? (
          <Button label={t('join.openChat')} isBusy={joining.isPending} onPress={joining.run} />
        ) : (
          <SuspensionGate>
            <Button
              label={t('join.action')}
              isBusy={joining.isPending}
              onPress={() => runAfterTerms(joining.run)}
            />
          </SuspensionGate>
        )
      }
    >
      <GroupHeading group={group} />
      <Notice message={t(group.role ? 'join.alreadyMember' : 'join.privacy')} />
      {termsSheet}
    </Screen>
  );
}

export function GroupInviteScreen(): ReactElement {
  const { t } = useTranslation('groups');
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <ContentScreen
      title={t('title')}
      query={useInvitedGroup(code)}
      unavailableMessage={t('join.invalidLink')}
    >
      {(group) => <JoinGroupScreen group={group} inviteCode={code} />}
    </ContentScreen>
  );
}
