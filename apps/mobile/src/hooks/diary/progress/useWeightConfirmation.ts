import type { WeightReading } from '@tarelka/core/diary/progress/weights';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { useTranslation } from 'react-i18next';
import { findWeightConflict } from '../../../stores/diary/progress/weightStore';
import { requestConfirmation } from '../../../stores/platform/common/dialogStore';
import { useFormatters } from '../../platform/common/useFormatters';
import { useWeightUnit } from './useWeightUnit';

/** Returns a function that asks about an implausible `reading` and resolves to whether to save it. */
export function useWeightConfirmation(): (
  reading: WeightReading,
  editedDate?: LocalDate,
) => Promise<boolean> {
  const { t } = useTranslation('targets');
  const { formatDate } = useFormatters();
  const { formatWeight } = useWeightUnit();
  return async (reading, editedDate) => {
    const conflict = await findWeightConflict(reading, editedDate);
    if (!conflict) return true;
    return requestConfirmation({
      title: t('outlier.title', { weight: formatWeight(reading.weightKg) }),
      message: t('outlier.message', {
        weight: formatWeight(conflict.weightKg),
        date: formatDate(conflict.date),
      }),
      confirmLabel: t('saveAnyway'),
      cancelLabel: t('correct'),
    });
  };
}
