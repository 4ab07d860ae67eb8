import {
  APPETITE_SIZES,
  CHILD_AGE_RANGE,
  type Appetite,
  type TargetAppetite,
} from '@tarelka/core/cooking/household/eaters';
import { getYear } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFactorFormatter } from '../../../hooks/cooking/household/useFactorFormatter';
import { useToday } from '../../../stores/platform/common/clockStore';
import { requestConfirmation } from '../../../stores/platform/common/dialogStore';
import { AppText } from '../../ui/AppText';
import { ChipGroup } from '../../ui/Chip';
import { Stepper } from '../../ui/Stepper';

const DEFAULT_CHILD_AGE = 7;

type AppetiteChoice = (typeof APPETITE_SIZES)[number] | 'child' | 'target';

interface AppetiteFieldsProps {
  value: Appetite;
  /** The appetite for the user's target, which only their own eater may take. */
  ownAppetite: TargetAppetite | null;
  onChange: (appetite: Appetite) => void;
}

export function AppetiteFields({
  value,
  ownAppetite,
  onChange,
}: AppetiteFieldsProps): ReactElement {
  const { t } = useTranslation('household');
  const formatFactor = useFactorFormatter();
  const year = getYear(useToday());
  const choices: AppetiteChoice[] =
    ownAppetite === null ? [...APPETITE_SIZES, 'child'] : ['target', ...APPETITE_SIZES];

  async function shareFactor(appetite: TargetAppetite): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('eater.share.title'),
      message: t('eater.share.message', { factor: formatFactor(appetite) }),
      confirmLabel: t('eater.share.confirm'),
    });
    if (isConfirmed) onChange(appetite);
  }

  async function selectChoice(choice: AppetiteChoice): Promise<void> {
    if (choice === value.kind) return;
    if (choice === 'child') onChange({ kind: 'child', birthYear: year - DEFAULT_CHILD_AGE });
    else if (choice !== 'target') onChange({ kind: 'size', size: choice });
    else if (ownAppetite !== null) await shareFactor(ownAppetite);
  }

  return (
    <>
      <ChipGroup
        label={t('eater.appetite')}
        options={choices.map((choice) => ({ value: choice, label: t(`eater.choices.${choice}`) }))}
        value={value.kind === 'size' ? value.size : value.kind}
        onChange={selectChoice}
      />
      {value.kind === 'child' && (
        <Stepper
          label={t('eater.ageField')}
          value={year - value.birthYear}
          {...CHILD_AGE_RANGE}
          onChange={(age) => onChange({ kind: 'child', birthYear: year - age })}
        />
      )}
      <AppText variant="small" color="secondary">
        {value.kind === 'target'
          ? t('eater.share.message', { factor: formatFactor(value) })
          : t(`eater.hints.${value.kind}`)}
      </AppText>
    </>
  );
}
