import type { Gift } from '@tarelka/core/account/gifts/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstantDateFormatter } from '../../../hooks/account/premium/useInstantDateFormatter';
import { shareText } from '../../../stores/platform/device/sharingActions';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import { PremiumHero } from '../premium/PremiumHero';

export function GiftShareSheet({
  gift,
  onClose,
}: {
  gift: Gift;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('gifts');
  const formatDate = useInstantDateFormatter();
  const name = t('name', { count: gift.months });
  return (
    <Sheet title={t('share.title')} onClose={onClose}>
      <PremiumHero
        icon="gift"
        title={name}
        message={t('share.message', { date: formatDate(gift.expiresAt) })}
      />
      <Card>
        <AppText testID="gift-link" selectable variant="small" color="secondary">
          {gift.url}
        </AppText>
      </Card>
      <Button
        variant="premium"
        icon="share-outline"
        label={t('share.action')}
        onPress={() => shareText(`${t('share.text', { name })} ${gift.url}`).then(onClose)}
      />
    </Sheet>
  );
}
