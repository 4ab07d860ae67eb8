import {
  getAccountEndpoint,
  updateAccountEndpoint,
  type Account,
} from '@tarelka/core/account/auth/endpoints';
import { assertTextAllowed } from '@tarelka/core/platform/common/textFilter';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { updateUser } from './userRepository';

function serializeAccount(user: SessionUser): Account {
  return { ...user, premiumUntil: user.premiumUntil?.toISOString() ?? null };
}

export const accountModule: ServerModule = {
  registerRoutes(server, context) {
    registerEndpoint(server, getAccountEndpoint, async ({ user }) => serializeAccount(user));
    registerEndpoint(server, updateAccountEndpoint, async ({ user, body }) => {
      assertTextAllowed([body.name ?? '']);
      await updateUser(context.database, user.id, body);
      return serializeAccount({ ...user, ...body });
    });
  },
};
