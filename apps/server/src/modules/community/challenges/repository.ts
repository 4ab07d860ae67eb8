import type { Challenge } from '@tarelka/core/community/challenges/challenge';
import type { Participant } from '@tarelka/core/community/challenges/endpoints';
import { prepareQuery } from '../../../database/preparedQuery';
import { prepareMemberPageQuery, prepareRowQuery } from '../feed/queries';
import { buildAuthorVisibilitySql, buildMemberSql } from '../feed/sqlFragments';

const HISTORY_DAY_COUNT = 28;

const CHALLENGE_SELECTION = `select c.id, c.title, c.description, c.goal_type as "goalType",
    c.goal_value as "goalValue", c.start_date::text as "startDate", c.end_date::text as "endDate",
    c.is_recurring as "isRecurring", p.progress,
    c.participant_count as "participantCount"
  from challenges c left join challenge_participants p on p.challenge_id = c.id and p.user_id = $1`;

export const selectChallenge = prepareRowQuery<Challenge>(
  'challenge',
  `${CHALLENGE_SELECTION} where c.id = $2`,
);

/** `$2` is the current date of the viewer. */
export const selectChallenges = prepareQuery<Challenge>(`${CHALLENGE_SELECTION}
  where c.end_date >= $2::date - ${HISTORY_DAY_COUNT} and (c.end_date >= $2 or p.user_id is not null)
    and not (c.is_recurring and c.start_date > $2)
  order by c.start_date > $2, abs(c.end_date - $2), c.id`);

export const selectParticipants = prepareMemberPageQuery<Pick<Participant, 'percent'>>(
  `select p.position, ${buildMemberSql('p.user_id')} as member, 100 * p.progress / c.goal_value as percent
  from challenge_participants p join challenges c on c.id = p.challenge_id
  where c.id = $2 and ${buildAuthorVisibilitySql('p.user_id')}`,
  2,
);
