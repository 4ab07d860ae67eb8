import { FREE_LIMITS } from '@tarelka/core/account/premium/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAiStatus } from '../../../stores/account/ai/aiStatusStore';
import { useIsPremium } from '../../../stores/account/premium/paywallStore';
import { useIsOffline } from '../../../stores/platform/api/networkStore';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';

/** The free calls left today. Renders nothing offline or with Premium. */
export function AiQuotaCounter(): ReactElement | null {
  const { t } = useTranslation('ai');
  const remainingCount = useAiStatus()?.remainingCount ?? null;
  const isPremium = useIsPremium();
  const isOffline = useIsOffline();
  if (remainingCount === null || isPremium || isOffline) return null;
  const color = remainingCount === 0 ? 'premium' : 'secondary';
  return (
    <Row gap="xs" justify="center" testID="ai-quota">
      <Icon name="sparkles-outline" size={14} color={color} />
      <AppText variant="small" color={color} isNumeric>
        {t('quota', { remaining: remainingCount, limit: FREE_LIMITS.aiCallsPerDay })}
      </AppText>
    </Row>
  );
}
