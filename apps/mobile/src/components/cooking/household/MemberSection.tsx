import {
  INVITE_LIFETIME_DAYS,
  type HouseholdMember,
} from '@tarelka/core/cooking/household/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/platform/common/useAction';
import {
  createInviteLink,
  removeMember,
  useMembers,
} from '../../../stores/cooking/household/memberStore';
import { requestConfirmation } from '../../../stores/platform/common/dialogStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { shareText } from '../../../stores/platform/device/sharingActions';
import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';

function MemberList({ members }: { members: readonly HouseholdMember[] }): ReactElement {
  const { t } = useTranslation('household');
  const self = members.find(({ isSelf }) => isSelf);
  const invitation = useAction(async () =>
    shareText(t('members.inviteText', { url: await createInviteLink() })),
  );
  const removal = useAction(async ({ id, name, isSelf }: HouseholdMember) => {
    const action = isSelf ? 'leave' : 'remove';
    const isConfirmed = await requestConfirmation({
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember(id);
    showToast({ message: t(`${action}.done`, { name }) });
  });
  return (
    <ListGroup>
      {members.map((member) => (
        <ListRow
          key={member.id}
          testID="household-member"
          leading={<Avatar name={member.name} />}
          title={member.name}
          subtitle={[member.isSelf && t('members.you'), member.isOwner && t('members.owner')]
            .filter(Boolean)
            .join(' · ')}
          trailing={
            self?.isOwner &&
            !member.isSelf && (
              <IconButton
                icon="person-remove-outline"
                color="secondary"
                label={t('remove.label', { name: member.name })}
                onPress={() => removal.run(member)}
              />
            )
          }
        />
      ))}
      <ListRow
        icon="link"
        title={t('members.invite')}
        subtitle={t('members.inviteHint', { count: INVITE_LIFETIME_DAYS })}
        trailing={null}
        onPress={invitation.run}
      />
      {self && members.length > 1 && (
        <ListRow
          icon="exit-outline"
          title={t('leave.label')}
          isDestructive
          trailing={null}
          onPress={() => removal.run(self)}
        />
      )}
    </ListGroup>
  );
}

export function MemberSection(): ReactElement {
  const { t } = useTranslation('household');
  return (
    <Section title={t('members.title')}>
      <QueryView query={useMembers()} skeletonHeights={[124]}>
        {(members) => <MemberList members={members} />}
      </QueryView>
      <AppText variant="small" color="tertiary">
        {t('members.hint')}
      </AppText>
    </Section>
  );
}
