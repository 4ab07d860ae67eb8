import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DailySummary } from '../../../services/health/metrics/dailySummary';
import { SourcesLink } from '../../account/legal/SourcesLink';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Card';
import { ConnectPrompt } from '../metrics/ConnectPrompt';
import type { ScoreName } from '../metrics/healthAppearance';
import { ContributorsCard } from './ContributorsCard';
import { EnergyCard } from './EnergyCard';
import { FatigueCard } from './FatigueCard';
import { LoadCard } from './LoadCard';
import { RecoveryCard } from './RecoveryCard';
import { SleepCard } from './SleepCard';

interface ScoreDetailsProps {
  name: ScoreName;
  summary: DailySummary;
}

/** The inputs and the formula of one score. */
export function ScoreDetails({ name, summary }: ScoreDetailsProps): ReactElement {
  const { t } = useTranslation('health');
  const { connection, scores, sessions } = summary;
  if (!scores) return <ConnectPrompt connection={connection} />;
  const { contributors } = scores;
  return (
    <>
      {name === 'recovery' && <RecoveryCard scores={scores} />}
      {name === 'recovery' && (scores.recovery !== null || contributors.length > 0) && (
        <ContributorsCard contributors={contributors} />
      )}
      {name === 'sleep' && <SleepCard scores={scores} />}
      {name === 'load' && <LoadCard scores={scores} sessions={sessions} />}
      {name === 'fatigue' && <FatigueCard scores={scores} />}
      {name === 'energy' && <EnergyCard energy={scores.energy} />}
      <Section title={t('method')}>
        <AppText color="secondary">{t(`${name}.scale`)}</AppText>
        <AppText color="secondary">{t(`${name}.formula`)}</AppText>
      </Section>
      <SourcesLink />
    </>
  );
}
