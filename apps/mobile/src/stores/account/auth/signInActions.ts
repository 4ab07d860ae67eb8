import { requestCodeEndpoint, verifyCodeEndpoint } from '@tarelka/core/account/auth/endpoints';
import type { Language } from '@tarelka/core/platform/common/language';
import { MAX_DEVICE_NAME_LENGTH } from '@tarelka/core/platform/sessions/endpoints';
import { writeCredentials } from '../../../services/platform/sessions/accountStorage';
import { getServices } from '../../platform/common/servicesStore';
import { createClient, openSession } from '../../platform/sessions/sessionActions';

export async function requestSignInCode(email: string, language: Language): Promise<void> {
  await createClient().callEndpoint(requestCodeEndpoint, { body: { email, language } });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  const deviceName = getServices().deviceName.slice(0, MAX_DEVICE_NAME_LENGTH);
  const credentials = await createClient().callEndpoint(verifyCodeEndpoint, {
    body: { email, code, deviceName },
  });
  await writeCredentials(getServices(), credentials);
  await openSession(credentials);
}
