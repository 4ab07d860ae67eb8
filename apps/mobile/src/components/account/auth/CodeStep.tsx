import { SIGN_IN_CODE_LENGTH } from '@tarelka/core/account/auth/endpoints';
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

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  useHardwareBack(onBack);

  const signIn = useAction(
    async (digits: string) =>
      digits.length === SIGN_IN_CODE_LENGTH
        ? signInWithCode(email, digits)
        : setError(t('incompleteCode')),
    (cause) => setError(translateError(cause)),
  );
  const resendCode = useAction(async () => {
    await requestSignInCode(email, getLanguage());
    changeCode('');
    showToast({ message: t('codeResent') });
  });

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    setError(null);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) signIn.run(digits);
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
        {t('codeSent', { email })}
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
