import type { HealthDay } from '../metrics/healthDays';
import { sumSessions } from '../workouts/sessions';

/** The sedentary activity factor, 1.2, minus rest. */
const NON_EXERCISE_ACTIVITY_FACTOR = 0.2;

export interface BodyEnergy {
  bmr: number;
  weightKg: number;
}

/** `balanceKcal` is `intakeKcal` minus the other three terms, and is the only rounded value. */
export interface EnergyBalance {
  balanceKcal: number;
  intakeKcal: number;
  restingKcal: number;
  activityKcal: number;
  /** 0 when the device reports active calories, which include everyday movement. */
  everydayKcal: number;
  activitySource: 'device' | 'sessions';
}

export function computeEnergyBalance(
  day: HealthDay | undefined,
  intakeKcal: number,
  { bmr, weightKg }: BodyEnergy,
): EnergyBalance {
  const sessionKcal = sumSessions(day?.sessions ?? [], weightKg).kcal;
  const deviceKcal = day?.activeKcal ?? 0;
  const activityKcal = Math.max(deviceKcal, sessionKcal);
  const everydayKcal = deviceKcal > 0 ? 0 : NON_EXERCISE_ACTIVITY_FACTOR * bmr;
  return {
    balanceKcal: Math.round(intakeKcal - bmr - activityKcal - everydayKcal),
    intakeKcal,
    restingKcal: bmr,
    activityKcal,
    everydayKcal,
    activitySource: deviceKcal > sessionKcal ? 'device' : 'sessions',
  };
}
