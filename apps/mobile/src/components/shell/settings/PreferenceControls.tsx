import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  updateProfilePreferences,
  useUnitSystem,
} from '../../../stores/account/profile/profileStore';
import {
  THEME_PREFERENCES,
  usePreferencesStore,
} from '../../../stores/platform/common/preferencesStore';
import { LanguageControl } from '../../account/profile/LanguageControl';
import { UnitSystemControl } from '../../account/profile/UnitSystemControl';
import { Section } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';

export function PreferenceControls(): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'onboarding']);
  return (
    <>
      <Section title={t('auth:language')}>
        <LanguageControl onChange={(language) => updateProfilePreferences({ language })} />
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
          onChange={(unitSystem) => updateProfilePreferences({ unitSystem })}
        />
      </Section>
    </>
  );
}
