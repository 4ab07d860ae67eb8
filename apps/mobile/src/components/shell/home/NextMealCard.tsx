import { getServedMealKey } from '@tarelka/core/cooking/planning/servedMeal';
import type { MealOffer } from '@tarelka/core/diary/addFood/mealOffers';
import { isMealTimeOver, listMealsFromHour, type Meal } from '@tarelka/core/diary/entries/meals';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from '../../../constants/theme';
import { useMealOffers } from '../../../hooks/diary/addFood/useMealOffers';
import { useOfferFormatter } from '../../../hooks/diary/addFood/useOfferFormatter';
import { useAction } from '../../../hooks/platform/common/useAction';
import { usePlannedMeals } from '../../../stores/cooking/planning/planStore';
import { logEntries, useDiaryDay } from '../../../stores/diary/entries/diaryStore';
import { useDayHour } from '../../../stores/platform/common/clockStore';
import { LoggableMealRow } from '../../cooking/planning/LoggableMealRow';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Layout';
import { ListGroup } from '../../ui/List';
import { LogTile, TileStrip } from './LogTile';

/** The part of the next tile that shows beside a planned meal. */
const NEXT_TILE_PEEK_WIDTH = 48;

/** The planned dish and the offers of the next meal that has no entry. Logging it reveals the following one. */
export function NextMealCard({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation(['home', 'planning', 'common']);
  const formatOffer = useOfferFormatter();
  const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * spacing.lg;
  const hour = useDayHour();
  const entries = useDiaryDay(date).data?.entries;
  const offersByMeal = useMealOffers(date);
  const plannedMeals = usePlannedMeals(date) ?? [];
  const logOffer = useAction(({ drafts }: MealOffer, meal: Meal) =>
    logEntries(drafts.map((draft) => ({ ...draft, date, meal }))),
  );
  if (!entries || !offersByMeal) return null;

  const next = listMealsFromHour(hour)
    .filter((meal) => !entries.some((entry) => entry.meal === meal))
    .map((meal) => ({
      meal,
      dishes: plannedMeals.filter((dish) => dish.meal === meal),
      offers: offersByMeal[meal],
    }))
    .find(({ dishes, offers }) => dishes.length + offers.length > 0);
  if (!next) return null;
  const dishWidth =
    contentWidth - (next.dishes.length + next.offers.length > 1 ? NEXT_TILE_PEEK_WIDTH : 0);
  return (
    <Column key={next.meal} testID="next-meal" gap="xs">
      <AppText role="heading" variant="overline" color="secondary">
        {t(isMealTimeOver(next.meal, hour) ? 'earlierMeal' : 'nextMeal', {
          meal: t(`common:meals.${next.meal}`),
        })}
      </AppText>
      <TileStrip>
        {next.dishes.map((dish) => (
          <Column key={getServedMealKey(dish)} style={{ width: dishWidth }}>
            <ListGroup>
              <LoggableMealRow meal={dish} caption={t('planning:planned')} isCompact />
            </ListGroup>
          </Column>
        ))}
        {next.offers.map((offer) => {
          const { title, foods, kcal } = formatOffer(offer);
          return (
            <LogTile
              key={offer.id}
              testID="meal-offer"
              title={title}
              captions={[foods, kcal]}
              onPress={() => logOffer.run(offer, next.meal)}
            />
          );
        })}
      </TileStrip>
    </Column>
  );
}
