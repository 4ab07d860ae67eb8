import type { PlannedSession } from '@tarelka/core/health/coach/plannedSession';
import { addDays, type LocalDate } from '@tarelka/core/platform/common/dates';
import { i18n } from '../../../i18n';
import { listPlannedSessions } from '../../../repositories/health/coach/coachRepository';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';
import { deleteRecordsWithUndo } from '../../platform/sync/recordActions';

/** `usePlannedSessions(startDate, endDate)` lists at most one session per date, in date order. */
export const usePlannedSessions = defineLocalQuery({
  topics: ['plannedSessions'],
  load: listPlannedSessions,
});

export async function savePlannedSession(session: PlannedSession): Promise<void> {
  await getSession().records.runWrite((writer) => writer.saveRecords('plannedSessions', [session]));
  showToast({ message: i18n.t('coach:training.saved') });
}

export async function deletePlannedSession(date: LocalDate): Promise<void> {
  const [session] = await listPlannedSessions(getSession().records, date, date);
  if (session)
    await deleteRecordsWithUndo('plannedSessions', [session.id], i18n.t('coach:training.deleted'));
}

/** Invalidates the cached targets that still count the session planned for the day before `today`. */
export async function expirePlannedSession(today: LocalDate): Promise<void> {
  const yesterday = addDays(today, -1);
  await getSession().records.runWrite(async (writer) => {
    if ((await listPlannedSessions(writer, yesterday, yesterday)).length > 0)
      writer.transaction.markChanged('plannedSessions');
  });
}
