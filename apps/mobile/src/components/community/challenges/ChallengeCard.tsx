import { getChallengePhase, type Challenge } from '@tarelka/core/community/challenges/challenge';
import { POINTS_BY_REASON } from '@tarelka/core/community/points/rules';
import { countDaysBetween } from '@tarelka/core/platform/common/dates';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useCalendarDate } from '../../../stores/platform/common/clockStore';
import { Card } from '../../ui/Card';
import { Tag } from '../../ui/Chip';
import { Row } from '../../ui/Layout';
import type { PressHandler } from '../../ui/Touchable';
import { ChallengeSummary } from './ChallengeSummary';

interface ChallengeCardProps {
  challenge: Challenge;
  onPress?: PressHandler;
  children?: ReactNode;
}

export function ChallengeCard({ challenge, onPress, children }: ChallengeCardProps): ReactElement {
  const { t } = useTranslation('challenges');
  const { formatDate } = useFormatters();
  const today = useCalendarDate();
  const phase = getChallengePhase(challenge, today);
  const captions = {
    upcoming: t('starts', { date: formatDate(challenge.startDate) }),
    active: t('daysLeft', { count: countDaysBetween(today, challenge.endDate) + 1 }),
    ended: t('ended', { date: formatDate(challenge.endDate) }),
  };
  return (
    <Card testID="challenge" onPress={onPress}>
      <ChallengeSummary challenge={challenge} caption={captions[phase]}>
        {children}
      </ChallengeSummary>
      <Row gap="xs" isWrapping>
        {(phase !== 'ended' || challenge.progress === challenge.goalValue) && (
          <Tag
            icon="star"
            color="premium"
            label={t('reward', { count: POINTS_BY_REASON.challenge })}
          />
        )}
        {challenge.participantCount > 0 && (
          <Tag icon="people" label={t('participantCount', { count: challenge.participantCount })} />
        )}
      </Row>
    </Card>
  );
}
