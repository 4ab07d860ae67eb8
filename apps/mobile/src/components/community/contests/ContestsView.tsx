import type { Contest } from '@tarelka/core/community/contests/contest';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContests, useDecidedContests } from '../../../stores/community/contests/contestStore';
import { Section } from '../../ui/Card';
import { QueryView } from '../../ui/QueryView';
import { ScreenBody } from '../../ui/Screen';
import { ListHeading, ListNote } from '../feed/shared/ListText';
import { PagedList } from '../feed/shared/PagedList';
import { ContestCard } from './ContestCard';

function renderContest(contest: Contest): ReactElement {
  return (
    <ContestCard
      key={contest.id}
      contest={contest}
      onPress={() => router.push(`/community/contests/${contest.id}`)}
    />
  );
}

export function ContestsView(): ReactElement {
  const { t } = useTranslation('contests');
  const query = useContests();
  const decidedContests = useDecidedContests();
  return (
    <ScreenBody isScrollable={!query.data}>
      <QueryView query={query} skeletonHeights={[150, 150]}>
        {({ items }) => (
          <PagedList
            query={decidedContests}
            itemHeight={150}
            header={
              <>
                <Section title={t('current')}>
                  {items.length > 0 ? (
                    items.map(renderContest)
                  ) : (
                    <ListNote message={t('noContests')} />
                  )}
                </Section>
                <ListHeading title={t('pastWinners')} />
              </>
            }
            emptyState={<ListNote message={t('noWinners')} />}
          >
            {renderContest}
          </PagedList>
        )}
      </QueryView>
    </ScreenBody>
  );
}
