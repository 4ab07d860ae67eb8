import {
  challengeDefinitionSchema,
  DAILY_CAPS,
  GOAL_TYPES,
  MAX_CHALLENGE_DAY_COUNT,
  type Challenge,
} from '@tarelka/core/community/challenges/challenge';
import {
  createChallengeEndpoint,
  deleteChallengeEndpoint,
  listChallengesEndpoint,
} from '@tarelka/core/community/challenges/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callEndpoint } from '../../api/client';
import { useEndpointQuery } from '../../api/queries';
import { useFormatters } from '../../i18n/useFormatters';
import { DialogButton, type FieldReader } from '../ui/DialogButton';
import { PageHeading } from '../ui/PageHeading';
import { QueryView } from '../ui/QueryView';
import { AnnouncementFields, readAnnouncement } from './AnnouncementFields';
import { DateRangeFields } from './DateRangeFields';
import { parseForm } from './parseForm';

async function createChallenge(readField: FieldReader): Promise<void> {
  const body = parseForm(challengeDefinitionSchema, {
    ...readAnnouncement(readField),
    goalType: readField('goalType'),
    goalValue: Number(readField('goalValue')),
    startDate: readField('startDate'),
    endDate: readField('endDate'),
  });
  await callEndpoint(createChallengeEndpoint, { body });
}

function ChallengeCard({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatters();
  const { title, description, goalType, goalValue, isRecurring, participantCount } = challenge;
  return (
    <article className="card">
      <div className="row">
        <h2 className="flexible">{title[language]}</h2>
        {isRecurring && <span className="tag secondary">{t('weekly')}</span>}
        <span className="tag accent">
          {t('challenges.participants', { total: participantCount })}
        </span>
      </div>
      <p className="user-text">{description[language]}</p>
      <div className="row">
        <p className="secondary flexible">
          {t('challenges.facts', {
            goal: t(`challenges.goals.${goalType}`),
            goalValue,
            start: formatDate(challenge.startDate),
            end: formatDate(challenge.endDate),
          })}
        </p>
        {!isRecurring && participantCount === 0 && (
          <DialogButton
            label={t('delete')}
            className="error"
            onSubmit={() => callEndpoint(deleteChallengeEndpoint, { params: challenge })}
          >
            <p className="secondary">{t('deletionEffect', { title: title[language] })}</p>
          </DialogButton>
        )}
      </div>
    </article>
  );
}

export function ChallengesPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PageHeading title={t('pages.challenges')}>
        <DialogButton
          label={t('challenges.new')}
          submitLabel={t('create')}
          className="primary"
          onSubmit={createChallenge}
        >
          <AnnouncementFields />
          <div className="columns">
            <label>
              {t('challenges.goalType')}
              <select name="goalType">
                {GOAL_TYPES.map((type) => (
                  <option key={type} value={type}>
                    {t('challenges.goalOption', {
                      goal: t(`challenges.goals.${type}`),
                      cap: DAILY_CAPS[type],
                    })}
                  </option>
                ))}
              </select>
            </label>
            <label>
              {t('challenges.goalValue')}
              <input required name="goalValue" type="number" min={1} />
            </label>
          </div>
          <DateRangeFields />
          <p className="secondary small">
            {t('challenges.durationHint', { max: MAX_CHALLENGE_DAY_COUNT })}
          </p>
        </DialogButton>
      </PageHeading>
      <QueryView query={useEndpointQuery(listChallengesEndpoint, {})}>
        {({ items }) =>
          items.map((challenge) => <ChallengeCard key={challenge.id} challenge={challenge} />)
        }
      </QueryView>
    </>
  );
}
