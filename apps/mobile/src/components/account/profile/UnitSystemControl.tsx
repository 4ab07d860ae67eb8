import { UNIT_SYSTEMS, type UnitSystem } from '@tarelka/core/account/profile/profile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChoiceProps } from '../../ui/choice';
import { SegmentedControl } from '../../ui/SegmentedControl';

export function UnitSystemControl(
  props: Pick<ChoiceProps<UnitSystem>, 'value' | 'onChange'>,
): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <SegmentedControl
      label={t('units.title')}
      options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`units.${value}`) }))}
      {...props}
    />
  );
}
