import type { Gift } from '@tarelka/core/account/gifts/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../../constants/theme';
import { useInstantDateFormatter } from '../../../hooks/account/premium/useInstantDateFormatter';
import { useAction } from '../../../hooks/platform/common/useAction';
import { reissueGift } from '../../../stores/account/gifts/giftStore';
import type { IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/List';

const APPEARANCE_BY_STATUS: Record<Gift['status'], { icon: IconName; iconColor: ColorName }> = {
  pending: { icon: 'gift-outline', iconColor: 'premium' },
  redeemed: { icon: 'checkmark-circle-outline', iconColor: 'success' },
  expired: { icon: 'time-outline', iconColor: 'secondary' },
  refunded: { icon: 'return-down-back-outline', iconColor: 'secondary' },
};

export function SentGiftRow({ gift, onShare }: { gift: Gift; onShare: () => void }): ReactElement {
  const { t } = useTranslation('gifts');
  const formatDate = useInstantDateFormatter();
  const { id, status, months, redeemedAt, expiresAt } = gift;
  const sharing = useAction(async () => {
    if (status === 'expired') await reissueGift(id);
    onShare();
  });
  return (
    <ListRow
      {...APPEARANCE_BY_STATUS[status]}
      testID="gift-row"
      title={t('name', { count: months })}
      subtitle={t(`statuses.${status}`, { date: formatDate(redeemedAt ?? expiresAt) })}
      onPress={status === 'pending' || status === 'expired' ? sharing.run : undefined}
    />
  );
}
