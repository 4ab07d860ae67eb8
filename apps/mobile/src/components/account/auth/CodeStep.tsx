import {
  LONG_SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '@tarelka/core/account/auth/endpoints';
import { getErrorCode } from '@tarelka/core/platform/api/errors';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useHardwareBack } from '../../../hooks/platform/common/useHardwareBack';
import { getLanguage } from '../../../i18n';
import { translateError } from '../../../i18n/translateError';
import { requestSignInCode, signInWithCode } from '../../../stores/account/auth/signInActions';
import { showToast } from '../../../stores/platform/common/toastStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';

interface CodeStepProps {
  email: string;
  /** No mail was sent; the latest one holds a long code. */
  isRateLimited: boolean;
  onBack: () => void;
}

export function CodeStep({ email, isRateLimited, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [needsLongCode, setNeedsLongCode] = useState(isRateLimited);
  const codeLength = needsLongCode ? LONG_SIGN_IN_CODE_LENGTH : SIGN_IN_CODE_LENGTH;
  useHardwareBack(onBack);

  const signIn = useAction(
    async (digits: string) =>
      digits.length === codeLength
        ? signInWithCode(email, digits)
        : setError(t('incompleteCode', { codeLength })),
    showFailure,
  );
  const resendCode = useAction(async () => {
    await requestSignInCode(email, getLanguage());
    setNeedsLongCode(false);
    changeCode('');
    showToast({ message: t('codeResent') });
  }, showFailure);

  function showFailure(cause: unknown): void {
    if (needsLongCode || !['long_code_required', 'rate_limited'].includes(getErrorCode(cause)))
      return setError(translateError(cause));
    setNeedsLongCode(true);
    changeCode('');
  }

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, codeLength);
    setCode(digits);
    setError(null);
    if (digits.length === codeLength && digits !== code) signIn.run(digits);
  }

  return (
    <Screen
      title={t('title')}
      onBack={onBack}
      footer={
        <Button label={t('signIn')} isBusy={signIn.isPending} onPress={() => signIn.run(code)} />
      }
    >
      <AppText role="heading" variant="display">
        {t('codeTitle')}
      </AppText>
      <AppText variant="bodyLarge" color="secondary">
        {t(needsLongCode ? 'longCodeRequired' : 'codeSent', { email })}
      </AppText>
      <TextField
        autoFocus
        label={t('code')}
        value={code}
        error={error}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={changeCode}
      />
      <Button
        variant="text"
        label={t('resendCode')}
        isBusy={resendCode.isPending}
        onPress={resendCode.run}
      />
    </Screen>
  );
}
