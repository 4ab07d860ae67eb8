import type { GroupMember } from '@tarelka/core/community/groups/endpoints';
import type { Group } from '@tarelka/core/community/groups/group';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../../hooks/community/feed/confirmAction';
import { openTabPath } from '../../../hooks/platform/common/openTabPath';
import { useOwnUserId } from '../../../stores/community/feed/memberStore';
import {
  removeGroupMember,
  resetInviteLink,
  shareInviteLink,
  useGroupMembers,
} from '../../../stores/community/groups/groupStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ListHeading } from '../feed/shared/ListText';
import { MemberLink } from '../feed/shared/MemberLink';
import { PagedList } from '../feed/shared/PagedList';
import { ContentMenuButton } from '../moderation/ContentMenu';
import { SuspensionGate } from '../moderation/SuspensionGate';
import { GroupHeading } from './GroupHeading';

function MemberRow({ group, member }: { group: Group; member: GroupMember }): ReactElement {
  const { t } = useTranslation('groups');
  const isSelf = useOwnUserId() === member.id;
  const removal = t('info.removal', { returnObjects: true });
  return (
    <Row testID="group-member">
      <MemberLink member={member} caption={member.isOwner ? t('info.owner') : undefined} />
      {!isSelf && (
        <ContentMenuButton
          targetType="user"
          targetId={member.id}
          author={member}
          items={[
            group.role === 'owner' && {
              title: removal.confirmLabel,
              icon: 'person-remove-outline',
              isHiddenWhenSuspended: true,
              onPress: () => confirmAction(removal, () => removeGroupMember(group.id, member.id)),
            },
          ]}
        />
      )}
    </Row>
  );
}

function GroupMenuButton({
  group: { id, role, memberCount, isHidden },
}: {
  group: Group;
}): ReactElement {
  const { t } = useTranslation('groups');
  const isOwner = role === 'owner';
  const reset = t('info.linkReset', { returnObjects: true });
  const leaving = {
    title: t('info.leaving.title'),
    message: t(`info.leaving.${memberCount === 1 ? 'last' : (role ?? 'member')}`),
    confirmLabel: t('info.leaving.confirmLabel'),
  };

  async function replaceLink(): Promise<void> {
    await resetInviteLink(id);
    showToast({ message: t('info.linkReplaced') });
  }

  async function leaveGroup(): Promise<void> {
    await removeGroupMember(id);
    openTabPath('/community?view=groups');
  }

  return (
    <ContentMenuButton
      targetType="group"
      targetId={id}
      author={null}
      isReportable={!isOwner}
      items={[
        isOwner &&
          !isHidden && {
            title: t('form.editTitle'),
            icon: 'create-outline',
            isHiddenWhenSuspended: true,
            onPress: () => router.push(`/community/groups/${id}/edit`),
          },
        isOwner &&
          !isHidden && {
            title: reset.confirmLabel,
            icon: 'refresh-outline',
            isHiddenWhenSuspended: true,
            onPress: () => confirmAction(reset, replaceLink),
          },
        {
          title: leaving.confirmLabel,
          icon: 'exit-outline',
          isDestructive: true,
          onPress: () => confirmAction(leaving, leaveGroup),
        },
      ]}
    />
  );
}

export function GroupInfoScreen({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <Screen
      title={t('info.title')}
      isScrollable={false}
      actions={<GroupMenuButton group={group} />}
      footer={
        group.isHidden ? (
          <Notice tone="warning" message={t('errors.group_under_review')} />
        ) : (
          <SuspensionGate>
            <Button
              icon="share-outline"
              label={t('info.invite')}
              onPress={() => shareInviteLink(group.id)}
            />
          </SuspensionGate>
        )
      }
    >
      <PagedList
        query={useGroupMembers(group.id)}
        itemHeight={44}
        header={
          <>
            <GroupHeading group={group} />
            <ListHeading title={t('info.members')} />
          </>
        }
      >
        {(member) => <MemberRow group={group} member={member} />}
      </PagedList>
    </Screen>
  );
}
