import { createHmac, randomInt } from 'node:crypto';
import {
  LONG_SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '@tarelka/core/account/auth/endpoints';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tarelka/core/platform/common/clock';
import type { Language } from '@tarelka/core/platform/common/language';
import { runTransaction, type Transaction } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import {
  enforceRateLimit,
  isRateLimitReached,
  refundRateLimit,
  type RateLimit,
} from '../../platform/rateLimits/service';
import { createSession } from '../../platform/sessions/sessionRepository';
import { deleteCode, recordAttempt, replaceCode } from './codeRepository';
import { composeSignInMail } from './signInMail';
import { findOrCreateUser } from './userRepository';

const CODE_LIFETIME_MINUTES = 10;
const ADDRESS_LIMIT: RateLimit = { name: 'codesPerAddress', maxCount: 5, windowMs: HOUR_MS };
const IP_LIMIT: RateLimit = { name: 'codesPerIp', maxCount: 60, windowMs: HOUR_MS };
const GUESS_LIMIT: RateLimit = { name: 'failedGuesses', maxCount: 10, windowMs: DAY_MS };
const MAX_ATTEMPT_COUNT = 5;

export function computeKeyedHash(context: ServerContext, ...parts: string[]): string {
  return createHmac('sha256', context.settings.SECRET_KEY)
    .update(JSON.stringify(parts))
    .digest('hex');
}

function generateDigits(length: number): string {
  return Array.from({ length }, () => randomInt(10)).join('');
}

/** Mails a new code. It never reads the users table, so known and unknown addresses look alike. */
export async function requestSignInCode(
  context: ServerContext,
  { email, language, ipAddress }: { email: string; language: Language; ipAddress: string },
): Promise<void> {
  const { database, clock, mailer, logger } = context;
  const timeMs = clock.getTime();
  const emailHash = computeKeyedHash(context, email);
  const ipHash = computeKeyedHash(context, ipAddress);
  // Whichever limit a stranger exhausts, the owner's latest mail then holds a code that works.
  const needsLongCode = await runTransaction(database, async (transaction) => {
    await enforceRateLimit(transaction, IP_LIMIT, ipHash, timeMs);
    const remainingCount = await enforceRateLimit(transaction, ADDRESS_LIMIT, emailHash, timeMs);
    return remainingCount === 0 || isRateLimitReached(transaction, GUESS_LIMIT, emailHash, timeMs);
  });
  const code = generateDigits(SIGN_IN_CODE_LENGTH);
  const longCode = needsLongCode ? generateDigits(LONG_SIGN_IN_CODE_LENGTH) : undefined;
  try {
    await mailer.sendMail({
      to: email,
      ...composeSignInMail({ code, longCode }, CODE_LIFETIME_MINUTES, language),
    });
  } catch (error) {
    logger.error({ smtpErrorCode: (error as NodeJS.ErrnoException).code }, 'SMTP delivery failed');
    await refundRateLimit(database, IP_LIMIT, ipHash, timeMs);
    await refundRateLimit(database, ADDRESS_LIMIT, emailHash, timeMs);
    throw new ApiError(503, 'mail_unavailable', 'the SMTP server did not accept the message');
  }
  await replaceCode(database, {
    emailHash,
    attemptCount: 0,
    codeHash: computeKeyedHash(context, email, code),
    expiresAt: new Date(timeMs + CODE_LIFETIME_MINUTES * MINUTE_MS),
    ...(longCode && {
      longCodeHash: computeKeyedHash(context, email, longCode),
      longCodeExpiresAt: new Date(timeMs + ADDRESS_LIMIT.windowMs),
    }),
  });
}

/** Returns the refusal instead of throwing it, so that the counted attempt commits. */
async function checkCode(
  transaction: Transaction,
  context: ServerContext,
  email: string,
  code: string,
): Promise<ApiError | null> {
  const timeMs = context.clock.getTime();
  const emailHash = computeKeyedHash(context, email);
  const codeHash = computeKeyedHash(context, email, code);
  const mismatch = new ApiError(
    400,
    'invalid_code',
    'code is wrong, expired, already used or past its attempt limit',
  );
  const row = await recordAttempt(transaction, emailHash);
  if (!row) return mismatch;
  const isLongCodeUsable = (row.longCodeExpiresAt?.getTime() ?? 0) > timeMs;
  if (code.length === LONG_SIGN_IN_CODE_LENGTH)
    return isLongCodeUsable && row.longCodeHash === codeHash ? null : mismatch;
  if (await isRateLimitReached(transaction, GUESS_LIMIT, emailHash, timeMs))
    return new ApiError(
      400,
      'long_code_required',
      `email had ${GUESS_LIMIT.maxCount} failed guesses in a day`,
    );
  if (row.attemptCount > MAX_ATTEMPT_COUNT || row.expiresAt.getTime() <= timeMs) return mismatch;
  if (row.codeHash === codeHash) return null;
  await enforceRateLimit(transaction, GUESS_LIMIT, emailHash, timeMs);
  return mismatch;
}

/** Consumes a valid `code` and runs `operation` in the same transaction; otherwise throws 400. */
export async function redeemSignInCode<Result>(
  context: ServerContext,
  email: string,
  code: string,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const outcome = await runTransaction(context.database, async (transaction) => {
    const refusal = await checkCode(transaction, context, email, code);
    if (refusal) return refusal;
    await deleteCode(transaction, computeKeyedHash(context, email));
    return operation(transaction);
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

export function verifySignInCode(
  context: ServerContext,
  { email, code, deviceName }: { email: string; code: string; deviceName: string },
): Promise<{ token: string; userId: string }> {
  const now = new Date(context.clock.getTime());
  return redeemSignInCode(context, email, code, async (transaction) => {
    const userId = await findOrCreateUser(
      transaction,
      email,
      computeKeyedHash(context, email),
      now,
    );
    return { userId, token: await createSession(transaction, userId, now, deviceName) };
  });
}
