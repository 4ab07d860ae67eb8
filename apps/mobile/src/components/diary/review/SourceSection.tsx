import { findNutrientSources } from '@tarelka/core/diary/review/nutrientReview';
import { orderMacros } from '@tarelka/core/food/nutrition/macroOrder';
import { MAIN_NUTRIENT_KEYS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayProgress } from '../../../hooks/diary/entries/useDayProgress';
import { useVolumeUnit } from '../../../hooks/diary/entries/useVolumeUnit';
import { useNutrientFormatter } from '../../../hooks/diary/review/useNutrientFormatter';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { Section } from '../../ui/Card';
import { ListGroup } from '../../ui/List';
import { NutrientBar } from '../entries/NutrientBar';
import { MeterRow } from '../progress/MeterRow';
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
  const { language } = useFormatters();
  const formatAmount = useNutrientFormatter();
  const { formatVolumeProgress } = useVolumeUnit();
  return (
    <Section title={t('sources.title')}>
      <ListGroup>
        {orderMacros(MAIN_NUTRIENT_KEYS, language).map((nutrient) => (
          <NutrientSourcesRow
            key={nutrient}
            testID={`sources-${nutrient}`}
            sources={findNutrientSources(selection.entries, nutrient)}
            formatAmount={(amount) => formatAmount(nutrient, amount)}
          >
            <NutrientBar
              nutrient={nutrient}
              totals={selection.totals}
              targets={selection.targets}
            />
          </NutrientSourcesRow>
        ))}
        {waterMl !== undefined && (
          <MeterRow
            title={t('common:nutrients.water')}
            valueText={formatVolumeProgress(waterMl, selection.targets.waterMl)}
            value={waterMl}
            max={selection.targets.waterMl}
            color="water"
          />
        )}
      </ListGroup>
    </Section>
  );
});
