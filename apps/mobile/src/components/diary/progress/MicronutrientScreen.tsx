import type { MicronutrientAverage } from '@tarelka/core/diary/progress/micronutrients';
import { getPeriodRange, PERIOD_DAY_COUNTS } from '@tarelka/core/diary/progress/periods';
import { getReferenceIntakes } from '@tarelka/core/diary/progress/referenceIntakes';
import { computeTargetPercent } from '@tarelka/core/diary/review/nutrientReview';
import {
  DETAIL_NUTRIENT_KEYS,
  NUTRIENTS,
  type DetailNutrientKey,
} from '@tarelka/core/food/nutrition/nutrientRegistry';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { getYear } from '@tarelka/core/platform/common/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetainedResult } from '../../../hooks/diary/progress/useRetainedResult';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useProfile } from '../../../stores/account/profile/profileStore';
import { useMicronutrientSummary } from '../../../stores/diary/progress/progressStore';
import { useTargets } from '../../../stores/diary/targets/targetStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { MeterRow } from './MeterRow';
import { PeriodStepper } from './PeriodStepper';

const MIN_ROUNDED_REFERENCE = 50;

interface MicronutrientRowProps extends MicronutrientAverage {
  nutrient: DetailNutrientKey;
  reference: number;
}

function MicronutrientRow({
  nutrient,
  amount,
  coverage,
  reference,
}: MicronutrientRowProps): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const { formatNumber } = useFormatters();
  const { group, unit } = NUTRIENTS[nutrient];
  const decimalCount = reference < MIN_ROUNDED_REFERENCE ? 1 : 0;
  const amountText = amount === null ? '—' : formatNumber(amount, decimalCount);
  const caption =
    amount === null
      ? t('micronutrients.noData')
      : t(group === 'limited' ? 'micronutrients.limitCaption' : 'micronutrients.referenceCaption', {
          percent: computeTargetPercent(amount, reference),
          coverage: computeTargetPercent(coverage, 1),
        });
  return (
    <MeterRow
      testID={`micronutrient-${nutrient}`}
      title={t(`common:nutrients.${nutrient}`)}
      valueText={`${amountText} / ${formatNumber(reference, decimalCount)}\u00a0${t(`common:units.${unit}`)}`}
      value={amount ?? 0}
      max={reference}
      color={group === 'limited' && (amount ?? 0) > reference ? 'warning' : 'accent'}
      caption={caption}
    />
  );
}

export function MicronutrientScreen(): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const today = useToday();
  const [periodIndex, setPeriodIndex] = useState(0);
  const range = getPeriodRange(today, PERIOD_DAY_COUNTS.week, periodIndex);
  const query = useRetainedResult(useMicronutrientSummary(today, range));
  const profile = useProfile().data;
  const targets = useRetainedResult(useTargets(range.endDate)).data;
  const references =
    profile && targets && getReferenceIntakes(profile, getYear(range.endDate), targets.values.kcal);
  const groups = [...groupBy(DETAIL_NUTRIENT_KEYS, (key) => NUTRIENTS[key].group)];
  return (
    <Screen
      title={t('micronutrients.title')}
      toolbar={<PeriodStepper range={range} periodIndex={periodIndex} onChange={setPeriodIndex} />}
    >
      <QueryView query={query} skeletonHeights={[40, 170, 420]}>
        {({ loggedDayCount, averages }) =>
          loggedDayCount === 0 ? (
            <EmptyState
              icon="leaf-outline"
              title={t('micronutrients.emptyTitle')}
              message={t('micronutrients.emptyMessage')}
            />
          ) : (
            <>
              <AppText variant="small" color="secondary">
                {t('micronutrients.intro', { count: loggedDayCount })}
              </AppText>
              {references &&
                groups.map(([group, keys]) => (
                  <Section key={group} title={t(`micronutrients.kinds.${group}`)}>
                    <ListGroup>
                      {keys.map((key) => (
                        <MicronutrientRow
                          key={key}
                          nutrient={key}
                          reference={references[key]}
                          {...averages[key]}
                        />
                      ))}
                    </ListGroup>
                  </Section>
                ))}
              <AppText variant="caption" color="tertiary" align="center">
                {`${t('micronutrients.source')} ${t('common:disclaimer')}`}
              </AppText>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
