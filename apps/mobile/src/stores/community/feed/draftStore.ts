import { readLocalValue, writeLocalValue } from '../../../repositories/platform/common/localValues';
import { getServices } from '../../platform/common/servicesStore';
import { getSession } from '../../platform/sessions/sessionStore';

/**
 * `id` is sent with the content and survives corrections, so that a retry after a lost response
 * updates what was published. Text that is replaced entirely gets a new `id`.
 */
export type Draft<Values> = Values & { id: string };

export function createDraft<Values>(values: Values): Draft<Values> {
  return { ...values, id: getServices().createId() };
}

export function readDraft<Values>(key: string): Promise<Draft<Values> | null> {
  return readLocalValue(getSession().records.database, `draft:${key}`);
}

export function writeDraft(key: string, draft: Draft<unknown> | null): Promise<void> {
  return getSession().records.database.runTransaction((transaction) =>
    writeLocalValue(transaction, `draft:${key}`, draft),
  );
}
