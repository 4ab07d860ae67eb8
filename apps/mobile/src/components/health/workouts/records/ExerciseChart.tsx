import {
  computeSessionBests,
  type RecordKind,
} from '@tarelka/core/health/workouts/exerciseRecords';
import { convertSetWeightFromKg } from '@tarelka/core/health/workouts/loggedExercise';
import { addDays, countDaysBetween } from '@tarelka/core/platform/common/dates';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrainingFormatters } from '../../../../hooks/health/workouts/useTrainingFormatters';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { useUnitSystem } from '../../../../stores/account/profile/profileStore';
import type { ExerciseHistory } from '../../../../stores/health/workouts/exerciseLogStore';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { ChartDots, ChartLine } from '../../../ui/charts/ChartMarks';
import { PeriodChart } from '../../../ui/charts/PeriodChart';
import { createValueScale } from '../../../ui/charts/valueScale';
import { Column } from '../../../ui/Layout';

const MIN_DAY_COUNT = 7;
const MAX_DAY_COUNT = 365;
const MAX_DOT_COUNT = 40;

/** The best value of `kind` per session, over the year up to the latest one. Needs two dates. */
export function ExerciseChart({
  history: { logs, weightKind },
  kind,
}: {
  history: ExerciseHistory;
  kind: RecordKind;
}): ReactElement | null {
  const { t } = useTranslation('workouts');
  const { formatDate } = useFormatters();
  const { formatRecord } = useTrainingFormatters();
  const unitSystem = useUnitSystem();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const sessions = useMemo(() => {
    const minDate = logs[0] ? addDays(logs[0].date, -MAX_DAY_COUNT) : '';
    return logs
      .filter(({ date }) => date > minDate)
      .map(({ date, sets }) => ({ date, value: computeSessionBests(sets, weightKind)[kind] }))
      .filter(({ value }) => value > 0)
      .reverse();
  }, [logs, weightKind, kind]);
  const [first, last] = [sessions[0], sessions.at(-1)];
  if (!first || !last || first.date >= last.date) return null;

  const dayCount = Math.max(MIN_DAY_COUNT, countDaysBetween(first.date, last.date) + 1);
  const startDate = addDays(last.date, 1 - dayCount);
  const positions = sessions.map(
    ({ date }) => (countDaysBetween(startDate, date) + 0.5) / dayCount,
  );
  const values = sessions.map(({ value }) =>
    kind === 'reps' || kind === 'seconds' ? value : convertSetWeightFromKg(value, unitSystem),
  );
  const scale = createValueScale(Math.min(...values), Math.max(...values));
  const shown = sessions[selectedIndex] ?? last;
  const label = t(`records.kinds.${kind}`);
  const [valueText, dateText] = [formatRecord(kind, shown.value), formatDate(shown.date)];
  return (
    <Card>
      <Column>
        <AppText role="heading" variant="overline" color="secondary">
          {label}
        </AppText>
        <AppText variant="heading" isNumeric>
          {valueText}
        </AppText>
        <AppText variant="small" color="secondary">
          {dateText}
        </AppText>
      </Column>
      <PeriodChart
        range={{ startDate, endDate: last.date }}
        scale={scale}
        positions={positions}
        selection={{
          label,
          valueText: `${dateText}: ${valueText}`,
          index: selectedIndex,
          onChange: setSelectedIndex,
        }}
      >
        {(width) => {
          const points = values.map((value, index) => ({
            x: (positions[index] ?? 0) * width,
            y: scale.getY(value),
          }));
          return (
            <>
              <ChartLine points={points} color="accent" />
              {points.length <= MAX_DOT_COUNT && (
                <ChartDots points={points} color="accent" size={7} />
              )}
              <ChartDots
                points={points.filter((_, index) => sessions[index] === shown)}
                color="accent"
                size={12}
              />
            </>
          );
        }}
      </PeriodChart>
    </Card>
  );
}
