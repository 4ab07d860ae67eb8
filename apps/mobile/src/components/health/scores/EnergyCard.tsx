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
  // The last row takes the rounding difference, so that the rows add up to the balance.
  const [intakeKcal, restingKcal] = [Math.round(energy.intakeKcal), Math.round(energy.restingKcal)];
  const movementKcal = intakeKcal - restingKcal - energy.balanceKcal;
  const activityKcal = energy.everydayKcal > 0 ? Math.round(energy.activityKcal) : movementKcal;
  const sessionKcal = Math.round(energy.activityKcal - energy.deviceKcal);
  const hasDeviceKcal = energy.deviceKcal > 0;
  return (
    <Card testID="energy-card">
      <Row gap="lg">
        <IconTile name={SCORE_APPEARANCES.energy.icon} size={56} />
        <Column isFlexible>
          <AppText
            variant="heading"
            isNumeric
          >{`${formatSigned(energy.balanceKcal)} ${t('common:units.kcal')}`}</AppText>
        </Column>
      </Row>
      <InputRow label={t('energy.intake')} value={formatSigned(intakeKcal)} />
      <InputRow label={t('energy.resting')} value={formatSigned(-restingKcal)} />
      {hasDeviceKcal && (
        <InputRow label={t('energy.device')} value={formatSigned(sessionKcal - activityKcal)} />
      )}
      {(!hasDeviceKcal || sessionKcal > 0) && (
        <InputRow
          label={t('energy.sessions')}
          detail={hasDeviceKcal ? t('energy.unrecorded') : undefined}
          value={formatSigned(-sessionKcal)}
        />
      )}
      {energy.everydayKcal > 0 && (
        <InputRow label={t('energy.everyday')} value={formatSigned(activityKcal - movementKcal)} />
      )}
    </Card>
  );
}
