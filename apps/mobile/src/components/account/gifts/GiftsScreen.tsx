import { GIFT_LIFETIME_DAYS } from '@tarelka/core/account/gifts/gift';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckout } from '../../../hooks/account/billing/useCheckout';
import { useSentGifts } from '../../../stores/account/gifts/giftStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListGroup } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { OfferPicker } from '../premium/OfferPicker';
import { PremiumHero } from '../premium/PremiumHero';
import { GiftCodeSheet } from './GiftCodeSheet';
import { GiftShareSheet } from './GiftShareSheet';
import { SentGiftRow } from './SentGiftRow';

export function GiftsScreen(): ReactElement {
  const { t } = useTranslation('gifts');
  const sentGifts = useSentGifts();
  const [sharedGiftId, setSharedGiftId] = useState<string | null>(null);
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  const checkout = useCheckout('gift', setSharedGiftId);
  const sharedGift = sentGifts.data?.find(
    ({ id, status }) => id === sharedGiftId && status === 'pending',
  );

  const { selectedOffer, purchase, notice } = checkout;
  const footer = selectedOffer && (
    <>
      {notice && <Notice {...notice} />}
      <Button
        variant="premium"
        label={t('buy', { price: selectedOffer.displayPrice })}
        isBusy={purchase.isPending}
        onPress={purchase.run}
      />
    </>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <PremiumHero icon="gift" title={t('headline')} message={t('message')} />
      <QueryView query={sentGifts} skeletonHeights={[64, 64, 64]}>
        {(gifts) => (
          <>
            <OfferPicker checkout={checkout} />
            <AppText variant="caption" color="tertiary" align="center">
              {t('terms', { dayCount: GIFT_LIFETIME_DAYS })}
            </AppText>
            {gifts.length > 0 && (
              <Section title={t('sent')}>
                <ListGroup>
                  {gifts.map((gift) => (
                    <SentGiftRow
                      key={gift.id}
                      gift={gift}
                      onShare={() => setSharedGiftId(gift.id)}
                    />
                  ))}
                </ListGroup>
              </Section>
            )}
            <Button
              variant="text"
              label={t('code.open')}
              onPress={() => setIsCodeSheetOpen(true)}
            />
          </>
        )}
      </QueryView>
      {sharedGift && <GiftShareSheet gift={sharedGift} onClose={() => setSharedGiftId(null)} />}
      {isCodeSheetOpen && <GiftCodeSheet onClose={() => setIsCodeSheetOpen(false)} />}
    </Screen>
  );
}
