import { getAccountEndpoint } from '@tarelka/core/account/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../api/queries';
import { useStoredValue } from '../storedValues';
import { Header } from './Header';
import { SignInForm } from './SignInForm';
import { EmptyState } from './ui/EmptyState';
import { QueryView } from './ui/QueryView';

function ModeratorGate(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useEndpointQuery(getAccountEndpoint, {})}>
      {({ role, email }) =>
        role === 'moderator' ? (
          <h1>{email}</h1>
        ) : (
          <EmptyState title={t('noAccess.title')} message={t('noAccess.message', { email })} />
        )
      }
    </QueryView>
  );
}

export function App(): ReactElement {
  const token = useStoredValue('token');
  return (
    <>
      <Header />
      <main className="stack">{token ? <ModeratorGate key={token} /> : <SignInForm />}</main>
    </>
  );
}
