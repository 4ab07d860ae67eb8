import type { ReactElement } from 'react';
import { ChatScreen } from '../../../../components/groups/chat/ChatScreen';
import { GroupRoute } from '../../../../components/groups/GroupRoute';

export default function GroupChatRoute(): ReactElement {
  return <GroupRoute>{(group) => <ChatScreen group={group} />}</GroupRoute>;
}
