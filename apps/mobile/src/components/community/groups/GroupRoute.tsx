import type { Group } from '@tarelka/core/community/groups/group';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup } from '../../../stores/community/groups/groupStore';
import { ContentScreen } from '../feed/shared/ContentScreen';
import { JoinGroupScreen } from './JoinGroupScreen';

/** Renders `children` with the group of the route for a member, and offers anyone else to join. */
export function GroupRoute({ children }: { children: (group: Group) => ReactNode }): ReactElement {
  const { t } = useTranslation('groups');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ContentScreen
      key={id}
      title={t('title')}
      query={useGroup(id)}
      unavailableMessage={t('unavailable')}
    >
      {(group) => (group.role ? children(group) : <JoinGroupScreen group={group} />)}
    </ContentScreen>
  );
}
