import { MAX_PARSED_TEXT_LENGTH } from '@tarelka/core/food/parsing/parserTypes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MealCapture } from '../../../hooks/diary/capture/useMealCapture';
import { TextField, type TextFieldProps } from '../../ui/TextField';

export function MealTextField({
  capture,
  ...fieldProps
}: TextFieldProps & { capture: MealCapture }): ReactElement {
  const { t } = useTranslation();
  const isAtLimit = capture.text.length >= MAX_PARSED_TEXT_LENGTH;
  return (
    <TextField
      {...fieldProps}
      value={capture.text}
      maxLength={MAX_PARSED_TEXT_LENGTH}
      readOnly={capture.submission.isPending}
      error={isAtLimit ? t('validation.tooLong', { max: MAX_PARSED_TEXT_LENGTH }) : null}
      onChangeText={capture.setText}
    />
  );
}
