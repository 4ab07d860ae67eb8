import type { ReactElement } from 'react';
import { PremiumScreen } from '../components/account/premium/PremiumScreen';
import { useLimitUsage } from '../stores/shell/settings/usageStore';

export default function PremiumRoute(): ReactElement {
  return <PremiumScreen usage={useLimitUsage()} />;
}
