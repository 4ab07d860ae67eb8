import { WEIGHT_UNITS } from '@tarelka/core/account/profile/bodyUnits';
import {
  computePace,
  convertDistanceFromMeters,
  getDistanceUnit,
  type DistanceEffort,
  type Sport,
} from '@tarelka/core/health/workouts/endurance';
import type { RecordKind } from '@tarelka/core/health/workouts/exerciseRecords';
import {
  convertSetWeightFromKg,
  sumLiftedKg,
  type LoggedExercise,
  type LoggedSet,
} from '@tarelka/core/health/workouts/loggedExercise';
import { useTranslation } from 'react-i18next';
import { useUnitSystem } from '../../../stores/account/profile/profileStore';
import { useFormatters } from '../../platform/common/useFormatters';

interface TrainingFormatters {
  weightUnit: string;
  formatWeight: (weightKg: number, maxDecimalCount?: number) => string;
  /** For example "60 kg × 5"; `isCompact` omits the weight's unit. */
  formatSet: (set: LoggedSet, isCompact?: boolean) => string;
  /** For example "9 sets · 2,700 kg". */
  formatSetTotals: (exercises: readonly LoggedExercise[]) => string;
  formatRecord: (kind: RecordKind, value: number) => string;
  formatPace: (effort: DistanceEffort) => string;
  /** For example "5 km · 5:30 /km". */
  formatEffort: (effort: DistanceEffort) => string;
}

/** For example "1:05". */
export function formatMinutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function useTrainingFormatters(): TrainingFormatters {
  const { t } = useTranslation(['workouts', 'common']);
  const { formatNumber } = useFormatters();
  const unitSystem = useUnitSystem();
  const weightUnit = t(`common:units.${WEIGHT_UNITS[unitSystem]}`);

  const formatWeightNumber = (weightKg: number, maxDecimalCount = 2): string =>
    formatNumber(convertSetWeightFromKg(weightKg, unitSystem), maxDecimalCount);
  const formatWeight: TrainingFormatters['formatWeight'] = (weightKg, maxDecimalCount) =>
    `${formatWeightNumber(weightKg, maxDecimalCount)}\u00a0${weightUnit}`;
  const formatSeconds = (seconds: number): string =>
    seconds < 60 ? t('amounts.seconds', { count: seconds }) : formatMinutesAndSeconds(seconds);
  const formatDistanceUnit = (sport: Sport): string =>
    t(`endurance.units.${getDistanceUnit(sport, unitSystem)}`);
  const formatDistance = (meters: number, sport: Sport): string =>
    `${formatNumber(convertDistanceFromMeters(meters, sport, unitSystem), sport === 'swimming' ? 0 : 2)}\u00a0${formatDistanceUnit(sport)}`;

  function formatPace(effort: DistanceEffort): string {
    const { kind, value } = computePace(effort, unitSystem);
    return t(`endurance.pace.${kind}`, {
      value: kind === 'speed' ? formatNumber(value, 1) : formatMinutesAndSeconds(value),
      unit: formatDistanceUnit(effort.sport),
    });
  }

  return {
    weightUnit,
    formatWeight,
    formatPace,
    formatEffort: (effort) =>
      `${formatDistance(effort.distanceMeters, effort.sport)} · ${formatPace(effort)}`,
    formatSet({ weightKg, reps, seconds, distanceMeters }, isCompact) {
      const amount = [
        reps && (weightKg ? formatNumber(reps) : t('amounts.reps', { count: reps })),
        distanceMeters && formatDistance(distanceMeters, 'other'),
        seconds && formatSeconds(seconds),
      ]
        .filter(Boolean)
        .join(' · ');
      return weightKg
        ? `${(isCompact ? formatWeightNumber : formatWeight)(weightKg)} ×\u00a0${amount}`
        : amount;
    },
    formatSetTotals(exercises) {
      const sets = exercises.flatMap((exercise) => exercise.sets);
      const volumeKg = sumLiftedKg(exercises);
      return (
        t('log.setCount', { count: sets.length }) +
        (volumeKg > 0 ? ` · ${formatWeight(volumeKg, 0)}` : '')
      );
    },
    formatRecord(kind, value) {
      if (kind === 'reps') return t('amounts.reps', { count: value });
      if (kind === 'seconds') return formatSeconds(value);
      return formatWeight(value, { oneRepMax: 1, weight: 2, volume: 0 }[kind]);
    },
  };
}
