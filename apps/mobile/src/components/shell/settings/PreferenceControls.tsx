import { DAY_START_HOUR_RANGE } from '@tarelka/core/diary/entries/diarySettings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import {
  updateProfilePreferences,
  useUnitSystem,
} from '../../../stores/account/profile/profileStore';
import { updateDiarySettings } from '../../../stores/diary/entries/diarySettingsStore';
import { useDayStartHour, useToday } from '../../../stores/platform/common/clockStore';
import {
  THEME_PREFERENCES,
  usePreferencesStore,
} from '../../../stores/platform/common/preferencesStore';
import { LanguageControl } from '../../account/profile/LanguageControl';
import { UnitSystemControl } from '../../account/profile/UnitSystemControl';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Card';
import { ChipGroup } from '../../ui/Chip';
import { SegmentedControl } from '../../ui/SegmentedControl';

export function PreferenceControls(): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'onboarding']);
  const { formatDate } = useFormatters();
  const today = useToday();
  const dayStartOptions = Array.from({ length: DAY_START_HOUR_RANGE.max + 1 }, (_, hour) => ({
    value: hour,
    label: hour === 0 ? t('dayStart.midnight') : formatDate(`${today}T0${hour}:00`, 'LT'),
  }));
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
      <Section title={t('dayStart.title')}>
        <ChipGroup
          label={t('dayStart.title')}
          options={dayStartOptions}
          value={useDayStartHour()}
          onChange={(dayStartHour) => updateDiarySettings({ dayStartHour })}
        />
        <AppText variant="small" color="secondary">
          {t('dayStart.hint')}
        </AppText>
      </Section>
    </>
  );
}
