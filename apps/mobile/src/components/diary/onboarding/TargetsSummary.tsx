import { computeTargets, TARGET_KEY_BY_NUTRIENT } from '@tarelka/core/diary/targets/targets';
import { buildMainNutrients } from '@tarelka/core/food/nutrition/nutrients';
import { getYear } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createProfileFormSchema } from '../../../hooks/account/profile/profileFormSchema';
import type { ProfileForm } from '../../../hooks/account/profile/useProfileForm';
import { useToday } from '../../../stores/platform/common/clockStore';
import { NutrientSummary } from '../../food/foods/NutrientSummary';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { EnergyBreakdownList } from '../targets/EnergyBreakdownList';

export function TargetsSummary({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const currentYear = getYear(useToday());
  const values = form.getValues();
  const profile = createProfileFormSchema(values.unitSystem, currentYear).parse(values);
  const targets = computeTargets(profile, currentYear);
  return (
    <>
      <NutrientSummary
        nutrients={buildMainNutrients((key) => targets[TARGET_KEY_BY_NUTRIENT[key]])}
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
