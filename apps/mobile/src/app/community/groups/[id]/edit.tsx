import type { ReactElement } from 'react';
import { GroupForm } from '../../../../components/groups/GroupForm';
import { GroupRoute } from '../../../../components/groups/GroupRoute';

export default function EditGroupRoute(): ReactElement {
  return <GroupRoute>{(group) => <GroupForm group={group} />}</GroupRoute>;
}
