import { MIN_GROUP_DAY_COUNT, type Answer } from '@tarelka/core/health/findings/findings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswers } from '../../../stores/health/findings/findingStore';
import { useHealthConnection } from '../../../stores/health/metrics/connectionStore';
import { useDayStartHour, useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { FindingCard } from './FindingCard';
import { QUESTION_APPEARANCES } from './questionAppearance';

interface QuestionListProps {
  status: 'noLink' | 'needsDays';
  answers: readonly Answer[];
}

function QuestionList({ status, answers }: QuestionListProps): ReactElement | null {
  const { t } = useTranslation('findings');
  if (answers.length === 0) return null;
  const formatCount = (days: number): string =>
    days < MIN_GROUP_DAY_COUNT
      ? t('dayProgress', { days, required: MIN_GROUP_DAY_COUNT })
      : String(days);
  return (
    <Section title={t(status)}>
      <ListGroup>
        {answers.map(({ name, exposedDayCount, unexposedDayCount }) => (
          <ListRow
            key={name}
            icon={QUESTION_APPEARANCES[name].icon}
            iconColor={QUESTION_APPEARANCES[name].color}
            title={t(`questions.${name}.title`)}
            subtitle={t('dayCounts', {
              exposed: formatCount(exposedDayCount),
              unexposed: formatCount(unexposedDayCount),
            })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function FindingsScreen(): ReactElement {
  const { t } = useTranslation(['findings', 'health']);
  const connection = useHealthConnection().data;
  return (
    <Screen title={t('title')}>
      <AppText color="secondary">{t('explanation')}</AppText>
      <QueryView query={useAnswers(useToday(), useDayStartHour())} skeletonHeights={[220, 280]}>
        {(answers) => (
          <>
            {answers.map(
              ({ name, outcome, finding }) =>
                finding && (
                  <FindingCard key={name} name={name} outcome={outcome} finding={finding} />
                ),
            )}
            <QuestionList
              status="noLink"
              answers={answers.filter(({ finding, hasEnoughDays }) => hasEnoughDays && !finding)}
            />
            <QuestionList
              status="needsDays"
              answers={answers.filter(({ hasEnoughDays }) => !hasEnoughDays)}
            />
          </>
        )}
      </QueryView>
      {connection && !connection.grantedTypes.includes('sleep') && (
        <Notice message={t('needsSleep')}>
          <Button
            variant="secondary"
            label={t('health:connection.title')}
            onPress={() => router.push('/health/connection')}
          />
        </Notice>
      )}
      <AppText variant="caption" color="tertiary">
        {t('method')}
      </AppText>
    </Screen>
  );
}
