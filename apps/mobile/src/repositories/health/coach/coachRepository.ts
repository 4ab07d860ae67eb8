import {
  compareCoachItems,
  createCoachItems,
  MAX_COACH_ITEM_COUNT,
  type CoachItem,
  type CoachSuggestion,
} from '@tarelka/core/health/coach/coachItem';
import { isSameTask } from '@tarelka/core/health/coach/coachPlan';
import type { ActivityValues } from '@tarelka/core/health/workouts/activity';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { LocalRecord, RecordReader } from '../../platform/sync/RecordReader';
import type { RecordWriter } from '../../platform/sync/RecordWriter';

export async function listCoachItems(
  reader: RecordReader,
  date: LocalDate,
): Promise<LocalRecord<'coachItems'>[]> {
  return (await reader.listRecords('coachItems', { where: 'date = ?', parameters: [date] })).sort(
    compareCoachItems,
  );
}

/** Stores generated items with the minimum timestamp, so that they never overwrite an edit. */
export async function insertGeneratedItems(
  writer: RecordWriter,
  items: readonly CoachItem[],
): Promise<void> {
  await writer.saveDefaults('coachItems', items);
}

/** Also stamps the suggestion, so that a check mark stays with the item that the user saw. */
export async function saveCoachItems(
  writer: RecordWriter,
  items: readonly CoachItem[],
): Promise<void> {
  await writer.saveRecords('coachItems', items);
}

/** Replaces the unchecked items of `date` with `suggestions`; checked items stay. */
export async function replaceOpenItems(
  writer: RecordWriter,
  date: LocalDate,
  suggestions: readonly CoachSuggestion[],
): Promise<void> {
  const storedItems = await listCoachItems(writer, date);
  const doneItems = storedItems.filter(({ done }) => done);
  const newSuggestions = suggestions
    .filter((suggestion) => !doneItems.some((item) => isSameTask(item.suggestion, suggestion)))
    .slice(0, Math.max(0, MAX_COACH_ITEM_COUNT - doneItems.length));
  await writer.deleteRecords(
    'coachItems',
    storedItems.filter(({ done }) => !done).map(({ id }) => id),
  );
  await saveCoachItems(writer, createCoachItems(date, newSuggestions, doneItems));
}

/** Checks off the movement items that `activity` fulfils. */
export async function completeMovementItems(
  writer: RecordWriter,
  activity: ActivityValues,
): Promise<void> {
  const isWalk = activity.type === 'walking' || activity.type === 'briskWalking';
  const fulfilledItems = (await listCoachItems(writer, activity.date)).filter(
    ({ suggestion: { action } }) =>
      (action.type === 'workout' && action.workoutId === activity.workoutId) ||
      (action.type === 'walk' && isWalk && activity.minutes >= action.minutes),
  );
  await saveCoachItems(
    writer,
    fulfilledItems.map((item) => ({ ...item, done: true })),
  );
}
