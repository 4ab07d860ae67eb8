import type { ReactElement } from 'react';
import { GroupInfoScreen } from '../../../../components/community/groups/GroupInfoScreen';
import { GroupRoute } from '../../../../components/community/groups/GroupRoute';

export default function GroupInfoRoute(): ReactElement {
  return <GroupRoute>{(group) => <GroupInfoScreen group={group} />}</GroupRoute>;
}
