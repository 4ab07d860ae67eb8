import { getYear } from '@tarelka/core/common/dates';
import { buildNutrients } from '@tarelka/core/nutrition/nutrients';
import { computeTargets, TARGET_KEY_BY_NUTRIENT } from '@tarelka/core/profile/targets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createProfileFormSchema } from '../../hooks/profile/profileFormSchema';
import type { ProfileForm } from '../../hooks/profile/useProfileForm';
import { useToday } from '../../stores/clockStore';
import { NutrientSummary } from '../foods/NutrientSummary';
import { EnergyBreakdownList } from '../profile/EnergyBreakdownList';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Card';
import { Notice } from '../ui/Notice';

export function TargetsSummary({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const currentYear = getYear(useToday());
  const values = form.getValues();
  const profile = createProfileFormSchema(values.unitSystem, currentYear).parse(values);
  const targets = computeTargets(profile, currentYear);
  return (
    <>
      <NutrientSummary
        nutrients={buildNutrients((key) => targets[TARGET_KEY_BY_NUTRIENT[key]])}
        caption={t('summary.perDay')}
      />
      <Section title={t('summary.method')}>
        <EnergyBreakdownList profile={profile} />
        <AppText variant="small" color="secondary">
          {t('summary.macroBasis')}
        </AppText>
      </Section>
      <Notice message={t('common:disclaimer')} />
    </>
  );
}
