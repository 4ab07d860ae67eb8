import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setBlocked, useBlockedMembers } from '../../../../stores/community/feed/memberStore';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Column, Row } from '../../../ui/Layout';
import { Screen } from '../../../ui/Screen';
import { MemberAvatar, MemberName } from '../shared/MemberLink';
import { PagedList } from '../shared/PagedList';

export function BlockedScreen(): ReactElement {
  const { t } = useTranslation('community');
  return (
    <Screen title={t('block.listTitle')} isScrollable={false}>
      <PagedList
        query={useBlockedMembers()}
        emptyState={<EmptyState icon="ban" {...t('block.empty', { returnObjects: true })} />}
      >
        {(member) => (
          <Row>
            <MemberAvatar member={member} />
            <Column isFlexible>
              <MemberName member={member} />
            </Column>
            <Button
              variant="text"
              label={t('block.unblock')}
              onPress={() => setBlocked(member.id, false)}
            />
          </Row>
        )}
      </PagedList>
    </Screen>
  );
}
