import { LANGUAGES, type Language } from '@tarelka/core/platform/common/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { usePreferencesStore } from '../../../stores/platform/common/preferencesStore';
import { SegmentedControl } from '../../ui/SegmentedControl';

export function LanguageControl({
  onChange,
}: {
  onChange?: (language: Language) => Promise<void>;
}): ReactElement {
  const { t } = useTranslation('auth');

  async function selectLanguage(language: Language): Promise<void> {
    usePreferencesStore.setState({ language });
    await onChange?.(language);
  }

  return (
    <SegmentedControl
      label={t('language')}
      options={LANGUAGES.map((value) => ({ value, label: t('languageName', { lng: value }) }))}
      value={useFormatters().language}
      onChange={selectLanguage}
    />
  );
}
