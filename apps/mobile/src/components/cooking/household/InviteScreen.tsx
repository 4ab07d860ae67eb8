import type { InvitePreview } from '@tarelka/core/cooking/household/endpoints';
import { getErrorCode } from '@tarelka/core/platform/api/errors';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { returnToPlan } from '../../../hooks/cooking/planning/navigation';
import { useAction } from '../../../hooks/platform/common/useAction';
import { joinHousehold, useInvitePreview } from '../../../stores/cooking/household/memberStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/Layout';
import { ListGroup, ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { BroughtRecipes } from './BroughtRecipes';

const EFFECTS = [
  ['shared', 'calendar-outline'],
  ['avoid', 'ban'],
  ['private', 'lock-closed-outline'],
] as const;

function InviteDetails({ invite }: { invite: InvitePreview }): ReactElement {
  const { t } = useTranslation('household');
  if (invite.isMember)
    return (
      <EmptyState
        icon="people-outline"
        title={t('join.memberTitle')}
        message={t('join.memberMessage')}
      />
    );
  return (
    <>
      <Column gap="sm" align="center">
        <Avatar name={invite.inviterName} size={72} />
        <AppText role="heading" variant="heading" align="center">
          {invite.inviterName
            ? t('join.heading', { name: invite.inviterName })
            : t('join.anonymousHeading')}
        </AppText>
        <AppText color="secondary">{t('join.memberCount', { count: invite.memberCount })}</AppText>
      </Column>
      {invite.isLeavingOthers && <Notice tone="warning" message={t('join.leaving')} />}
      <ListGroup>
        {EFFECTS.map(([effect, icon]) => (
          <ListRow
            key={effect}
            icon={icon}
            title={t(`join.${effect}.title`)}
            subtitle={t(`join.${effect}.message`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function InviteScreen({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('household');
  const query = useInvitePreview(code);
  const [personalIds, setPersonalIds] = useState<string[]>([]);
  const joining = useAction(async () => {
    await joinHousehold(code, personalIds);
    returnToPlan({ view: 'week' });
    showToast({ message: t('join.done') });
  });
  const footer = query.data?.isMember ? (
    <Button label={t('showPlan')} onPress={() => returnToPlan({ view: 'week' })} />
  ) : (
    <Button label={t('join.confirm')} isBusy={joining.isPending} onPress={joining.run} />
  );
  return (
    <Screen title={t('join.title')} footer={query.data && footer}>
      {getErrorCode(query.error) === 'household_invite_invalid' ? (
        <EmptyState
          icon="link-outline"
          title={t('join.invalidTitle')}
          message={t('errors.household_invite_invalid')}
        />
      ) : (
        <QueryView query={query} skeletonHeights={[140, 240]}>
          {(invite) => (
            <>
              <InviteDetails invite={invite} />
              {!invite.isMember && !invite.isLeavingOthers && (
                <BroughtRecipes personalIds={personalIds} onChange={setPersonalIds} />
              )}
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
