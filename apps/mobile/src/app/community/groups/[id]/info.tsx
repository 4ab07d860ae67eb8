import type { ReactElement } from 'react';
import { GroupInfoScreen } from '../../../../components/groups/GroupInfoScreen';
import { GroupRoute } from '../../../../components/groups/GroupRoute';

export default function GroupInfoRoute(): ReactElement {
  return <GroupRoute>{(group) => <GroupInfoScreen group={group} />}</GroupRoute>;
}
