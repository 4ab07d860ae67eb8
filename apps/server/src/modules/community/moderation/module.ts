import * as endpoints from '@tarelka/core/community/moderation/endpoints';
import { reportEndpoints, TARGET_TYPES } from '@tarelka/core/community/moderation/report';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { createSystemOperation, registerWriteEndpoint } from '../feed/operation';
import { readIsSuspended } from '../feed/permissions';
import { redactModerationRecords } from './accountDeletion';
import { registerAdminView } from './adminView';
import { appendAuditEntry, selectAuditEntries } from './auditLog';
import { decideReports } from './decisionService';
import {
  purgeExpiredRemovals,
  removalEntry,
  removalUndoEntry,
  undoRemoval,
} from './removalService';
import { submitReport } from './reportService';
import { selectQueue, selectRemovals, selectSuspendedMembers } from './repository';
import { reinstateUser, suspensionChangeEntry } from './suspensionService';

export const moderationModule: ServerModule = {
  async registerRoutes(server, { database, clock }) {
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
    registerEndpoint(server, endpoints.listRemovalsEndpoint, ({ query }) =>
      selectRemovals(database, [new Date(clock.getTime())], query.cursor),
    );
    registerWriteEndpoint(server, endpoints.undoRemovalEndpoint, (operation, { params }) =>
      undoRemoval(operation, params.id),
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
  mediaAccessRules: {
    report: async (_database, user) => user.role === 'moderator',
    removal: async (_database, user) => user.role === 'moderator',
  },
  isPublishingDenied: readIsSuspended,
  onProductDecided: (transaction, context, user, { submissionId, decision, description }) =>
    appendAuditEntry(
      { ...createSystemOperation(transaction, context), user },
      { action: decision, targetType: 'product', targetId: submissionId, excerpt: description },
    ),
  onAccountDeleting: (transaction, context, user) =>
    redactModerationRecords(createSystemOperation(transaction, context), user.id),
  journalEntryTypes: [suspensionChangeEntry, removalEntry, removalUndoEntry],
  jobs: [{ name: 'purgeExpiredRemovals', schedule: '20 * * * *', run: purgeExpiredRemovals }],
};
