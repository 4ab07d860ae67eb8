import type { ReactElement } from 'react';
import { useAccount } from '../../../stores/accountStore';
import { useCommunityOverview } from '../../../stores/community/overviewStore';
import { Avatar } from '../../ui/Avatar';

export function OwnAvatar({ size }: { size?: number }): ReactElement {
  return (
    <Avatar
      name={useAccount().data?.name}
      mediaId={useCommunityOverview().data?.avatarMediaId}
      size={size}
    />
  );
}
