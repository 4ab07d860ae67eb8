import type { ReactElement } from 'react';
import { ChatScreen } from '../../../../components/community/groups/chat/ChatScreen';
import { GroupRoute } from '../../../../components/community/groups/GroupRoute';

export default function GroupChatRoute(): ReactElement {
  return <GroupRoute>{(group) => <ChatScreen group={group} />}</GroupRoute>;
}
