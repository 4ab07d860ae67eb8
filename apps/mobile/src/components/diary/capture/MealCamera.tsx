import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { PhotoCamera } from './PhotoCamera';

interface MealCameraProps {
  onPhoto: (mediaId: string | null) => void;
  onDescribe: () => void;
}

export function MealCamera({ onPhoto, onDescribe }: MealCameraProps): ReactElement {
  const { t } = useTranslation('capture');
  return (
    <PhotoCamera
      guideText={t('camera.guide')}
      alternativesText={t('camera.alternatives')}
      alternativeButton={
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('photo.describe')}
          onPress={onDescribe}
        />
      }
      onPhoto={onPhoto}
    />
  );
}
