import type { CoachSuggestion } from '@tarelka/core/health/coach/coachItem';
import { useTranslation } from 'react-i18next';
import { useVolumeUnit } from '../../diary/entries/useVolumeUnit';
import { useFormatters } from '../../platform/common/useFormatters';

/** Words `suggestion` in the current language and units. */
export function useCoachText({ task, reason }: CoachSuggestion): {
  taskText: string;
  reasonText: string;
} {
  const { t } = useTranslation(['coach', 'common']);
  const { language, formatNumber } = useFormatters();
  const { formatVolume } = useVolumeUnit();

  function formatValues({
    text,
    meal,
    value = 0,
    target = 0,
  }: typeof task | typeof reason): Record<string, string> {
    return {
      text: text?.[language] ?? '',
      meal: meal ? t(`common:meals.${meal}`) : '',
      value: formatNumber(value),
      target: formatNumber(target),
      volume: formatVolume(value),
    };
  }

  return {
    taskText: t(`tasks.${task.code}`, { replace: formatValues(task) }),
    reasonText: t(`reasons.${reason.code}`, { replace: formatValues(reason) }),
  };
}
