import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from './ErrorNotice';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error)
    return (
      <div
        role="progressbar"
        aria-label={t('loading')}
        data-testid="skeleton"
        className="skeleton"
      />
    );
  return (
    <div className="card">
      <ErrorNotice error={query.error} />
      <button onClick={() => query.refetch()}>{t('retry')}</button>
    </div>
  );
}
