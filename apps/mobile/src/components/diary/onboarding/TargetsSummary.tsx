import { addActivityAllowance } from '@tarelka/core/diary/targets/dayTargets';
import { computeBaseTargets } from '@tarelka/core/diary/targets/targetHistory';
import { DEFAULT_TARGET_OPTIONS } from '@tarelka/core/diary/targets/targetInputs';
import { TARGET_KEY_BY_NUTRIENT } from '@tarelka/core/diary/targets/targets';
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
import { TargetTermList } from '../targets/TargetTermList';

export function TargetsSummary({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const today = useToday();
  const values = form.getValues();
  const profile = createProfileFormSchema(values.unitSystem, getYear(today)).parse(values);
  const inputs = { ...DEFAULT_TARGET_OPTIONS, ...profile };
  const targets = addActivityAllowance(
    computeBaseTargets({ inputs, overrides: {} }, today),
    today,
    0,
  );
  return (
    <>
      <NutrientSummary
        nutrients={buildMainNutrients((key) => targets.values[TARGET_KEY_BY_NUTRIENT[key]])}
        caption={t('summary.perDay')}
      />
      <Section title={t('summary.method')}>
        <TargetTermList targets={targets} />
        <AppText variant="small" color="secondary">
          {t('summary.macroBasis')}
        </AppText>
      </Section>
      <Notice message={t('common:disclaimer')} />
    </>
  );
}
