import { getChallengePhase, type Challenge } from '@tarelka/core/community/challenges/challenge';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChallenges } from '../../../stores/community/challenges/challengeStore';
import { useCalendarDate } from '../../../stores/platform/common/clockStore';
import { Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { ScreenBody } from '../../ui/Screen';
import { ChallengeCard } from './ChallengeCard';

const SECTIONS = ['joined', 'open', 'ended'] as const;

function ChallengeSections({ challenges }: { challenges: readonly Challenge[] }): ReactNode {
  const { t } = useTranslation('challenges');
  const today = useCalendarDate();
  if (challenges.length === 0)
    return <EmptyState icon="flag-outline" {...t('empty', { returnObjects: true })} />;
  const challengesBySection = groupBy(challenges, (challenge): (typeof SECTIONS)[number] => {
    if (getChallengePhase(challenge, today) === 'ended') return 'ended';
    return challenge.progress === null ? 'open' : 'joined';
  });
  return SECTIONS.filter((section) => challengesBySection.has(section)).map((section) => (
    <Section key={section} title={t(`sections.${section}`)}>
      {challengesBySection.get(section)?.map((challenge) => (
        <ChallengeCard
          key={challenge.id}
          challenge={challenge}
          onPress={() => router.push(`/community/challenges/${challenge.id}`)}
        />
      ))}
    </Section>
  ));
}

export function ChallengesView(): ReactElement {
  return (
    <ScreenBody>
      <QueryView query={useChallenges()} skeletonHeights={[150, 150]}>
        {({ items }) => <ChallengeSections challenges={items} />}
      </QueryView>
    </ScreenBody>
  );
}
