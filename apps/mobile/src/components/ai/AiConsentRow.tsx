import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../stores/accountStore';
import { saveAiConsent } from '../../stores/ai/aiConsentStore';
import { SwitchRow } from '../ui/List';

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
