import { parseBarcode } from '@tarelka/core/food/barcode/barcode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';

const MAX_TEXT_LENGTH = 30;

interface BarcodeFieldProps {
  isBusy: boolean;
  /** Receives a normalized barcode. */
  onSubmit: (barcode: string) => void;
}

export function BarcodeField({ isBusy, onSubmit }: BarcodeFieldProps): ReactElement {
  const { t } = useTranslation('barcode');
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const { barcode, errorCode } = parseBarcode(text);

  function submitText(): void {
    setSubmittedText(text);
    if (barcode) onSubmit(barcode);
  }

  return (
    <TextField
      label={t('code.label')}
      placeholder={t('code.placeholder')}
      inputMode="numeric"
      enterKeyHint="search"
      autoComplete="off"
      maxLength={MAX_TEXT_LENGTH}
      value={text}
      error={errorCode && text === submittedText ? t(`errors.${errorCode}`) : null}
      trailing={
        <Button variant="text" label={t('code.submit')} isBusy={isBusy} onPress={submitText} />
      }
      onChangeText={setText}
      onSubmitEditing={submitText}
    />
  );
}
