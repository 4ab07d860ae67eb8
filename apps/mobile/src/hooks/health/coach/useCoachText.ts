import type { CoachSuggestion } from '@tarelka/core/health/coach/coachItem';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../stores/platform/common/clockStore';
import { useVolumeUnit } from '../../diary/entries/useVolumeUnit';
import { useFormatters } from '../../platform/common/useFormatters';

/** Words `suggestion` in the current language and units. */
export function useCoachText({ task, reason }: CoachSuggestion): {
  taskText: string;
  reasonText: string;
} {
  const { t } = useTranslation(['coach', 'common', 'workouts']);
  const { language, formatNumber, formatDate } = useFormatters();
  const { formatVolume } = useVolumeUnit();
  const today = useToday();

  function formatValues({
    text,
    meal,
    activityType,
    time,
    value = 0,
    target = 0,
  }: typeof task | typeof reason): Record<string, string> {
    return {
      text: text?.[language] ?? '',
      meal: meal ? t(`common:meals.${meal}`) : '',
      activity: activityType ? t(`workouts:types.${activityType}`) : '',
      time: time ? formatDate(`${today}T${time}`, 'LT') : '',
      value: formatNumber(value),
      target: formatNumber(target),
      volume: formatVolume(value),
      targetVolume: formatVolume(target),
    };
  }

  return {
    taskText: t(`tasks.${task.code}`, { replace: formatValues(task) }),
    reasonText: t(`reasons.${reason.code}`, { replace: formatValues(reason) }),
  };
}
