import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { THEME_PREFERENCES, usePreferencesStore } from '../../stores/preferencesStore';
import { updateProfile, useUnitSystem } from '../../stores/profileStore';
import { UnitSystemControl } from '../profile/UnitSystemControl';
import { Section } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { LanguageControl } from './LanguageControl';

export function PreferenceControls(): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'onboarding']);
  return (
    <>
      <Section title={t('auth:language')}>
        <LanguageControl onChange={(language) => updateProfile({ language })} />
      </Section>
      <Section title={t('theme.title')}>
        <SegmentedControl
          label={t('theme.title')}
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
          value={usePreferencesStore((state) => state.theme)}
          onChange={(theme) => usePreferencesStore.setState({ theme })}
        />
      </Section>
      <Section title={t('onboarding:units.title')}>
        <UnitSystemControl
          value={useUnitSystem()}
          onChange={(unitSystem) => updateProfile({ unitSystem })}
        />
      </Section>
    </>
  );
}
