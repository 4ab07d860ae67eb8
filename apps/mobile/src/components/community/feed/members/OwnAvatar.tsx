import type { ReactElement } from 'react';
import { useAccount } from '../../../../stores/account/auth/accountStore';
import { useCommunityOverview } from '../../../../stores/community/feed/overviewStore';
import { Avatar } from '../../../ui/Avatar';

export function OwnAvatar({ size }: { size?: number }): ReactElement {
  return (
    <Avatar
      name={useAccount().data?.name}
      mediaId={useCommunityOverview().data?.avatarMediaId}
      size={size}
    />
  );
}
