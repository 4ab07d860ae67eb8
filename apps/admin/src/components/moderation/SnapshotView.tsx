import type { ContentSnapshot } from '@tarelka/core/community/moderation/endpoints';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Photos } from '../ui/Photos';
import { CardView } from './CardView';

interface SnapshotViewProps {
  snapshot: ContentSnapshot;
  /** Shown above the content. */
  children?: ReactNode;
}

export function SnapshotView({ snapshot, children }: SnapshotViewProps): ReactElement {
  const { t } = useTranslation();
  const { text, mediaIds, card, stickerId, detailLines } = snapshot;
  const isEmpty = !text && mediaIds.length === 0 && !card && !stickerId;
  return (
    <div className="card">
      {children}
      {text && <p className="user-text">{text}</p>}
      <Photos mediaIds={mediaIds} />
      {card && <CardView card={card} detailLines={detailLines} />}
      {stickerId && <p>{t('cards.sticker', { name: t(`stickers.${stickerId}`) })}</p>}
      {isEmpty && <p className="secondary">{t('reports.noContent')}</p>}
    </div>
  );
}
