import { MAX_PARSED_TEXT_LENGTH } from '@tarelka/core/food/parsing/parserTypes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../ui/TextField';

export function MealTextField(fieldProps: TextFieldProps & { value: string }): ReactElement {
  const { t } = useTranslation();
  const isAtLimit = fieldProps.value.length >= MAX_PARSED_TEXT_LENGTH;
  return (
    <TextField
      {...fieldProps}
      maxLength={MAX_PARSED_TEXT_LENGTH}
      error={isAtLimit ? t('validation.tooLong', { max: MAX_PARSED_TEXT_LENGTH }) : null}
    />
  );
}
