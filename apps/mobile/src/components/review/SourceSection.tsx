import { NUTRIENT_KEYS } from '@tarelka/core/nutrition/nutrients';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayProgress } from '../../hooks/diary/useDayProgress';
import { useFormatters } from '../../hooks/useFormatters';
import { useVolumeUnit } from '../../hooks/useVolumeUnit';
import { MeterRow } from '../progress/MeterRow';
import { Section } from '../ui/Card';
import { ListGroup } from '../ui/List';
import { NutrientSourcesRow } from './NutrientSourcesRow';

interface SourceSectionProps {
  selection: DayProgress;
  /** Undefined omits the water row. */
  waterMl: number | undefined;
}

/** Memoized, so that with a deferred `selection` it renders after the plate. */
export const SourceSection = memo(function SourceSection({
  selection,
  waterMl,
}: SourceSectionProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { formatNumber } = useFormatters();
  const { mlPerUnit, formatVolume } = useVolumeUnit();
  return (
    <Section title={t('sources.title')}>
      <ListGroup>
        {NUTRIENT_KEYS.map((nutrient) => (
          <NutrientSourcesRow key={nutrient} nutrient={nutrient} selection={selection} />
        ))}
        {waterMl !== undefined && (
          <MeterRow
            title={t('common:nutrients.water')}
            valueText={`${formatNumber(waterMl / mlPerUnit)} / ${formatVolume(selection.targets.waterMl)}`}
            value={waterMl}
            max={selection.targets.waterMl}
            color="water"
          />
        )}
      </ListGroup>
    </Section>
  );
});
