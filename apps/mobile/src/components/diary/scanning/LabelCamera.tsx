import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoCamera } from '../capture/PhotoCamera';

/** Keeps the decimal points of small print. */
const LABEL_PHOTO_EDGE_PIXELS = 1800;

export function LabelCamera({ onPhoto }: { onPhoto: (mediaId: string) => void }): ReactElement {
  const { t } = useTranslation('barcode');
  return (
    <PhotoCamera
      guideText={t('label.guide')}
      alternativesText={t('label.alternatives')}
      maxEdgePixels={LABEL_PHOTO_EDGE_PIXELS}
      onPhoto={(mediaId) => mediaId && onPhoto(mediaId)}
    />
  );
}
