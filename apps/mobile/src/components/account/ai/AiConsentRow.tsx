import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveAiConsent } from '../../../stores/account/ai/aiConsentStore';
import { useAccount } from '../../../stores/account/auth/accountStore';
import { SwitchRow } from '../../ui/List';

export function AiConsentRow(): ReactElement {
  const { t } = useTranslation('ai');
  return (
    <SwitchRow
      icon="sparkles-outline"
      title={t('consent.settingTitle')}
      subtitle={t('consent.settingSubtitle')}
      isOn={useAccount().data?.aiConsent ?? false}
      onChange={saveAiConsent}
    />
  );
}
