import { activitySchema } from '@tarelka/core/health/workouts/activity';
import { buildActivityRecords } from '@tarelka/core/userData/import/workouts/activityRecords';
import { expect, test } from 'vitest';
import { ignoreProgress, readSample } from './readSample';

const STRONG_HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';
const HEVY_HEADER =
  'title,start_time,end_time,description,exercise_title,superset_id,exercise_notes,set_index,set_type,weight_kg,reps,distance_km,duration_seconds,rpe';
const benchPress = {
  name: { en: 'Barbell bench press', ru: 'Жим штанги лёжа' },
  synonyms: { en: ['Bench Press (Barbell)'], ru: [] },
};

/** Without `unitSystem`, a question about units fails the test. */
async function importLines(lines, unitSystem?) {
  const { source, sets, skippedItems } = await readSample(lines.join('\n'));
  const environment = {
    scopeIds: { user: '8c4f0bc1-454a-481a-b24c-dc53d9783950' },
    timeMs: new Date('2026-06-12T12:00').getTime(),
    getExercises: async () => new Map([['barbellBenchPress', benchPress]]),
    askUnitSystem: async () => unitSystem ?? Promise.reject(new Error('asked about units')),
  };
  const records = await buildActivityRecords(sets, environment, ignoreProgress, (item) =>
    skippedItems.push(item),
  );
  const activities = records.map(({ id, values }) => ({ id, ...activitySchema.parse(values) }));
  return { source, activities, skippedItems };
}

test('a unitless Strong file takes the answered units', async () => {
  const { source, activities } = await importLines(
    [
      STRONG_HEADER,
      '2025-02-24 15:10:32,"Push, heavy",1h 5m,Bench Press (Barbell),W,45,10,0,0,,,',
      '2025-02-24 15:10:32,"Push, heavy",1h 5m,Tire Flip,1,0,6,0,0,,,',
      '2025-02-24 15:10:32,"Push, heavy",1h 5m,Bench Press (Barbell),F,225,3,0,0,,,9',
      '2025-02-26 07:00:00,Morning,35m,Running (Treadmill),1,0,0,3,1845,,,',
      '2025-02-27 07:00:00,Morning,20m,Rowing (Machine),1,0,0,2,900,,,',
    ],
    'imperial',
  );
  expect(source).toBe('strong');
  expect(activities).toMatchObject([
    {
      title: { en: 'Push, heavy' },
      start: new Date('2025-02-24T15:10').toISOString(),
      minutes: 65,
      exercises: [
        {
          exerciseKey: 'barbellBenchPress',
          sets: [
            { type: 'warmup', reps: 10 },
            { type: 'failure', weightKg: expect.closeTo(102.058), reps: 3 },
          ],
        },
        { exerciseKey: 'name:tire flip', sets: [{ weightKg: null, reps: 6 }] },
      ],
    },
    {
      type: 'running',
      minutes: 30,
      extraSeconds: 45,
      distanceMeters: expect.closeTo(4828.032),
      exercises: [],
    },
    { type: 'cardio', minutes: 15 },
  ]);
});

test('a Strong file with semicolons names its units, and its notes and rest timers are not sets', async () => {
  const { activities, skippedItems } = await importLines([
    '\uFEFFWorkout #;Date;Workout Name;Duration (sec);Exercise Name;Set Order;Weight (kg);Reps;RPE;Distance (meters);Seconds;Notes;Workout Notes',
    '1;2025-02-24 15:10:32;Грудь;2700;Жим штанги лежа;1;62,5;8;;;;;',
    '1;2025-02-24 15:10:32;Грудь;2700;Жим штанги лежа;Rest Timer;;;;;120;;',
    '1;2025-02-24 15:10:32;Грудь;2700;Жим штанги лежа;Note;;;;;;легко;',
  ]);
  expect(skippedItems).toEqual([]);
  expect(activities).toMatchObject([
    {
      minutes: 45,
      exercises: [{ exerciseKey: 'barbellBenchPress', sets: [{ weightKg: 62.5, reps: 8 }] }],
    },
  ]);
});

test('translated Strong headers are read by position, and a translated rest timer is not a set', async () => {
  const { activities, skippedItems } = await importLines(
    [
      'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE',
      '2025-02-24 15:10:32,Brust,1h 5min,Bench Press (Barbell),1,62.5,8.0,0,0.0,,,',
      '2025-02-24 15:10:32,Brust,1h 5min,Bench Press (Barbell),Ruhezeit,0,0.0,0,120.0,,,',
    ],
    'metric',
  );
  expect(skippedItems).toEqual([]);
  expect(activities).toMatchObject([
    { minutes: 65, exercises: [{ sets: [{ weightKg: 62.5, reps: 8 }] }] },
  ]);
});

test('an early Strong file has units as its headers', async () => {
  const { activities } = await importLines([
    'Date;Workout Name;Exercise Name;Set Order;lbs;Reps;mi.;Seconds;Notes;Workout Notes',
    '2018-02-24 15:10:32;Push;Bench Press (Barbell);1;100;5;;;;',
  ]);
  expect(activities[0].exercises[0].sets).toMatchObject([{ weightKg: expect.closeTo(45.359) }]);
});

test.each([
  ['weight_kg', 100],
  ['weight_lbs', 45.359],
])('a Hevy workout with %s may cross midnight', async (header, weightKg) => {
  const { source, activities } = await importLines([
    HEVY_HEADER.replace('weight_kg', header),
    'Late,"5 Dec 2025, 23:37","6 Dec 2025, 00:20",,Bench Press (Barbell),,,0,dropset,100,5,,,',
    'Late,"5 Dec 2025, 23:37","6 Dec 2025, 00:20",,Plank,,,0,normal,,,,60,',
  ]);
  expect(source).toBe('hevy');
  expect(activities).toMatchObject([
    {
      date: '2025-12-05',
      minutes: 43,
      exercises: [
        { sets: [{ type: 'drop', weightKg: expect.closeTo(weightKg) }] },
        { sets: [{ reps: null, seconds: 60 }] },
      ],
    },
  ]);
});

test('a workout has the same id in both apps, and one that was left running gets an estimate', async () => {
  const strong = await importLines([
    STRONG_HEADER,
    '2025-12-05 11:37:20,A,19h 2m,Dip,1,0,5,0,0,,,',
  ]);
  const hevy = await importLines([HEVY_HEADER, 'B,"5 Dec 2025, 11:37",,,Dip,,,0,normal,,5,,,']);
  expect(strong.activities).toMatchObject([{ id: hevy.activities[0].id, minutes: 3 }]);
});

test('unusable rows are reported with their numbers', async () => {
  const { activities, skippedItems } = await importLines(
    [
      STRONG_HEADER,
      '2025-02-30 15:10:32,A,1h,Squat,1,60,5,0,0,,,',
      '2025-02-24 15:10:32,A,1h,Squat,1,60,five,0,0,,,',
      '2025-02-24 15:10:32,A,1h,Squat,2,60,0,0,0,,,',
      '2025-02-24 15:10:32,A,1h,Squat,3,6000,5,0,0,,,',
      '2026-06-12 11:50:00,A,1h,Squat,1,60,5,0,0,,,',
    ],
    'metric',
  );
  expect(activities).toEqual([]);
  expect(skippedItems.map(({ rowNumber, reason }) => `${rowNumber} ${reason}`)).toEqual([
    '2 invalidDate',
    '3 invalidNumber',
    '4 missingValue',
    '5 outOfRange',
    '6 outOfRange',
  ]);
});

test.each([
  ['45712.632315', new Date('2025-02-24T15:10')],
  ['24.02.2025 15:10', new Date('2025-02-24T15:10')],
  ['2025-02-24T12:10:32Z', new Date('2025-02-24T12:10Z')],
])('the start %s keeps its time', async (text, expected) => {
  const { activities } = await importLines([STRONG_HEADER, `${text},A,1h,Dip,1,0,5,0,0,,,`]);
  expect(activities[0].start).toBe(expected.toISOString());
});
