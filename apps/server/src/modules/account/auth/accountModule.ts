import {
  getAccountEndpoint,
  updateAccountEndpoint,
  type Account,
} from '@tarelka/core/account/auth/endpoints';
import { assertTextAllowed } from '@tarelka/core/platform/common/textFilter';
import { runTransaction } from '../../../database/connection';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { appendJournalEntry } from '../../platform/journal/journal';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { consentWithdrawalEntry, updateUser } from './userRepository';

function serializeAccount(user: SessionUser): Account {
  return { ...user, premiumUntil: user.premiumUntil?.toISOString() ?? null };
}

export const accountModule: ServerModule = {
  registerRoutes(server, context) {
    registerEndpoint(server, getAccountEndpoint, async ({ user }) => serializeAccount(user));
    registerEndpoint(server, updateAccountEndpoint, async ({ user, body }) => {
      assertTextAllowed([body.name ?? '']);
      await runTransaction(context.database, async (transaction) => {
        await updateUser(transaction, user.id, body);
        if (user.aiConsent && body.aiConsent === false)
          await appendJournalEntry(transaction, consentWithdrawalEntry, { userId: user.id });
      });
      return serializeAccount({ ...user, ...body });
    });
  },
  journalEntryTypes: [consentWithdrawalEntry],
};
