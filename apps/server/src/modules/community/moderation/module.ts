import * as endpoints from '@tarelka/core/community/moderation/endpoints';
import { reportEndpoints, TARGET_TYPES } from '@tarelka/core/community/moderation/report';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { registerWriteEndpoint } from '../feed/operation';
import { registerAdminView } from './adminView';
import { selectAuditEntries } from './auditLog';
import { selectQueue, selectSuspendedMembers } from './repository';
import {
  decideReports,
  reinstateUser,
  redactModerationRecords,
  submitReport,
  suspensionChangeEntry,
} from './service';

export const moderationModule: ServerModule = {
  async registerRoutes(server, { database }) {
    for (const targetType of TARGET_TYPES) {
      registerWriteEndpoint(server, reportEndpoints[targetType], (operation, { params, body }) =>
        submitReport(operation, { targetType, targetId: params.id }, body),
      );
    }
    registerEndpoint(server, endpoints.listReportsEndpoint, ({ query }) =>
      selectQueue(database, [], query.cursor),
    );
    registerWriteEndpoint(server, endpoints.decideReportsEndpoint, (operation, { body }) =>
      decideReports(operation, body),
    );
    registerEndpoint(server, endpoints.listSuspendedEndpoint, ({ query }) =>
      selectSuspendedMembers(database, [], query.cursor),
    );
    registerWriteEndpoint(server, endpoints.reinstateUserEndpoint, (operation, { params }) =>
      reinstateUser(operation, params.id),
    );
    registerEndpoint(server, endpoints.listAuditLogEndpoint, ({ query }) =>
      selectAuditEntries(database, [], query.cursor),
    );
    await server.register(registerAdminView);
  },
  onAccountDeleting: (transaction, _context, user) => redactModerationRecords(transaction, user.id),
  journalEntryTypes: [suspensionChangeEntry],
};
