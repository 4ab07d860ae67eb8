import { LANGUAGES } from '@tarelka/core/platform/common/language';
import { signOutEndpoint } from '@tarelka/core/platform/sessions/endpoints';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../api/queries';
import { useStoredValue, writeStoredValue } from '../storedValues';

const THEMES = ['system', 'light', 'dark'];

export function Header(): ReactElement {
  const { t, i18n } = useTranslation();
  const isSignedIn = useStoredValue('token') !== null;
  const theme = useStoredValue('theme') ?? 'system';
  const revocation = useEndpointMutation(signOutEndpoint);

  useLayoutEffect(() => {
    document.documentElement.dataset.theme = theme;
  }, [theme]);

  function changeLanguage(language: string): void {
    writeStoredValue('language', language);
    void i18n.changeLanguage(language);
  }

  function signOut(): void {
    revocation.mutate(
      { body: { sessions: 'current' } },
      { onSettled: () => writeStoredValue('token', null) },
    );
  }

  return (
    <header className="row">
      <strong className="brand flexible">{t('title')}</strong>
      <select
        aria-label={t('language')}
        value={i18n.language}
        onChange={(event) => changeLanguage(event.target.value)}
      >
        {LANGUAGES.map((language) => (
          <option key={language} value={language}>
            {t('languageName', { lng: language })}
          </option>
        ))}
      </select>
      <select
        aria-label={t('theme.label')}
        value={theme}
        onChange={(event) => writeStoredValue('theme', event.target.value)}
      >
        {THEMES.map((name) => (
          <option key={name} value={name}>
            {t(`theme.${name}`)}
          </option>
        ))}
      </select>
      {isSignedIn && (
        <button className="plain" disabled={revocation.isPending} onClick={signOut}>
          {t('signOut')}
        </button>
      )}
    </header>
  );
}
