import { createChallengeCard } from '@tarelka/core/community/feed/cards';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChallenge } from '../../../../stores/community/challenges/challengeStore';
import type { CardSource } from '../../../../stores/community/feed/publishPost';
import { CardPreview, type CardEditorProps } from './CardPreview';
import { MealCardEditor } from './MealCardEditor';
import { RecipeCardEditor } from './RecipeCardEditor';
import { SummaryCardEditor } from './SummaryCardEditor';

function ChallengeCardEditor({ source, onCardChange }: CardEditorProps<'challenge'>): ReactElement {
  const { t } = useTranslation('community');
  const query = useChallenge(source.challengeId);
  const card = useMemo(() => query.data && createChallengeCard(query.data), [query.data]);
  return (
    <CardPreview
      query={query}
      card={card}
      emptyMessage={t('composer.emptyChallenge')}
      onCardChange={onCardChange}
    />
  );
}

export function CardEditor({
  source,
  ...callbacks
}: CardEditorProps<CardSource['kind']>): ReactElement {
  switch (source.kind) {
    case 'recipe':
      return <RecipeCardEditor source={source} {...callbacks} />;
    case 'meal':
      return <MealCardEditor source={source} {...callbacks} />;
    case 'summary':
      return <SummaryCardEditor source={source} {...callbacks} />;
    case 'challenge':
      return <ChallengeCardEditor source={source} {...callbacks} />;
  }
}
