import { listAuditLogEndpoint } from '@tarelka/core/community/moderation/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callEndpoint } from '../../api/client';
import { useFormatters } from '../../i18n/useFormatters';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { PageHeading } from '../ui/PageHeading';

export function AuditPage(): ReactElement {
  const { t } = useTranslation();
  const { formatName, formatInstant } = useFormatters();
  return (
    <>
      <PageHeading title={t('pages.audit')} />
      <PagedList
        cacheKey="audit"
        fetchPage={(query) => callEndpoint(listAuditLogEndpoint, { query })}
        emptyState={<EmptyState title={t('audit.emptyTitle')} message={t('audit.emptyMessage')} />}
      >
        {({
          id,
          action,
          targetType,
          affectedUser,
          excerpt,
          reason,
          note,
          moderator,
          createdAt,
        }) => (
          <article key={id} className="card">
            <div className="row">
              <strong>{t(`audit.actions.${action}`)}</strong>
              <span className="tag accent">{t(`targets.${targetType}`)}</span>
              {reason && <span className="tag secondary">{t(`reports.reasons.${reason}`)}</span>}
              <span className="flexible">{affectedUser && formatName(affectedUser)}</span>
              <span className="secondary small">
                {t('audit.byline', { name: formatName(moderator), time: formatInstant(createdAt) })}
              </span>
            </div>
            {excerpt && <p className="secondary user-text">{excerpt}</p>}
            {note && <p>{t('audit.note', { note })}</p>}
          </article>
        )}
      </PagedList>
    </>
  );
}
