import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSectionParameters } from '../../../hooks/diary/entries/useSectionParameters';
import { Button } from '../../ui/Button';
import { PhotoCamera } from './PhotoCamera';

interface MealCameraProps {
  onPhoto: (mediaId: string | null) => void;
  onDescribe: () => void;
}

export function MealCamera({ onPhoto, onDescribe }: MealCameraProps): ReactElement {
  const { t } = useTranslation('capture');
  const { date, meal } = useSectionParameters();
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
      resumePath={`/add-food?tab=photo&date=${date}&meal=${meal}`}
      onPhoto={onPhoto}
    />
  );
}
