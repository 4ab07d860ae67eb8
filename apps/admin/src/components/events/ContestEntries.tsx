import type { Contest, ContestEntry } from '@tarelka/core/community/contests/contest';
import {
  listStandingsEndpoint,
  pickWinnerEndpoint,
} from '@tarelka/core/community/contests/endpoints';
import { getPostRecipeEndpoint } from '@tarelka/core/community/feed/postEndpoints';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callEndpoint } from '../../api/client';
import { useEndpointQuery } from '../../api/queries';
import { useFormatters } from '../../i18n/useFormatters';
import { DialogButton } from '../ui/DialogButton';
import { PagedList } from '../ui/PagedList';
import { Photos } from '../ui/Photos';
import { QueryView } from '../ui/QueryView';

function EntryRecipe({ id }: { id: string }): ReactElement {
  return (
    <QueryView query={useEndpointQuery(getPostRecipeEndpoint, { params: { id } })}>
      {({ photoMediaIds, ingredients, steps }) => (
        <>
          <Photos mediaIds={photoMediaIds} />
          <div className="columns">
            <ul>
              {ingredients.map(({ line }, index) => (
                <li key={index}>{line}</li>
              ))}
            </ul>
            <ol>
              {steps.map((step, index) => (
                <li key={index}>{step}</li>
              ))}
            </ol>
          </div>
        </>
      )}
    </QueryView>
  );
}

function EntryCard({ contest, entry }: { contest: Contest; entry: ContestEntry }): ReactElement {
  const { t } = useTranslation();
  const name = useFormatters().formatName(entry.author);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <section className="card" aria-label={entry.card.title}>
      <div className="row">
        <div className="flexible">
          <h3>{entry.card.title}</h3>
          <p className="secondary">{t('contests.votes', { name, total: entry.voteCount })}</p>
        </div>
        <button
          className="plain"
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          {t(isExpanded ? 'contests.hideRecipe' : 'contests.showRecipe')}
        </button>
        <DialogButton
          label={t('contests.pickWinner')}
          submitLabel={t('contests.grantPrize')}
          onSubmit={() =>
            callEndpoint(pickWinnerEndpoint, { params: contest, body: { entryId: entry.id } })
          }
        >
          <p className="secondary">
            {t('contests.pickEffect', { name, months: contest.prizeMonthCount })}
          </p>
          {contest.phase === 'open' && <p className="notice warning">{t('contests.endsEarly')}</p>}
        </DialogButton>
      </div>
      {entry.body && <p className="user-text">{entry.body}</p>}
      <Photos mediaIds={entry.mediaIds} />
      {isExpanded && <EntryRecipe id={entry.id} />}
    </section>
  );
}

export function ContestEntries({ contest }: { contest: Contest }): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      cacheKey={contest.id}
      fetchPage={(query) => callEndpoint(listStandingsEndpoint, { params: contest, query })}
      emptyState={<p className="secondary">{t('contests.entriesHidden')}</p>}
    >
      {(entry) => <EntryCard key={entry.id} contest={contest} entry={entry} />}
    </PagedList>
  );
}
