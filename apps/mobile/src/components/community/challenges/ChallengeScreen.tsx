import {
  DAILY_CAPS,
  getChallengePhase,
  type Challenge,
} from '@tarelka/core/community/challenges/challenge';
import { addDays } from '@tarelka/core/platform/common/dates';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoalFormatters } from '../../../hooks/community/challenges/useGoalFormatters';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useAccount } from '../../../stores/account/auth/accountStore';
import {
  setParticipation,
  useChallenge,
  useParticipants,
} from '../../../stores/community/challenges/challengeStore';
import { useIsSuspended } from '../../../stores/community/feed/overviewStore';
import { useMetricValues } from '../../../stores/health/metrics/metricStore';
import { useCalendarDate } from '../../../stores/platform/common/clockStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ContentScreen } from '../feed/shared/ContentScreen';
import { ListHeading, ListNote } from '../feed/shared/ListText';
import { MemberLink } from '../feed/shared/MemberLink';
import { PagedList } from '../feed/shared/PagedList';
import { useTermsGate } from '../moderation/useTermsGate';
import { ChallengeCard } from './ChallengeCard';

function MissingStepsNotice(): ReactElement | null {
  const { t } = useTranslation('challenges');
  const today = useCalendarDate();
  if (useMetricValues('steps', addDays(today, -6), today).data?.length !== 0) return null;
  return (
    <Notice tone="warning" message={t('noSteps')}>
      <Button
        variant="text"
        label={t('connectSteps')}
        onPress={() => router.push('/health/connection')}
      />
    </Notice>
  );
}

function ChallengeHeader({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation('challenges');
  const { goalType, description, startDate, endDate } = challenge;
  const { language, formatDate } = useFormatters();
  const { formatGoal } = useGoalFormatters(goalType);
  const rules = [
    t(`rules.${goalType}`, { cap: formatGoal(DAILY_CAPS[goalType]) }),
    t('rules.period', { start: formatDate(startDate), end: formatDate(endDate) }),
    t('rules.privacy'),
  ];
  return (
    <>
      <ChallengeCard challenge={challenge}>
        <AppText>{description[language]}</AppText>
      </ChallengeCard>
      {goalType === 'steps' && <MissingStepsNotice />}
      <Section title={t('rules.title')}>
        {rules.map((rule) => (
          <AppText key={rule} variant="small" color="secondary">
            {rule}
          </AppText>
        ))}
      </Section>
      <ListHeading title={t('participants')} />
    </>
  );
}

function ChallengeDetail({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation('challenges');
  const { id, progress, goalValue } = challenge;
  const isEnded = getChallengePhase(challenge, useCalendarDate()) === 'ended';
  const joining = useAction(() => setParticipation(id, true));
  const { runAfterTerms, termsSheet } = useTermsGate();
  const isSuspended = useIsSuspended();
  // Other participants see the name, unless the user is suspended.
  const needsName = useAccount().data?.name === '' && !isSuspended;

  async function leaveChallenge(): Promise<void> {
    await setParticipation(id, false);
    showToast({ message: t('left'), onUndo: () => setParticipation(id, true) });
  }

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      actions={
        progress !== null &&
        progress < goalValue &&
        !isEnded && (
          <IconButton
            icon="exit-outline"
            color="secondary"
            label={t('leave')}
            onPress={leaveChallenge}
          />
        )
      }
      footer={
        progress === null
          ? !isEnded && (
              <Button
                label={t('join')}
                isBusy={joining.isPending}
                onPress={() => (needsName ? runAfterTerms(joining.run) : joining.run())}
              />
            )
          : !isSuspended && (
              <Button
                label={t('postProgress')}
                onPress={() => router.push(`/community/new-post?challengeId=${id}`)}
              />
            )
      }
    >
      <PagedList
        query={useParticipants(id)}
        itemHeight={44}
        header={<ChallengeHeader challenge={challenge} />}
        emptyState={<ListNote message={t('noParticipants')} />}
      >
        {({ percent, ...member }) => (
          <Row testID="participant">
            <MemberLink member={member} />
            <AppText variant="label" color={percent >= 100 ? 'success' : 'secondary'} isNumeric>
              {t('percent', { percent })}
            </AppText>
          </Row>
        )}
      </PagedList>
      {termsSheet}
    </Screen>
  );
}

export function ChallengeScreen(): ReactElement {
  const { t } = useTranslation('challenges');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ContentScreen title={t('title')} query={useChallenge(id)}>
      {(challenge) => <ChallengeDetail challenge={challenge} />}
    </ContentScreen>
  );
}
