import type { DefaultLimits } from '@tarelka/core/diary/review/nutrientLimits';
import {
  getDefaultLimitKind,
  MAX_PINNED_COUNT,
  TRACKABLE_NUTRIENTS,
  type TrackableNutrient,
  type TrackedNutrient,
} from '@tarelka/core/diary/targets/trackedNutrients';
import { orderByNutrient, orderMacros } from '@tarelka/core/food/nutrition/macroOrder';
import { NUTRIENTS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { capitalizeText } from '@tarelka/core/platform/common/text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLimitFormatters } from '../../../hooks/diary/review/useLimitFormatters';
import { useNutrientLimits } from '../../../hooks/diary/review/useNutrientReports';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useTrackedNutrients } from '../../../stores/diary/targets/trackedNutrientStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { QueryScreen } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { TrackedNutrientSheet } from './TrackedNutrientSheet';

type TrackedRecord = TrackedNutrient & { id: string };

function NutrientChooser({
  records,
  defaults,
}: {
  records: readonly TrackedRecord[];
  defaults: DefaultLimits;
}): ReactElement {
  const { t } = useTranslation(['targets', 'progress', 'common']);
  const { language } = useFormatters();
  const { formatLimit } = useLimitFormatters();
  const [selection, setSelection] = useState<{
    nutrient: TrackableNutrient;
    record: TrackedRecord | undefined;
  } | null>(null);
  const untrackedNutrients = orderMacros(TRACKABLE_NUTRIENTS, language).filter(
    (key) => !records.some(({ nutrient }) => nutrient === key),
  );
  const otherPinnedRecords = records.filter(
    ({ nutrient, isPinned }) => isPinned && nutrient !== selection?.nutrient,
  );

  function renderRow(nutrient: TrackableNutrient, record?: TrackedRecord): ReactElement {
    const limitText = capitalizeText(
      formatLimit({
        nutrient,
        kind: record?.kind ?? getDefaultLimitKind(nutrient),
        limit: record?.amount ?? defaults[nutrient],
      }),
    );
    return (
      <ListRow
        key={nutrient}
        title={t(`common:nutrients.${nutrient}`)}
        subtitle={record?.isPinned ? `${limitText} · ${t('nutrients.pinned')}` : limitText}
        onPress={() => setSelection({ nutrient, record })}
      />
    );
  }

  return (
    <Screen title={t('nutrients.title')}>
      <AppText color="secondary">{t('nutrients.explanation')}</AppText>
      {records.length > 0 && (
        <Section title={t('nutrients.tracked')}>
          <ListGroup testID="tracked-nutrients">
            {orderByNutrient(records, language).map((record) => renderRow(record.nutrient, record))}
          </ListGroup>
        </Section>
      )}
      {[...groupBy(untrackedNutrients, (key) => NUTRIENTS[key].group)].map(([group, keys]) => (
        <Section
          key={group}
          title={t(
            group === 'main' ? 'nutrients.mainGroup' : `progress:micronutrients.kinds.${group}`,
          )}
        >
          <ListGroup>{keys.map((key) => renderRow(key))}</ListGroup>
        </Section>
      ))}
      <AppText variant="caption" color="tertiary" align="center">
        {t('common:disclaimer')}
      </AppText>
      {selection && (
        <TrackedNutrientSheet
          {...selection}
          defaultLimit={defaults[selection.nutrient]}
          canPin={otherPinnedRecords.length < MAX_PINNED_COUNT}
          onClose={() => setSelection(null)}
        />
      )}
    </Screen>
  );
}

export function TrackedNutrientsScreen(): ReactElement {
  const { t } = useTranslation('targets');
  const defaults = useNutrientLimits(useToday())?.defaults;
  return (
    <QueryScreen title={t('nutrients.title')} query={useTrackedNutrients()}>
      {(records) => defaults && <NutrientChooser records={records} defaults={defaults} />}
    </QueryScreen>
  );
}
