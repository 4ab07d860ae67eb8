import type { AuditEntry } from '@tarelka/core/community/moderation/endpoints';
import { preparePageQuery } from '../../../database/pageQuery';
import type { Operation } from '../feed/operation';
import { buildInstantSql, buildMemberSql } from '../feed/sqlFragments';
import { auditEntries } from './tables';

export async function appendAuditEntry(
  { transaction, user, now }: Operation,
  entry: Omit<typeof auditEntries.$inferInsert, 'moderatorId' | 'createdAt'>,
): Promise<void> {
  await transaction.insert(auditEntries).values({ ...entry, moderatorId: user.id, createdAt: now });
}

export const selectAuditEntries = preparePageQuery<AuditEntry>(
  `select e.position, e.position as id, e.action, e.target_type as "targetType", e.excerpt, e.reason, e.note,
    ${buildMemberSql('e.moderator_id')} as moderator,
    ${buildMemberSql('e.affected_user_id')} as "affectedUser",
    ${buildInstantSql('e.created_at')} as "createdAt"
  from audit_entries e`,
  0,
);
