import { getChallengeEndpoint } from '@tarelka/core/community/challenges/endpoints';
import { POINTS_BY_REASON } from '@tarelka/core/community/points/rules';
import { getLanguage, i18n } from '../../../i18n';
import { showToast, waitUntilToastsIdle } from '../../platform/common/toastStore';
import { useSessionStore, type Session } from '../../platform/sessions/sessionStore';

/** Long enough for an Undo of the completing record to reach the server. */
const TOAST_IDLE_MS = 2000;

/** Shows nothing if the completion was reversed meanwhile. After a failure, the notification remains. */
export async function announceCompletion(session: Session, id: string): Promise<void> {
  await waitUntilToastsIdle(TOAST_IDLE_MS);
  if (useSessionStore.getState().session !== session) return;
  const challenge = await session.api
    .callEndpoint(getChallengeEndpoint, { params: { id } })
    .catch(() => null);
  if (!challenge || challenge.progress !== challenge.goalValue) return;
  await waitUntilToastsIdle(0);
  showToast({
    message: i18n.t('challenges:completionMessage', {
      title: challenge.title[getLanguage()],
      reward: i18n.t('challenges:reward', { count: POINTS_BY_REASON.challenge }),
    }),
  });
}
