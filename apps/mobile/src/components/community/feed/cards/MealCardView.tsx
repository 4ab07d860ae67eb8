import type { MealCard } from '@tarelka/core/community/feed/cards';
import { orderMacros } from '@tarelka/core/food/nutrition/macroOrder';
import { MACRO_KEYS } from '@tarelka/core/food/nutrition/nutrients';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { AppText } from '../../../ui/AppText';
import { Tag } from '../../../ui/Chip';
import { IconTile } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { InsetCard } from './InsetCard';

export function MealCardView({ card }: { card: MealCard }): ReactElement {
  const { t } = useTranslation(['common', 'community']);
  const { language, formatGrams, formatKcal } = useFormatters();
  return (
    <InsetCard testID="meal-card">
      <Row gap="md">
        <IconTile name="restaurant-outline" />
        <Column isFlexible>
          <AppText variant="small" color="secondary">
            {t(`meals.${card.meal}`)}
          </AppText>
          <AppText variant="title" isNumeric>
            {formatKcal(card.totals.kcal)}
          </AppText>
        </Column>
      </Row>
      <Column gap="xs">
        {card.items.map(({ name, grams, kcal }, index) => (
          <Row key={index} align="flex-start">
            <AppText variant="small" numberOfLines={2} isFlexible>
              {name[language]}
            </AppText>
            <AppText variant="small" color="secondary" isNumeric>
              {grams === null ? formatKcal(kcal) : formatGrams(Math.round(grams))}
            </AppText>
          </Row>
        ))}
        {card.omittedCount > 0 && (
          <AppText variant="small" color="secondary">
            {t('community:cards.omitted', { total: card.omittedCount })}
          </AppText>
        )}
      </Column>
      <Row gap="xs" isWrapping>
        {orderMacros(MACRO_KEYS, language).map((key) => (
          <Tag
            key={key}
            color={key}
            label={`${t(`nutrients.${key}`)} ${formatGrams(card.totals[key] && Math.round(card.totals[key]))}`}
          />
        ))}
        {card.isEstimate && <Tag label={t('estimate')} />}
      </Row>
    </InsetCard>
  );
}
