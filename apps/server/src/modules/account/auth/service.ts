import { createHmac, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@tarelka/core/account/auth/endpoints';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { HOUR_MS, MINUTE_MS } from '@tarelka/core/platform/common/clock';
import type { Language } from '@tarelka/core/platform/common/language';
import { runTransaction } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import { enforceRateLimit, type RateLimit } from '../../platform/rateLimits/service';
import { createSession } from '../../platform/sessions/sessionRepository';
import { consumeCode, replaceCode } from './codeRepository';
import { composeSignInMail } from './signInMail';
import { findOrCreateUser } from './userRepository';

const CODE_LIFETIME_MINUTES = 10;
const ADDRESS_LIMIT: RateLimit = { name: 'codesPerAddress', maxCount: 5, windowMs: HOUR_MS };
const IP_LIMIT: RateLimit = { name: 'codesPerIp', maxCount: 60, windowMs: HOUR_MS };

export function computeKeyedHash(context: ServerContext, ...parts: string[]): string {
  return createHmac('sha256', context.settings.SECRET_KEY)
    .update(JSON.stringify(parts))
    .digest('hex');
}

/** Mails a new code. It never reads the users table, so known and unknown addresses look alike. */
export async function requestSignInCode(
  context: ServerContext,
  request: { email: string; language: Language; ipAddress: string },
): Promise<void> {
  const { email, language, ipAddress } = request;
  const timeMs = context.clock.getTime();
  const emailHash = computeKeyedHash(context, email);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await runTransaction(context.database, async (transaction) => {
    await enforceRateLimit(transaction, IP_LIMIT, computeKeyedHash(context, ipAddress), timeMs);
    await enforceRateLimit(transaction, ADDRESS_LIMIT, emailHash, timeMs);
    await replaceCode(
      transaction,
      emailHash,
      computeKeyedHash(context, email, code),
      new Date(timeMs + CODE_LIFETIME_MINUTES * MINUTE_MS),
    );
  });
  try {
    await context.mailer.sendMail({
      to: email,
      ...composeSignInMail(code, CODE_LIFETIME_MINUTES, language),
    });
  } catch (error) {
    context.logger.error(
      { smtpErrorCode: (error as NodeJS.ErrnoException).code },
      'SMTP delivery failed',
    );
    throw new ApiError(503, 'mail_unavailable', 'the SMTP server did not accept the message');
  }
}

export async function verifySignInCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<{ token: string; userId: string }> {
  const now = new Date(context.clock.getTime());
  // A mismatch returns instead of throwing, so that the attempt count commits.
  const session = await runTransaction(context.database, async (transaction) => {
    const isValid = await consumeCode(
      transaction,
      computeKeyedHash(context, email),
      computeKeyedHash(context, email, code),
      now,
    );
    if (!isValid) return null;
    const userId = await findOrCreateUser(transaction, email, now);
    return { userId, token: await createSession(transaction, userId, now) };
  });
  if (!session)
    throw new ApiError(
      400,
      'invalid_code',
      'code is wrong, expired, already used or past its attempt limit',
    );
  return session;
}
