import { convertKeysToCamelCase } from '@tarelka/core/userData/import/camelCaseKeys';
import type { Database } from '../../../database/connection';

type Row = Record<string, unknown>;

/** Each query names its columns, so that no data of another user is exported by a schema change. */
const EXPORT_QUERIES = {
  posts:
    'select id, created_at, type, body, card, recipe from posts where author_id = $1 order by position',
  comments: 'select post_id, created_at, body from comments where author_id = $1 order by position',
  postReactions:
    'select post_id, created_at, reaction from post_reactions where user_id = $1 order by position',
  groups:
    'select g.id, g.name, m.created_at as joined_at from group_members m join groups g on g.id = m.group_id where m.user_id = $1',
  groupMessages:
    'select group_id, created_at, body, attachment from group_messages where author_id = $1 and not is_deleted order by position',
  messageReactions: 'select message_id, reaction_id from message_reactions where user_id = $1',
  blockedUsers: 'select blocked_id, created_at from user_blocks where user_id = $1',
  reports: 'select created_at, target_type, reason, note from reports where reporter_id = $1',
  moderationNotices: `select created_at, kind, notice ->> 'targetType' as target_type, notice ->> 'reason' as reason
    from notifications where user_id = $1 and notice is not null order by position`,
  productSubmissions:
    'select created_at, barcode, kind, status, label, note from product_submissions where user_id = $1 order by position',
  challenges: `select c.title, p.created_at as joined_at, p.daily_values, p.progress, p.is_completed
    from challenge_participants p join challenges c on c.id = p.challenge_id where p.user_id = $1`,
  contestEntries: 'select contest_id, post_id, created_at from contest_entries where user_id = $1',
  contestVotes: 'select contest_id, post_id from contest_votes where user_id = $1',
  points:
    'select created_at, delta, reason from points_transactions where user_id = $1 order by id',
  badges: 'select badge_id from user_badges where user_id = $1',
  premiumPeriods:
    'select source, starts_at, months, ends_at from premium_grants where user_id = $1 order by starts_at',
  subscriptions: 'select store, plan, is_renewing from store_purchases where user_id = $1',
  sentGifts: 'select created_at, months, expires_at, redeemed_at from gifts where sender_id = $1',
  files:
    'select id, created_at, mime_type, byte_count from media where owner_id = $1 order by created_at',
};

export async function selectServerData(
  database: Database,
  userId: string,
): Promise<Record<string, Row[]>> {
  const lists: Record<string, Row[]> = {};
  for (const [name, query] of Object.entries(EXPORT_QUERIES)) {
    const { rows } = await database.$client.query<Row>(query, [userId]);
    lists[name] = rows.map(convertKeysToCamelCase);
  }
  return lists;
}
