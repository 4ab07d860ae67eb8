import { ACUTE_DAY_COUNT } from '@tarelka/core/health/scores/trainingLoad';
import type { Activity, ActivityValues } from '@tarelka/core/health/workouts/activity';
import { addDays, type LocalDate } from '@tarelka/core/platform/common/dates';
import { i18n } from '../../../i18n';
import { TARGET_TOPICS } from '../../../repositories/diary/targets/targetRepository';
import { HEALTH_SAMPLES_TOPIC } from '../../../repositories/health/metrics/sampleRepository';
import {
  insertActivity,
  listSessions,
} from '../../../repositories/health/workouts/activityRepository';
import { loadBodyWeightResolver } from '../../../repositories/health/workouts/bodyWeightHistory';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';
import { deleteRecordsWithUndo } from '../../platform/sync/recordActions';

const SESSION_TOPICS = ['activities', HEALTH_SAMPLES_TOPIC, ...TARGET_TOPICS];

/** `useWeekSessions(today)` lists the sessions of the last 7 days. */
export const useWeekSessions = defineLocalQuery({
  topics: SESSION_TOPICS,
  load: (records, today: LocalDate) =>
    listSessions(records, addDays(today, 1 - ACUTE_DAY_COUNT), today),
});

export const useSessionHistory = defineLocalQuery({
  topics: SESSION_TOPICS,
  load: (records) => listSessions(records, '1900-01-01', '2199-12-31'),
});

export const useActivity = defineLocalQuery({
  topics: ['activities'],
  load: (records, id: string): Promise<Activity | null> => records.findRecord('activities', id),
});

export const useBodyWeightKg = defineLocalQuery({
  topics: TARGET_TOPICS,
  load: async (records, date: LocalDate) => (await loadBodyWeightResolver(records))(date),
});

export async function logActivity(values: ActivityValues): Promise<void> {
  await getSession().records.runWrite((writer) => insertActivity(writer, values));
  showToast({ message: i18n.t('workouts:activity.saved') });
}

export function deleteActivity(id: string): Promise<void> {
  return deleteRecordsWithUndo('activities', [id], i18n.t('workouts:activity.deleted'));
}
