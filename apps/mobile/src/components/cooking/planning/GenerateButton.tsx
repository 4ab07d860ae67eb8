import { isLimitReached } from '@tarelka/core/account/premium/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useIsPremium } from '../../../stores/account/premium/paywallStore';
import { useGenerationCount } from '../../../stores/cooking/planning/weekActions';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';

/** The generation button, with the state of the free limit under it. */
export function GenerateButton({
  onGenerate,
}: {
  onGenerate: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation('planning');
  const generation = useAction(onGenerate);
  const isPremium = useIsPremium();
  const count = useGenerationCount(useToday()).data ?? 0;
  return (
    <>
      <Button
        icon="sparkles"
        label={t('generate')}
        isBusy={generation.isPending}
        onPress={generation.run}
      />
      {!isPremium && (
        <AppText variant="caption" color="tertiary" align="center">
          {t(
            isLimitReached('planGenerationsPerWeek', count, isPremium)
              ? 'limitUsed'
              : 'limitAvailable',
          )}
        </AppText>
      )}
    </>
  );
}
