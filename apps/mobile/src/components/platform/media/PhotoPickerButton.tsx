import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/platform/common/useAction';
import type { PhotoSource } from '../../../services/platform/media/types';
import { pickPhoto } from '../../../stores/platform/media/mediaActions';
import { Button, IconButton } from '../../ui/Button';
import { ListGroup, ListRow } from '../../ui/List';
import { Sheet } from '../../ui/Sheet';

interface PhotoPickerButtonProps {
  /** Receives the media id of the staged photo. */
  onPick: (mediaId: string) => unknown;
  label?: string;
  isIconOnly?: boolean;
  isDisabled?: boolean;
  maxEdgePixels?: number;
}

export function PhotoPickerButton({
  onPick,
  label,
  isIconOnly,
  isDisabled,
  maxEdgePixels,
}: PhotoPickerButtonProps): ReactElement {
  const { t } = useTranslation('media');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = label ?? t('addPhoto');
  const Trigger = isIconOnly ? IconButton : Button;
  // The sheet closes first: the picker resolves before iOS has dismissed it, and a modal that
  // closes beneath a picker stays on the screen.
  const photoSelection = useAction(async (source: PhotoSource) => {
    setIsSheetOpen(false);
    const mediaId = await pickPhoto(source, maxEdgePixels);
    if (mediaId) await onPick(mediaId);
  });

  return (
    <>
      <Trigger
        variant={isIconOnly ? 'text' : 'secondary'}
        icon="camera-outline"
        label={title}
        isDisabled={isDisabled || photoSelection.isPending}
        isBusy={photoSelection.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <ListGroup>
            <ListRow
              icon="camera-outline"
              title={t('takePhoto')}
              onPress={() => photoSelection.run('camera')}
            />
            <ListRow
              icon="images-outline"
              title={t('chooseFromGallery')}
              onPress={() => photoSelection.run('gallery')}
            />
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
