import type { SharedCard } from '@tarelka/core/community/feed/cards';
import { useEffect, type ReactElement } from 'react';
import type { CardSource } from '../../../../stores/community/feed/publishPost';
import type { QueryResult } from '../../../../stores/platform/sync/defineLocalQuery';
import { Notice } from '../../../ui/Notice';
import { QueryView } from '../../../ui/QueryView';
import { SharedCardView } from '../cards/SharedCardView';

export interface CardEditorProps<Kind extends CardSource['kind']> {
  source: Extract<CardSource, { kind: Kind }>;
  onSourceChange: (source: Extract<CardSource, { kind: Kind }>) => void;
  /** A stable function that receives the card on screen, so that exactly that card is published. */
  onCardChange: (card: SharedCard | null) => void;
}

interface CardPreviewProps extends Pick<CardEditorProps<never>, 'onCardChange'> {
  /** The query that `card` derives from. */
  query: QueryResult<unknown>;
  /** Must be memoized. */
  card: SharedCard | null | undefined;
  emptyMessage: string;
}

export function CardPreview({
  query,
  card,
  emptyMessage,
  onCardChange,
}: CardPreviewProps): ReactElement {
  useEffect(() => {
    onCardChange(card ?? null);
    return () => onCardChange(null);
  }, [card, onCardChange]);
  return (
    <QueryView query={query} skeletonHeights={[140]}>
      {() => (card ? <SharedCardView card={card} /> : <Notice message={emptyMessage} />)}
    </QueryView>
  );
}
