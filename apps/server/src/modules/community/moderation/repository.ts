import type {
  ContentSnapshot,
  QueueItem,
  Removal,
} from '@tarelka/core/community/moderation/endpoints';
import type { ReportReason, ReportTarget } from '@tarelka/core/community/moderation/report';
import type { Database } from '../../../database/connection';
import { preparePageQuery } from '../../../database/pageQuery';
import { prepareQuery } from '../../../database/preparedQuery';
import { buildRankSql, prepareMemberPageQuery, prepareRowQuery } from '../feed/queries';
import { buildInstantSql, buildMemberSql } from '../feed/sqlFragments';
import { OWNER_ID_SQL } from '../groups/groupRepository';

const MAX_LISTED_REPORT_COUNT = 20;
const MAIN_REASON = 'mode() within group (order by reason)';

export interface StoredTarget extends ReportTarget {
  authorId: string | null;
  isHidden: boolean;
  snapshot: ContentSnapshot;
}

/** Takes an SQL expression for each field that the target has. */
function buildSnapshotSql({
  text,
  mediaIds = 'null',
  card = 'null',
  stickerId = 'null',
  detailLines = 'null',
}: Partial<Record<keyof ContentSnapshot, string>>): string {
  return `jsonb_build_object('text', ${text}, 'mediaIds', coalesce(${mediaIds}, '[]'::jsonb),
    'card', ${card}, 'stickerId', ${stickerId}, 'detailLines', coalesce(${detailLines}, '[]'::jsonb))`;
}

const SNAPSHOT_SQL = {
  post: buildSnapshotSql({
    text: 'body',
    mediaIds: `media_ids || coalesce(recipe -> 'photoMediaIds', '[]')`,
    card: 'card',
    detailLines: `jsonb_path_query_array(recipe, '$.ingredients.section ? (@ != null)')
      || jsonb_path_query_array(recipe, '$.ingredients.line') || (recipe -> 'steps')`,
  }),
  comment: buildSnapshotSql({ text: 'body' }),
  message: buildSnapshotSql({
    text: 'body',
    mediaIds: `jsonb_path_query_array(attachment, '$.mediaId')`,
    card: `case attachment ->> 'kind' when 'meal' then attachment end`,
    stickerId: `attachment -> 'stickerId'`,
  }),
  group: buildSnapshotSql({ text: `concat_ws(E'\\n', name, nullif(description, ''))` }),
  user: buildSnapshotSql({
    text: 'name',
    mediaIds: 'to_jsonb(array(select media_id from avatars where user_id = id))',
  }),
};

/** Selects any kind of target in one shape. Only members of `private_group_id` can see it. */
function buildTargetSql(type: string, id: string): string {
  return `select ${type}::text as "targetType", ${id}::uuid as "targetId", * from (
    select author_id as "authorId", null::uuid as private_group_id, is_hidden as "isHidden", ${SNAPSHOT_SQL.post} as snapshot
    from posts where ${type} = 'post' and id = ${id}
    union all select author_id, null, is_hidden, ${SNAPSHOT_SQL.comment}
    from comments where ${type} = 'comment' and id = ${id}
    union all select author_id, group_id, is_hidden, ${SNAPSHOT_SQL.message}
    from group_messages where ${type} = 'message' and id = ${id} and not is_deleted
    union all select ${OWNER_ID_SQL}, case when not is_public then id end, is_hidden, ${SNAPSHOT_SQL.group}
    from groups g where ${type} = 'group' and id = ${id}
    union all select id, null, false, ${SNAPSHOT_SQL.user}
    from users where ${type} = 'user' and id = ${id}) target`;
}

const selectTargets = prepareQuery<StoredTarget>(buildTargetSql('$1', '$2'));

export async function findTarget(
  database: Database,
  { targetType, targetId }: ReportTarget,
): Promise<StoredTarget | undefined> {
  return (await selectTargets(database, [targetType, targetId]))[0];
}

/**
 * Ignores blocks, so that blocking someone does not prevent their report. A user stays reportable
 * after a removal, because they can set another name.
 */
export const selectReportableTarget = prepareRowQuery<StoredTarget>(
  'report target',
  `${buildTargetSql('$2', '$3')}
  where (private_group_id is null
      or exists (select from group_members where group_id = private_group_id and user_id = $1))
    and ($2 = 'user' or not exists (select from removals where target_type = $2 and target_id = $3))`,
);

/** Serializes the reports and decisions on target `$1`, whose row may no longer exist. */
export const lockTarget = prepareQuery(
  'select pg_advisory_xact_lock(hashtextextended($1::uuid::text, 0))',
);

/**
 * Summarizes the open reports of target type `$1` and id `$2`. `hidingCount` leaves out deleted
 * accounts, or one person could count three times by signing up again.
 */
export const selectReportSummary = prepareRowQuery<{
  mainReason: ReportReason;
  hidingCount: number;
  authorId: string | null;
  reportedText: string;
}>(
  'open report',
  `select ${MAIN_REASON} as "mainReason", (count(reporter_id) filter (where not is_repeated))::int as "hidingCount",
    (array_agg(author_id order by position))[1] as "authorId",
    coalesce((array_agg(snapshot ->> 'text' order by position))[1], '') as "reportedText"
  from reports where target_type = $1 and target_id = $2 and is_open having count(*) > 0`,
);

const OPEN_REPORT_SOURCE =
  'from reports r where r.target_id = first.target_id and r.target_type = first.target_type and r.is_open';
const QUEUED_TARGET_SOURCE = `from (${buildTargetSql('first.target_type', 'first.target_id')}) queued`;

export const selectQueue = preparePageQuery<QueueItem>(
  `select ${buildRankSql('report_count', 'first_position')} as position, report_count as "reportCount",
    first.target_type as "targetType", first.target_id as "targetId", "mainReason",
    ${buildMemberSql('first.author_id')} as author,
    (select snapshot || jsonb_build_object('isHidden', "isHidden") ${QUEUED_TARGET_SOURCE}) as content,
    array(select r.snapshot ${OPEN_REPORT_SOURCE}
        and r.snapshot <> coalesce((select snapshot ${QUEUED_TARGET_SOURCE}), 'null')
      group by r.snapshot order by min(r.position) limit ${MAX_LISTED_REPORT_COUNT}) as "reportedVersions",
    array(select json_build_object('reason', r.reason, 'note', r.note,
        'reporter', ${buildMemberSql('r.reporter_id')}, 'createdAt', ${buildInstantSql('r.created_at')})
      ${OPEN_REPORT_SOURCE} order by r.position limit ${MAX_LISTED_REPORT_COUNT}) as reports
  from (select count(*)::int as report_count, min(position) as first_position, ${MAIN_REASON} as "mainReason"
    from reports where is_open group by target_id, target_type) totals
  join reports first on first.position = first_position`,
  0,
);

/** `$1` is the current time. */
export const selectRemovals = preparePageQuery<Removal>(
  `select r.position, r.id, r.target_type as "targetType", r.target_id as "targetId", r.snapshot, r.reason,
    ${buildMemberSql('r.author_id')} as author, ${buildInstantSql('r.expires_at')} as "expiresAt"
  from removals r where r.expires_at > $1 and exists (${buildTargetSql('r.target_type', 'r.target_id')})`,
  1,
);

export const selectSuspendedMembers = prepareMemberPageQuery(
  `select s.position, ${buildMemberSql('s.user_id')} as member from suspensions s`,
  0,
);
