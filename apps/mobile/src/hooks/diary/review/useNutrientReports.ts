import {
  getDefaultLimits,
  listTrackedLimits,
  reportNutrients,
  type DefaultLimits,
  type NutrientLimit,
  type NutrientReport,
} from '@tarelka/core/diary/review/nutrientLimits';
import { orderByNutrient } from '@tarelka/core/food/nutrition/macroOrder';
import { getYear, type LocalDate } from '@tarelka/core/platform/common/dates';
import { useMemo } from 'react';
import { useProfile } from '../../../stores/account/profile/profileStore';
import { useDiaryDay } from '../../../stores/diary/entries/diaryStore';
import { useTargets } from '../../../stores/diary/targets/targetStore';
import { useTrackedNutrients } from '../../../stores/diary/targets/trackedNutrientStore';
import { useCatalog } from '../../../stores/food/catalog/catalogStore';
import { useFormatters } from '../../platform/common/useFormatters';

interface DayLimits {
  defaults: DefaultLimits;
  trackedLimits: NutrientLimit[];
}

/** Undefined while loading. */
export function useNutrientLimits(date: LocalDate): DayLimits | undefined {
  const { language } = useFormatters();
  const [profile, targets, trackedNutrients] = [
    useProfile().data,
    useTargets(date).data,
    useTrackedNutrients().data,
  ];
  return useMemo(() => {
    if (!profile || !targets || !trackedNutrients) return undefined;
    const defaults = getDefaultLimits(profile, getYear(date), targets.values);
    return {
      defaults,
      trackedLimits: listTrackedLimits(orderByNutrient(trackedNutrients, language), defaults),
    };
  }, [date, language, profile, targets, trackedNutrients]);
}

/** Undefined while loading. */
export function useNutrientReports(date: LocalDate): NutrientReport[] | undefined {
  const [limits, entries, catalog] = [
    useNutrientLimits(date),
    useDiaryDay(date).data?.entries,
    useCatalog(),
  ];
  return useMemo(
    () =>
      limits && entries && catalog
        ? reportNutrients(entries, limits.trackedLimits, limits.defaults, catalog)
        : undefined,
    [limits, entries, catalog],
  );
}
