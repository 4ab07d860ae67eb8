import { requestCodeEndpoint, verifyCodeEndpoint } from '@tarelka/core/account/auth/endpoints';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { deleteJournalEntry } from '../../platform/journal/journal';
import { deleteExpiredCodes } from './codeRepository';
import { requestSignInCode, verifySignInCode } from './service';
import { accountCreationEntry } from './userRepository';

export const authModule: ServerModule = {
  registerRoutes(server, context) {
    registerEndpoint(server, requestCodeEndpoint, async ({ body, request }) => {
      await requestSignInCode(context, { ...body, ipAddress: request.ip });
      return {};
    });
    registerEndpoint(server, verifyCodeEndpoint, ({ body }) => verifySignInCode(context, body));
  },
  onAccountDeleting: (transaction, _context, user) => deleteJournalEntry(transaction, user.id),
  jobs: [
    {
      name: 'deleteExpiredCodes',
      schedule: '20 * * * *',
      run: ({ database, clock }) => deleteExpiredCodes(database, new Date(clock.getTime())),
    },
  ],
  journalEntryTypes: [accountCreationEntry],
};
