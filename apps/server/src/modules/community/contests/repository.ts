import type { Contest, ContestEntry } from '@tarelka/core/community/contests/contest';
import { preparePageQuery } from '../../../database/pageQuery';
import { prepareQuery } from '../../../database/preparedQuery';
import { buildRankSql, prepareRowQuery } from '../feed/queries';
import {
  buildAuthorVisibilitySql,
  buildInstantSql,
  buildMemberSql,
  buildRemovedSql,
  buildVisibilitySql,
} from '../feed/sqlFragments';

const ENTRY_FIELDS = `p.id, ${buildMemberSql('p.author_id')} as author, p.body, p.card,
  p.media_ids as "mediaIds", e.vote_count as "voteCount"`;
/** A null viewer ignores blocks. */
const ENTRY_SOURCE = `from contest_entries e join posts p on p.id = e.post_id
  where e.contest_id = $2 and ${buildVisibilitySql('p')}`;

export const selectEntries = preparePageQuery<ContestEntry>(
  `select e.position, ${ENTRY_FIELDS} ${ENTRY_SOURCE}`,
  2,
);

export const selectStandings = preparePageQuery<ContestEntry>(
  `select ${buildRankSql('e.vote_count', 'e.position')} as position, ${ENTRY_FIELDS} ${ENTRY_SOURCE}`,
  2,
);

export const selectEntry = prepareRowQuery<{ postId: string; userId: string }>(
  'contest entry',
  `select e.post_id as "postId", e.user_id as "userId" ${ENTRY_SOURCE} and p.id = $3 for key share of p`,
);

/** The number of entries of contest `c` that a moderator can pick. */
const ELIGIBLE_COUNT = `c.entry_count
  - (select count(*)::int from contest_entries where contest_id = c.id and not is_eligible)`;

const IS_ENTRY_REMOVED = `not e.is_eligible and ${buildRemovedSql('post', 'e.post_id')}`;

/** An entry keeps its slot in a battle while it is hidden, and releases it when it is removed. */
const OCCUPIED_SLOT_COUNT = `c.entry_count
  - (select count(*)::int from contest_entries e where e.contest_id = c.id and ${IS_ENTRY_REMOVED})`;

/** Deletes the removed entries whose slot a new entry of user `$1` in contest `$2` takes. */
export const deleteReplacedEntries = prepareQuery(`
  delete from contest_entries e using contests c
  where c.id = $2 and e.contest_id = c.id and (c.kind = 'battle' or e.user_id = $1) and ${IS_ENTRY_REMOVED}`);

/** `$2` is the current time. */
const CONTEST_SELECTION = `select c.position, c.id, c.kind, c.title, c.description,
    c.is_recurring as "isRecurring", c.prize_month_count as "prizeMonthCount",
    ${buildInstantSql('c.starts_at')} as "startsAt", ${buildInstantSql('least(c.ends_at, c.decided_at)')} as "endsAt",
    case when c.decided_at is not null then 'decided' when c.starts_at > $2 then 'upcoming'
      when c.ends_at > $2 then 'open' else 'judging' end as phase,
    case c.kind when 'battle' then ${OCCUPIED_SLOT_COUNT} else ${ELIGIBLE_COUNT} end as "entryCount",
    (select post_id from contest_entries e
      where contest_id = c.id and user_id = $1 and not (${IS_ENTRY_REMOVED})) as "ownEntryId",
    (select post_id from contest_votes where contest_id = c.id and user_id = $1) as "votedEntryId",
    case when c.decided_at is not null and ${buildAuthorVisibilitySql('c.winner_id')} then json_build_object(
      'author', ${buildMemberSql('c.winner_id')},
      'card', (select p.card from posts p where p.id = c.winner_post_id and ${buildVisibilitySql('p')})) end as winner
  from contests c`;

export const selectContest = prepareRowQuery<Contest>(
  'contest',
  `${CONTEST_SELECTION} where c.id = $3`,
);

/** Leaves out contests that ended without eligible entries, and next week's recurring one. */
export const selectUndecidedContests = prepareQuery<Contest>(`${CONTEST_SELECTION}
  where c.decided_at is null and not (c.is_recurring and c.starts_at > $2)
    and (c.ends_at > $2 or ${ELIGIBLE_COUNT} > 0)
  order by c.starts_at > $2, c.ends_at <= $2, c.ends_at, c.position`);

export const selectDecidedContests = preparePageQuery<Contest>(
  `${CONTEST_SELECTION} where c.decided_at is not null`,
  2,
);
