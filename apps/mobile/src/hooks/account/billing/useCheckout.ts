import type { Offer, PlanId } from '@tarelka/core/account/billing/plans';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../../i18n/translateError';
import { purchasePlan, useOffers } from '../../../stores/account/billing/billingStore';
import type { QueryResult } from '../../../stores/platform/sync/defineLocalQuery';
import { useAction, type Action } from '../../platform/common/useAction';

export interface Checkout {
  offers: QueryResult<Offer[]>;
  selectedOffer: Offer | undefined;
  selectPlan: (plan: PlanId) => void;
  purchase: Action<[]>;
  /** Explains a purchase that failed or has not completed yet. */
  notice: { tone: 'info' | 'error'; message: string } | null;
}

/** The choice of an offer and its purchase. */
export function useCheckout(
  kind: 'subscription' | 'gift',
  onPurchased?: (giftId: string | null) => void,
): Checkout {
  const { t } = useTranslation('premium');
  const offers = useOffers(kind);
  const [selectedPlan, selectPlan] = useState<PlanId>();
  const [notice, setNotice] = useState<Checkout['notice']>(null);
  const selectedOffer = offers.data?.find(({ plan }) => plan === selectedPlan) ?? offers.data?.[0];
  const purchase = useAction(
    async () => {
      if (!selectedOffer) return;
      setNotice(null);
      const outcome = await purchasePlan(selectedOffer.plan);
      if (outcome.status === 'purchased') onPurchased?.(outcome.giftId);
      else if (outcome.status !== 'cancelled')
        setNotice({ tone: 'info', message: t(`checkout.${outcome.status}`) });
    },
    (error) => setNotice({ tone: 'error', message: translateError(error) }),
  );
  return { offers, selectedOffer, selectPlan, purchase, notice };
}
