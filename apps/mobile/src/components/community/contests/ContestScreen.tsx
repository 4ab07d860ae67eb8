import { isContestFull, type Contest } from '@tarelka/core/community/contests/contest';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContestRefresh } from '../../../hooks/community/contests/useContestRefresh';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useContest, useContestEntries } from '../../../stores/community/contests/contestStore';
import { useIsSuspended } from '../../../stores/community/feed/overviewStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ListGroup, ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { ContentScreen } from '../feed/shared/ContentScreen';
import { ListHeading, ListNote } from '../feed/shared/ListText';
import { PagedList } from '../feed/shared/PagedList';
import { ContestCard } from './ContestCard';
import { EntryCard } from './EntryCard';

const COMMON_RULES = ['period', 'voting', 'judging', 'sponsor'] as const;

function ContestRules({ contest }: { contest: Contest }): ReactElement {
  const { t } = useTranslation('contests');
  const { language, formatTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const values = {
    start: formatTime(contest.startsAt, t('deadlineFormat')),
    end: formatTime(contest.endsAt, t('deadlineFormat')),
    prize: t('prize', { count: contest.prizeMonthCount }),
  };
  return (
    <>
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          title={t('rules.title')}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <Sheet title={t('rules.title')} onClose={() => setIsOpen(false)}>
          <AppText>{contest.description[language]}</AppText>
          {[contest.kind, ...COMMON_RULES].map((rule) => (
            <AppText key={rule} color="secondary">
              {t(`rules.${rule}`, values)}
            </AppText>
          ))}
        </Sheet>
      )}
    </>
  );
}

function ContestDetail({ contest }: { contest: Contest }): ReactElement {
  const { t } = useTranslation('contests');
  const isBattle = contest.kind === 'battle';
  const isAcceptingEntries = contest.phase === 'open' && !isContestFull(contest);
  const isEnded = contest.phase === 'judging' || contest.phase === 'decided';
  const isSuspended = useIsSuspended();
  useContestRefresh(contest);
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      footer={
        isAcceptingEntries &&
        !isSuspended &&
        !contest.ownEntryId && (
          <Button
            label={t('enter')}
            onPress={() => router.push(`/community/new-post?contestId=${contest.id}`)}
          />
        )
      }
    >
      <PagedList
        query={useContestEntries(contest.id)}
        itemHeight={200}
        isAnchored
        header={
          <>
            <ContestCard contest={contest} />
            <ContestRules contest={contest} />
            <ListHeading title={t(isBattle ? 'headToHead' : 'entries')} />
          </>
        }
        emptyState={<ListNote message={t(isEnded ? 'noRemainingEntries' : 'noEntries')} />}
      >
        {(entry, index) => (
          <>
            {isBattle && index > 0 && (
              <AppText variant="title" color="fiber" align="center">
                {t('versus')}
              </AppText>
            )}
            <EntryCard contest={contest} entry={entry} />
            {isBattle && isAcceptingEntries && <Notice message={t('awaitingOpponent')} />}
          </>
        )}
      </PagedList>
    </Screen>
  );
}

export function ContestScreen(): ReactElement {
  const { t } = useTranslation('contests');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ContentScreen title={t('title')} query={useContest(id)}>
      {(contest) => <ContestDetail contest={contest} />}
    </ContentScreen>
  );
}
