import type { QueueItem, ReportedContent } from '@tarelka/core/community/moderation/endpoints';
import { preparePageQuery } from '../../../database/pageQuery';
import { prepareQuery } from '../../../database/preparedQuery';
import { buildRankSql, prepareMemberPageQuery, prepareRowQuery } from '../feed/queries';
import { buildInstantSql, buildMemberSql } from '../feed/sqlFragments';
import { OWNER_ID_SQL } from '../groups/groupRepository';

const MAX_LISTED_REPORT_COUNT = 20;

/** Selects any kind of target in one shape. Only members of `private_group_id` can see it. */
function buildTargetSql(type: string, id: string): string {
  return `select author_id, null::uuid as private_group_id, is_hidden as "isHidden", body as text,
      coalesce(jsonb_build_array(recipe -> 'title') || jsonb_path_query_array(recipe, '$.ingredients.line')
        || (recipe -> 'steps'), jsonb_path_query_array(card, '$.items.name.*'), '[]') as "detailLines",
      media_ids || coalesce(recipe -> 'photoMediaIds', '[]') as "mediaIds"
    from posts where ${type} = 'post' and id = ${id}
    union all select author_id, null, is_hidden, body, '[]', '[]'
    from comments where ${type} = 'comment' and id = ${id}
    union all select author_id, group_id, is_hidden, body,
      coalesce(jsonb_path_query_array(attachment, '$.items.name.*')
        || jsonb_path_query_array(attachment, '$.stickerId'), '[]'),
      coalesce(jsonb_path_query_array(attachment, '$.mediaId'), '[]')
    from group_messages where ${type} = 'message' and id = ${id} and not is_deleted
    union all select ${OWNER_ID_SQL}, case when not is_public then id end, is_hidden,
      concat_ws(E'\\n', name, nullif(description, '')), '[]', '[]'
    from groups g where ${type} = 'group' and id = ${id}
    union all select id, null, false, name, '[]', to_jsonb(array(select media_id from avatars where user_id = id))
    from users where ${type} = 'user' and id = ${id}`;
}

/** Ignores blocks, so that blocking someone does not prevent their report. */
export const selectReportableTarget = prepareRowQuery<
  ReportedContent & { id: string; authorId: string | null }
>(
  'report target',
  `select *, $3::uuid as id, author_id as "authorId" from (${buildTargetSql('$2', '$3')}) target
  where private_group_id is null
    or exists (select from group_members where group_id = private_group_id and user_id = $1)`,
);

/** Serializes the reports and decisions on target `$1`, whose row may no longer exist. */
export const lockTarget = prepareQuery(
  'select pg_advisory_xact_lock(hashtextextended($1::uuid::text, 0))',
);

export const selectQueue = preparePageQuery<QueueItem>(
  `select ${buildRankSql('report_count', 'first_position')} as position, report_count as "reportCount",
    first.target_type as "targetType", first.target_id as "targetId", first.reported_text as "reportedText",
    ${buildMemberSql('first.author_id')} as author,
    (select to_json(target) from (${buildTargetSql('first.target_type', 'first.target_id')}) target) as content,
    array(select json_build_object('reason', r.reason, 'note', r.note,
        'reporter', ${buildMemberSql('r.reporter_id')}, 'createdAt', ${buildInstantSql('r.created_at')})
      from reports r where r.target_id = first.target_id and r.target_type = first.target_type and r.is_open
      order by r.position limit ${MAX_LISTED_REPORT_COUNT}) as reports
  from (select count(*)::int as report_count, min(position) as first_position from reports
    where is_open group by target_id, target_type) totals
  join reports first on first.position = first_position`,
  0,
);

export const selectSuspendedMembers = prepareMemberPageQuery(
  `select s.position, ${buildMemberSql('s.user_id')} as member from suspensions s`,
  0,
);
