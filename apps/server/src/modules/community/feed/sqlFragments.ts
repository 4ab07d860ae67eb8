import type { TargetType } from '@tarelka/core/community/moderation/report';
import { buildShownBadgeSql } from '../rewards/badgeRepository';

// In every fragment and in the queries that use them, `$1` is the id of the viewing user.

/** Selects the public fields of the user in `idColumn` as JSON; null when there is none. */
export function buildMemberSql(idColumn: string): string {
  return `(select json_build_object('id', u.id, 'name', u.name, 'avatarMediaId', a.media_id,
      'badgeId', ${buildShownBadgeSql('u.id')})
    from users u left join avatars a on a.user_id = u.id where u.id = ${idColumn})`;
}

/** False when either of the two users blocked the other. */
export function buildNoBlockSql(firstId: string, secondId: string): string {
  return `not exists (select from user_blocks b where b.user_id = ${firstId} and b.blocked_id = ${secondId})
    and not exists (select from user_blocks b where b.blocked_id = ${firstId} and b.user_id = ${secondId})`;
}

/** False when the user in `idColumn` is suspended, blocked the viewer or is blocked by the viewer. */
export function buildAuthorVisibilitySql(idColumn: string): string {
  return `${buildNoBlockSql('$1', idColumn)}
    and not exists (select from suspensions s where s.user_id = ${idColumn} and s.user_id is distinct from $1)`;
}

/** True when the viewer may see the post, comment or message with table alias `alias`. */
export function buildVisibilitySql(alias: string): string {
  return `not ${alias}.is_hidden and ${buildAuthorVisibilitySql(`${alias}.author_id`)}`;
}

/** True from a moderator's removal of the target in `idColumn` until it is undone or deleted. */
export function buildRemovedSql(targetType: TargetType, idColumn: string): string {
  return `exists (select from removals where target_id = ${idColumn} and target_type = '${targetType}')`;
}

/** True when the viewer may read the chat of the group in `idColumn`. */
export function buildMembershipSql(idColumn: string): string {
  return `exists (select from group_members where group_id = ${idColumn} and user_id = $1)
    and not ${buildRemovedSql('group', idColumn)}`;
}

export function buildInstantSql(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
