import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MealCapture } from '../../../hooks/diary/capture/useMealCapture';
import { ScreenBody } from '../../ui/Screen';
import { AttachedPhoto } from './AttachedPhoto';
import { EstimateError, EstimateFooter } from './EstimateControls';
import { MealTextField } from './MealTextField';

export function TextTab({ capture }: { capture: MealCapture }): ReactElement {
  const { t } = useTranslation('capture');
  return (
    <ScreenBody footer={<EstimateFooter capture={capture} isDisabled={!capture.text.trim()} />}>
      <EstimateError errorCode={capture.errorCode} />
      <MealTextField
        capture={capture}
        multiline
        autoFocus
        label={t('text.label')}
        placeholder={t('text.example')}
        hint={t('text.hint')}
      />
      <AttachedPhoto capture={capture} />
    </ScreenBody>
  );
}
