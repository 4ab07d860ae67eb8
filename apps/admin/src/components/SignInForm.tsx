import {
  requestCodeEndpoint,
  SIGN_IN_CODE_LENGTH,
  verifyCodeEndpoint,
} from '@tarelka/core/account/auth/endpoints';
import { languageSchema } from '@tarelka/core/platform/common/language';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../api/queries';
import { writeStoredValue } from '../storedValues';
import { ErrorNotice } from './ui/ErrorNotice';

function CodeForm({ email, onRestart }: { email: string; onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verification = useEndpointMutation(verifyCodeEndpoint, ({ token }) =>
    writeStoredValue('token', token),
  );
  return (
    <form className="stack" action={() => verification.mutate({ body: { email, code } })}>
      <p className="secondary">{t('signIn.codeSent', { email })}</p>
      <label>
        {t('signIn.code')}
        <input
          required
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          pattern={`\\d{${SIGN_IN_CODE_LENGTH}}`}
          value={code}
          onChange={(event) => setCode(event.target.value.replace(/\D/g, ''))}
        />
      </label>
      <ErrorNotice error={verification.error} />
      <button className="primary" disabled={verification.isPending}>
        {t('signIn.submit')}
      </button>
      <button type="button" className="plain" onClick={onRestart}>
        {t('signIn.restart')}
      </button>
    </form>
  );
}

export function SignInForm(): ReactElement {
  const { t, i18n } = useTranslation();
  const [email, setEmail] = useState('');
  const request = useEndpointMutation(requestCodeEndpoint);
  const language = languageSchema.parse(i18n.language);
  return (
    <section className="card sign-in">
      <h1>{t('signIn.title')}</h1>
      {request.isSuccess ? (
        <CodeForm email={email} onRestart={request.reset} />
      ) : (
        <form className="stack" action={() => request.mutate({ body: { email, language } })}>
          <p className="secondary">{t('signIn.hint')}</p>
          <label>
            {t('signIn.email')}
            <input
              required
              autoFocus
              type="email"
              autoComplete="email"
              value={email}
              onChange={(event) => setEmail(event.target.value)}
            />
          </label>
          <ErrorNotice error={request.error} />
          <button className="primary" disabled={request.isPending}>
            {t('signIn.sendCode')}
          </button>
        </form>
      )}
    </section>
  );
}
