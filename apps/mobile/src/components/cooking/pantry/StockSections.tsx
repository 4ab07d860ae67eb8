import { isUsableOn, REDACTED_NAME } from '@tarelka/core/cooking/pantry/pantryItems';
import { groupStock, type StockGroup } from '@tarelka/core/cooking/pantry/stock';
import { listRemainingStock } from '@tarelka/core/cooking/planning/reheatOptions';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { addDays, type LocalDate } from '@tarelka/core/platform/common/dates';
import { createUntranslatedText } from '@tarelka/core/platform/common/language';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStockFormatter } from '../../../hooks/cooking/pantry/useStockFormatter';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import { removeStock } from '../../../stores/cooking/pantry/pantryStore';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import { useRecipes } from '../../../stores/cooking/recipes/recipeStore';
import { FoodIcon } from '../../food/foods/FoodIcon';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup, ListRow } from '../../ui/List';
import { RecipeCover } from '../recipes/RecipeCover';
import { StockSheet } from './StockSheet';

const COVER_SIZE = 36;
const USE_FIRST_DAY_COUNT = 7;
const SECTIONS = ['leftovers', 'perishable', 'stable', 'expired'] as const;

function getSection(group: StockGroup, today: LocalDate): (typeof SECTIONS)[number] {
  if (!isUsableOn(group, today)) return 'expired';
  if (group.leftover) return 'leftovers';
  return isUsableOn(group, addDays(today, USE_FIRST_DAY_COUNT + 1)) ? 'stable' : 'perishable';
}

export function StockSections({ plan }: { plan: WeekPlan }): ReactElement {
  const { t } = useTranslation(['pantry', 'common']);
  const { formatServings, formatShortDate } = usePlanFormatters();
  const formatStock = useStockFormatter();
  const { data: recipes } = useRecipes();
  const [editedGroup, setEditedGroup] = useState<StockGroup | null>(null);
  const groups = useMemo(() => groupStock(listRemainingStock(plan.slots, plan)), [plan]);
  if (groups.length === 0)
    return (
      <EmptyState icon="file-tray-outline" title={t('empty.title')} message={t('empty.message')} />
    );

  function renderGroup(group: StockGroup): ReactElement {
    const { id, product, grams, leftover, useByDate } = group;
    const recipe = leftover && recipes?.find((candidate) => candidate.id === leftover.recipeId);
    const knownName = (recipe ?? product).name[plan.language];
    const name = knownName === REDACTED_NAME.en ? t('sections.leftovers') : knownName;
    const details = [
      leftover && formatServings(leftover.servings),
      formatStock(product, grams),
      useByDate && t('useBy', { date: formatShortDate(useByDate) }),
    ];
    return (
      <ListRow
        key={id}
        testID="pantry-item"
        leading={
          recipe ? (
            <RecipeCover recipe={recipe} size={COVER_SIZE} />
          ) : (
            <FoodIcon name={product.name} />
          )
        }
        title={name}
        subtitle={details.filter(Boolean).join(' · ')}
        onPress={() =>
          setEditedGroup({ ...group, product: { ...product, name: createUntranslatedText(name) } })
        }
        trailing={
          <IconButton
            icon="close"
            color="secondary"
            label={t('remove', { name })}
            onPress={() => removeStock(group.items)}
          />
        }
      />
    );
  }

  const groupsBySection = groupBy(groups, (group) => getSection(group, plan.today));
  return (
    <>
      {SECTIONS.map((section) => {
        const sectionGroups = groupsBySection.get(section);
        if (!sectionGroups) return null;
        const clearButton = (
          <Button
            variant="text"
            label={t('common:actions.clear')}
            onPress={() => removeStock(sectionGroups.flatMap(({ items }) => items))}
          />
        );
        return (
          <Section
            key={section}
            title={t(`sections.${section}`)}
            action={section === 'expired' && clearButton}
          >
            <ListGroup>{sectionGroups.map(renderGroup)}</ListGroup>
          </Section>
        );
      })}
      <AppText variant="small" color="tertiary">
        {t('datesHint')}
      </AppText>
      {editedGroup && <StockSheet group={editedGroup} onClose={() => setEditedGroup(null)} />}
    </>
  );
}
