import { isWeightLossAllowed } from '@tarelka/core/account/profile/profile';
import { getYear } from '@tarelka/core/platform/common/dates';
import { useProfile } from '../../../stores/account/profile/profileStore';
import { useTargets } from '../../../stores/diary/targets/targetStore';
import { useToday } from '../../../stores/platform/common/clockStore';

/** Fasting has the same age and BMI limits as weight loss. */
export function useIsFastingOffered(): boolean {
  const today = useToday();
  const profile = useProfile().data;
  const body = useTargets(today).data?.inputs ?? profile;
  return Boolean(body && isWeightLossAllowed(body, getYear(today)));
}
