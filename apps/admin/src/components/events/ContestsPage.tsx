import {
  CONTEST_KINDS,
  contestDefinitionSchema,
  PRIZE_MONTH_RANGE,
  type Contest,
} from '@tarelka/core/community/contests/contest';
import {
  createContestEndpoint,
  deleteContestEndpoint,
  listContestsEndpoint,
  listWinnersEndpoint,
} from '@tarelka/core/community/contests/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callEndpoint } from '../../api/client';
import { useEndpointQuery } from '../../api/queries';
import { useFormatters } from '../../i18n/useFormatters';
import { DialogButton, type FieldReader } from '../ui/DialogButton';
import { PagedList } from '../ui/PagedList';
import { PageHeading } from '../ui/PageHeading';
import { QueryView } from '../ui/QueryView';
import { AnnouncementFields, readAnnouncement } from './AnnouncementFields';
import { ContestEntries } from './ContestEntries';
import { DateRangeFields } from './DateRangeFields';
import { parseForm } from './parseForm';

const PHASE_TONES = {
  upcoming: 'secondary',
  open: 'accent',
  judging: 'warning',
  decided: 'success',
};

/** The contest covers whole days in the moderator's time zone. */
async function createContest(readField: FieldReader): Promise<void> {
  const body = parseForm(contestDefinitionSchema, {
    ...readAnnouncement(readField),
    kind: readField('kind'),
    prizeMonthCount: Number(readField('prizeMonthCount')),
    startsAt: new Date(`${readField('startDate')}T00:00:00`).toJSON(),
    endsAt: new Date(`${readField('endDate')}T23:59:59`).toJSON(),
  });
  await callEndpoint(createContestEndpoint, { body });
}

function ContestCard({ contest }: { contest: Contest }): ReactElement {
  const { t } = useTranslation();
  const { language, formatInstant, formatName } = useFormatters();
  const { kind, phase, winner, isRecurring, entryCount } = contest;
  const title = contest.title[language];
  const isUndecided = phase !== 'decided';
  return (
    <article className="card">
      <div className="row">
        <h2 className="flexible">{title}</h2>
        <span className="tag secondary">
          {t(isRecurring ? 'weekly' : `contests.kinds.${kind}`)}
        </span>
        <span className={`tag ${PHASE_TONES[phase]}`}>{t(`contests.phases.${phase}`)}</span>
      </div>
      <p className="user-text">{contest.description[language]}</p>
      <div className="row">
        <p className="secondary small flexible">
          {t('contests.facts', {
            months: contest.prizeMonthCount,
            total: entryCount,
            start: formatInstant(contest.startsAt),
            end: formatInstant(contest.endsAt),
          })}
        </p>
        {isUndecided && !isRecurring && entryCount === 0 && (
          <DialogButton
            label={t('delete')}
            className="error"
            onSubmit={() => callEndpoint(deleteContestEndpoint, { params: contest })}
          >
            <p className="secondary">{t('deletionEffect', { title })}</p>
          </DialogButton>
        )}
      </div>
      {winner && (
        <strong>
          {t(winner.card ? 'contests.winner' : 'contests.winnerWithoutPost', {
            name: formatName(winner.author),
            title: winner.card?.title,
          })}
        </strong>
      )}
      {isUndecided && entryCount > 0 && <ContestEntries contest={contest} />}
    </article>
  );
}

function renderContest(contest: Contest): ReactElement {
  return <ContestCard key={contest.id} contest={contest} />;
}

export function ContestsPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PageHeading title={t('pages.contests')}>
        <DialogButton
          label={t('contests.new')}
          submitLabel={t('create')}
          className="primary"
          onSubmit={createContest}
        >
          <AnnouncementFields />
          <div className="columns">
            <label>
              {t('contests.kind')}
              <select name="kind" defaultValue="battle">
                {CONTEST_KINDS.map((kind) => (
                  <option key={kind} value={kind}>
                    {t(`contests.kindOptions.${kind}`)}
                  </option>
                ))}
              </select>
            </label>
            <label>
              {t('contests.prize')}
              <input
                required
                name="prizeMonthCount"
                type="number"
                defaultValue={1}
                {...PRIZE_MONTH_RANGE}
              />
            </label>
          </div>
          <DateRangeFields />
        </DialogButton>
      </PageHeading>
      <QueryView query={useEndpointQuery(listContestsEndpoint, {})}>
        {({ items }) => items.map(renderContest)}
      </QueryView>
      <PagedList
        cacheKey="winners"
        fetchPage={(query) => callEndpoint(listWinnersEndpoint, { query })}
        emptyState={null}
      >
        {renderContest}
      </PagedList>
    </>
  );
}
