import type { RecipeCard } from '@tarelka/core/community/feed/cards';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecipeFormatters } from '../../../../hooks/cooking/recipes/useRecipeFormatters';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { RecipeCover } from '../../../cooking/recipes/RecipeCover';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { InsetCard } from './InsetCard';

const COMPACT_COVER_SIZE = 64;

interface RecipeCardViewProps {
  card: RecipeCard;
  /** Makes the card open the whole recipe of this post. */
  postId?: string;
  isCompact?: boolean;
}

export function RecipeCardView({ card, postId, isCompact }: RecipeCardViewProps): ReactElement {
  const { t } = useTranslation('community');
  const { formatKcal } = useFormatters();
  const { formatDuration } = useRecipeFormatters();
  const facts = [
    card.sourceAuthor && t('cards.author', { name: card.sourceAuthor }),
    card.minutes && formatDuration(card.minutes * 60),
    card.kcalPerServing && t('cards.perServing', { kcal: formatKcal(card.kcalPerServing) }),
  ].filter(Boolean);
  return (
    <InsetCard
      testID="recipe-card"
      onPress={postId ? () => router.push(`/community/posts/${postId}/recipe`) : undefined}
    >
      {!isCompact && <RecipeCover recipe={card} />}
      <Row gap="md">
        {isCompact && <RecipeCover recipe={card} size={COMPACT_COVER_SIZE} />}
        <Column isFlexible>
          <AppText variant="subtitle" numberOfLines={3}>
            {card.title}
          </AppText>
          {facts.length > 0 && (
            <AppText variant="small" color="secondary">
              {facts.join(' · ')}
            </AppText>
          )}
        </Column>
        {postId && !isCompact ? <Icon name="chevron-forward" size={18} color="tertiary" /> : null}
      </Row>
    </InsetCard>
  );
}
