import type { SharedCard } from '@tarelka/core/community/feed/cards';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ChallengeSummary } from '../../challenges/ChallengeSummary';
import { InsetCard } from './InsetCard';
import { MealCardView } from './MealCardView';
import { RecipeCardView } from './RecipeCardView';
import { SummaryCardView } from './SummaryCardView';

/** Without `postId` the card is a preview and opens nothing. */
export function SharedCardView({
  card,
  postId,
}: {
  card: SharedCard;
  postId?: string;
}): ReactElement {
  switch (card.kind) {
    case 'meal':
      return <MealCardView card={card} />;
    case 'summary':
      return <SummaryCardView card={card} />;
    case 'recipe':
      return <RecipeCardView card={card} postId={postId} />;
    case 'challenge':
      return (
        <InsetCard
          onPress={postId ? () => router.push(`/community/challenges/${card.id}`) : undefined}
        >
          <ChallengeSummary challenge={card} />
        </InsetCard>
      );
  }
}
