import type { DayTargets } from '@tarelka/core/diary/targets/dayTargets';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { updateTargets } from '../../../stores/diary/targets/targetStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { ActivityShareControl } from './ActivityShareControl';
import { TargetTermList } from './TargetTermList';

/** Shows the sum that gives the calorie target of `targets.date`. */
export function TargetSheet({
  targets,
  onClose,
}: {
  targets: DayTargets;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('targets');
  const { formatDay, formatKcal } = useFormatters();
  const today = useToday();
  const { date, inputs, allowance } = targets;

  function openSettings(): void {
    onClose();
    router.push('/settings/targets');
  }

  return (
    <Sheet title={formatDay(date, today)} onClose={onClose}>
      <TargetTermList targets={targets} />
      {date === today && allowance.extraKcal > 0 && (
        <>
          <AppText variant="small" color="secondary">
            {t('activity.today', { kcal: formatKcal(allowance.extraKcal) })}
          </AppText>
          <ActivityShareControl
            value={inputs?.activityShare}
            onChange={(activityShare) => updateTargets({ inputs: { activityShare } })}
          />
        </>
      )}
      <Button variant="secondary" label={t('change')} onPress={openSettings} />
    </Sheet>
  );
}
