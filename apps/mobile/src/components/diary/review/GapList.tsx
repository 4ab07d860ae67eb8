import type { DiaryEntry } from '@tarelka/core/diary/entries/entry';
import { GAP_PERCENT, GAP_START_HOUR, type NutrientGap } from '@tarelka/core/diary/review/gaps';
import { findNutrientSources } from '@tarelka/core/diary/review/nutrientReview';
import { orderByNutrient } from '@tarelka/core/food/nutrition/macroOrder';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVolumeUnit } from '../../../hooks/diary/entries/useVolumeUnit';
import { useNutrientFormatter } from '../../../hooks/diary/review/useNutrientFormatter';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { logWater } from '../../../stores/diary/entries/waterStore';
import { IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { NUTRIENT_APPEARANCES } from './nutrientAppearance';

interface GapListProps {
  date: LocalDate;
  /** False before 18:00 on `date`, when only sugar can be flagged. */
  isDayAssessed: boolean;
  entries: readonly DiaryEntry[];
  gaps: readonly NutrientGap[];
}

export function GapList({ date, isDayAssessed, entries, gaps }: GapListProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { language, formatDate } = useFormatters();
  const formatAmount = useNutrientFormatter();
  const { glassMl, mlPerUnit } = useVolumeUnit();
  const sugarGap = gaps.find(({ nutrient }) => nutrient === 'sugar');
  const sugarExcess = sugarGap ? sugarGap.consumed - sugarGap.target : 0;
  const shortfalls = orderByNutrient(gaps, language).filter((gap) => gap !== sugarGap);

  function describeShortfall({ nutrient, consumed, target }: NutrientGap): string {
    // Subtracts the whole numbers that the bars show.
    const unitSize = nutrient === 'water' ? mlPerUnit : 1;
    const shortfall = unitSize * (roundTo(target / unitSize, 0) - roundTo(consumed / unitSize, 0));
    const amounts = {
      amount: formatAmount(nutrient, shortfall),
      target: formatAmount(nutrient, target),
    };
    const unknownNames =
      nutrient === 'water' ? [] : findNutrientSources(entries, nutrient).unknownNames;
    const names = unknownNames.map((name) => name[language]).join('; ');
    return names
      ? t('gaps.possibleShortfall', { ...amounts, names })
      : t('gaps.shortfall', amounts);
  }

  return (
    <>
      {sugarGap && (
        <Notice
          tone="warning"
          message={t('gaps.sugar', {
            excess: formatAmount('sugar', roundTo(sugarExcess, 0) || sugarExcess),
            maximum: formatAmount('sugar', sugarGap.target),
          })}
        />
      )}
      {!isDayAssessed && (
        <Notice
          message={t('gaps.pending', {
            time: formatDate(`${date}T${GAP_START_HOUR}:00`, 'LT'),
            percent: GAP_PERCENT,
          })}
        />
      )}
      {isDayAssessed && shortfalls.length === 0 && (
        <Notice tone="success" message={t('gaps.none')} />
      )}
      {shortfalls.length > 0 && (
        <Section title={t('gaps.title', { percent: GAP_PERCENT })}>
          <ListGroup testID="gaps">
            {shortfalls.map(({ nutrient, consumed, target }) => (
              <ListRow
                key={nutrient}
                testID={`gap-${nutrient}`}
                {...NUTRIENT_APPEARANCES[nutrient]}
                title={t(`common:nutrients.${nutrient}`)}
                subtitle={describeShortfall({ nutrient, consumed, target })}
                trailing={
                  nutrient === 'water' && (
                    <IconButton
                      icon="add"
                      variant="secondary"
                      color="water"
                      label={t('gaps.addWater', { volume: formatAmount('water', glassMl) })}
                      onPress={() => logWater(date, glassMl)}
                    />
                  )
                }
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
