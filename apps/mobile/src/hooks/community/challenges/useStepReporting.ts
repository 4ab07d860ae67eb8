import { getChallengePhase, isCountingSteps } from '@tarelka/core/community/challenges/challenge';
import { MAX_STEP_DAY_COUNT } from '@tarelka/core/community/challenges/endpoints';
import { addDays } from '@tarelka/core/platform/common/dates';
import { useChallenges, useStepUpload } from '../../../stores/community/challenges/challengeStore';
import { useMetricValues } from '../../../stores/health/metrics/metricStore';
import { useToday } from '../../../stores/platform/common/clockStore';

/** Sends the daily step totals of the dates in the user's step challenges, and no others. */
export function useStepReporting(): void {
  const today = useToday();
  const totals = useMetricValues('steps', addDays(today, 1 - MAX_STEP_DAY_COUNT), today).data ?? [];
  const challenges = useChallenges(totals.length > 0).data?.items ?? [];
  const stepChallenges = challenges.filter((challenge) => isCountingSteps(challenge, today));
  useStepUpload(
    totals.filter(({ date }) =>
      stepChallenges.some((challenge) => getChallengePhase(challenge, date) === 'active'),
    ),
    stepChallenges.map(({ id }) => id),
  );
}
