import type { KnownAmount } from '@tarelka/core/diary/entries/nutrientCoverage';
import { getPeriodRange, PERIOD_DAY_COUNTS } from '@tarelka/core/diary/progress/periods';
import { getReferenceIntakes } from '@tarelka/core/diary/progress/referenceIntakes';
import { getLimitDecimalCount } from '@tarelka/core/diary/review/nutrientLimits';
import { computeTargetPercent } from '@tarelka/core/diary/review/nutrientReview';
import { getDefaultLimitKind } from '@tarelka/core/diary/targets/trackedNutrients';
import {
  DETAIL_NUTRIENT_KEYS,
  NUTRIENTS,
  type DetailNutrientKey,
} from '@tarelka/core/food/nutrition/nutrientRegistry';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { getYear } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetainedResult } from '../../../hooks/diary/progress/useRetainedResult';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useProfile } from '../../../stores/account/profile/profileStore';
import { useMicronutrientSummary } from '../../../stores/diary/progress/progressStore';
import { useTargets } from '../../../stores/diary/targets/targetStore';
import { useTrackedNutrients } from '../../../stores/diary/targets/trackedNutrientStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { SourcesLink } from '../../account/legal/SourcesLink';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { MeterRow } from './MeterRow';
import { PeriodStepper } from './PeriodStepper';

interface MicronutrientRowProps extends KnownAmount {
  nutrient: DetailNutrientKey;
  reference: number;
  isMaximum: boolean;
}

function MicronutrientRow({
  nutrient,
  amount,
  coverage,
  reference,
  isMaximum,
}: MicronutrientRowProps): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const { formatNumber } = useFormatters();
  const { unit } = NUTRIENTS[nutrient];
  const decimalCount = getLimitDecimalCount(reference);
  const amountText = amount === null ? '—' : formatNumber(amount, decimalCount);
  const caption =
    amount === null
      ? t('micronutrients.noData')
      : t(isMaximum ? 'micronutrients.limitCaption' : 'micronutrients.referenceCaption', {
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
      color={isMaximum && (amount ?? 0) > reference ? 'warning' : 'accent'}
      caption={caption}
    />
  );
}

export function MicronutrientScreen(): ReactElement {
  const { t } = useTranslation(['progress', 'targets', 'common']);
  const today = useToday();
  const [periodIndex, setPeriodIndex] = useState(0);
  const range = getPeriodRange(today, PERIOD_DAY_COUNTS.week, periodIndex);
  const query = useRetainedResult(useMicronutrientSummary(today, range));
  const profile = useProfile().data;
  const targets = useRetainedResult(useTargets(range.endDate)).data;
  const references =
    profile && targets && getReferenceIntakes(profile, getYear(range.endDate), targets.values.kcal);
  const trackedNutrients = useTrackedNutrients().data;
  const groups = [...groupBy(DETAIL_NUTRIENT_KEYS, (key) => NUTRIENTS[key].group)];
  return (
    <Screen
      title={t('micronutrients.title')}
      actions={
        <IconButton
          icon="options-outline"
          label={t('targets:nutrients.title')}
          onPress={() => router.push('/settings/nutrients')}
        />
      }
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
                      {keys.map((key) => {
                        const tracked = trackedNutrients?.find(({ nutrient }) => nutrient === key);
                        return (
                          <MicronutrientRow
                            key={key}
                            nutrient={key}
                            reference={tracked?.amount ?? references[key]}
                            isMaximum={(tracked?.kind ?? getDefaultLimitKind(key)) === 'maximum'}
                            {...averages[key]}
                          />
                        );
                      })}
                    </ListGroup>
                  </Section>
                ))}
              <AppText variant="caption" color="tertiary" align="center">
                {`${t('micronutrients.source')} ${t('common:disclaimer')}`}
              </AppText>
              <SourcesLink />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
