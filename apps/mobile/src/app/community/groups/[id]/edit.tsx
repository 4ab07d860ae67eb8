import type { ReactElement } from 'react';
import { GroupForm } from '../../../../components/community/groups/GroupForm';
import { GroupRoute } from '../../../../components/community/groups/GroupRoute';

export default function EditGroupRoute(): ReactElement {
  return <GroupRoute>{(group) => <GroupForm group={group} />}</GroupRoute>;
}
