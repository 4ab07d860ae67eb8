import { listProgramWorkouts } from '@tarelka/core/health/workouts/program';
import type { Workout, WorkoutValues } from '@tarelka/core/health/workouts/workout';
import { i18n } from '../../../i18n';
import { queueMediaUploads } from '../../../repositories/platform/media/mediaRepository';
import type { RecordReader } from '../../../repositories/platform/sync/RecordReader';
import type { RecordWriter } from '../../../repositories/platform/sync/RecordWriter';
import { getServices } from '../../platform/common/servicesStore';
import { stageMedia } from '../../platform/media/mediaActions';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';
import { deleteRecordsWithUndo, saveRecordEdit } from '../../platform/sync/recordActions';
import { loadWorkoutBundle } from './workoutBundleStore';

export const useCustomWorkouts = defineLocalQuery({
  topics: ['customWorkouts'],
  load: (records): Promise<Workout[]> =>
    records.listRecords('customWorkouts', {
      orderBy: "fields ->> '$.title.en' COLLATE NOCASE, id",
    }),
});

export async function findWorkout(reader: RecordReader, id: string): Promise<Workout | null> {
  const { workouts, programs } = await loadWorkoutBundle();
  return (
    [...workouts, ...programs.flatMap(listProgramWorkouts)].find((workout) => workout.id === id) ??
    reader.findRecord('customWorkouts', id)
  );
}

export const useWorkout = defineLocalQuery({ topics: ['customWorkouts'], load: findWorkout });

/** Saves the fields that differ from `original`, or creates a workout without it. */
export function saveCustomWorkout(values: WorkoutValues, original?: Workout): Promise<void> {
  const record = {
    ...values,
    videoMediaIds: values.exercises.flatMap(({ videoMediaId }) => videoMediaId ?? []),
  };
  const queueUploads = ({ transaction }: RecordWriter): Promise<void> =>
    queueMediaUploads(transaction, record.videoMediaIds);
  if (original) return saveRecordEdit('customWorkouts', original, record, queueUploads);
  return getSession().records.runWrite(async (writer) => {
    await writer.saveRecords('customWorkouts', [record]);
    await queueUploads(writer);
  });
}

export function deleteCustomWorkout(id: string): Promise<void> {
  return deleteRecordsWithUndo('customWorkouts', [id], i18n.t('workouts:builder.deleted'));
}

/** Resolves to the media id of the staged video, or null if the user cancelled. */
export async function pickExerciseVideo(): Promise<string | null> {
  const services = getServices();
  const file = await services.pickImportFile('video');
  return (
    file &&
    stageMedia({ ...file, durationSeconds: await services.videos.readDurationSeconds(file.uri) })
  );
}
