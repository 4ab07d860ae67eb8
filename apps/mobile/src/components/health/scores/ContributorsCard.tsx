import type { Contributor } from '@tarelka/core/health/scores/contributors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVolumeUnit } from '../../../hooks/diary/entries/useVolumeUnit';
import { useHealthFormatters } from '../../../hooks/health/metrics/useHealthFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { SCORE_APPEARANCES, TYPE_APPEARANCES, type Appearance } from '../metrics/healthAppearance';

const CAUSE_APPEARANCES: Record<Contributor['cause'], Appearance> = {
  ...TYPE_APPEARANCES,
  fatigue: SCORE_APPEARANCES.fatigue,
  deficit: SCORE_APPEARANCES.energy,
  protein: { icon: 'restaurant-outline', color: 'protein' },
  water: { icon: 'water-outline', color: 'water' },
};

export function ContributorsCard({
  contributors,
}: {
  contributors: readonly Contributor[];
}): ReactElement {
  const { t } = useTranslation('health');
  const { formatNumber, formatKcal, formatGrams } = useFormatters();
  const { formatMetric } = useHealthFormatters();
  const { formatVolume } = useVolumeUnit();

  function formatValue(cause: Contributor['cause'], value: number): string {
    if (cause === 'fatigue') return formatNumber(value);
    if (cause === 'deficit') return formatKcal(value);
    if (cause === 'protein') return formatGrams(Math.round(value));
    return cause === 'water' ? formatVolume(value) : formatMetric(cause, value);
  }

  return (
    <Card testID="contributors-card">
      <AppText role="heading" variant="title">
        {t('contributors.title')}
      </AppText>
      {contributors.length === 0 && <AppText color="secondary">{t('contributors.none')}</AppText>}
      {contributors.map(({ cause, value, reference }) => (
        <Row key={cause} gap="md" align="flex-start">
          <IconTile name={CAUSE_APPEARANCES[cause].icon} color={CAUSE_APPEARANCES[cause].color} />
          <Column gap="xs" isFlexible>
            <AppText variant="label">
              {t(`contributors.findings.${cause}`, {
                value: formatValue(cause, value),
                reference: formatValue(cause, reference),
              })}
            </AppText>
            <AppText variant="small" color="secondary">
              {t(`contributors.suggestions.${cause}`)}
            </AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
