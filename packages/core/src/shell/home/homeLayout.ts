import type { DiarySettings } from '../../diary/entries/diarySettings';

/** Home's cards in their default order. */
const HOME_CARD_NAMES = [
  'week',
  'calories',
  'recentFoods',
  'water',
  'nextMeal',
  'scores',
  'fasting',
  'nutrients',
  'checkIn',
  'recap',
  'coach',
  'goal',
  'community',
] as const;
export type HomeCardName = (typeof HOME_CARD_NAMES)[number];

type StoredLayout = DiarySettings['homeCards'];

interface HomeCard {
  name: HomeCardName;
  isVisible: boolean;
}

/** Appends the cards that `layout` lacks. Only the fasting timer is hidden by default. */
function completeLayout(layout: StoredLayout): StoredLayout {
  const missingNames = HOME_CARD_NAMES.filter((name) => !layout.some((card) => card.name === name));
  return [...layout, ...missingNames.map((name) => ({ name, isVisible: name !== 'fasting' }))];
}

/** Lists every card that this version knows, in the user's order. */
export function listHomeCards(layout: StoredLayout): HomeCard[] {
  return completeLayout(layout).filter((card): card is HomeCard =>
    HOME_CARD_NAMES.some((name) => name === card.name),
  );
}

export function setCardVisibility(
  layout: StoredLayout,
  name: HomeCardName,
  isVisible: boolean,
): StoredLayout {
  return completeLayout(layout).map((card) => (card.name === name ? { ...card, isVisible } : card));
}

/** Moves the card `name` to the index of the card `targetName`. */
export function moveCard(
  layout: StoredLayout,
  name: HomeCardName,
  targetName: HomeCardName,
): StoredLayout {
  const cards = completeLayout(layout);
  const targetIndex = cards.findIndex((card) => card.name === targetName);
  const movedCards = cards.splice(
    cards.findIndex((card) => card.name === name),
    1,
  );
  cards.splice(targetIndex, 0, ...movedCards);
  return cards;
}
