import type { Profile } from '@tarelka/core/account/profile/profile';
import { OUTLIER_RADIUS_DAYS } from '@tarelka/core/diary/progress/weightOutliers';
import type { TargetSettings } from '@tarelka/core/diary/targets/targetHistory';
import {
  DEFAULT_TARGET_OPTIONS,
  type TargetInputs,
} from '@tarelka/core/diary/targets/targetInputs';
import { computeTargets } from '@tarelka/core/diary/targets/targets';
import { addDays, getYear, type LocalDate } from '@tarelka/core/platform/common/dates';
import { getLanguage, i18n } from '../../../i18n';
import { formattersByLanguage } from '../../../i18n/formatters';
import { findProfile } from '../../../repositories/account/profile/profileRepository';
import { hasCheckInOverride } from '../../../repositories/diary/progress/checkInRepository';
import { listWeights, WEIGHT_TOPICS } from '../../../repositories/diary/progress/weightRepository';
import { findTargets, TARGET_TOPICS } from '../../../repositories/diary/targets/targetRepository';
import { getToday } from '../../platform/common/clockStore';
import { requestConfirmation } from '../../platform/common/dialogStore';
import { getServices } from '../../platform/common/servicesStore';
import { showToast } from '../../platform/common/toastStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';
import { hasGoalInput, updateTargets } from './targetStore';

export interface GoalContext extends TargetSettings {
  /** The latest weigh-in that is no outlier, or else the profile's weight. */
  currentWeightKg: number;
  /** A kcal override that the user typed. One from a check-in is expected to keep the chosen pace. */
  fixedKcal: number | undefined;
}

/** `useGoalContext(today)` gives what the goal's progress and its editor depend on. */
export const useGoalContext = defineLocalQuery({
  topics: [...TARGET_TOPICS, ...WEIGHT_TOPICS, 'checkIns', 'profiles'],
  async load(records, today: LocalDate): Promise<(GoalContext & { profile: Profile }) | null> {
    const [profile, targets, weights, isOverrideMeasured] = await Promise.all([
      findProfile(records),
      findTargets(records, today),
      listWeights(
        records.database,
        addDays(today, -OUTLIER_RADIUS_DAYS),
        today,
        getServices().listDeviceWeights,
      ),
      hasCheckInOverride(records, today),
    ]);
    if (!profile) return null;
    const inputs = targets?.inputs ?? { ...DEFAULT_TARGET_OPTIONS, ...profile };
    return {
      profile,
      inputs,
      overrides: targets?.overrides ?? {},
      currentWeightKg:
        weights.filter(({ isOutlier }) => !isOutlier).at(-1)?.weightKg ?? inputs.weightKg,
      fixedKcal: isOverrideMeasured ? undefined : targets?.overrides.kcal,
    };
  },
});

/** Saves `inputs`, and offers to remove a kcal override that hides their effect. */
export async function saveGoalInputs(
  inputs: Partial<TargetInputs>,
  options?: { isWeighIn: boolean },
): Promise<void> {
  const targets = await updateTargets({ inputs }, options);
  const ownKcal = targets?.overrides.kcal;
  if (!targets?.inputs || ownKcal === undefined)
    return showToast({ message: i18n.t('settings:profile.saved') });
  const { formatKcal } = formattersByLanguage[getLanguage()];
  const amounts = {
    kcal: formatKcal(ownKcal),
    computedKcal: formatKcal(computeTargets(targets.inputs, getYear(getToday())).kcal),
  };
  const isOverrideRemoved =
    hasGoalInput(inputs) &&
    (await requestConfirmation({
      title: i18n.t('targets:override.title'),
      message: i18n.t('targets:override.message', amounts),
      confirmLabel: i18n.t('targets:override.remove', amounts),
      cancelLabel: i18n.t('targets:override.keep', amounts),
    }));
  if (isOverrideRemoved) await updateTargets({ overrides: { kcal: null } });
  showToast({
    message: isOverrideRemoved
      ? i18n.t('settings:profile.saved')
      : i18n.t('targets:override.kept', amounts),
  });
}

export function switchToMaintenance(weightKg: number): Promise<void> {
  return saveGoalInputs(
    { goal: 'maintain', weightKg, weightGoal: null, paceKgPerWeek: null },
    { isWeighIn: false },
  );
}
