import { getAccountEndpoint } from '@tarelka/core/account/auth/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../api/queries';
import { useStoredValue } from '../storedValues';
import { Header } from './Header';
import { SignInForm } from './SignInForm';
import { EmptyState } from './ui/EmptyState';
import { QueryView } from './ui/QueryView';
import { Workspace } from './Workspace';

function ModeratorGate(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useEndpointQuery(getAccountEndpoint, {})}>
      {({ role, email }) =>
        role === 'moderator' ? (
          <Workspace />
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
