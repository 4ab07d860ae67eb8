import type { EnergyBalance } from '@tarelka/core/health/scores/energyBalance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHealthFormatters } from '../../../hooks/health/metrics/useHealthFormatters';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { SCORE_APPEARANCES } from '../metrics/healthAppearance';
import { InputRow } from './ScoreCard';

export function EnergyCard({ energy }: { energy: EnergyBalance }): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const { formatSigned } = useHealthFormatters();
  return (
    <Card testID="energy-card">
      <Row gap="lg">
        <IconTile name={SCORE_APPEARANCES.energy.icon} size={56} />
        <Column isFlexible>
          <AppText role="heading" variant="title">
            {t('energy.title')}
          </AppText>
          <AppText
            variant="heading"
            isNumeric
          >{`${formatSigned(energy.balanceKcal)} ${t('common:units.kcal')}`}</AppText>
        </Column>
      </Row>
      <InputRow label={t('energy.intake')} value={formatSigned(energy.intakeKcal)} />
      <InputRow label={t('energy.resting')} value={formatSigned(-energy.restingKcal)} />
      <InputRow
        label={t(`energy.${energy.activitySource}`)}
        value={formatSigned(-energy.activityKcal)}
      />
      {energy.everydayKcal > 0 && (
        <InputRow label={t('energy.everyday')} value={formatSigned(-energy.everydayKcal)} />
      )}
      <AppText variant="caption" color="tertiary">
        {t('energy.scale')}
      </AppText>
    </Card>
  );
}
