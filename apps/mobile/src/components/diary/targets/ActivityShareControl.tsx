import { ACTIVITY_SHARES, type TargetInputs } from '@tarelka/core/diary/targets/targetInputs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChoiceProps } from '../../ui/choice';
import { SegmentedControl } from '../../ui/SegmentedControl';

const SHARE_NAMES = { 0: 'none', 0.5: 'half', 1: 'all' } as const;

export function ActivityShareControl(
  props: Pick<ChoiceProps<TargetInputs['activityShare']>, 'value' | 'onChange'>,
): ReactElement {
  const { t } = useTranslation('targets');
  return (
    <SegmentedControl
      label={t('activity.title')}
      options={ACTIVITY_SHARES.map((value) => ({
        value,
        label: t(`activity.${SHARE_NAMES[value]}`),
      }))}
      {...props}
    />
  );
}
