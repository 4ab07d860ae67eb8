import type { ReactElement } from 'react';
import { PaywallScreen } from '../components/account/premium/PaywallScreen';
import { PremiumMonthCard } from '../components/community/rewards/PremiumMonthCard';

export default function PaywallRoute(): ReactElement {
  return <PaywallScreen PointsOffer={PremiumMonthCard} />;
}
