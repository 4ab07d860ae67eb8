import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MealCapture } from '../../../hooks/diary/capture/useMealCapture';
import { ScreenBody } from '../../ui/Screen';
import { AttachedPhoto } from './AttachedPhoto';
import { EstimateFooter } from './EstimateControls';
import { MealTextField } from './MealTextField';

export function TextTab({ capture }: { capture: MealCapture }): ReactElement {
  const { t } = useTranslation('capture');
  const { text, setText, request, canSubmit, submitText } = capture.text;
  return (
    <ScreenBody
      footer={
        <EstimateFooter
          request={request}
          isDisabled={!canSubmit}
          onSubmit={() => submitText('text')}
        />
      }
    >
      <MealTextField
        value={text}
        onChangeText={setText}
        multiline
        autoFocus
        label={t('text.label')}
        placeholder={t('text.example')}
        hint={t('text.hint')}
      />
      <AttachedPhoto
        mediaId={capture.attachedMediaId}
        onRemove={() => capture.photo.setMediaId(null)}
      />
    </ScreenBody>
  );
}
