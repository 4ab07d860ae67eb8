import type { GroupComparison } from '@tarelka/core/health/findings/compareGroups';
import type { Answer } from '@tarelka/core/health/findings/findings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHealthFormatters } from '../../../hooks/health/metrics/useHealthFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/Progress';
import { FindingAction } from './FindingAction';
import { QUESTION_APPEARANCES } from './questionAppearance';

interface FindingCardProps extends Pick<Answer, 'name' | 'outcome'> {
  finding: GroupComparison;
}

export function FindingCard({ name, outcome, finding }: FindingCardProps): ReactElement {
  const { t } = useTranslation(['findings', 'health']);
  const { formatKcal } = useFormatters();
  const { formatDuration } = useHealthFormatters();
  const formatOutcome = outcome === 'sleep' ? formatDuration : formatKcal;
  const { icon, color } = QUESTION_APPEARANCES[name];
  // Rounding first makes the size equal the difference of the two means shown.
  const difference = Math.round(finding.exposed.mean) - Math.round(finding.unexposed.mean);
  return (
    <Card testID={`finding-${name}`}>
      <Row gap="md" align="flex-start">
        <IconTile name={icon} color={color} />
        <AppText role="heading" variant="subtitle" isFlexible>
          {t(`outcomes.${outcome}.${difference > 0 ? 'more' : 'less'}`, {
            condition: t(`questions.${name}.condition`),
            size: formatOutcome(Math.abs(difference)),
          })}
        </AppText>
      </Row>
      {(['exposed', 'unexposed'] as const).map((group) => (
        <Column key={group} gap="xs" accessible>
          <Row>
            <AppText variant="small" color="secondary" isFlexible>
              {`${t(`questions.${name}.${group}`)} · ${t('health:metrics.days', { count: finding[group].dayCount })}`}
            </AppText>
            <AppText variant="smallStrong" isNumeric>
              {formatOutcome(finding[group].mean)}
            </AppText>
          </Row>
          <ProgressBar
            value={finding[group].mean}
            max={Math.max(finding.exposed.mean, finding.unexposed.mean)}
            color={group === 'exposed' ? color : 'tertiary'}
          />
        </Column>
      ))}
      <FindingAction name={name} difference={difference} />
    </Card>
  );
}
