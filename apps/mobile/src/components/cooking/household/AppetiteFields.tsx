import {
  APPETITE_SIZES,
  CHILD_AGE_RANGE,
  type Appetite,
} from '@tarelka/core/cooking/household/eaters';
import { getYear } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useToday } from '../../../stores/platform/common/clockStore';
import { requestConfirmation } from '../../../stores/platform/common/dialogStore';
import { AppText } from '../../ui/AppText';
import { ChipGroup } from '../../ui/Chip';
import { Stepper } from '../../ui/Stepper';

const DEFAULT_CHILD_AGE = 7;

type AppetiteChoice = (typeof APPETITE_SIZES)[number] | 'child' | 'target';

interface AppetiteFieldsProps {
  value: Appetite;
  /** The factor of the user's target, which only their own eater may take. */
  ownFactor: number | null;
  onChange: (appetite: Appetite) => void;
}

export function AppetiteFields({ value, ownFactor, onChange }: AppetiteFieldsProps): ReactElement {
  const { t } = useTranslation('household');
  const { formatNumber } = useFormatters();
  const year = getYear(useToday());
  const choices: AppetiteChoice[] =
    ownFactor === null ? [...APPETITE_SIZES, 'child'] : ['target', ...APPETITE_SIZES];

  async function shareFactor(factor: number): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('eater.share.title'),
      message: t('eater.share.message', { factor: formatNumber(factor, 1) }),
      confirmLabel: t('eater.share.confirm'),
    });
    if (isConfirmed) onChange({ kind: 'target', factor });
  }

  async function selectChoice(choice: AppetiteChoice): Promise<void> {
    if (choice === value.kind) return;
    if (choice === 'child') onChange({ kind: 'child', birthYear: year - DEFAULT_CHILD_AGE });
    else if (choice !== 'target') onChange({ kind: 'size', size: choice });
    else if (ownFactor !== null) await shareFactor(ownFactor);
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
          ? t('eater.share.message', { factor: formatNumber(value.factor, 1) })
          : t(`eater.hints.${value.kind}`)}
      </AppText>
    </>
  );
}
