import { WEIGHT_UNITS } from '@tarelka/core/account/profile/bodyUnits';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProfileForm } from '../../../hooks/account/profile/useProfileForm';
import { FormField } from '../../ui/FormField';
import { Row } from '../../ui/Layout';

export function BodyFields({ form: { control } }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const unitSystem = useWatch({ control, name: 'unitSystem' });
  return (
    <>
      {unitSystem === 'metric' ? (
        <FormField
          control={control}
          name="height.centimeters"
          label={t('body.height')}
          inputMode="decimal"
          suffix={t('common:units.cm')}
        />
      ) : (
        <Row gap="md" align="flex-start">
          <FormField
            control={control}
            name="height.feet"
            label={t('body.feet')}
            inputMode="numeric"
            suffix={t('common:units.ft')}
            isFlexible
          />
          <FormField
            control={control}
            name="height.inches"
            label={t('body.inches')}
            inputMode="decimal"
            suffix={t('common:units.in')}
            isFlexible
          />
        </Row>
      )}
      <FormField
        control={control}
        name="weight"
        label={t('body.weight')}
        inputMode="decimal"
        suffix={t(`common:units.${WEIGHT_UNITS[unitSystem]}`)}
      />
    </>
  );
}
