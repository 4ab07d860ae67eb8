import { i18n } from '../../../i18n';
import { readLocalValue, writeLocalValue } from '../../../repositories/platform/common/localValues';
import { requestConfirmation } from '../../platform/common/dialogStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { readAccount, updateAccount } from '../auth/accountStore';
import { fetchAiStatus } from './aiStatusStore';

const CONSENT_ANSWERED_KEY = 'isAiConsentAnswered';

export async function saveAiConsent(aiConsent: boolean): Promise<void> {
  const { database } = getSession().records;
  await updateAccount({ aiConsent });
  await database.runTransaction((transaction) =>
    writeLocalValue(transaction, CONSENT_ANSWERED_KEY, true),
  );
}

/** Asks for consent and stores the answer, to which it resolves. */
export async function requestAiConsent(): Promise<boolean> {
  const aiConsent = await requestConfirmation({
    title: i18n.t('ai:consent.title'),
    message: i18n.t('ai:consent.message'),
    confirmLabel: i18n.t('ai:consent.allow'),
    cancelLabel: i18n.t('ai:consent.decline'),
  });
  await saveAiConsent(aiConsent);
  return aiConsent;
}

/** Asks unless the user has answered before or the server has no model. True if it asked. */
export async function requestAiConsentOnce(): Promise<boolean> {
  if ((await readAccount())?.aiConsent) return false;
  if (await readLocalValue<boolean>(getSession().records.database, CONSENT_ANSWERED_KEY))
    return false;
  if (!(await fetchAiStatus()).isModelConfigured) return false;
  await requestAiConsent();
  return true;
}
