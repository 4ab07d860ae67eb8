import { computeSavingPercent, PLANS, type Offer } from '@tarelka/core/account/billing/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import type { Checkout } from '../../../hooks/account/billing/useCheckout';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { translateError } from '../../../i18n/translateError';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Tag } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Skeleton } from '../../ui/Skeleton';
import { Touchable } from '../../ui/Touchable';

const CARD_HEIGHT = 64;

function OfferCard({ offer, checkout }: { offer: Offer; checkout: Checkout }): ReactElement {
  const { t } = useTranslation('premium');
  const { colors } = useTheme();
  const { plan, displayPrice } = offer;
  const isSelected = plan === checkout.selectedOffer?.plan;
  const percent = computeSavingPercent(offer, checkout.offers.data ?? []);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={checkout.purchase.isPending}
      onPress={() => checkout.selectPlan(plan)}
      style={[
        styles.card,
        isSelected && styles.selectedCard,
        { backgroundColor: colors.card, borderColor: isSelected ? colors.premium : colors.border },
      ]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isSelected ? 'premium' : 'tertiary'}
      />
      <Row isFlexible isWrapping style={styles.title}>
        <AppText variant="title">{t(`plans.${plan}`)}</AppText>
        {percent > 0 && <Tag color="premium" label={t('checkout.saving', { percent })} />}
      </Row>
      <Column align="flex-end">
        <AppText variant="title" isNumeric>
          {displayPrice}
        </AppText>
        {!PLANS[plan].isGift && (
          <AppText variant="caption" color="secondary">
            {t(plan === 'yearly' ? 'checkout.perYear' : 'checkout.perMonth')}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

/** The offers as radio cards, or the reason why nothing can be bought. */
export function OfferPicker({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useTranslation(['premium', 'common']);
  const { data: offers, error, refetch } = checkout.offers;
  if (!offers)
    return error ? (
      <Notice tone="warning" message={`${t('checkout.pricesFailed')} ${translateError(error)}`}>
        <Button variant="secondary" label={t('common:actions.retry')} onPress={refetch} />
      </Notice>
    ) : (
      <Skeleton heights={[CARD_HEIGHT, CARD_HEIGHT]} />
    );
  if (offers.length === 0) return <Notice message={t('errors.billing_unavailable')} />;
  return (
    <Column role="radiogroup" aria-label={t('checkout.duration')} gap="sm">
      {offers.map((offer) => (
        <OfferCard key={offer.plan} offer={offer} checkout={checkout} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CARD_HEIGHT,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  selectedCard: {
    paddingVertical: spacing.sm - 1,
    paddingHorizontal: spacing.lg - 1,
    borderWidth: 2,
  },
  title: { rowGap: 0 },
});
