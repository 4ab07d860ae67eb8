import { getMediaEndpoint } from '@tarelka/core/platform/media/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries';
import { ErrorNotice } from './ErrorNotice';

function Photo({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useEndpointQuery(getMediaEndpoint, { params: { id } });
  if (!data) return <ErrorNotice error={error} />;
  // The content security policy allows only this origin, which may differ from PUBLIC_URL.
  const { pathname, search } = new URL(data.url);
  return (
    <a href={pathname + search} target="_blank" rel="noreferrer">
      <img className="photo" src={pathname + search} alt={t('photo')} />
    </a>
  );
}

export function Photos({ mediaIds }: { mediaIds: readonly string[] }): ReactElement | null {
  if (mediaIds.length === 0) return null;
  return (
    <div className="row">
      {mediaIds.map((id, index) => (
        <Photo key={index} id={id} />
      ))}
    </div>
  );
}
